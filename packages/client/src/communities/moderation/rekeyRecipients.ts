import { equalBytes, fromHex } from "@ecmw/crypto";
import {
    RosterTree,
    sealPairwiseKey,
    wrapEpochKey,
} from "@ecmw/crypto/communities";
import {
    MEMBERS_PER_PAGE,
    restoreMembers,
    WRAP_BYTES,
} from "@ecmw/wire/communities";

import type { Clock } from "../../core/platform.ts";
import type { AnonymousSocket } from "../../core/transport/index.ts";
import type { RosterRow } from "../members/records.ts";
import type { Roster } from "../members/roster.ts";
import type { CommunityState } from "../state/communityState.ts";
import type { CommunityStore } from "../state/store.ts";

import { pacer } from "../../core/tasks/index.ts";
import { type MemberCredentials, memberKeyOf } from "../formats/sealing.ts";
import { memberTagOf } from "../members/names.ts";

interface Deps {
    clock: Clock;
    credentials: MemberCredentials;
    anonymous: AnonymousSocket;
    roster: Roster;
    store: CommunityStore;
}

/** Decides, on the owner's device, who gets the next epoch key. Being on the server's list is never enough. */
export class RekeyRecipients {
    readonly #deps: Deps;
    /** The last epoch in which `update` fetched the whole roster again. */
    #refetchedIn = -1;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Whether the counted members are known to match the roster that the last rotation signed. */
    get isConfirmed(): boolean {
        const { roster, store } = this.#deps;
        return roster.cursor.epoch === store.state?.epoch;
    }

    /** Records that exactly these members were in an epoch's signed roster. Earlier members who were not stop being counted. */
    confirm(epoch: number, members: RosterRow[]): Promise<void> {
        const keys = new Set(members.map(({ key }) => key));
        return this.#deps.roster.updateRows(
            (row) =>
                row.custody?.counted &&
                row.custody.provenIn < epoch &&
                !keys.has(row.key)
                    ? { ...row, custody: { ...row.custody, counted: false } }
                    : row,
            { epoch },
        );
    }

    /** Null for anyone who would not get the next key. */
    async pairwiseKeyOf(key: string): Promise<null | Uint8Array> {
        await this.update();
        const rows = await this.#deps.roster.rows();
        const info = rows.find((row) => row.key === key)?.custody;
        return info?.counted ? info.pairwiseKey : null;
    }

    /** Returns the members who get the next key, and the strays: those on the server's list who do not. */
    async partition(
        { bans, epoch }: CommunityState,
        newBans: { chatKey: null | string; key: string }[] = [],
    ): Promise<{
        recipients: RosterRow[];
        rosterVersion: number;
        strays: RosterRow[];
    }> {
        const { credentials, roster } = this.#deps;
        const { isConfirmed } = this;
        // A row has its chat key only as a tag, so the bans' chat keys are compared as tags.
        const banned = new Set(
            [...bans.filter(({ lifted }) => !lifted), ...newBans].flatMap(
                ({ chatKey, key }) => [
                    key,
                    memberTagOf(credentials.primitives, chatKey ?? key),
                ],
            ),
        );
        const recipients: RosterRow[] = [];
        const strays: RosterRow[] = [];
        for (const row of await roster.rows()) {
            const { custody: info, key, tag } = row;
            if (!info) continue;
            const stays =
                info.counted &&
                (isConfirmed || info.provenIn === epoch) &&
                !banned.has(key) &&
                !banned.has(tag);
            if (stays) recipients.push(row);
            else if (roster.isOnServer(row)) strays.push(row);
        }
        return { recipients, rosterVersion: roster.cursor.version, strays };
    }

    /** Sends a restored server those recipients whom it has lost. Returns whether there were any. */
    async resendLost(recipients: RosterRow[]): Promise<boolean> {
        const { credentials, anonymous, roster } = this.#deps;
        const { id, keys, primitives } = credentials;
        const lost = recipients.flatMap((row) => {
            if (roster.isOnServer(row) || !row.custody?.pairwiseKey) return [];
            const { admission, card, pairwiseKey } = row.custody;
            return [{ key: fromHex(row.key), admission, card, pairwiseKey }];
        });
        for (let start = 0; start < lost.length; start += MEMBERS_PER_PAGE)
            await anonymous.call(restoreMembers, {
                body: lost
                    .slice(start, start + MEMBERS_PER_PAGE)
                    .map(({ pairwiseKey, ...member }) => ({
                        ...member,
                        greeting: sealPairwiseKey(
                            primitives,
                            keys,
                            member.key,
                            pairwiseKey,
                        ),
                    })),
                params: { id },
                member: keys.signing,
            });
        return lost.length > 0;
    }

    /** Fetches the roster's changes. After a rotation on another of the owner's devices, it works out whom that one kept. */
    async update(): Promise<void> {
        const { roster, store } = this.#deps;
        await roster.fetchAll();
        const { state } = store;
        if (!state || this.isConfirmed || (await this.#confirmByRoot(state)))
            return;
        if (this.#refetchedIn === state.epoch) return;
        this.#refetchedIn = state.epoch;
        await roster.restart();
        await this.update();
    }

    /** Returns the new roster's root, and the key wrapped for each recipient in the roster's order. */
    async wrap(
        recipients: RosterRow[],
        epochKey: Uint8Array,
        keyCheck: Uint8Array,
    ): Promise<{ root: Uint8Array; wraps: Uint8Array }> {
        const { clock, credentials } = this.#deps;
        const { primitives } = credentials;
        const yieldToUi = pacer(clock);
        const { ordered, root } = await this.#buildRoster(recipients);
        const wraps = new Uint8Array(ordered.length * WRAP_BYTES);
        for (const [index, { custody: info }] of ordered.entries()) {
            // The owner derives the key, so their own slot stays zero.
            if (!info?.pairwiseKey) continue;
            wraps.set(
                wrapEpochKey(primitives, info.pairwiseKey, epochKey, keyCheck),
                index * WRAP_BYTES,
            );
            if (index % 64 === 0) await yieldToUi();
        }
        return { root, wraps };
    }

    /** Sorts these members and the owner by key, and computes their Merkle root. */
    async #buildRoster(members: RosterRow[]): Promise<{
        ordered: Pick<RosterRow, "custody" | "key">[];
        root: Uint8Array;
    }> {
        const { clock, credentials } = this.#deps;
        const yieldToUi = pacer(clock);
        const everyone = [
            ...members,
            { key: memberKeyOf(credentials), custody: null },
        ];
        const ordered: typeof everyone = [];
        const keys: Uint8Array[] = [];
        // Sixteen short sorts, since one long one would block a phone's UI.
        for (const digit of "0123456789abcdef") {
            const group = everyone
                .filter(({ key }) => key.startsWith(digit))
                .sort((a, b) => (a.key < b.key ? -1 : 1));
            ordered.push(...group);
            keys.push(...group.map(({ key }) => fromHex(key)));
            await yieldToUi();
        }
        const { root } = await RosterTree.build(
            credentials.primitives,
            keys,
            yieldToUi,
        );
        return { ordered, root };
    }

    /** Hashes the members whom this device expects. If that gives the signed root, no proof need be fetched for each. */
    async #confirmByRoot({ epoch, epochs }: CommunityState): Promise<boolean> {
        const rows = await this.#deps.roster.rows();
        const signed = epochs[epoch]?.roster;
        for (const withUnproven of [true, false]) {
            const guess = rows.filter(
                ({ custody: info }) =>
                    info?.listedIn === epoch ||
                    (withUnproven && info?.counted && info.provenIn < epoch),
            );
            if (
                signed &&
                !equalBytes((await this.#buildRoster(guess)).root, signed)
            )
                continue;
            await this.confirm(epoch, guess);
            return true;
        }
        return false;
    }
}
