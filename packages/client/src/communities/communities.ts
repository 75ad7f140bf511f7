import { EventEmitter } from "eventemitter3";

import { toHex } from "@ecmw/crypto";
import { DAY } from "@ecmw/wire";
import { communityRefusal } from "@ecmw/wire/communities";

import type { Message } from "../conversations/index.ts";
import type {
    ChannelFields,
    ChannelView,
    CommunityChanges,
    CommunityDetail,
    CommunityEvents,
    CommunityFields,
    CommunitySummary,
    CreateOrJoinResult,
    InvitePreview,
    InviteTerms,
    InviteView,
    MemberPage,
    MemberQuery,
    MemberView,
    WriteOutcome,
} from "./api/views.ts";
import type { ChannelDriver } from "./channelDriver.ts";
import type { Community } from "./community.ts";
import type { NewMemberships } from "./newMemberships.ts";
import type { Mentions } from "./posts/mentions.ts";
import type { CommunityRegistry } from "./registry.ts";
import type { OwnerCommand } from "./writes/requests.ts";

import { asGroup } from "./api/groupWording.ts";
import {
    parseChannelName,
    parseCommunityName,
    parseDescription,
    parseInviteTerms,
    parseRules,
} from "./api/input.ts";
import { submitCommand } from "./commands.ts";
import { sealImage } from "./formats/image.ts";
import { JoinRequests } from "./joinRequests.ts";
import { memberPage } from "./members/memberPage.ts";
import { NAMELESS } from "./members/names.ts";
import { Moderation } from "./moderationCommands.ts";
import { conversationIdOf } from "./state/conversationIds.ts";
import { applySyncedMemberships } from "./syncedMemberships.ts";
import { falseIfUnavailable } from "./transport/refusals.ts";
import { type CommunitiesDeps, wireCommunities } from "./wiring.ts";
import { startsMembership } from "./writes/queue.ts";
import { queuedWrites } from "./writes/records.ts";

type Outcome = Promise<WriteOutcome>;

/** The account's communities. Their channels are conversations, so `chats` and `history` serve the posts. */
export class Communities extends EventEmitter<CommunityEvents> {
    readonly joinRequests: JoinRequests;
    readonly moderation: Moderation;
    /** For `Groups` and `Reports`, which build on them. */
    readonly parts: {
        newMemberships: NewMemberships;
        registry: CommunityRegistry;
    };
    readonly #driver: ChannelDriver;
    readonly #deps: CommunitiesDeps;
    readonly #mentions: Mentions;
    readonly #newMemberships: NewMemberships;
    readonly #registry: CommunityRegistry;

    constructor(deps: CommunitiesDeps) {
        super();
        this.#deps = deps;
        const parts = wireCommunities(deps, (event, id) =>
            this.emit(event, id),
        );
        this.parts = parts;
        this.#driver = parts.driver;
        this.#mentions = parts.mentions;
        this.#newMemberships = parts.newMemberships;
        this.#registry = parts.registry;
        this.moderation = new Moderation({
            db: deps.db,
            history: deps.history,
            registry: parts.registry,
        });
        this.joinRequests = new JoinRequests(parts.registry);
    }

    /** Whether every community's new posts have been read. */
    get isCaughtUp(): boolean {
        return this.#registry.all.every(
            ({ postLog, store }) => !store.isMember || postLog.isCaughtUp,
        );
    }

    async addChannel(id: string, fields: ChannelFields): Outcome {
        const name = parseChannelName(fields.name);
        return this.#submitCommand(id, `Add #${name}`, {
            type: "addChannel",
            id: toHex(this.#deps.primitives.randomBytes(8)),
            name,
            ownerOnly: fields.ownerOnly ?? false,
        });
    }

    /** Known for every post once its channel has been opened. */
    author(conversationId: string, senderKey: string): undefined | MemberView {
        return this.#driver.authorOf(conversationId, senderKey);
    }

    /** Fetches a page of what this device lacks of a channel's community. Resolves to false once no more can be had. */
    async catchUp(conversationId: string): Promise<boolean> {
        await this.#deps.db.transact(applySyncedMemberships);
        const community = this.#registry.ofConversation(conversationId);
        if (!community?.store.isMember) return false;
        const { postLog } = community;
        // The community's own jobs show and retry whatever goes wrong here.
        return postLog.fetchNext().then(
            () => postLog.hasOlder,
            () => false,
        );
    }

    channel(conversationId: string): undefined | ChannelView {
        return this.#registry
            .ofConversation(conversationId)
            ?.presenter.channels()
            .find((each) => each.conversationId === conversationId);
    }

    create(fields: CommunityFields): Promise<CreateOrJoinResult> {
        return this.#newMemberships.create(fields);
    }

    /** Returns null if the invite is queued until the server can be reached. */
    async createInvite(
        id: string,
        {
            lifetime = 7 * DAY,
            maxUses = null,
            needsApproval = false,
        }: InviteTerms = {},
    ): Promise<null | InviteView> {
        const { invites } = this.#registry.require(id);
        const salt = toHex(this.#deps.primitives.randomBytes(16));
        const terms = parseInviteTerms({ lifetime, maxUses, needsApproval });
        await this.#submitCommand(id, "Make an invite", {
            type: "invite",
            salt,
            ...terms,
        });
        const key = toHex(invites.publicKeyOf(salt));
        return invites.views().find((each) => each.key === key) ?? null;
    }

    async delete(id: string, passcode: string): Outcome {
        const { store, writeSender } = this.#registry.require(id);
        if (!store.isOwner) throw communityRefusal("not_owner");
        await this.#deps.vault.verifyPasscode(passcode);
        return writeSender.submit(
            { type: "leave", deletes: true },
            "Delete the community",
        );
    }

    /** It erases every member's copy of the posts, so it takes the passcode as deleting the community does. */
    async deleteChannel(
        id: string,
        channelId: string,
        passcode: string,
    ): Outcome {
        await this.#deps.vault.verifyPasscode(passcode);
        const label = `Delete ${this.#titleOf(id, channelId)}`;
        return this.#submitCommand(id, label, {
            type: "deleteChannel",
            id: channelId,
        });
    }

    detail(id: string): undefined | CommunityDetail {
        const detail = this.#shown()
            .find(({ store }) => store.id === id)
            ?.presenter.detail();
        return detail?.isGroup ? asGroup(detail) : detail;
    }

    /** Cancels a write that waits, or clears one that was refused. */
    async dismiss(writeId: string): Promise<void> {
        const write = this.#deps.db.peek(queuedWrites, writeId);
        const community = write && this.#registry.get(write.community);
        if (!community) return;
        const { store, writeSender } = community;
        if (startsMembership(write) && store.membership.state === "new")
            await this.leave(store.id);
        else await store.transact((tx) => tx.delete(queuedWrites, writeId));
        writeSender.sendNow();
    }

    async edit(
        id: string,
        { description, image, name, rules, slowsFirstDay }: CommunityChanges,
    ): Outcome {
        return this.#submitCommand(id, "Edit the community", {
            type: "edit",
            name: name === undefined ? name : parseCommunityName(name),
            description: description && parseDescription(description),
            rules: rules && parseRules(rules),
            slowsFirstDay,
            image: image && sealImage(this.#deps.primitives, image),
        });
    }

    async editChannel(
        id: string,
        channelId: string,
        { name, ownerOnly }: Partial<ChannelFields>,
    ): Outcome {
        return this.#submitCommand(
            id,
            `Change ${this.#titleOf(id, channelId)}`,
            {
                type: "editChannel",
                id: channelId,
                name: name === undefined ? name : parseChannelName(name),
                ownerOnly,
            },
        );
    }

    async image(id: string): Promise<null | Uint8Array> {
        const community = this.#registry.get(id);
        return community ? community.image.read() : null;
    }

    isInChannel(conversationId: string): boolean {
        return (
            this.#registry.ofConversation(conversationId)?.store.isMember ===
                true && this.#driver.channelTitle(conversationId) !== undefined
        );
    }

    /** The note goes to the owner and the moderators, if the link needs approval. */
    join(link: string, note = ""): Promise<CreateOrJoinResult> {
        return this.#newMemberships.join(link, note);
    }

    /** Also dismisses a community that was deleted, or that removed this person. Either way its posts are erased from this device. */
    async leave(id: string): Outcome {
        const { store, writeSender } = this.#registry.require(id);
        const { isMember, isOwner } = store;
        if (isOwner && isMember) throw communityRefusal("owner_stays");
        return writeSender.submit(
            { type: "leave", deletes: isOwner },
            "Leave the community",
        );
    }

    /** Oldest first. */
    list(): CommunitySummary[] {
        return this.#shown()
            .map(({ presenter }) => presenter.summary())
            .sort((a, b) => a.joinedAt - b.joinedAt);
    }

    async members(id: string, query: MemberQuery = {}): Promise<MemberPage> {
        const { controlLog, members, roster, store } =
            this.#registry.require(id);
        return memberPage({ controlLog, members, roster, store }, query);
    }

    mentionsMe(message: Message): boolean {
        return this.#mentions.isIn(message);
    }

    preview(link: string): Promise<InvitePreview> {
        return this.#newMemberships.preview(link);
    }

    /** Bans them, replaces the key, and makes every open link need approval. */
    async removeMember(
        id: string,
        key: string,
        { deletesPosts = false } = {},
    ): Outcome {
        if (deletesPosts)
            await this.moderation.suspend(id, key, { deletesPosts });
        const { members } = this.#registry.require(id);
        await members.load();
        if (!members.get(key))
            await members.verify([key]).catch(falseIfUnavailable);
        const { chatKey = null, name = "" } = members.get(key) ?? {};
        const label = `Remove ${name || NAMELESS}`;
        return this.#submitCommand(id, label, {
            type: "remove",
            key,
            chatKey,
            name,
        });
    }

    revokeInvite(id: string, key: string): Outcome {
        return this.#submitCommand(id, "Revoke an invite", {
            type: "revoke",
            key,
        });
    }

    setMuted(id: string, muted: boolean): Promise<void> {
        return this.#deps.mutes.set(id, muted);
    }

    unban(id: string, key: string): Outcome {
        return this.#submitCommand(id, "Lift a ban", { type: "unban", key });
    }

    async #submitCommand(
        id: string,
        label: string,
        command: OwnerCommand,
    ): Outcome {
        return submitCommand(this.#registry.require(id), label, command);
    }

    /** One that the account is not in leaves the list at once, since the server has no membership to end. */
    #shown(): Community[] {
        return this.#registry.all.filter(
            ({ queue, store }) => store.isMember || !queue.isLeaving,
        );
    }

    #titleOf(id: string, channelId: string): string {
        return (
            this.#driver.channelTitle(conversationIdOf(id, channelId)) ??
            "a channel"
        );
    }
}
