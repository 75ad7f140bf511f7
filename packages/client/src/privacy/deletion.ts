import { EventEmitter } from "eventemitter3";

import type { Primitives } from "@ecmw/crypto";

import { memberKeys } from "@ecmw/crypto/communities";
import { deleteIdentity } from "@ecmw/wire/privacy";

import type { Database } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type {
    AccountSocket,
    AnonymousSocket,
} from "../core/transport/index.ts";
import type { DeletionNotices, Directory, Self } from "../identity/index.ts";

import {
    isRejection,
    leaveOrDelete,
    membershipHistory,
    type MembershipRef,
    syncedMemberships,
} from "../communities/index.ts";
import { ONLY } from "../core/database/index.ts";
import { fetchSnapshot } from "../core/sync/index.ts";
import { deletionRecord, type DeletionRecord } from "./records.ts";

interface Tally {
    done: number;
    total: number;
}

export interface DeletionProgress {
    isAccountDeleted: boolean;
    /** The communities and groups that the account is in, was in or asked to join. */
    joined: Tally;
    owned: Tally;
    /** Why the last attempt stopped, until another gets further. */
    problem: null | string;
}

interface Deps {
    clock: Clock;
    db: Database;
    directory: Directory;
    anonymous: AnonymousSocket;
    socket: AccountSocket;
    notices: DeletionNotices;
    primitives: Primitives;
    self: Pick<Self, "accountSecret" | "chatKey" | "device">;
    tasks: Tasks;
}

function isOwned({ id, salt }: MembershipRef): boolean {
    return salt !== id;
}

function tally(memberships: DeletionRecord["memberships"]): Tally {
    return {
        done: memberships.filter(({ isEnded }) => isEnded).length,
        total: memberships.length,
    };
}

/**
 * Removes the account from the server, and tries until it has. It runs in place of the account's services, so nothing
 * registers or joins again meanwhile. Every step can be repeated.
 */
export class AccountDeletion extends EventEmitter<{ change: [] }> {
    /** Resolves when the first attempt has ended, in success or not. */
    firstAttempt = Promise.resolve();
    readonly #deps: Deps;
    #problem: null | string = null;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
    }

    get progress(): DeletionProgress {
        const { isAccountDeleted, memberships } = this.#record;
        return {
            isAccountDeleted,
            joined: tally(memberships.filter((each) => !isOwned(each))),
            owned: tally(memberships.filter(isOwned)),
            problem: this.#problem,
        };
    }

    get #record(): DeletionRecord {
        return (
            this.#deps.db.peek(deletionRecord, ONLY) ?? {
                isAccountDeleted: false,
                memberships: [],
            }
        );
    }

    async close(): Promise<void> {
        this.removeAllListeners();
        this.#deps.tasks.stop();
        await this.#deps.db.close();
    }

    retryNow(): void {
        this.#deps.tasks.retryNow();
    }

    /** `onDone` erases the device, or all of it but the seed. */
    start(onDone: () => Promise<void>): void {
        const { tasks } = this.#deps;
        this.firstAttempt = new Promise((resolve) => {
            const job = tasks.job(async () => {
                try {
                    await this.#attempt();
                    if (!tasks.stopped) await onDone();
                } catch (error) {
                    this.#problem =
                        error instanceof Error ? error.message : String(error);
                    this.emit("change");
                    throw error;
                } finally {
                    resolve();
                }
            });
            job.wake();
            this.emit("change");
        });
    }

    async #attempt(): Promise<void> {
        const { db, directory, socket, notices, self } = this.#deps;
        const { isAccountDeleted, memberships } = this.#record;
        if (isAccountDeleted && memberships.every(({ isEnded }) => isEnded))
            return;
        await this.#remember(await membershipHistory(db));
        const served = await directory.fetch(self.chatKey);
        const isListed = served?.devices.some(
            ({ id }) => id === self.device.id,
        );
        // It was deleted already, and the phrase has started a new account since. That one must stay.
        if (
            served &&
            !isListed &&
            (isAccountDeleted || (await notices.namesDevice(self.device.id)))
        )
            return;

        // Communities come first: once the sync blob has gone with the account, a lost phone would take their list along.
        const refusals = await this.#endMemberships();
        if (!isAccountDeleted) {
            const list = directory.get(self.chatKey);
            await socket.call(deleteIdentity, {
                body: { notices: notices.toLeave(list, self.device.id) },
            });
            await this.#save({ isAccountDeleted: true });
        }
        const [refusal] = refusals.values();
        if (refusal) throw refusal;
    }

    async #end(membership: MembershipRef): Promise<void> {
        const { anonymous, primitives, self } = this.#deps;
        const { id, salt } = membership;
        const keys = memberKeys(primitives, self.accountSecret, salt);
        await leaveOrDelete(
            anonymous,
            { id, keys, primitives },
            { dropCard: true, isOwner: isOwned(membership) },
        );
        await this.#save({
            memberships: this.#record.memberships.map((each) =>
                each.salt === salt ? { ...each, isEnded: true } : each,
            ),
        });
    }

    /** It looks again after each round, since another device may have joined meanwhile. A refusal holds up no other step. */
    async #endMemberships(): Promise<Map<string, Error>> {
        const { clock, db, socket, primitives, self } = this.#deps;
        const { accountSecret } = self;
        const refusals = new Map<string, Error>();
        for (;;) {
            const served = await fetchSnapshot(
                { accountSecret, clock, socket, primitives },
                syncedMemberships,
            );
            await this.#remember(await membershipHistory(db, served));
            const due = this.#record.memberships.filter(
                ({ isEnded, salt }) => !isEnded && !refusals.has(salt),
            );
            if (due.length === 0) return refusals;
            for (const membership of due)
                await this.#end(membership).catch((error: unknown) => {
                    if (!isRejection(error)) throw error;
                    refusals.set(membership.salt, error);
                });
        }
    }

    async #remember(found: MembershipRef[]): Promise<void> {
        const bySalt = new Map(
            this.#record.memberships.map((each) => [each.salt, each]),
        );
        const added = found.filter(
            ({ joinedAt, salt }) =>
                joinedAt > (bySalt.get(salt)?.joinedAt ?? -1),
        );
        if (added.length === 0) return;
        for (const each of added)
            bySalt.set(each.salt, { ...each, isEnded: false });
        await this.#save({ memberships: [...bySalt.values()] });
    }

    async #save(change: Partial<DeletionRecord>): Promise<void> {
        await this.#deps.db.transact((tx) =>
            tx.put(deletionRecord, { ...this.#record, ...change }),
        );
        this.#problem = null;
        this.emit("change");
    }
}
