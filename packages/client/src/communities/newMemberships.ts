import { type Primitives, toHex } from "@ecmw/crypto";
import { inviteKeys } from "@ecmw/crypto/communities";
import { communityRefusal, MAX_COMMUNITIES } from "@ecmw/wire/communities";

import type { History } from "../conversations/index.ts";
import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { AnonymousSocket } from "../core/transport/index.ts";
import type { Self } from "../identity/index.ts";
import type {
    CommunityFields,
    CreateOrJoinResult,
    InvitePreview,
} from "./api/views.ts";
import type { CommunityEraser } from "./eraser.ts";
import type { CommunityRegistry } from "./registry.ts";

import {
    parseCommunityName,
    parseDescription,
    parseNote,
} from "./api/input.ts";
import { signFirstRecord } from "./controlLog/firstRecord.ts";
import { saveRecords } from "./controlLog/storage.ts";
import { openImage, sealImage } from "./formats/image.ts";
import { type InviteLink, parseInviteLink } from "./formats/inviteLink.ts";
import { fetchInvite } from "./invites/joining.ts";
import {
    images,
    memberships,
    newMembership,
    type SyncedMembership,
} from "./state/records.ts";
import { downloadImage } from "./transport/images.ts";
import { falseIfUnavailable } from "./transport/refusals.ts";
import { enqueueWrite } from "./writes/queue.ts";
import { queuedWrites } from "./writes/records.ts";

interface Deps {
    clock: Clock;
    db: Database;
    eraser: CommunityEraser;
    history: History;
    anonymous: AnonymousSocket;
    primitives: Primitives;
    registry: CommunityRegistry;
    self: Self;
    serverUrl: string;
}

/** Starts a membership, by creating a community or by joining one with an invite. */
export class NewMemberships {
    readonly #deps: Deps;
    /** What previews said of each community, to show while a join is queued. */
    readonly #previewed = new Map<
        string,
        Pick<SyncedMembership, "isGroup" | "name">
    >();

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    async create(fields: CommunityFields): Promise<CreateOrJoinResult> {
        const name = parseCommunityName(fields.name);
        const { id, writeId } = await this.queueCreation({
            ...fields,
            isGroup: false,
            name,
        });
        const { writeSender } = this.#deps.registry.require(id);
        return { id, outcome: await writeSender.outcomeOf(writeId) };
    }

    /** Saves a new community, which is sent in the background. The caller has checked the name, and `alsoSave` runs in the same commit. */
    async queueCreation(
        { isGroup, name, ...fields }: CommunityFields & { isGroup: boolean },
        alsoSave?: (tx: Transaction, communityId: string) => void,
    ): Promise<{ id: string; writeId: string }> {
        const { clock, db, history, primitives, self } = this.#deps;
        const image = fields.image ? sealImage(primitives, fields.image) : null;
        const general = toHex(primitives.randomBytes(8));
        const { salt, ...first } = await signFirstRecord(
            { clock, primitives, self },
            {
                name,
                description: parseDescription(fields.description ?? ""),
                image,
                isGroup,
                skipsFirstDay: false,
                channels: [
                    {
                        id: general,
                        name: "general",
                        ownerOnly: false,
                        timer: null,
                    },
                ],
            },
        );
        const { id, ownerKey } = first.state;
        const writeId = await db.transact(async (tx) => {
            this.#addMembership(tx, { id, isGroup, name, ownerKey, salt });
            alsoSave?.(tx, id);
            await saveRecords(tx, history, first);
            if (image) tx.put(images, { ...image, community: id });
            return enqueueWrite(
                tx,
                { id, primitives },
                { type: "create" },
                `Create ${name}`,
            );
        });
        return { id, writeId };
    }

    async join(link: string, noteText: string): Promise<CreateOrJoinResult> {
        const { eraser, primitives, serverUrl } = this.#deps;
        const { communityId: id, secret } = parseInviteLink(link, serverUrl);
        const note = parseNote(noteText);
        if (this.#isAlreadyIn(id)) return { id, outcome: "done" };
        // An earlier membership of the same community may still be being erased.
        await eraser.eraseGone();
        const previewed = this.#previewed.get(id) ?? { name: "New community" };
        return this.#submit(id, (tx) => {
            if (!tx.peek(memberships, id))
                this.#addMembership(tx, {
                    ...previewed,
                    id,
                    ownerKey: null,
                    salt: id,
                });
            for (const write of tx.all(queuedWrites))
                if (write.community === id) tx.delete(queuedWrites, write.id);
            return enqueueWrite(
                tx,
                { id, primitives },
                { type: "join", note, secret },
                "Join",
            );
        });
    }

    async preview(text: string): Promise<InvitePreview> {
        const { clock, anonymous, primitives, serverUrl } = this.#deps;
        const link = parseInviteLink(text, serverUrl);
        const { communityId } = link;
        if (this.#isAlreadyIn(communityId)) return this.#previewAsMember(link);
        const invite = await fetchInvite(
            { clock, anonymous, primitives },
            link,
        );
        const {
            description,
            expiresAt,
            image,
            isGroup = false,
            members,
            name,
        } = invite;
        this.#previewed.set(communityId, { isGroup, name });
        const scope = { id: communityId, primitives };
        return {
            alreadyMember: false,
            communityId,
            description,
            expiresAt,
            image:
                image &&
                openImage(
                    primitives,
                    image,
                    await downloadImage(anonymous, scope, image),
                ),
            isClosed: false,
            isGroup,
            memberCount: members,
            name,
            needsApproval: "noteKeys" in invite,
        };
    }

    #addMembership(
        tx: Transaction,
        fields: Omit<SyncedMembership, "joinedAt">,
    ): void {
        const existing = tx
            .all(memberships)
            .filter(({ state }) => state !== "gone");
        if (existing.length >= MAX_COMMUNITIES)
            throw communityRefusal("too_many_communities");
        const joinedAt = Math.floor(this.#deps.clock.now());
        tx.put(memberships, newMembership({ ...fields, joinedAt }, "new"));
    }

    /** A member with a server problem may join again, since the server may have dropped them. */
    #isAlreadyIn(id: string): boolean {
        const community = this.#deps.registry.get(id);
        if (!community) return false;
        const { controlLog, queue, store } = community;
        return (
            store.isOwner ||
            (store.isMember && !queue.isLeaving && !controlLog.problem)
        );
    }

    /** A member has the control log, which says whether the link is still open. */
    async #previewAsMember({
        communityId,
        secret,
    }: InviteLink): Promise<InvitePreview> {
        const { primitives, registry } = this.#deps;
        const { controlLog, image, invites, presenter, store } =
            registry.require(communityId);
        await controlLog.ensureSynced().catch(falseIfUnavailable);
        const key = toHex(inviteKeys(primitives, secret).signing.publicKey);
        const invite = store.state?.invites.find((each) => each.key === key);
        const { description, isGroup, memberCount, name } = presenter.summary();
        return {
            alreadyMember: true,
            communityId,
            description,
            expiresAt: invite?.expiresAt ?? null,
            image: (await image.read().catch(falseIfUnavailable)) || null,
            isClosed: !invite || invites.isSpent(invite),
            isGroup,
            memberCount,
            name,
            needsApproval: invite?.needsApproval ?? false,
        };
    }

    /** `enqueue` saves the membership with its first write, and returns that write's id. */
    async #submit(
        id: string,
        enqueue: (tx: Transaction) => Promise<string> | string,
    ): Promise<CreateOrJoinResult> {
        const { db, registry } = this.#deps;
        const writeId = await db.transact(enqueue);
        const outcome = await registry
            .require(id)
            .writeSender.outcomeOf(writeId);
        const isWaiting =
            outcome === "done" && db.peek(memberships, id)?.state === "waiting";
        return { id, outcome: isWaiting ? "waiting" : outcome };
    }
}
