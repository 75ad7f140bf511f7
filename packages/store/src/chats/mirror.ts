import type { Account } from "@ecmw/client";
import type { Collection } from "@ecmw/client/core/database";

import { contactRecords, profiles, relationOf } from "@ecmw/client/contacts";
import {
    conversations,
    draftRecords,
    muteRecords,
    timers,
    type Undelivered,
    undelivered,
} from "@ecmw/client/conversations";

import { command, type Mirror } from "../shared/command.ts";
import { throttled } from "../shared/throttled.ts";
import { byConversation, sendStatesOf } from "./sendStates.ts";
import { type Chat, chatsChanged, transferChanged } from "./slice.ts";

/** The collections that a Chat is made from. Each is keyed by the conversation's id. */
const SOURCES: Collection[] = [
    conversations,
    contactRecords,
    profiles,
    draftRecords,
    muteRecords,
    timers,
];

function chatOf(
    { chats, db, mutes }: Account,
    id: string,
    pending: Map<string, Undelivered[]>,
): Chat {
    const conversation = db.peek(conversations, id);
    const draft = db.peek(draftRecords, id);
    const contact = db.peek(contactRecords, id);
    const sendStates = sendStatesOf(pending.get(id) ?? []);
    // A deleted conversation comes back for a deletion or timer that failed.
    const isListed =
        sendStates.failed > 0 ||
        (!conversation?.hidden && (conversation?.last ?? contact?.accepted));
    return {
        id,
        title: chats.titleOf(id),
        last: conversation?.last ?? null,
        unreadCount: conversation?.unreadCount ?? 0,
        activeAt:
            conversation && isListed
                ? (conversation.activeAt ??
                  conversation.last?.sentAt ??
                  conversation.createdAt)
                : null,
        draft: draft?.text ?? "",
        draftFile: draft?.file ?? null,
        muted: mutes.has(id),
        timerSeconds: db.peek(timers, id)?.seconds ?? 0,
        sendStates,
        relation: relationOf(contact),
        nickname: contact?.nickname ?? "",
        ownName: db.peek(profiles, id)?.name ?? "",
        shareAddress: contact?.shareAddress ?? false,
    };
}

export const mirrorChats: Mirror = (account, dispatch) => {
    const { db, files } = account;
    const stale = new Set([
        ...db.all(conversations).map(({ id }) => id),
        ...db.all(contactRecords).map(({ publicKey }) => publicKey),
        ...[...db.all(draftRecords), ...db.all(muteRecords)].map(
            ({ conversationId }) => conversationId,
        ),
    ]);
    function publish(): void {
        const pending = byConversation(db.all(undelivered));
        const changed = [...stale].map((id) => chatOf(account, id, pending));
        stale.clear();
        dispatch(chatsChanged(changed));
    }
    function publishProgress(key: string, fraction: null | number): void {
        dispatch(transferChanged([key, fraction]));
    }

    const publishSoon = throttled(account.tasks, publish);
    const unsubscribes = SOURCES.map((source) =>
        db.watch(source, (changes) => {
            for (const { key } of changes) stale.add(key);
            publishSoon();
        }),
    );
    unsubscribes.push(
        db.watch(undelivered, (changes) => {
            for (const { after, before } of changes) {
                const record = after ?? before;
                if (record) stale.add(record.conversationId);
            }
            publishSoon();
        }),
    );
    files.on("progress", publishProgress);
    publish();
    return () => {
        for (const unsubscribe of unsubscribes) unsubscribe();
        files.off("progress", publishProgress);
    };
};

/** Also works for a conversation that the state does not hold yet. */
export const getChat = command(({ account }, id: string) =>
    chatOf(account, id, byConversation(account.db.all(undelivered))),
);
