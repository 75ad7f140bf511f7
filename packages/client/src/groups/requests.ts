import { orNull } from "@ecmw/crypto";
import { DAY, HOUR } from "@ecmw/wire";

import type { Communities } from "../communities/index.ts";
import type { Arrival, Chats, Mutes } from "../conversations/index.ts";
import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Messenger } from "../direct/index.ts";

import { MAX_COMMUNITY_NAME, parseInviteLink } from "../communities/index.ts";
import {
    contactRecords,
    type Relation,
    relationOf,
} from "../contacts/index.ts";
import { cleanName } from "../core/names.ts";
import { INVITE_LIFETIME } from "./inviteSender.ts";
import {
    answeredOffers,
    type GroupInvite,
    groupInviteKind,
    type GroupRequest,
    groupRequests,
    inviteChangeKind,
    keyOf,
} from "./records.ts";

/** How many requests may wait: from one contact, from one stranger, and from all strangers. */
export const MOST_REQUESTS = { contact: 10, stranger: 2, strangers: 20 };
const KEPT_AFTER_EXPIRY = 7 * DAY;

type Records = Pick<Transaction, "all" | "peek">;

interface Deps {
    chats: Chats;
    clock: Clock;
    communities: Pick<Communities, "parts">;
    db: Database;
    messenger: Pick<Messenger, "registerRequestKind">;
    mutes: Mutes;
    notify: () => void;
    ownKey: string;
    serverNow: () => number;
    serverUrl: string;
    sync: Sync;
    tasks: Tasks;
}

function relationTo(records: Records, chatKey: string): Relation {
    return relationOf(records.peek(contactRecords, chatKey));
}

function isAnswered(
    records: Records,
    request: Pick<GroupRequest, "chatKey" | "groupId" | "offer">,
): boolean {
    const answered = records.peek(answeredOffers, keyOf(request));
    return answered?.offer === request.offer;
}

/** Those that no device of the account has answered, and whose inviter is not blocked. */
export function waitingRequests(records: Records): GroupRequest[] {
    return records
        .all(groupRequests)
        .filter(
            (request) =>
                !isAnswered(records, request) &&
                relationTo(records, request.chatKey) !== "blocked",
        );
}

/** Ends a request on all of the account's devices. */
export function markAnswered(tx: Transaction, request: GroupRequest): void {
    const { chatKey, groupId, offer } = request;
    tx.put(answeredOffers, { chatKey, groupId, offer });
    tx.delete(groupRequests, keyOf(request));
}

/** Keeps the invites that arrive, within limits. It asks the server nothing about them. */
export class RequestInbox {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { chats, db, messenger, sync, tasks } = deps;
        sync.register(answeredOffers);
        for (const kind of [groupInviteKind, inviteChangeKind])
            chats.onControlMessage(kind, (tx, invite, arrival) =>
                this.#receive(tx, invite, arrival),
            );
        messenger.registerRequestKind({
            name: groupInviteKind.name,
            isWaiting: (tx, chatKey) =>
                this.shown(tx).some((each) => each.chatKey === chatKey),
        });
        const prune = tasks.repeat(HOUR, () => this.#prune());
        db.watch(answeredOffers, prune.wake);
        db.watch(contactRecords, prune.wake);
    }

    /** Those that the person can see, and so answer or block. */
    shown(records: Records): GroupRequest[] {
        return waitingRequests(records).filter(({ groupId }) =>
            this.#isShown(groupId),
        );
    }

    /** An invite to a member is kept out of sight, since it may have overtaken the news of their removal. */
    #isShown(groupId: string): boolean {
        const { controlLog, store } =
            this.#deps.communities.parts.registry.get(groupId) ?? {};
        return !store?.isMember || !!controlLog?.problem;
    }

    /** Hidden requests have the same limits, counted apart. A cancelled request gives up its place to a new one. */
    #makeRoom(tx: Transaction, chatKey: string, groupId: string): boolean {
        const waiting = waitingRequests(tx).filter(
            (each) => this.#isShown(each.groupId) === this.#isShown(groupId),
        );
        const theirs = waiting.filter((each) => each.chatKey === chatKey);
        const isContact = (key: string): boolean =>
            relationTo(tx, key) === "accepted";
        const strangers = waiting.filter((each) => !isContact(each.chatKey));
        const fits = isContact(chatKey)
            ? theirs.length < MOST_REQUESTS.contact
            : theirs.length < MOST_REQUESTS.stranger &&
              strangers.length < MOST_REQUESTS.strangers;
        if (fits) return true;
        const cancelled = theirs.find(({ link }) => link === null);
        if (cancelled) tx.delete(groupRequests, keyOf(cancelled));
        return cancelled !== undefined;
    }

    async #prune(): Promise<void> {
        const { db, serverNow } = this.#deps;
        if (db.all(groupRequests).length === 0) return;
        await db.transact((tx) => {
            const kept = waitingRequests(tx)
                .filter(
                    (each) => serverNow() < each.expiresAt + KEPT_AFTER_EXPIRY,
                )
                .map(keyOf);
            for (const key of tx.all(groupRequests).map(keyOf))
                if (!kept.includes(key)) tx.delete(groupRequests, key);
        });
    }

    /** Returns false to refuse the invite, which then earns no receipt. */
    #receive(
        tx: Transaction,
        { groupId, link, offer, ...invite }: GroupInvite,
        { content, conversationId, senderKey: chatKey }: Arrival,
    ): boolean {
        const { clock, mutes, notify, ownKey, serverNow, serverUrl } =
            this.#deps;
        if (chatKey === ownKey) return true;
        if (chatKey !== conversationId) return false;
        if (isAnswered(tx, { chatKey, groupId, offer })) return true;
        const before = tx.peek(groupRequests, keyOf({ chatKey, groupId }));
        if (before && content.clock <= before.clock) return true;
        if (link === null) {
            if (before)
                tx.put(groupRequests, {
                    ...before,
                    clock: content.clock,
                    link,
                });
            return true;
        }
        const parsed = orNull(() => parseInviteLink(link, serverUrl));
        const name = cleanName(invite.name, MAX_COMMUNITY_NAME);
        if (parsed?.communityId !== groupId || name === "") return false;
        if (!before && !this.#makeRoom(tx, chatKey, groupId)) return false;
        const earlier = before?.offer === offer ? before : undefined;
        if (earlier?.link === link) return true;
        tx.put(groupRequests, {
            chatKey,
            groupId,
            offer,
            name,
            link,
            expiresAt: Math.min(
                invite.expiresAt,
                Math.ceil(serverNow()) + INVITE_LIFETIME + DAY,
            ),
            clock: content.clock,
            receivedAt: earlier?.receivedAt ?? clock.now(),
            state:
                earlier && earlier.state !== "unanswered"
                    ? "accepted"
                    : "unanswered",
            refusal: null,
        });
        const mayNotify =
            relationTo(tx, chatKey) === "accepted" && !mutes.has(chatKey);
        if (!earlier && mayNotify) tx.afterCommit(notify);
        return true;
    }
}
