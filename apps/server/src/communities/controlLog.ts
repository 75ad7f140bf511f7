import type { z } from "zod";

import { equalBytes } from "@ecmw/crypto";
import {
    communityIdOf,
    recordHash,
    statements,
} from "@ecmw/crypto/communities";
import { encode, tryDecode } from "@ecmw/wire";
import {
    communityRefusal,
    continuesLog,
    type ControlRecord,
    controlRecordSchema,
    type createCommunity,
    LOG_START,
    type RecordSubmission,
    type SignedRecord,
} from "@ecmw/wire/communities";

import type { SignedRoster } from "./rosters.ts";
import type { CommunityServices } from "./services.ts";
import type { CommunityRow, Db } from "./tables.ts";

import { primitives } from "../primitives.ts";
import { applyAction, storePreviewsAndImage } from "./actions.ts";
import { addMember } from "./memberRows.ts";
import { requireSignedCard } from "./members.ts";
import { requireOwner, requireUndeleted, withCommunity } from "./rows.ts";

export function readRecord(signed: SignedRecord): ControlRecord {
    const record = tryDecode(controlRecordSchema, signed.body);
    if (!record) throw communityRefusal("bad_record");
    return record;
}

const COMMUNITY_TABLES = [
    "community_acts",
    "community_images",
    "community_invites",
    "community_join_requests",
    "community_members",
    "community_posts",
    "community_records",
    "community_rosters",
] as const;

const EMPTY_ROW: Omit<CommunityRow, "id"> = {
    closure: null,
    control_hash: LOG_START.hash,
    control_seq: 0,
    damaged: 0,
    epoch: 0,
    held_until: 0,
    key_stale: 0,
    last_act: null,
    layout: encode(null),
    moderators: null,
    owner_key: new Uint8Array(32),
    post_hash: LOG_START.hash,
    post_seq: 0,
    roster_root: null,
    roster_size: 0,
    roster_sum: 0,
    roster_version: 0,
};

/** The row that a first record is appended to. */
function initialRow(id: string, { action }: ControlRecord): CommunityRow {
    if (
        action.type !== "create" ||
        communityIdOf(primitives, action.ownerKey) !== id
    )
        throw communityRefusal("bad_record");
    const layout = encode(action.layout);
    return { ...EMPTY_ROW, id, layout, owner_key: action.ownerKey };
}

async function isStored(
    tx: Db,
    community: string,
    signed: SignedRecord,
): Promise<boolean> {
    const stored = await tx
        .selectFrom("community_records")
        .select("body")
        .where("community", "=", community)
        .where("seq", "=", readRecord(signed).seq)
        .executeTakeFirst();
    return stored !== undefined && equalBytes(stored.body, signed.body);
}

/** Appends a record if it names the newest record and the newest post. `change` is null for one that is sent again after a restore. */
async function append(
    services: CommunityServices,
    tx: Db,
    community: CommunityRow,
    signed: SignedRecord,
    change: RecordSubmission | null,
): Promise<SignedRoster | undefined> {
    const { epoch, id } = requireUndeleted(community);
    const record = readRecord(signed);
    if (
        !statements.record.verify(
            primitives,
            community.owner_key,
            id,
            signed.body,
            signed.signature,
        )
    )
        throw communityRefusal("bad_record");
    const head = { seq: community.control_seq, hash: community.control_hash };
    if (!continuesLog(record, { epoch, head, id }))
        throw communityRefusal("community_moved");
    const { lastPost } = record;
    if (
        lastPost.seq !== community.post_seq ||
        !equalBytes(lastPost.hash, community.post_hash)
    ) {
        if (change) throw communityRefusal("community_moved");
        // Posts that the restored server took after this point were made under rules that no longer held.
        for (const table of ["community_posts", "community_acts"] as const)
            await tx
                .deleteFrom(table)
                .where("community", "=", id)
                .where("seq", ">", lastPost.seq)
                .execute();
        Object.assign(community, {
            last_act: lastPost.seq,
            post_hash: lastPost.hash,
            post_seq: lastPost.seq,
        });
    }
    const roster = await applyAction(services, tx, community, record, change);
    if (change) await storePreviewsAndImage(tx, community, change);
    else community.damaged = 1;
    await tx
        .insertInto("community_records")
        .values({ ...signed, community: id, seq: record.seq })
        .execute();
    Object.assign(community, {
        control_hash: recordHash(primitives, signed),
        control_seq: record.seq,
        epoch: record.epoch,
        held_until: 0,
    });
    return roster;
}

export async function create(
    services: CommunityServices,
    key: Uint8Array,
    { card, image, record }: z.output<typeof createCommunity.body>,
): Promise<void> {
    const first = readRecord(record);
    const id = first.community;
    requireSignedCard(id, key, card);
    const appendFirst = async (
        tx: Db,
        community: CommunityRow,
    ): Promise<void> => {
        requireOwner(requireUndeleted(community), key);
        if (await isStored(tx, id, record)) return;
        await append(services, tx, community, record, {
            image,
            previews: [],
            record,
            rotation: null,
        });
        await addMember(tx, community, key, { card: encode(card) });
    };
    await withCommunity(services, id, appendFirst, initialRow(id, first));
}

/** Deletes all but the id and the closure, which tells members that the owner deleted it. */
export function close(
    services: CommunityServices,
    id: string,
    closure: Uint8Array,
): Promise<void> {
    return withCommunity(services, id, async (tx, community) => {
        const owner = requireUndeleted(community).owner_key;
        if (!statements.closure.verify(primitives, owner, id, null, closure))
            throw communityRefusal("not_owner");
        for (const table of COMMUNITY_TABLES)
            await tx.deleteFrom(table).where("community", "=", id).execute();
        Object.assign(community, EMPTY_ROW, { closure });
        await services.watchers.unsubscribe(tx, id, null);
    });
}

export async function change(
    services: CommunityServices,
    id: string,
    key: Uint8Array,
    request: RecordSubmission,
): Promise<void> {
    const { action } = readRecord(request.record);
    if ((action.type === "rotate") !== (request.rotation !== null))
        throw communityRefusal("bad_record");
    const roster = await withCommunity(services, id, async (tx, community) => {
        requireOwner(requireUndeleted(community), key);
        if (await isStored(tx, id, request.record)) return undefined;
        await services.watchers.unsubscribe(tx, id, null);
        return append(services, tx, community, request.record, request);
    });
    if (roster) services.rosters.remember(id, roster);
}

/** Takes records back after a restore. They carry the owner's signature, so the caller need not be a known member. */
export async function restore(
    services: CommunityServices,
    id: string,
    records: SignedRecord[],
): Promise<void> {
    const first = records[0] && readRecord(records[0]);
    const putBack = async (tx: Db, community: CommunityRow): Promise<void> => {
        const before = community.control_seq;
        for (const signed of records) {
            if (!(await isStored(tx, id, signed)))
                await append(services, tx, community, signed, null);
        }
        if (community.control_seq > before)
            await services.watchers.unsubscribe(tx, id, null);
    };
    const initial = first?.seq === 1 ? initialRow(id, first) : undefined;
    await withCommunity(services, id, putBack, initial);
}
