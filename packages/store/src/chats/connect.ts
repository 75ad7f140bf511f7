import type { Account } from "@ecmw/client";
import type { Collection } from "@ecmw/client/core/database";

import { contactRecords, profiles, relationOf } from "@ecmw/client/contacts";
import {
    conversations,
    draftRecords,
    muteRecords,
    timers,
} from "@ecmw/client/conversations";

import { command, type Connect } from "../command.ts";
import { batched } from "./batched.ts";
import { type Chat, chatsChanged, transferChanged } from "./slice.ts";

/** Each is keyed by the conversation's id. */
const SOURCES: Collection[] = [
    conversations,
    contactRecords,
    profiles,
    draftRecords,
    muteRecords,
    timers,
];

function chatOf({ chats, db, mutes }: Account, id: string): Chat {
    const conversation = db.peek(conversations, id);
    const contact = db.peek(contactRecords, id);
    const isBegun = contact?.accepted && conversation;
    return {
        id,
        title: chats.titleOf(id),
        last: conversation?.last ?? null,
        unreadCount: conversation?.unreadCount ?? 0,
        activeAt: conversation?.hidden
            ? null
            : (conversation?.last?.sentAt ??
              (isBegun ? conversation.createdAt : null)),
        draft: db.peek(draftRecords, id)?.text ?? "",
        muted: mutes.has(id),
        timerSeconds: db.peek(timers, id)?.seconds ?? 0,
        relation: relationOf(contact),
        nickname: contact?.nickname ?? "",
        ownName: db.peek(profiles, id)?.name ?? "",
        shareAddress: contact?.shareAddress ?? false,
    };
}

export const connect: Connect = (account, dispatch) => {
    const { db, files } = account;
    const stale = new Set([
        ...db.all(conversations).map(({ id }) => id),
        ...db.all(contactRecords).map(({ publicKey }) => publicKey),
        ...[...db.all(draftRecords), ...db.all(muteRecords)].map(
            ({ conversationId }) => conversationId,
        ),
    ]);
    function show(): void {
        const changed = [...stale].map((id) => chatOf(account, id));
        stale.clear();
        dispatch(chatsChanged(changed));
    }
    function showProgress(key: string, fraction: null | number): void {
        dispatch(transferChanged([key, fraction]));
    }

    const showSoon = batched(account, show);
    const stops = SOURCES.map((source) =>
        db.watch(source, (changes) => {
            for (const { key } of changes) stale.add(key);
            showSoon();
        }),
    );
    files.on("progress", showProgress);
    show();
    return () => {
        for (const stop of stops) stop();
        files.off("progress", showProgress);
    };
};

export const getChat = command(({ account }, id: string) =>
    chatOf(account, id),
);
