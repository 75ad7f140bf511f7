import { EventEmitter } from "eventemitter3";

import { toHex } from "@ecmw/crypto";
import { postTag } from "@ecmw/crypto/communities";
import { DAY } from "@ecmw/wire";
import { communityRefusal } from "@ecmw/wire/communities";
import { readMemberRows, type StoredTable } from "@ecmw/wire/privacy";

import type { Account } from "../account.ts";
import type { MessageRef } from "../conversations/index.ts";
import type { Community } from "./community.ts";
import type { Decision } from "./intents.ts";
import type * as View from "./views.ts";

import { ChannelCarrier } from "./carrier.ts";
import { conversationIdOf, placeOf } from "./charter.ts";
import { Entrance } from "./entrance.ts";
import { imageOf, sealImage } from "./images.ts";
import {
    parseChannelName,
    parseCommunityName,
    parseDescription,
    parseInviteTerms,
} from "./input.ts";
import { sendDeparture } from "./joining.ts";
import { memberPage } from "./memberPages.ts";
import { mentionsMe, NAMELESS, uncountMention } from "./mentions.ts";
import { inviteKeysOf, planOf } from "./plans.ts";
import { channelsOf, detailOf, invitesOf, summaryOf } from "./presenter.ts";
import { memberships, writes } from "./records.ts";
import { followMemberships, Registry } from "./registry.ts";
import { Sweeper } from "./sweeper.ts";
import { withoutServer } from "./troubles.ts";
import { isEntrance } from "./writeQueue.ts";

type Outcome = Promise<View.WriteOutcome>;

/** The account's communities. Their channels are conversations, so `chats` and `history` serve the posts. */
export class Communities extends EventEmitter<View.CommunityEvents> {
    readonly #account: Account;
    readonly #carrier: ChannelCarrier;
    readonly #entrance: Entrance;
    readonly #registry: Registry;

    constructor(account: Account) {
        super();
        this.#account = account;
        const registry = new Registry(account, (event, id) =>
            this.emit(event, id),
        );
        this.#registry = registry;
        this.#carrier = new ChannelCarrier(registry, account.contacts);
        this.#entrance = new Entrance(account, registry, new Sweeper(account));
        account.chats.registerCarrier("channel", this.#carrier);
        account.history.onDiscard(uncountMention);
    }

    async addChannel(id: string, fields: View.ChannelFields): Outcome {
        const name = parseChannelName(fields.name);
        return this.#decide(id, `Add #${name}`, {
            type: "addChannel",
            id: toHex(this.#account.primitives.randomBytes(8)),
            name,
            ownerOnly: fields.ownerOnly ?? false,
        });
    }

    /** Known for every post once its channel has been opened. */
    author(
        conversationId: string,
        senderKey: string,
    ): undefined | View.MemberView {
        return this.#carrier.authorOf(conversationId, senderKey);
    }

    channel(conversationId: string): undefined | View.ChannelView {
        const community = this.#registry.ofConversation(conversationId);
        return (
            community &&
            channelsOf(community).find(
                (each) => each.conversationId === conversationId,
            )
        );
    }

    create(fields: View.CommunityFields): Promise<View.CreateOrJoinResult> {
        return this.#entrance.create(fields);
    }

    /** Null if it has to wait for the network. */
    async createInvite(
        id: string,
        { lifetime = 7 * DAY, maxUses = null }: View.InviteTerms = {},
    ): Promise<null | View.InviteView> {
        const community = this.#registry.require(id);
        const salt = toHex(community.primitives.randomBytes(16));
        const terms = parseInviteTerms({ lifetime, maxUses });
        await this.#decide(id, "Make an invite", {
            type: "invite",
            salt,
            ...terms,
        });
        const key = toHex(inviteKeysOf(community, salt).signing.publicKey);
        return invitesOf(community).find((each) => each.key === key) ?? null;
    }

    async delete(id: string): Outcome {
        const { isOwner, queue } = this.#registry.require(id);
        if (!isOwner) throw communityRefusal("not_owner");
        return queue.submit(
            { type: "leave", deletes: true },
            "Delete the community",
        );
    }

    deleteChannel(id: string, channelId: string): Outcome {
        const label = `Delete ${this.#titleOf(id, channelId)}`;
        return this.#decide(id, label, {
            type: "deleteChannel",
            id: channelId,
        });
    }

    /** For everyone, and from the server. */
    async deletePost(ref: MessageRef): Outcome {
        const { history, primitives } = this.#account;
        const { id, senderKey } = ref;
        const { channel, community } = placeOf(ref.conversationId);
        const edit = (await history.get(ref))?.edit;
        return this.#decide(community, "Delete a post", {
            type: "erase",
            post: { channel, id, senderKey },
            tags: (edit ? [id, edit.id] : [id]).map((each) =>
                postTag(primitives, community, senderKey, each),
            ),
        });
    }

    detail(id: string): undefined | View.CommunityDetail {
        const community = this.#shown().find((each) => each.id === id);
        return community && detailOf(community);
    }

    /** Cancels a write that waits, or clears one that was refused. */
    async dismiss(writeId: string): Promise<void> {
        const write = this.#account.db.peek(writes, writeId);
        const community = write && this.#registry.get(write.community);
        if (!community) return;
        if (isEntrance(write) && community.seat.state === "new")
            await this.leave(community.id);
        else await community.transact((tx) => tx.delete(writes, writeId));
        community.queue.wake();
    }

    async edit(
        id: string,
        { description, image, name }: Partial<View.CommunityFields>,
    ): Outcome {
        return this.#decide(id, "Edit the community", {
            type: "edit",
            name: name === undefined ? name : parseCommunityName(name),
            description: description && parseDescription(description),
            image: image && sealImage(this.#account.primitives, image),
        });
    }

    async editChannel(
        id: string,
        channelId: string,
        { name, ownerOnly }: Partial<View.ChannelFields>,
    ): Outcome {
        return this.#decide(id, `Change ${this.#titleOf(id, channelId)}`, {
            type: "editChannel",
            id: channelId,
            name: name === undefined ? name : parseChannelName(name),
            ownerOnly,
        });
    }

    async image(id: string): Promise<null | Uint8Array> {
        const community = this.#registry.get(id);
        return community ? imageOf(community) : null;
    }

    join(link: string): Promise<View.CreateOrJoinResult> {
        return this.#entrance.join(link);
    }

    /** It also takes a community that has ended off the list. Either way its posts leave this device. */
    async leave(id: string): Outcome {
        const { isMember, isOwner, queue } = this.#registry.require(id);
        if (isOwner && isMember) throw communityRefusal("owner_stays");
        return queue.submit({ type: "leave", deletes: isOwner }, "Leave");
    }

    /** For deleting the account: deletes the owned ones, and leaves the rest without a card. It never queues. */
    async leaveAll(): Promise<void> {
        const { db, sync } = this.#account;
        await sync.now();
        await db.transact(followMemberships);
        for (const community of this.#registry.all) {
            await sendDeparture(community, { dropCard: true });
            await db.transact((tx) => tx.delete(memberships, community.id));
        }
    }

    /** Oldest first. */
    list(): View.CommunitySummary[] {
        return this.#shown()
            .map(summaryOf)
            .sort((a, b) => a.joinedAt - b.joinedAt);
    }

    async members(
        id: string,
        query: View.MemberQuery = {},
    ): Promise<View.MemberPage> {
        return memberPage(this.#registry.require(id), query);
    }

    mentionsMe(body: string): boolean {
        return mentionsMe(this.#account, body);
    }

    preview(link: string): Promise<View.InvitePreview> {
        return this.#entrance.preview(link);
    }

    /** Bans them, replaces the key and revokes every invite. */
    async removeMember(id: string, key: string): Outcome {
        const { people } = this.#registry.require(id);
        await people.load();
        if (!people.get(key)) await people.check([key]).catch(withoutServer);
        const { chatKey = null, name = "" } = people.get(key) ?? {};
        const label = `Remove ${name || NAMELESS}`;
        return this.#decide(id, label, { type: "remove", key, chatKey, name });
    }

    revokeInvite(id: string, key: string): Outcome {
        return this.#decide(id, "Revoke an invite", { type: "revoke", key });
    }

    /** The server's rows that name this account's key in one community. */
    async serverTables(id: string): Promise<StoredTable[]> {
        const proof = this.#registry.require(id).keys.signing;
        return (await this.#account.http.call(readMemberRows, { proof }))
            .tables;
    }

    setMuted(id: string, muted: boolean): Promise<void> {
        return this.#account.mutes.set(id, muted);
    }

    unban(id: string, key: string): Outcome {
        return this.#decide(id, "Lift a ban", { type: "unban", key });
    }

    async #decide(id: string, label: string, decision: Decision): Outcome {
        const community = this.#registry.require(id);
        const { charter, isOwner, queue } = community;
        if (!isOwner) throw communityRefusal("not_owner");
        // Offline too, what is bound to be refused is refused at once.
        if (charter && queue.all.length === 0)
            planOf(community, { charter, damaged: false }, decision);
        return queue.submit(decision, label);
    }

    #shown(): Community[] {
        return this.#registry.all.filter(({ queue }) => !queue.isLeaving);
    }

    #titleOf(id: string, channelId: string): string {
        return (
            this.#carrier.channelTitle(conversationIdOf(id, channelId)) ??
            "a channel"
        );
    }
}
