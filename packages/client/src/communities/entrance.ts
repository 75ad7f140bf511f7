import { toHex } from "@ecmw/crypto";
import { communityRefusal, MAX_COMMUNITIES } from "@ecmw/wire/communities";

import type { Account } from "../account.ts";
import type { Transaction } from "../core/database/index.ts";
import type { Registry } from "./registry.ts";
import type { Sweeper } from "./sweeper.ts";
import type {
    CommunityFields,
    CreateOrJoinResult,
    InvitePreview,
} from "./views.ts";

import { conversationIdOf } from "./charter.ts";
import { downloadImage, imageOf, openImage, sealImage } from "./images.ts";
import { parseCommunityName, parseDescription } from "./input.ts";
import { found, readInvitation } from "./joining.ts";
import { parseInviteLink } from "./link.ts";
import { summaryOf } from "./presenter.ts";
import {
    charters,
    controlRecords,
    images,
    type Membership,
    newSeat,
    seats,
    writes,
} from "./records.ts";
import { withoutServer } from "./troubles.ts";
import { addWrite } from "./writeQueue.ts";

/** The two ways into a community: making one, and following an invite. */
export class Entrance {
    readonly #account: Account;
    /** Names from previews, for a join that has to wait. */
    readonly #previewed = new Map<string, string>();
    readonly #registry: Registry;
    readonly #sweeper: Sweeper;

    constructor(account: Account, registry: Registry, sweeper: Sweeper) {
        this.#account = account;
        this.#registry = registry;
        this.#sweeper = sweeper;
    }

    async create(fields: CommunityFields): Promise<CreateOrJoinResult> {
        const { history, primitives } = this.#account;
        const name = parseCommunityName(fields.name);
        const image = fields.image ? sealImage(primitives, fields.image) : null;
        const general = toHex(primitives.randomBytes(8));
        const { charter, records, salt } = await found(this.#account, {
            name,
            description: parseDescription(fields.description ?? ""),
            image,
            channels: [
                { id: general, name: "general", ownerOnly: false, timer: null },
            ],
        });
        const { id, ownerKey } = charter;
        return this.#enter(id, (tx) => {
            this.#addSeat(tx, { id, name, ownerKey, salt });
            tx.put(charters, charter);
            for (const record of records) tx.put(controlRecords, record);
            if (image) tx.put(images, { ...image, community: id });
            history.ensureConversation(tx, conversationIdOf(id, general));
            return addWrite(
                tx,
                { id, primitives },
                { type: "create" },
                `Create ${name}`,
            );
        });
    }

    async join(link: string): Promise<CreateOrJoinResult> {
        const { config, primitives } = this.#account;
        const { communityId: id, secret } = parseInviteLink(
            link,
            config.serverUrl,
        );
        if (this.#isIn(id)) return { id, outcome: "done" };
        await this.#sweeper.sweep();
        const name = this.#previewed.get(id) ?? "New community";
        return this.#enter(id, (tx) => {
            if (!tx.peek(seats, id))
                this.#addSeat(tx, { id, name, ownerKey: null, salt: id });
            for (const write of tx.all(writes))
                if (write.community === id) tx.delete(writes, write.id);
            return addWrite(
                tx,
                { id, primitives },
                { type: "join", secret },
                "Join",
            );
        });
    }

    async preview(text: string): Promise<InvitePreview> {
        const account = this.#account;
        const link = parseInviteLink(text, account.config.serverUrl);
        const { communityId } = link;
        if (this.#isIn(communityId)) {
            const community = this.#registry.require(communityId);
            const { description, memberCount, name } = summaryOf(community);
            const image =
                (await imageOf(community).catch(withoutServer)) || null;
            return {
                alreadyMember: true,
                communityId,
                description,
                expiresAt: null,
                image,
                memberCount,
                name,
            };
        }
        const { description, expiresAt, image, members, name } =
            await readInvitation(account, link);
        this.#previewed.set(communityId, name);
        return {
            alreadyMember: false,
            communityId,
            description,
            expiresAt,
            image:
                image &&
                openImage(
                    account.primitives,
                    image,
                    await downloadImage(account, communityId, image),
                ),
            memberCount: members,
            name,
        };
    }

    #addSeat(tx: Transaction, membership: Omit<Membership, "joinedAt">): void {
        const taken = tx.all(seats).filter(({ state }) => state !== "gone");
        if (taken.length >= MAX_COMMUNITIES)
            throw communityRefusal("too_many_communities");
        const joinedAt = Math.floor(this.#account.clock.now());
        tx.put(seats, newSeat({ ...membership, joinedAt }, "new"));
    }

    async #enter(
        id: string,
        queue: (tx: Transaction) => string,
    ): Promise<CreateOrJoinResult> {
        const writeId = await this.#account.db.transact(queue);
        const outcome = await this.#registry
            .require(id)
            .queue.outcomeOf(writeId);
        return { id, outcome };
    }

    #isIn(id: string): boolean {
        const community = this.#registry.get(id);
        if (!community) return false;
        const { follower, isMember, isOwner, queue } = community;
        return isOwner || (isMember && !queue.isLeaving && !follower.trouble);
    }
}
