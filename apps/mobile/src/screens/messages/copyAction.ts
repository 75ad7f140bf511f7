import type { Message } from "@ecmw/store/chats";

import type { MenuAction } from "../../components";

import { copyText } from "../../lib/clipboard";
import { haptics } from "../../lib/haptics";
import { hasText } from "./MessageText";

export function copyAction(message: Message): false | MenuAction {
    return (
        hasText(message) && {
            icon: "copy-outline",
            label: "Copy",
            onPress: () =>
                void copyText(message.body).then(
                    haptics.succeeded,
                    haptics.refused,
                ),
        }
    );
}
