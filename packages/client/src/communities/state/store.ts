import {
    communityRefusal,
    type Role,
    suspensionSubject,
} from "@ecmw/wire/communities";

import type { Database, Transaction } from "../../core/database/index.ts";

import { type CommunityState, isBannedSince } from "./communityState.ts";
import { communityStates, type Membership, memberships } from "./records.ts";
import { roleOf } from "./roles.ts";
import { standingActs, type VerifiedAct } from "./standingActs.ts";

/** One community's membership and state on this device. */
export class CommunityStore {
    readonly id: string;
    readonly isOwner: boolean;
    /** This account's member key, in hex. */
    readonly ownKey: string;
    /** As last committed. The registry keeps it up to date. */
    membership: Membership;
    readonly #db: Database;

    constructor(db: Database, membership: Membership, ownKey: string) {
        this.ownKey = ownKey;
        this.#db = db;
        this.id = membership.id;
        this.isOwner = membership.salt !== membership.id;
        this.membership = membership;
    }

    get isGone(): boolean {
        return this.membership.state === "gone";
    }

    get isGroup(): boolean {
        return this.state?.isGroup ?? this.membership.isGroup ?? false;
    }

    get isMember(): boolean {
        return this.membership.state === "member";
    }

    get role(): Role {
        const { state } = this;
        if (this.isOwner) return "owner";
        return state && this.isMember ? roleOf(state, this.ownKey) : "member";
    }

    /** The acts that are in force, by subject. An unpin stays until they are next fetched. */
    get standing(): Partial<Record<string, VerifiedAct>> {
        return this.#db.peek(standingActs, this.id)?.bySubject ?? {};
    }

    /** Undefined until the control log has been fetched. */
    get state(): CommunityState | undefined {
        return this.#db.peek(communityStates, this.id);
    }

    /** The suspension of this member that the owner has yet to complete. */
    suspensionOf(
        key: string,
        records: Pick<Transaction, "peek"> = this.#db,
    ): undefined | VerifiedAct {
        const act = records.peek(standingActs, this.id)?.bySubject[
            suspensionSubject(key)
        ];
        return act && this.state && !isBannedSince(this.state, key, act.epoch)
            ? act
            : undefined;
    }

    /** The keys of the members whose suspension the owner has yet to complete. */
    suspendedKeys(): string[] {
        return Object.values(this.standing).flatMap((act) =>
            act?.deed.type === "suspend" && this.suspensionOf(act.deed.member)
                ? [act.deed.member]
                : [],
        );
    }

    /** Throws once the community is being erased, so that late work cannot save any of it again. */
    transact<Result>(
        work: (
            tx: Transaction,
            membership: Membership,
        ) => Promise<Result> | Result,
    ): Promise<Result> {
        return this.#db.transact((tx) => {
            const membership = tx.peek(memberships, this.id);
            if (!membership || membership.state === "gone" || this.isGone)
                throw communityRefusal("not_member");
            return work(tx, membership);
        });
    }

    updateMembership(change: Partial<Membership>): Promise<void> {
        return this.transact((tx, membership) =>
            tx.put(memberships, { ...membership, ...change }),
        );
    }
}
