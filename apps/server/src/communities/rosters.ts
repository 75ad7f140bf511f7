import { LRUCache } from "lru-cache";
import { setImmediate } from "node:timers/promises";

import { fromHex, toHex } from "@ecmw/crypto";
import { RosterTree } from "@ecmw/crypto/communities";
import { type MemberEntry, WRAP_BYTES } from "@ecmw/wire/communities";

import type { CommunityRow, Db } from "./tables.ts";

import { primitives } from "../primitives.ts";

const KEY_BYTES = 32;
const CACHED_MEMBERS = 200_000;

/** The list that the owner signed at a rotation, with each member's wrap and proof. */
export class SignedRoster {
    readonly epoch: number;
    readonly keys: Uint8Array[];
    readonly tree: RosterTree;
    readonly #indexByKey: Map<string, number>;
    readonly #wraps: Uint8Array;

    private constructor(
        epoch: number,
        keys: Uint8Array[],
        wraps: Uint8Array,
        tree: RosterTree,
    ) {
        this.epoch = epoch;
        this.keys = keys;
        this.tree = tree;
        this.#indexByKey = new Map(
            keys.map((key, index) => [toHex(key), index]),
        );
        this.#wraps = wraps;
    }

    static async of(
        epoch: number,
        keys: Uint8Array[],
        wraps: Uint8Array,
    ): Promise<SignedRoster> {
        return new SignedRoster(
            epoch,
            keys,
            wraps,
            await RosterTree.build(primitives, keys, () => setImmediate()),
        );
    }

    keysMissingFrom(next: SignedRoster): Uint8Array[] {
        return [...this.#indexByKey.keys()]
            .filter((key) => !next.#indexByKey.has(key))
            .map((key) => fromHex(key));
    }

    proofOf(key: Uint8Array): MemberEntry["proof"] {
        const index = this.#indexByKey.get(toHex(key));
        return index === undefined
            ? null
            : { epoch: this.epoch, index, path: this.tree.pathOf(index) };
    }

    wrapOf(key: Uint8Array): null | Uint8Array {
        const index = this.#indexByKey.get(toHex(key));
        return index === undefined || this.#wraps.length === 0
            ? null
            : this.#wraps.subarray(
                  index * WRAP_BYTES,
                  (index + 1) * WRAP_BYTES,
              );
    }
}

/** An epoch's roster never changes, so each process may keep its own copy. */
export class SignedRosterCache {
    readonly #cache = new LRUCache<string, Promise<SignedRoster>>({
        maxSize: CACHED_MEMBERS,
    });

    /** Undefined before the first rotation, and after one that was sent again to a restored server whose member list differs. */
    async current(
        db: Db,
        { epoch, id }: CommunityRow,
    ): Promise<SignedRoster | undefined> {
        if (epoch === 0) return undefined;
        const name = `${id} ${epoch}`;
        const cached = this.#cache.get(name);
        if (cached) return cached;
        const row = await db
            .selectFrom("community_rosters")
            .selectAll()
            .where("community", "=", id)
            .where("epoch", "=", epoch)
            .executeTakeFirst();
        if (!row) return undefined;
        const size = row.member_keys.length / KEY_BYTES;
        // Every watcher asks at once after a rotation, and one tree serves them all.
        const roster =
            this.#cache.get(name) ??
            SignedRoster.of(
                epoch,
                Array.from({ length: size }, (_, index) =>
                    row.member_keys.subarray(
                        index * KEY_BYTES,
                        (index + 1) * KEY_BYTES,
                    ),
                ),
                row.wraps,
            );
        this.#cache.set(name, roster, { size });
        return roster;
    }

    /** Call it only after the rotation has been committed. */
    remember(id: string, roster: SignedRoster): void {
        this.#cache.delete(`${id} ${roster.epoch - 1}`);
        this.#cache.set(`${id} ${roster.epoch}`, Promise.resolve(roster), {
            size: roster.keys.length,
        });
    }
}
