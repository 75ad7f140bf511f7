import type { OutgoingFile, Target } from "@ecmw/client/conversations";

import { parseName } from "@ecmw/client";
import {
    type Message,
    messageKey,
    type MessageRef,
    messages,
    reactionKind,
} from "@ecmw/client/conversations";

import { clientCommand, command } from "../command.ts";

/** Adds a contact or accepts a request. Gives the conversation's id. */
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
export const setNickname = command(
    ({ account }, chatKey: string, nickname: string) =>
        account.contacts.setNickname(chatKey, nickname),
);
export const setBlocked = command(
    ({ account }, chatKey: string, blocked: boolean) =>
        account.contacts.setBlocked(chatKey, blocked),
);
export const setShareAddress = command(
    ({ account }, chatKey: string, share: boolean) =>
        account.contacts.setShareAddress(chatKey, share),
);
export const getSafetyNumber = command(({ account }, chatKey: string) =>
    account.contacts.safetyNumber(chatKey),
);

export const sendMessage = command(
    (
        { account },
        conversationId: string,
        draft: { body: string; replyTo: Target | undefined },
        file?: OutgoingFile,
    ) =>
        file
            ? account.files.send(conversationId, file, draft)
            : account.chats.send(conversationId, draft),
);
export const retryMessage = command(({ account }, ref: MessageRef) =>
    account.chats.retry(ref),
);
export const editMessage = command(
    ({ account }, ref: MessageRef, text: string) =>
        account.edits.save(ref, text),
);
export const reactToMessage = command(
    ({ account }, ref: MessageRef, emoji: null | string) =>
        account.annotations.set(ref, reactionKind, { emoji: emoji }),
);
export const deleteForMe = command(({ account }, ref: MessageRef) =>
    account.chats.deleteLocally(ref),
);
export const deleteForEveryone = command(({ account }, ref: MessageRef) =>
    account.retractions.deleteForEveryone(ref),
);
/** Calls back when a message is deleted or disappears. Gives how to stop. */
export const whenGone = command(
    ({ account }, ref: MessageRef, onGone: () => void) => {
        const wanted = messageKey(ref);
        return account.db.watch(messages, (changes) => {
            if (
                changes.some(({ after, key }) => key === wanted && !after?.body)
            )
                onGone();
        });
    },
);
export const readFile = command(({ account }, message: Message) =>
    account.files.read(message),
);

/** Does nothing once the app is locked, since locking is one of the things that close a composer. */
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
export const setMuted = command(
    ({ account }, conversationId: string, muted: boolean) =>
        account.mutes.set(conversationId, muted),
);
export const maySetTimer = command(({ account }, conversationId: string) =>
    account.timers.maySet(conversationId),
);
export const setTimer = command(
    ({ account }, conversationId: string, seconds: number) =>
        account.timers.set(conversationId, seconds),
);
export const deleteConversation = command(
    ({ account }, conversationId: string) =>
        account.conversationDeleter.delete(conversationId),
);
