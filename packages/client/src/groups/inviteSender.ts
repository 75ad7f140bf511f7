import type { Primitives } from "@ecmw/crypto";

import { DAY } from "@ecmw/wire";
import { MAX_OPEN_INVITES } from "@ecmw/wire/communities";
import { MAIL_DAYS } from "@ecmw/wire/relay";

import type { Community, MemberPage } from "../communities/index.ts";
import type { Contacts } from "../contacts/index.ts";
import type { Chats, History } from "../conversations/index.ts";
import type { Database, Transaction } from "../core/database/index.ts";

import { undelivered, untrack } from "../conversations/index.ts";
import { InviteeLinks } from "./inviteLinks.ts";
import {
    type GroupInvite,
    groupInviteKind,
    inviteChangeKind,
    type Invitee,
    invitees,
    keyOf,
} from "./records.ts";

/** As long as the server keeps the message that carries it. */
export const INVITE_LIFETIME = MAIL_DAYS * DAY;

interface Deps {
    chats: Chats;
    community: Pick<
        Community,
        "controlLog" | "invites" | "jobs" | "queue" | "store" | "writer"
    >;
    contacts: Pick<Contacts, "relation">;
    db: Database;
    history: Pick<History, "compose">;
    members: () => Promise<MemberPage>;
    primitives: Primitives;
    serverNow: () => number;
}

/** The bans that are in force against this person. */
export function bansOf(
    group: Pick<Community, "store"> | undefined,
    chatKey: string,
): { epoch: number; key: string }[] {
    return (group?.store.state?.bans ?? []).filter(
        (ban) => ban.chatKey === chatKey && !ban.lifted,
    );
}

/**
 * The owner's job for one group. It gives each invitee a link of their own, replaces one that a removal
 * closed, and revokes one that is cancelled. Each step follows from what is stored, so it resumes anywhere.
 */
export class InviteSender {
    readonly wake: () => void;
    readonly #deps: Deps;
    readonly #links: InviteeLinks;

    constructor(deps: Deps) {
        this.#deps = deps;
        this.#links = new InviteeLinks(deps.primitives, deps.community);
        this.wake = deps.community.jobs.add(() => this.#run());
    }

    async #cancel(invitee: Invitee): Promise<void> {
        const { chats, community, contacts } = this.#deps;
        const { key, state } = this.#links.next(invitee);
        if (state === "open")
            await community.writer.execute({ type: "revoke", key });
        await this.#ifUnchanged(invitee, async (tx) => {
            const { chatKey, linkNumber } = invitee;
            this.#drop(tx, invitee);
            if (linkNumber > 0 && contacts.relation(chatKey) === "accepted")
                await chats.sendControlMessage(
                    tx,
                    chatKey,
                    inviteChangeKind,
                    this.#inviteOf(invitee, { expiresAt: 0, link: null }),
                );
        });
    }

    #drop(tx: Transaction, invitee: Invitee): void {
        const { chatKey: conversationId, messageId: id } = invitee;
        tx.delete(invitees, keyOf(invitee));
        if (id !== null) untrack(tx, { conversationId, id });
    }

    /** The person, or another of their devices, may have acted while the server was asked. */
    #ifUnchanged(
        invitee: Invitee,
        work: (tx: Transaction) => Promise<void> | void,
    ): Promise<void> {
        return this.#deps.community.store.transact(async (tx) => {
            const stored = tx.peek(invitees, keyOf(invitee));
            if (stored?.changedAt === invitee.changedAt) await work(tx);
        });
    }

    #inviteOf(
        { groupId, offer }: Invitee,
        terms: Pick<GroupInvite, "expiresAt" | "link">,
    ): GroupInvite {
        const name = this.#deps.community.store.state?.name ?? "";
        return { ...terms, groupId, name, offer };
    }

    async #review(invitee: Invitee): Promise<void> {
        const { community, contacts, members, serverNow } = this.#deps;
        const { chatKey, expiresAt, isCancelled, linkNumber } = invitee;
        if (isCancelled || contacts.relation(chatKey) === "blocked")
            return this.#cancel(invitee);
        const drop = (): Promise<void> =>
            this.#ifUnchanged(invitee, (tx) => this.#drop(tx, invitee));
        if (invitee.messageId !== null) {
            if (bansOf(community, chatKey).length > 0) return drop();
            // It stays in the list, so that the owner can send it again.
            if ((expiresAt ?? Infinity) <= serverNow()) return;
            const { state } = this.#links.get(invitee, linkNumber);
            if (state === "open") return;
            if (state === "spent") return drop();
        }
        const page = await members();
        if (page.members.some((member) => member.chatKey === chatKey))
            return drop();
        const bans = bansOf(community, chatKey);
        // An offer adds back someone whom the owner had removed by then. A later removal outranks it.
        if (bans.some(({ epoch }) => !invitee.knownBans.includes(epoch)))
            return drop();
        for (const { key } of bans)
            await community.writer.execute({ type: "unban", key });
        await this.#send(invitee);
    }

    async #run(): Promise<void> {
        const { community, db } = this.#deps;
        const { controlLog, queue, store } = community;
        for (const key of db.all(invitees).map(keyOf)) {
            if (db.peek(invitees, key)?.groupId !== store.id) continue;
            // The creation goes first, and so does a removal, which would close the new link.
            if (!store.isMember || queue.next()) return;
            await controlLog.ensureSynced();
            const invitee = db.peek(invitees, key);
            if (invitee) await this.#review(invitee);
        }
    }

    async #send(invitee: Invitee): Promise<void> {
        const { chats, community } = this.#deps;
        const { invites, store, writer } = community;
        const { key, number, salt, state } = this.#links.next(invitee);
        if (state === "unmade") {
            // Used links keep their places until the next rotation, which wakes this job.
            if ((store.state?.invites.length ?? 0) >= MAX_OPEN_INVITES) return;
            await writer.execute({
                type: "invite",
                salt,
                lifetime: INVITE_LIFETIME,
                maxUses: 1,
            });
        }
        const view = invites.views().find((each) => each.key === key);
        // Making the link may have brought news of a removal, which the next review acts on.
        if (!view?.expiresAt || bansOf(community, invitee.chatKey).length > 0)
            return;
        const { expiresAt, link } = view;
        await this.#ifUnchanged(invitee, async (tx) => {
            const invite = this.#inviteOf(invitee, { expiresAt, link });
            const { changedAt, chatKey, messageId } = invitee;
            if (messageId !== null)
                await chats.sendControlMessage(
                    tx,
                    chatKey,
                    inviteChangeKind,
                    invite,
                );
            tx.put(invitees, {
                ...invitee,
                changedAt: changedAt + 1,
                expiresAt,
                linkNumber: number,
                messageId:
                    messageId ?? (await this.#sendOffer(tx, chatKey, invite)),
            });
        });
    }

    /** Returns the message's id. It has no bubble, but is followed as a message is, so that a failure shows. */
    async #sendOffer(
        tx: Transaction,
        conversationId: string,
        invite: GroupInvite,
    ): Promise<string> {
        const { chats, history } = this.#deps;
        const content = history.compose(tx, conversationId, {
            ...groupInviteKind.write(invite),
            body: null,
        });
        await chats.driverOf(conversationId).send(tx, conversationId, content);
        const { clock, id } = content;
        tx.put(undelivered, {
            conversationId,
            id,
            clock,
            state: "queued",
            failure: null,
            leftAt: null,
            shownOn: null,
            change: { content, outlivesMessage: true },
        });
        return id;
    }
}
