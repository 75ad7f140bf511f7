import { equalBytes, fromHex, toHex } from "@ecmw/crypto";
import { statements, toggleInChecksum } from "@ecmw/crypto/communities";
import { decode, tryDecode } from "@ecmw/wire";
import {
    ACTS_CHANNEL,
    communityRefusal,
    type Deed,
    deedSchema,
    layoutSchema,
    type LoggedPost,
    MAX_PINS,
    MAX_SUSPENSIONS,
    objectionTo,
    rulesOf,
    type SealedPost,
    signedActSchema,
} from "@ecmw/wire/communities";

import type { CommunityServices } from "./services.ts";

import { primitives } from "../primitives.ts";
import { decideJoinRequest, declineJoinRequests } from "./joinRequests.ts";
import { putMember } from "./memberRows.ts";
import { findMember, roleOf, rosterSummaryOf } from "./rows.ts";
import { type CommunityRow, type Db, MemberState } from "./tables.ts";

/** Returns the deed, if its sender signed it and may do it. So the server enforces only what every app can trace to them. */
export function requireDeed(
    community: CommunityRow,
    sender: Uint8Array,
    { act, channel, ciphertext, tag }: SealedPost & { act: Uint8Array },
): Deed {
    const signed = tryDecode(signedActSchema, act);
    const deed = signed && tryDecode(deedSchema, signed.deed);
    const isGenuine =
        deed &&
        channel === ACTS_CHANNEL &&
        equalBytes(signed.by, sender) &&
        statements.act.verify(
            primitives,
            sender,
            community.id,
            {
                deed: signed.deed,
                digest: primitives.sha256(ciphertext),
                head: community.control_hash,
                tag,
            },
            signed.signature,
        );
    if (!isGenuine) throw communityRefusal("bad_act");
    const objection = objectionTo(deed, toHex(sender), (key) =>
        roleOf(community, fromHex(key)),
    );
    if (objection) throw objection;
    return deed;
}

/** Someone who has left is suspended too, or they could dodge it and join again. */
async function suspend(
    { watchers }: CommunityServices,
    tx: Db,
    community: CommunityRow,
    key: Uint8Array,
): Promise<void> {
    const state = (await findMember(tx, community.id, key))?.state;
    if (state === MemberState.banned) throw communityRefusal("already_removed");
    if (state === MemberState.active) {
        community.roster_size -= 1;
        community.roster_sum = toggleInChecksum(community.roster_sum, key);
    }
    community.key_stale = 1;
    await putMember(tx, community, key, {
        expires_day: null,
        state: MemberState.suspended,
    });
    await watchers.unsubscribe(tx, community.id, key);
    await watchers.announceRoster(tx, community.id, rosterSummaryOf(community));
}

const BOUNDS = {
    pin: { most: MAX_PINS, refusal: "too_many_pins" },
    suspend: { most: MAX_SUSPENSIONS, refusal: "too_many_suspensions" },
} as const;

/** A subject begins with its deed's type. */
async function requireRoom(
    tx: Db,
    community: string,
    type: keyof typeof BOUNDS,
    subject: string,
): Promise<void> {
    const { count } = await tx
        .selectFrom("community_acts")
        .select((eb) => eb.fn.countAll().as("count"))
        .where("community", "=", community)
        .where("subject", "like", `${type} %`)
        .where("subject", "!=", subject)
        .executeTakeFirstOrThrow();
    const { most, refusal } = BOUNDS[type];
    if (Number(count) >= most) throw communityRefusal(refusal);
}

function requireChannel(community: CommunityRow, channel: string): void {
    const { channels } = decode(layoutSchema, community.layout);
    if (!channels.some(({ id }) => id === channel))
        throw communityRefusal("no_channel");
}

/** Ends the acts on these subjects. */
export async function releaseActs(
    tx: Db,
    community: string,
    subjects: string[],
): Promise<void> {
    await tx
        .deleteFrom("community_acts")
        .where("community", "=", community)
        .where("subject", "in", subjects)
        .execute();
}

/** Applies a deed to the server's rows, and keeps its act for as long as it is in force. */
export async function enforceDeed(
    services: CommunityServices,
    tx: Db,
    community: CommunityRow,
    { by, deed }: { by: Uint8Array; deed: Deed },
    { seq }: LoggedPost,
): Promise<void> {
    const { id } = community;
    const { against, subject, undoes } = rulesOf(deed);
    const pin = deed.type === "pin" ? deed : undefined;
    if (
        subject !== undefined &&
        (deed.type === "pin" || deed.type === "suspend")
    )
        await requireRoom(tx, id, deed.type, subject);
    if (deed.type === "slow") requireChannel(community, deed.channel);
    if (deed.type === "suspend")
        await suspend(services, tx, community, fromHex(deed.member));
    if (deed.type === "approve" || deed.type === "decline")
        await decideJoinRequest(services, tx, community, by, deed);
    if (deed.type === "declineAll")
        await declineJoinRequests(services, tx, community);
    if (subject === undefined) return;
    community.last_act = seq;
    await releaseActs(tx, id, [subject]);
    if (undoes) return;
    const member = pin?.author ?? against;
    await tx
        .insertInto("community_acts")
        .values({
            community: id,
            member_key: member ? fromHex(member) : null,
            seconds: deed.type === "slow" ? deed.seconds : null,
            seq,
            subject,
            tag: pin?.tag ?? null,
        })
        .execute();
}
