import { type Primitives, toHex } from "@ecmw/crypto";

import type { Communities, Community } from "../communities/index.ts";
import type { Chats, History } from "../conversations/index.ts";
import type { Database, Transaction } from "../core/database/index.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { InviteeView } from "./views.ts";

import { memberships, syncedMemberships } from "../communities/index.ts";
import {
    contactRecords,
    type Contacts,
    relationOf,
} from "../contacts/index.ts";
import {
    undelivered,
    undeliveredKey,
    untrack,
} from "../conversations/index.ts";
import { InputError } from "../core/errors.ts";
import { bansOf, InviteSender } from "./inviteSender.ts";
import { type Invitee, invitees, keyOf } from "./records.ts";
import { MAX_GROUP_SIZE } from "./views.ts";

interface Deps {
    chats: Chats;
    communities: Pick<Communities, "members" | "on" | "parts">;
    contacts: Pick<Contacts, "relation">;
    db: Database;
    history: Pick<History, "compose">;
    primitives: Primitives;
    serverNow: () => number;
    sync: Sync;
    tasks: Tasks;
}

/** The owner's list of who is invited to each group. `InviteSender` brings the server and the invitees in line with it. */
export class Invitations {
    readonly #deps: Deps;
    readonly #senders = new WeakMap<Community, InviteSender>();

    constructor(deps: Deps) {
        this.#deps = deps;
        const { communities, db, sync, tasks } = deps;
        sync.register(invitees, {
            generation: ({ offer }) => Number.parseInt(offer.slice(0, 8), 16),
            rank: ({ changedAt }) => changedAt,
            // Otherwise another device of the account would send the first link too.
            sharedWhen: ({ linkNumber }) => linkNumber > 0,
        });
        const wakeAll = (): void => {
            for (const { groupId } of db.all(invitees)) this.#wake(groupId);
        };
        wakeAll();
        db.watch(invitees, wakeAll);
        db.watch(contactRecords, wakeAll);
        communities.on("change", (id) => this.#wake(id));
        db.watch(memberships, tasks.job(() => this.#forgetDeleted()).wake);
    }

    /** Someone who is invited already gets a new offer, which shows even if they declined the last. */
    add(
        tx: Transaction,
        groupId: string,
        chatKeys: string[],
        memberCount: number,
    ): void {
        const { communities, primitives } = this.#deps;
        const group = communities.parts.registry.get(groupId);
        const randomId = (): string => toHex(primitives.randomBytes(16));
        if (chatKeys.length === 0)
            throw new InputError("Choose at least one contact.");
        for (const chatKey of new Set(chatKeys)) {
            if (relationOf(tx.peek(contactRecords, chatKey)) !== "accepted")
                throw new InputError("Only your contacts can be invited.");
            const before = tx.peek(invitees, keyOf({ chatKey, groupId }));
            if (before?.messageId)
                untrack(tx, { conversationId: chatKey, id: before.messageId });
            tx.put(invitees, {
                chatKey,
                groupId,
                offer: randomId(),
                seed: before?.seed ?? randomId(),
                linkNumber: before?.linkNumber ?? 0,
                expiresAt: null,
                messageId: null,
                isCancelled: false,
                knownBans: bansOf(group, chatKey).map(({ epoch }) => epoch),
                changedAt: this.#after(before),
            });
        }
        const invited = tx
            .all(invitees)
            .filter((each) => each.groupId === groupId && !each.isCancelled);
        if (memberCount + invited.length > MAX_GROUP_SIZE)
            throw new InputError(
                `A group can have ${MAX_GROUP_SIZE} people, with those who are invited. For more, create a community.`,
            );
    }

    cancel(tx: Transaction, groupId: string, chatKey: string): void {
        const before = tx.peek(invitees, keyOf({ chatKey, groupId }));
        if (!before) return;
        const changedAt = this.#after(before);
        tx.put(invitees, { ...before, changedAt, isCancelled: true });
    }

    views(): InviteeView[] {
        const { db, serverNow } = this.#deps;
        return db.all(invitees).map((invitee) => {
            const { chatKey, expiresAt, groupId, messageId: id } = invitee;
            const ref = { conversationId: chatKey, id: id ?? "" };
            const sending = db.peek(undelivered, undeliveredKey(ref));
            const stateOf = (): InviteeView["state"] => {
                if (invitee.isCancelled) return "cancelling";
                if (id === null) return "queued";
                if ((expiresAt ?? Infinity) <= serverNow()) return "expired";
                return !sending || sending.state === "sent"
                    ? "invited"
                    : sending.state;
            };
            const failure = sending?.failure ?? null;
            return { chatKey, failure, groupId, state: stateOf() };
        });
    }

    #after(before: Invitee | undefined): number {
        const now = Math.floor(this.#deps.serverNow());
        return Math.max(now, (before?.changedAt ?? 0) + 1);
    }

    async #forgetDeleted(): Promise<void> {
        const { db } = this.#deps;
        const orphansIn = (
            records: Pick<Transaction, "all" | "peek">,
        ): Invitee[] =>
            records
                .all(invitees)
                .filter(
                    ({ groupId }) =>
                        !records.peek(memberships, groupId) &&
                        !records.peek(syncedMemberships, groupId),
                );
        if (orphansIn(db).length === 0) return;
        await db.transact((tx) => {
            for (const orphan of orphansIn(tx))
                tx.delete(invitees, keyOf(orphan));
        });
    }

    #wake(id: string): void {
        const {
            chats,
            communities,
            contacts,
            db,
            history,
            primitives,
            serverNow,
        } = this.#deps;
        const community = communities.parts.registry.get(id);
        if (!community?.store.isOwner || !community.store.isGroup) return;
        const sender =
            this.#senders.get(community) ??
            new InviteSender({
                chats,
                community,
                contacts,
                db,
                history,
                members: () => communities.members(id),
                primitives,
                serverNow,
            });
        this.#senders.set(community, sender);
        sender.wake();
    }
}
