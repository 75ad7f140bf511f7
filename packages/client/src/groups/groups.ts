import { EventEmitter } from "eventemitter3";

import type { Primitives } from "@ecmw/crypto";

import { HOUR } from "@ecmw/wire";
import { communityRefusal } from "@ecmw/wire/communities";

import type {
    Communities,
    Community,
    WriteOutcome,
} from "../communities/index.ts";
import type { Contacts } from "../contacts/index.ts";
import type { Chats, History, Mutes } from "../conversations/index.ts";
import type { Database } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Connectivity } from "../core/transport/index.ts";
import type { Messenger } from "../direct/index.ts";
import type { GroupRequestView, InviteeView } from "./views.ts";

import { inGroupWords } from "../communities/index.ts";
import { contactRecords } from "../contacts/index.ts";
import {
    conversations,
    isFromOthers,
    undelivered,
} from "../conversations/index.ts";
import { InputError } from "../core/errors.ts";
import { parseGroupName } from "./input.ts";
import { Invitations } from "./invitations.ts";
import { GroupJoiner } from "./joiner.ts";
import {
    answeredOffers,
    type GroupRequest,
    groupRequests,
    invitees,
    keyOf,
} from "./records.ts";
import { markAnswered, RequestInbox } from "./requests.ts";

interface Deps {
    chats: Chats;
    clock: Clock;
    communities: Communities;
    contacts: Contacts;
    db: Database;
    history: History;
    messenger: Pick<Messenger, "registerRequestKind">;
    mutes: Mutes;
    /** Tells the person of a new request. */
    notify: () => void;
    ownKey: string;
    primitives: Primitives;
    serverNow: () => number;
    serverUrl: string;
    connectivity: Connectivity;
    sync: Sync;
    tasks: Tasks;
}

/**
 * Small groups: communities of one channel, whose invites travel in direct messages.
 * `communities` serves their members, removals and leaving. "change" covers `invitees` and `requests`.
 */
export class Groups extends EventEmitter<{ change: [] }> {
    readonly #deps: Deps;
    readonly #inbox: RequestInbox;
    readonly #invitations: Invitations;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        const { communities, db, tasks } = deps;
        this.#invitations = new Invitations(deps);
        this.#inbox = new RequestInbox(deps);
        new GroupJoiner(deps);
        const announce = (): void => {
            this.emit("change");
        };
        for (const source of [
            answeredOffers,
            contactRecords,
            groupRequests,
            invitees,
            undelivered,
        ])
            db.watch<unknown>(source, announce);
        communities.on("change", announce);
        // An invite may have expired.
        tasks.repeat(HOUR, () => Promise.resolve().then(announce));
    }

    /** Resolves once the answer is saved. The join follows when the server can be reached. */
    accept(requestKey: string): Promise<void> {
        return this.#deps.db.transact((tx) => {
            const request = tx.peek(groupRequests, requestKey);
            if (!request) throw new InputError("This invite is gone.");
            const problem = this.#problemOf(request);
            if (problem) throw new InputError(problem);
            if (request.state === "unanswered")
                tx.put(groupRequests, { ...request, state: "accepted" });
        });
    }

    cancelInvite(groupId: string, chatKey: string): Promise<void> {
        return this.#deps.db.transact((tx) =>
            this.#invitations.cancel(tx, groupId, chatKey),
        );
    }

    /** Resolves once the group is saved on this device, online or not. */
    async create(
        name: string,
        chatKeys: string[],
    ): Promise<{ conversationId: string; id: string }> {
        const { newMemberships } = this.#deps.communities.parts;
        const { id } = await newMemberships.queueCreation(
            { isGroup: true, name: parseGroupName(name) },
            (tx, groupId) => this.#invitations.add(tx, groupId, chatKeys, 1),
        );
        const [channel] = this.#requireOwned(id).presenter.channels();
        if (!channel) throw communityRefusal("no_channel");
        return { conversationId: channel.conversationId, id };
    }

    /** The inviter is not told. It also gives up a join that waits. */
    async decline(requestKey: string): Promise<void> {
        const { communities, db } = this.#deps;
        const request = db.peek(groupRequests, requestKey);
        if (!request) return;
        await db.transact((tx) => markAnswered(tx, request));
        const { store } = communities.parts.registry.get(request.groupId) ?? {};
        if (
            request.state !== "unanswered" &&
            store?.isGroup &&
            ["new", "waiting"].includes(store.membership.state)
        )
            await communities.leave(request.groupId);
    }

    /** Also sends an invite again, and lets someone who was removed back in. */
    async invite(groupId: string, chatKeys: string[]): Promise<void> {
        const { presenter, store } = this.#requireOwned(groupId);
        const { memberCount } = presenter.summary();
        await store.transact((tx) =>
            this.#invitations.add(tx, groupId, chatKeys, memberCount),
        );
    }

    /** Of all the groups that this account owns. */
    invitees(): InviteeView[] {
        return this.#invitations.views();
    }

    /** The name of whoever wrote each group's last post, by conversation. This person's own posts and the app's lines have none. */
    async lastAuthors(): Promise<Record<string, string>> {
        const { chats, communities, db, ownKey } = this.#deps;
        const authors: Record<string, string> = {};
        for (const { members, presenter, store } of communities.parts.registry
            .all) {
            if (!store.isGroup) continue;
            await members.load();
            for (const { conversationId: id } of presenter.channels()) {
                const last = db.peek(conversations, id)?.last;
                if (last && isFromOthers(last, ownKey))
                    authors[id] = chats.nameOf(id, last.senderKey);
            }
        }
        return authors;
    }

    async rename(groupId: string, text: string): Promise<WriteOutcome> {
        const name = parseGroupName(text);
        return this.#requireOwned(groupId).writeSender.submit(
            { type: "edit", name },
            `Rename to ${name}`,
        );
    }

    requests(): GroupRequestView[] {
        return this.#inbox.shown(this.#deps.db).map((request) => ({
            groupId: request.groupId,
            inviter: request.chatKey,
            isAccepted: request.state !== "unanswered",
            key: keyOf(request),
            name: request.name,
            problem: this.#problemOf(request),
            receivedAt: request.receivedAt,
        }));
    }

    #problemOf({ expiresAt, link, refusal }: GroupRequest): null | string {
        if (link === null) return "This invite was cancelled.";
        if (refusal !== null) return inGroupWords(refusal);
        return expiresAt <= this.#deps.serverNow()
            ? communityRefusal("invite_expired").message
            : null;
    }

    #requireOwned(groupId: string): Community {
        const community =
            this.#deps.communities.parts.registry.require(groupId);
        if (!community.store.isOwner || !community.store.isGroup)
            throw communityRefusal("not_owner");
        return community;
    }
}
