import type { Account } from "@ecmw/client";

import { contactRecords } from "@ecmw/client/contacts";
import {
    fold,
    type Message,
    messageKey,
    messages,
} from "@ecmw/client/conversations";

import { command } from "../shared/command.ts";
import { throttled } from "../shared/throttled.ts";

const WORDS_BEFORE = 3;
const EXCERPT_WORDS = 24;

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

interface SearchRequest {
    query: string;
    /** The id of the conversation to search. Undefined searches all. */
    within: string | undefined;
    limit: number;
}

/** Every community has a #general, so a channel is named with its community. */
function qualifiedTitle(
    { chats, communities }: Pick<Account, "chats" | "communities">,
    conversationId: string,
): string {
    const title = chats.titleOf(conversationId);
    const channel = communities.channel(conversationId);
    const community = channel && communities.detail(channel.communityId);
    return community && !community.isGroup
        ? `${title} · ${community.name}`
        : title;
}

/** Searches, and again whenever a hit is edited, deleted or disappears. Returns an unsubscribe function. */
export const watchSearch = command(
    (
        { account },
        { limit, query, within }: SearchRequest,
        onResult: (result: SearchResult) => void,
    ) => {
        const { chats, db, history, self } = account;
        const found = new Set<string>();
        let isActive = true;
        const search = throttled(account.tasks, async () => {
            const hits: SearchHit[] = [];
            for await (const message of history.search(query, within)) {
                const { conversationId, senderKey } = message;
                // As in the Chats list, a blocked person shows only under Blocked.
                if (!within && db.peek(contactRecords, conversationId)?.blocked)
                    continue;
                if (
                    chats
                        .driverOf(conversationId)
                        .hides?.(conversationId, senderKey)
                )
                    continue;
                found.add(messageKey(message));
                hits.push({
                    message,
                    title: qualifiedTitle(account, conversationId),
                    author:
                        senderKey === self.chatKey
                            ? null
                            : chats.nameOf(conversationId, senderKey),
                });
                if (!isActive || hits.length > limit) break;
            }
            const hasMore = hits.splice(limit).length > 0;
            if (isActive) onResult({ query, hits, hasMore });
        });
        const unsubscribe = db.watch(messages, (changes) => {
            if (changes.some(({ key }) => found.has(key))) search();
        });
        search();
        return (): void => {
            isActive = false;
            unsubscribe();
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
    const terms = wordsOf(query);
    const isMatch = (word: string): boolean =>
        terms.some((part) => fold(word).includes(part));
    const words = body.split(/\s+/);
    const start = Math.max(0, words.findIndex(isMatch) - WORDS_BEFORE);
    return [
        ...(start > 0 ? ["…"] : []),
        ...words.slice(start, start + EXCERPT_WORDS),
    ].map((word) => ({ word, matches: isMatch(word) }));
}
