import { useAppSelector } from "@ecmw/store";
import { selectUnreadTotal } from "@ecmw/store/chats";

import type { ChatsParams } from "../../navigation/params";
import type { TabRoutes } from "../../navigation/types";

import { DetailsRoute } from "../groups/GroupDetails";
import { BlockedScreen } from "./BlockedScreen";
import { ChatsScreen } from "./ChatsScreen";
import { ConversationScreen } from "./ConversationScreen";
import { MyChatKeyScreen } from "./MyChatKeyScreen";
import { NewChatScreen } from "./NewChatScreen";
import { SafetyNumberScreen } from "./SafetyNumberScreen";
import { SearchScreen } from "./SearchScreen";

export const chatsRoutes: TabRoutes<ChatsParams> = {
    Tab: ChatsScreen,
    useBadge: () => useAppSelector(selectUnreadTotal),
    screens: {
        Blocked: BlockedScreen,
        ChatDetails: DetailsRoute,
        Conversation: ConversationScreen,
        MyChatKey: MyChatKeyScreen,
        NewChat: NewChatScreen,
        SafetyNumber: SafetyNumberScreen,
        SearchMessages: SearchScreen,
    },
};
