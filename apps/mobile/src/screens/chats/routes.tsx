import type { TabRoutes } from "../../navigation/types";

import { EmptyState, Screen } from "../../components";

export interface ChatsParams {
    Conversation: { conversationId: string };
    NewChat: { chatKey?: string } | undefined;
}

export const chatsRoutes: TabRoutes<ChatsParams> = {
    Tab: () => (
        <Screen title="Chats">
            <EmptyState
                icon="chatbox-outline"
                message="No chats yet. Add a contact to start."
            />
        </Screen>
    ),
    screens: {
        Conversation: () => <Screen title="Conversation">{null}</Screen>,
        NewChat: () => <Screen title="New chat">{null}</Screen>,
    },
};
