import type { Account } from "@ecmw/client";

import {
    fold,
    type Message,
    messageKey,
    messages,
} from "@ecmw/client/conversations";

import { command } from "../command.ts";
import { batched } from "./batched.ts";

const WORDS_BEFORE = 3;
const WORDS_SHOWN = 24;

export interface SearchHit {
    message: Message;
    title: string;
    /** Null for this person's own message. */
    author: null | string;
}

export interface SearchResult {
    query: string;
    hits: SearchHit[];
    hasMore: boolean;
}

interface Question {
    query: string;
    /** One conversation, in place of all. */
    within: string | undefined;
    limit: number;
}

/** Every community has a #general, so a channel is named with its community. */
function placeOf(
    { chats, communities }: Account,
    conversationId: string,
): string {
    const title = chats.titleOf(conversationId);
    const channel = communities.channel(conversationId);
    const community = channel && communities.detail(channel.communityId);
    return community ? `${title} · ${community.name}` : title;
}

/** Searches, and again whenever a hit is edited, deleted or disappears. Gives how to stop. */
export const watchSearch = command(
    (
        { account },
        { limit, query, within }: Question,
        show: (result: SearchResult) => void,
    ) => {
        const { chats, db, history, self } = account;
        const found = new Set<string>();
        let isWanted = true;
        const search = batched(account, async () => {
            const hits: SearchHit[] = [];
            for await (const message of history.search(query, within)) {
                const { conversationId, senderKey } = message;
                found.add(messageKey(message));
                hits.push({
                    message,
                    title: placeOf(account, conversationId),
                    author:
                        senderKey === self.chatKey
                            ? null
                            : chats.nameOf(conversationId, senderKey),
                });
                if (!isWanted || hits.length > limit) break;
            }
            const hasMore = hits.splice(limit).length > 0;
            if (isWanted) show({ query, hits, hasMore });
        });
        const stop = db.watch(messages, (changes) => {
            if (changes.some(({ key }) => found.has(key))) search();
        });
        search();
        return (): void => {
            isWanted = false;
            stop();
        };
    },
);

function wordsOf(query: string): string[] {
    return fold(query).split(" ").filter(Boolean);
}

export function nameMatches(name: string, query: string): boolean {
    return wordsOf(query).every((word) => fold(name).includes(word));
}

/** The words around a message's first match. */
export function excerptOf(
    body: string,
    query: string,
): { word: string; matches: boolean }[] {
    const wanted = wordsOf(query);
    const isMatch = (word: string): boolean =>
        wanted.some((part) => fold(word).includes(part));
    const words = body.split(/\s+/);
    const start = Math.max(0, words.findIndex(isMatch) - WORDS_BEFORE);
    return [
        ...(start > 0 ? ["…"] : []),
        ...words.slice(start, start + WORDS_SHOWN),
    ].map((word) => ({ word, matches: isMatch(word) }));
}
