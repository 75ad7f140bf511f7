import { EventEmitter } from "eventemitter3";

import { fromHex, toHex } from "@ecmw/crypto";
import { toggleInChecksum } from "@ecmw/crypto/communities";
import { formatChatKey } from "@ecmw/crypto/identity";
import { mutex } from "@ecmw/wire";
import {
    type MemberEntry,
    MEMBERS_PER_PAGE,
    type RosterSummary,
} from "@ecmw/wire/communities";

import type { Database } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { ControlLogSync } from "../controlLog/sync.ts";
import type { CommunityState } from "../state/communityState.ts";
import type { CommunityStore } from "../state/store.ts";

import { fold } from "../../conversations/index.ts";
import { cleanName } from "../../core/names.ts";
import { pacer } from "../../core/tasks/index.ts";
import { openCard } from "../formats/memberCard.ts";
import { type MemberCredentials, memberKeyOf } from "../formats/sealing.ts";
import { ServerProblem } from "../transport/refusals.ts";
import { memberTagOf, NAMELESS } from "./names.ts";
import {
    type RosterCursor,
    rosterCursors,
    type RosterRow,
    rosterRows,
} from "./records.ts";
import { rekeyInfoOf } from "./rekeyInfo.ts";

interface Deps {
    clock: Clock;
    controlLog: ControlLogSync;
    credentials: MemberCredentials;
    db: Database;
    store: CommunityStore;
}

/** This device's copy of the server's member list. A member fetches it as they scroll or search, and the owner keeps it complete. */
export class Roster extends EventEmitter<{ change: [] }> {
    /** The newest summary that the server has sent. */
    summary: null | RosterSummary = null;
    readonly #deps: Deps;
    /** The highest version seen on this connection. An answer can arrive after a frame that is newer. */
    #newestVersion = 0;
    readonly #mutex = mutex();
    /** Whether the list has been fetched from its start since it last matched the server's checksum. */
    #isSecondTry = false;
    readonly #ownKey: string;
    #rows: Map<string, RosterRow> | undefined;
    #checksum = 0;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        this.#ownKey = memberKeyOf(deps.credentials);
    }

    get cursor(): RosterCursor {
        const { db, store } = this.#deps;
        const start = {
            community: store.id,
            version: 0,
            sum: null,
            pass: 0,
            epoch: 0,
        };
        return db.peek(rosterCursors, store.id) ?? start;
    }

    get isCurrent(): boolean {
        const { sum, version } = this.cursor;
        const { summary } = this;
        return summary?.version === version && summary.sum === sum;
    }

    /** Changes rows and the cursor in one commit, with no fetch in between. */
    updateRows(
        updated: (row: RosterRow) => RosterRow,
        change: Partial<RosterCursor>,
    ): Promise<void> {
        return this.#mutex(async () => {
            const changed = [...(await this.#load()).values()].flatMap(
                (row) => {
                    const next = updated(row);
                    return next === row ? [] : [next];
                },
            );
            await this.#save(changed, change);
        });
    }

    /** It stops once it is past the version that it set out for, since a busy list never ends. */
    async fetchAll(): Promise<void> {
        const target = this.summary?.version ?? Infinity;
        while ((await this.fetchPage()) && this.cursor.version <= target);
    }

    /** Returns whether there may be more. A list that does not match the server's checksum is fetched again, once. */
    fetchPage(): Promise<boolean> {
        return this.#mutex(async () => {
            const { clock, controlLog } = this.#deps;
            const rows = await this.#load();
            const after = this.cursor.version;
            const [{ entries, summary }, state] = await controlLog.ask(
                "roster",
                () => ({ after }),
            );
            const yieldToUi = pacer(clock);
            const fetched: RosterRow[] = [];
            let position = rows.size;
            for (const entry of entries) {
                const before = rows.get(toHex(entry.key));
                fetched.push({
                    ...this.#rowOf(entry, state, before),
                    position: before?.position ?? ++position,
                });
                await yieldToUi();
            }
            const version = entries.at(-1)?.version ?? after;
            if (entries.length > 0) {
                if (version <= after) throw new ServerProblem("unreadable");
                await this.#save(fetched, { sum: null, version });
                if (
                    entries.length === MEMBERS_PER_PAGE ||
                    version > summary.version
                )
                    return true;
            }
            if (version <= summary.version && this.#checksum === summary.sum) {
                this.#isSecondTry = false;
                if (this.cursor.sum === null || version < summary.version)
                    await this.#save([], summary);
                return false;
            }
            if (this.#isSecondTry) throw new ServerProblem("unreadable");
            this.#isSecondTry = true;
            await this.#restart();
            return true;
        });
    }

    receiveSummary(summary: RosterSummary): void {
        const before = this.summary;
        if (summary.version < this.#newestVersion) return;
        this.#newestVersion = summary.version;
        this.summary = summary;
        if (before?.version === summary.version && before.sum === summary.sum)
            return;
        this.emit("change");
    }

    /** Whether the server lists them as a member. */
    isOnServer(row: RosterRow): boolean {
        return row.active && row.pass === this.cursor.pass;
    }

    /** The server may have been restored meanwhile, which makes it reuse version numbers. */
    reconnected(): void {
        this.#newestVersion = 0;
        this.#isSecondTry = false;
    }

    /** Makes the next fetch start at the beginning of the list. */
    restart(): Promise<void> {
        return this.#mutex(() => this.#restart());
    }

    /** In the order in which this device first saw them. */
    rows(): Promise<RosterRow[]> {
        return this.#mutex(async () => [...(await this.#load()).values()]);
    }

    #toggleInChecksum(row: RosterRow | undefined): void {
        if (row && this.isOnServer(row))
            this.#checksum = toggleInChecksum(this.#checksum, fromHex(row.key));
    }

    async #load(): Promise<Map<string, RosterRow>> {
        if (this.#rows) return this.#rows;
        const { clock, db, store } = this.#deps;
        const yieldToUi = pacer(clock);
        const rows = new Map<string, RosterRow>();
        for (const row of await db.list(rosterRows, { scope: store.id })) {
            rows.set(row.key, row);
            this.#toggleInChecksum(row);
            await yieldToUi();
        }
        return (this.#rows = rows);
    }

    #rowOf(
        entry: MemberEntry,
        state: CommunityState,
        before: RosterRow | undefined,
    ): Omit<RosterRow, "position"> {
        const { credentials, store } = this.#deps;
        const { active, card, version } = entry;
        const key = toHex(entry.key);
        const epochKey = card ? state.epochs[card.epoch]?.key : undefined;
        const content =
            card && openCard(credentials, epochKey, entry.key, card);
        return {
            community: store.id,
            key,
            version,
            pass: this.cursor.pass,
            active,
            name: fold(cleanName(content?.name ?? "") || NAMELESS),
            tag: memberTagOf(
                credentials.primitives,
                content ? formatChatKey(content.chatKey) : key,
            ),
            custody:
                store.isOwner && key !== this.#ownKey
                    ? rekeyInfoOf(credentials, state, entry, before?.custody)
                    : null,
        };
    }

    async #restart(): Promise<void> {
        await this.#save([], {
            pass: this.cursor.pass + 1,
            sum: null,
            version: 0,
        });
        this.#checksum = 0;
    }

    async #save(
        rows: RosterRow[],
        change: Partial<RosterCursor>,
    ): Promise<void> {
        await this.#deps.store.transact((tx) => {
            for (const row of rows) tx.put(rosterRows, row);
            tx.put(rosterCursors, { ...this.cursor, ...change });
        });
        for (const row of rows) {
            this.#toggleInChecksum(this.#rows?.get(row.key));
            this.#toggleInChecksum(row);
            this.#rows?.set(row.key, row);
        }
    }
}
