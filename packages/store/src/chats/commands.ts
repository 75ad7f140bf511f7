import { parseName } from "@ecmw/client";
import {
    messageKey,
    type MessageRef,
    messages,
} from "@ecmw/client/conversations";

import { clientCommand, command } from "../shared/command.ts";

/** Adds a contact or accepts a request. Returns the conversation's id. */
export const addContact = command(
    async (
        { account: { contacts } },
        keyText: string,
        {
            nickname = "",
            shareAddress,
        }: { nickname?: string; shareAddress: boolean },
    ) => {
        const name = parseName(nickname);
        const chatKey = await contacts.add(keyText, { shareAddress });
        if (name) await contacts.setNickname(chatKey, name);
        return chatKey;
    },
);

/** Calls back when a message is deleted or disappears. Returns an unsubscribe function. */
export const watchDeletion = command(
    ({ account }, ref: MessageRef, onDeleted: () => void) => {
        const watchedKey = messageKey(ref);
        return account.db.watch(messages, (changes) => {
            if (
                changes.some(
                    ({ after, key }) => key === watchedKey && !after?.body,
                )
            )
                onDeleted();
        });
    },
);

/** Does nothing while the app is locked. A composer saves when it unmounts, which a lock also causes. */
export const saveDraft = clientCommand(
    (
        { client: { account } },
        conversationId: string,
        text: string,
        options?: { share: boolean },
    ) =>
        account?.tasks.run(() =>
            account.drafts.save(conversationId, text, options),
        ),
);
