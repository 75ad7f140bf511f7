import {
    draftRecords,
    type Message,
    messageKey,
    type MessageRef,
    messages,
    type Target,
} from "@ecmw/client/conversations";

import { clientCommand, command } from "../shared/command.ts";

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

/** Calls back with the message that a conversation's draft replies to. If that is gone, the draft stops being a reply. */
export const readDraftReply = command(
    (
        { account: { db, drafts, history, tasks } },
        conversationId: string,
        onRead: (message: Message) => void,
    ) =>
        tasks.run(async () => {
            const target = db.peek(draftRecords, conversationId)?.replyTo;
            if (!target) return;
            const message = await history.get({ ...target, conversationId });
            if (message?.body) onRead(message);
            else await drafts.setReply(conversationId, undefined);
        }),
);

export const saveDraftReply = command(
    (
        { account: { drafts, tasks } },
        conversationId: string,
        target: Target | undefined,
    ) => tasks.run(() => drafts.setReply(conversationId, target)),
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
