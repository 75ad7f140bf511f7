import { mayStillEdit, TEXT_KIND } from "@ecmw/store/chats";

import type { KindView } from "../kindView";

import { copyAction } from "../copyAction";

export const textView: KindView = {
    name: TEXT_KIND,
    message: {
        menuActions: ({ actions, mayRespond, message, own }) => [
            copyAction(message),
            mayRespond &&
                own &&
                mayStillEdit(message, Date.now()) && {
                    icon: "pencil-outline",
                    label: "Edit",
                    onPress: () => actions.edit(message),
                },
        ],
    },
};
