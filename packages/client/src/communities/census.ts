import { equalBytes, fromHex } from "@ecmw/crypto";
import {
    answerGreeting,
    keepsakeOf,
    RosterTree,
    wrapEpochKey,
} from "@ecmw/crypto/communities";
import {
    type MemberEntry,
    MEMBERS_PER_PAGE,
    restoreMembers,
    WRAP_BYTES,
} from "@ecmw/wire/communities";

import type { Community } from "./community.ts";
import type { Custody, Listing } from "./records.ts";

import { pacer } from "../core/tasks/index.ts";
import { admittedIn, type Charter, listedIn } from "./charter.ts";
import { tagOf } from "./mentions.ts";

/** All of the owner's public-key work for a member, done as their join arrives. */
export function custodyOf(
    community: Community,
    charter: Charter,
    entry: MemberEntry,
    before: Custody | null | undefined,
): Custody {
    const { id, keys, primitives } = community;
    const { active, admission, card, greeting, key } = entry;
    const { epoch } = charter;
    const isListed = listedIn(community, charter, entry) === epoch;
    const isProven =
        isListed || admittedIn(community, charter, entry) === epoch;
    const belongs = active && (isProven || before?.counted === true);
    const pairwiseKey =
        before?.pairwiseKey ??
        (belongs && greeting
            ? answerGreeting(primitives, id, keys, key, greeting)
            : null);
    return {
        pairwiseKey,
        counted: belongs && pairwiseKey !== null,
        provenIn: isProven ? epoch : (before?.provenIn ?? -1),
        listedIn: isListed ? epoch : (before?.listedIn ?? -1),
        admission,
        card,
    };
}

/** Decides who gets the next key. The server's list alone never adds anyone. */
export class Census {
    readonly #community: Community;
    #rereadIn = -1;

    constructor(community: Community) {
        this.#community = community;
    }

    /** Whether the counted members are known to be those whom the owner's last rotation kept. */
    get isCertain(): boolean {
        const { charter, roster } = this.#community;
        return roster.cursor.epoch === charter?.epoch;
    }

    /** Notes that exactly these members began an epoch. */
    confirm(epoch: number, members: Listing[]): Promise<void> {
        const keys = new Set(members.map(({ key }) => key));
        return this.#community.roster.amend(
            (row) =>
                row.custody?.counted &&
                row.custody.provenIn < epoch &&
                !keys.has(row.key)
                    ? { ...row, custody: { ...row.custody, counted: false } }
                    : row,
            { epoch },
        );
    }

    /** Who stays, and whom the server must drop. */
    async divide(
        { bans, epoch }: Charter,
        newBan?: { chatKey: null | string; key: string },
    ): Promise<{ kept: Listing[]; strays: Listing[] }> {
        const { primitives, roster } = this.#community;
        const { isCertain } = this;
        const barred = new Set(
            [
                ...bans.filter(({ lifted }) => !lifted),
                ...(newBan ? [newBan] : []),
            ].flatMap(({ chatKey, key }) => [
                key,
                tagOf(primitives, chatKey ?? key),
            ]),
        );
        const kept: Listing[] = [];
        const strays: Listing[] = [];
        for (const row of await roster.rows()) {
            const { custody, key, tag } = row;
            if (!custody) continue;
            const stays =
                custody.counted &&
                (isCertain || custody.provenIn === epoch) &&
                !barred.has(key) &&
                !barred.has(tag);
            if (stays) kept.push(row);
            else if (roster.isServed(row)) strays.push(row);
        }
        return { kept, strays };
    }

    /** Gives the server back those of them whom a restore from a backup has lost. Says whether there were any. */
    async putBack(kept: Listing[]): Promise<boolean> {
        const { account, id, keys, primitives, roster } = this.#community;
        const lost = kept.flatMap((row) => {
            if (roster.isServed(row) || !row.custody?.pairwiseKey) return [];
            const { admission, card, pairwiseKey } = row.custody;
            return [{ key: fromHex(row.key), admission, card, pairwiseKey }];
        });
        for (let start = 0; start < lost.length; start += MEMBERS_PER_PAGE)
            await account.http.call(restoreMembers, {
                body: lost
                    .slice(start, start + MEMBERS_PER_PAGE)
                    .map(({ pairwiseKey, ...member }) => ({
                        ...member,
                        greeting: keepsakeOf(
                            primitives,
                            keys,
                            member.key,
                            pairwiseKey,
                        ),
                    })),
                params: { id },
                proof: keys.signing,
            });
        return lost.length > 0;
    }

    /** Fetches what has changed. After a rotation on another device, it finds out whom that one kept. */
    async update(): Promise<void> {
        const { roster } = this.#community;
        await roster.catchUp();
        const { charter } = this.#community;
        if (!charter || this.isCertain || (await this.#recognise(charter)))
            return;
        if (this.#rereadIn === charter.epoch) return;
        this.#rereadIn = charter.epoch;
        await roster.restart();
        await this.update();
    }

    /** The roster's root, and the key for each member in the roster's order. It is symmetric work only. */
    async wrap(
        kept: Listing[],
        epochKey: Uint8Array,
        keyCheck: Uint8Array,
    ): Promise<{ root: Uint8Array; wraps: Uint8Array }> {
        const { account, primitives } = this.#community;
        const yieldToUi = pacer(account.clock);
        const { ordered, root } = await this.#rosterOf(kept);
        const wraps = new Uint8Array(ordered.length * WRAP_BYTES);
        for (const [index, { custody }] of ordered.entries()) {
            if (!custody?.pairwiseKey) continue;
            wraps.set(
                wrapEpochKey(
                    primitives,
                    custody.pairwiseKey,
                    epochKey,
                    keyCheck,
                ),
                index * WRAP_BYTES,
            );
            if (index % 64 === 0) await yieldToUi();
        }
        return { root, wraps };
    }

    /** Hashing the members whom this device expects saves fetching a proof for each. */
    async #recognise({ epoch, epochs }: Charter): Promise<boolean> {
        const rows = await this.#community.roster.rows();
        const signed = epochs[epoch]?.roster;
        for (const withUnproven of [true, false]) {
            const guess = rows.filter(
                ({ custody }) =>
                    custody?.listedIn === epoch ||
                    (withUnproven &&
                        custody?.counted &&
                        custody.provenIn < epoch),
            );
            if (
                signed &&
                !equalBytes((await this.#rosterOf(guess)).root, signed)
            )
                continue;
            await this.confirm(epoch, guess);
            return true;
        }
        return false;
    }

    async #rosterOf(members: Listing[]): Promise<{
        ordered: Pick<Listing, "custody" | "key">[];
        root: Uint8Array;
    }> {
        const { account, key: ownKey, primitives } = this.#community;
        const yieldToUi = pacer(account.clock);
        const everyone = [...members, { key: ownKey, custody: null }];
        const ordered: typeof everyone = [];
        const keys: Uint8Array[] = [];
        // Sixteen short sorts, since one long one would hold a phone's thread.
        for (const digit of "0123456789abcdef") {
            const group = everyone
                .filter(({ key }) => key.startsWith(digit))
                .sort((a, b) => (a.key < b.key ? -1 : 1));
            ordered.push(...group);
            keys.push(...group.map(({ key }) => fromHex(key)));
            await yieldToUi();
        }
        const { root } = await RosterTree.build(primitives, keys, yieldToUi);
        return { ordered, root };
    }
}
