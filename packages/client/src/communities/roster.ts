import { fromHex, toHex } from "@ecmw/crypto";
import { toggleInSum } from "@ecmw/crypto/communities";
import { formatChatKey } from "@ecmw/crypto/identity";
import {
    type MemberEntry,
    MEMBERS_PER_PAGE,
    type RosterSummary,
} from "@ecmw/wire/communities";

import type { Charter } from "./charter.ts";
import type { Community } from "./community.ts";

import { fold } from "../conversations/index.ts";
import { cleanName } from "../core/names.ts";
import { mutex, pacer } from "../core/tasks/index.ts";
import { custodyOf } from "./census.ts";
import { openCard } from "./formats.ts";
import { NAMELESS, tagOf } from "./mentions.ts";
import {
    type Listing,
    listings,
    type RosterCursor,
    rosterCursors,
} from "./records.ts";
import { trouble } from "./troubles.ts";

/** This device's copy of the server's member list. A member fetches it as they scroll or search, and the owner always. */
export class Roster {
    /** The server's latest word. */
    summary: null | RosterSummary = null;
    readonly #community: Community;
    /** On one connection, an answer can be overtaken by a frame that is newer. */
    #heardVersion = 0;
    readonly #mutex = mutex();
    /** The list has been read again since it last matched the server's checksum. */
    #isSecondTry = false;
    #rows: Map<string, Listing> | undefined;
    #sum = 0;

    constructor(community: Community) {
        this.#community = community;
    }

    get cursor(): RosterCursor {
        const { account, id } = this.#community;
        const start = {
            community: id,
            version: 0,
            sum: null,
            pass: 0,
            epoch: 0,
        };
        return account.db.peek(rosterCursors, id) ?? start;
    }

    get isCurrent(): boolean {
        const { sum, version } = this.cursor;
        const { summary } = this;
        return summary?.version === version && summary.sum === sum;
    }

    /** Changes rows and the cursor together, with no fetch in between. */
    amend(
        rowOf: (row: Listing) => Listing,
        change: Partial<RosterCursor>,
    ): Promise<void> {
        return this.#mutex(async () => {
            const changed = [...(await this.#load()).values()].flatMap(
                (row) => {
                    const next = rowOf(row);
                    return next === row ? [] : [next];
                },
            );
            await this.#save(changed, change);
        });
    }

    async catchUp(): Promise<void> {
        while (await this.fetchPage());
    }

    /** Says whether there may be more. */
    fetchPage(): Promise<boolean> {
        return this.#mutex(async () => {
            const { account, follower } = this.#community;
            const rows = await this.#load();
            const after = this.cursor.version;
            const [{ entries, summary }, charter] = await follower.ask(
                "roster",
                () => ({ after }),
            );
            const yieldToUi = pacer(account.clock);
            const fetched: Listing[] = [];
            let position = rows.size;
            for (const entry of entries) {
                const before = rows.get(toHex(entry.key));
                fetched.push({
                    ...this.#read(entry, charter, before),
                    position: before?.position ?? ++position,
                });
                await yieldToUi();
            }
            const version = entries.at(-1)?.version ?? after;
            if (entries.length > 0) {
                if (version <= after) throw trouble("unreadable");
                await this.#save(fetched, { sum: null, version });
                if (
                    entries.length === MEMBERS_PER_PAGE ||
                    version > summary.version
                )
                    return true;
            }
            if (version <= summary.version && this.#sum === summary.sum) {
                this.#isSecondTry = false;
                if (this.cursor.sum === null || version < summary.version)
                    await this.#save([], summary);
                return false;
            }
            if (this.#isSecondTry) throw trouble("unreadable");
            this.#isSecondTry = true;
            await this.#restart();
            return true;
        });
    }

    hear(summary: RosterSummary): void {
        const { announce, feed, steward } = this.#community;
        const before = this.summary;
        if (summary.version < this.#heardVersion) return;
        this.#heardVersion = summary.version;
        this.summary = summary;
        if (before?.version === summary.version && before.sum === summary.sum)
            return;
        feed.wake();
        steward?.wake();
        announce("change");
        announce("members");
    }

    /** Whether the server lists them as a member. */
    isServed(row: Listing): boolean {
        return row.active && row.pass === this.cursor.pass;
    }

    /** The server may have been restored again. */
    reconnected(): void {
        this.#heardVersion = 0;
        this.#isSecondTry = false;
    }

    restart(): Promise<void> {
        return this.#mutex(() => this.#restart());
    }

    /** In the order in which this device first saw them. */
    rows(): Promise<Listing[]> {
        return this.#mutex(async () => [...(await this.#load()).values()]);
    }

    #count(row: Listing | undefined): void {
        if (row && this.isServed(row))
            this.#sum = toggleInSum(this.#sum, fromHex(row.key));
    }

    async #load(): Promise<Map<string, Listing>> {
        if (this.#rows) return this.#rows;
        const { account, id } = this.#community;
        const yieldToUi = pacer(account.clock);
        const rows = new Map<string, Listing>();
        for (const row of await account.db.list(listings, { scope: id })) {
            rows.set(row.key, row);
            this.#count(row);
            await yieldToUi();
        }
        return (this.#rows = rows);
    }

    #read(
        entry: MemberEntry,
        charter: Charter,
        before: Listing | undefined,
    ): Omit<Listing, "position"> {
        const community = this.#community;
        const { active, card, version } = entry;
        const key = toHex(entry.key);
        const epochKey = card ? charter.epochs[card.epoch]?.key : undefined;
        const claim = card && openCard(community, epochKey, entry.key, card);
        return {
            community: community.id,
            key,
            version,
            pass: this.cursor.pass,
            active,
            name: fold(cleanName(claim?.name ?? "") || NAMELESS),
            tag: tagOf(
                community.primitives,
                claim ? formatChatKey(claim.chatKey) : key,
            ),
            custody:
                community.isOwner && key !== community.key
                    ? custodyOf(community, charter, entry, before?.custody)
                    : null,
        };
    }

    async #restart(): Promise<void> {
        await this.#save([], {
            pass: this.cursor.pass + 1,
            sum: null,
            version: 0,
        });
        this.#sum = 0;
    }

    async #save(rows: Listing[], change: Partial<RosterCursor>): Promise<void> {
        await this.#community.transact((tx) => {
            for (const row of rows) tx.put(listings, row);
            tx.put(rosterCursors, { ...this.cursor, ...change });
        });
        for (const row of rows) {
            this.#count(this.#rows?.get(row.key));
            this.#count(row);
            this.#rows?.set(row.key, row);
        }
    }
}
