import { z } from "zod";

import type { Database, Transaction } from "../core/database/index.ts";

import { defineCollection, ONLY } from "../core/database/index.ts";
import {
    conversations,
    type Message,
    messages,
    SYSTEM_SENDER,
} from "./records.ts";

/** Small enough to write again with every message, large enough that a search opens few records. */
const PAGE_LENGTH = 4096;
const PAGES_PER_READ = 128;
const ALIAS_LENGTH = 6;
/** Letters whose stroke or ligature Unicode does not decompose. */
const PLAIN_LETTERS: Record<string, string> = {
    æ: "ae",
    đ: "d",
    ł: "l",
    ø: "o",
    œ: "oe",
    ß: "ss",
    ς: "σ",
    "’": "'",
};

/** A line for each message: its clock, the end of its conversation's id, and its folded text. */
const pageSchema = z.object({ number: z.int(), lines: z.string() });

const fullPages = defineCollection({
    name: "searchPages",
    schema: pageSchema,
    key: ({ number }) => String(number),
    position: ({ number }) => number,
});

const openPage = defineCollection({
    name: "openSearchPage",
    schema: pageSchema,
    resident: true,
    key: () => ONLY,
});

/** Normalises text for search, so that case, accents and spacing do not matter. The index stores the result, so it is a released format. */
export function fold(text: string): string {
    // The same result, without Unicode's tables, which are slow on a phone.
    if (/^[ -~]*$/.test(text)) return text.toLowerCase().replace(/ {2,}/g, " ");
    return text
        .normalize("NFKD")
        .toUpperCase()
        .toLowerCase()
        .normalize("NFKD")
        .replace(/[\p{Mn}\p{Cf}]/gu, "")
        .replace(/[æđłøœßς’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
        .replace(/\s+/g, " ");
}

function placeOf({ clock, conversationId }: Message): string {
    return `${clock.toString(36)}\t${conversationId.slice(-ALIAS_LENGTH)}\t`;
}

function lineOf(message: Message): string {
    return placeOf(message) + fold(message.body);
}

/** Returns the message with its place in the index, as it should be stored. */
export function addToIndex(tx: Transaction, given: Message): Message {
    const { searchPage, ...message } = given;
    if (message.body === "" || message.senderKey === SYSTEM_SENDER)
        return message;
    const { lines, number } = tx.peek(openPage, ONLY) ?? {
        number: 0,
        lines: "",
    };
    const page = { number, lines: `${lines}\n${lineOf(message)}` };
    const isFull = page.lines.length >= PAGE_LENGTH;
    if (isFull) tx.put(fullPages, page);
    tx.put(openPage, isFull ? { number: number + 1, lines: "" } : page);
    return { ...message, searchPage: number };
}

export async function removeFromIndex(
    tx: Transaction,
    message: Message,
): Promise<void> {
    if (message.searchPage === undefined) return;
    const key = String(message.searchPage);
    const open = tx.peek(openPage, ONLY);
    const isOpen = open?.number === message.searchPage;
    const page = isOpen ? open : await tx.get(fullPages, key);
    if (!page) return;
    const all = page.lines.split("\n");
    const samePlace = all.filter((line) => line.startsWith(placeOf(message)));
    // Match on the clock and conversation alone if they are unique, since a later Unicode may fold the text differently.
    const at = all.indexOf(
        samePlace.length === 1 ? samePlace.join() : lineOf(message),
    );
    const lines = all.filter((_, index) => index !== at).join("\n");
    if (isOpen) tx.put(openPage, { ...page, lines });
    else if (lines === "") tx.delete(fullPages, key);
    else tx.put(fullPages, { ...page, lines });
}

async function* pagesNewestFirst(db: Database): AsyncGenerator<string[]> {
    const open = db.peek(openPage, ONLY);
    for (let pages = open ? [open] : []; pages.length > 0;) {
        yield pages.map(({ lines }) => lines);
        pages = await db.list(fullPages, {
            from: { position: pages.at(-1)?.number ?? 0 },
            limit: PAGES_PER_READ,
            order: "desc",
        });
    }
}

async function messagesAt(
    db: Database,
    alias: string,
    clock: number,
): Promise<Message[]> {
    const found: Message[] = [];
    for (const { id: scope } of db.all(conversations)) {
        if (!scope.endsWith(alias)) continue;
        // Several messages can share a clock, so read on until one is past it.
        for (let limit = 2; ; limit *= 8) {
            const from = { position: clock - 1 };
            const listed = await db.list(messages, { from, limit, scope });
            const same = listed.filter((message) => message.clock === clock);
            if (same.length === limit) continue;
            found.push(...same);
            break;
        }
    }
    return found;
}

/** The messages that hold every word of the query, the last to arrive first. */
export async function* searchIndex(
    db: Database,
    query: string,
    within?: string,
): AsyncGenerator<Message> {
    const words = fold(query).split(" ").filter(Boolean);
    if (words.length === 0) return;
    const matches = (text: string): boolean =>
        words.every((word) => text.includes(word));
    const visited = new Set<string>();
    for await (const pages of pagesNewestFirst(db)) {
        for (const page of pages.filter(matches)) {
            for (const line of page.split("\n").reverse()) {
                const [clock = "", alias = "", text = ""] = line.split("\t");
                const place = `${clock} ${alias}`;
                if (!matches(text) || visited.has(place)) continue;
                if (within && !within.endsWith(alias)) continue;
                visited.add(place);
                const found = await messagesAt(db, alias, parseInt(clock, 36));
                yield* found.filter(
                    ({ body, conversationId }) =>
                        conversationId === (within ?? conversationId) &&
                        matches(fold(body)),
                );
            }
        }
    }
}
