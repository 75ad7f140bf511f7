import type { z } from "zod";

import { equalBytes } from "@ecmw/crypto";
import {
    type ActionOf,
    communityRefusal,
    type previewInvite,
} from "@ecmw/wire/communities";

import type { CommunityServices } from "./services.ts";

import { findCommunity, requireUndeleted } from "./rows.ts";
import { type Db, type InviteRow, MemberState } from "./tables.ts";

function spentReason(
    invite: InviteRow,
    now: number,
): "invite_expired" | "invite_used_up" | null {
    if ((invite.expires_at ?? Infinity) <= now) return "invite_expired";
    return invite.uses >= (invite.max_uses ?? Infinity)
        ? "invite_used_up"
        : null;
}

/** Throws the reason why an invite cannot be used. */
export async function usableInvite(
    db: Db,
    community: string,
    key: Uint8Array,
    now: number,
): Promise<InviteRow> {
    const invite = await db
        .selectFrom("community_invites")
        .selectAll()
        .where("community", "=", community)
        .where("key", "=", key)
        .executeTakeFirst();
    if (!invite) throw communityRefusal("invite_unknown");
    const spent = spentReason(invite, now);
    if (spent) throw communityRefusal(spent);
    if (invite.revoked) throw communityRefusal("invite_revoked");
    return invite;
}

/** While anyone is suspended, every link does: they may hold it, and could come back under another key. */
export async function needsApproval(
    db: Db,
    invite: InviteRow,
): Promise<boolean> {
    if (invite.needs_approval) return true;
    const suspended = await db
        .selectFrom("community_members")
        .select("state")
        .where("community", "=", invite.community)
        .where("state", "=", MemberState.suspended)
        .limit(1)
        .executeTakeFirst();
    return suspended !== undefined;
}

export async function countUse(
    tx: Db,
    { community, key, uses }: InviteRow,
): Promise<void> {
    await tx
        .updateTable("community_invites")
        .set({ uses: uses + 1 })
        .where("community", "=", community)
        .where("key", "=", key)
        .execute();
}

/** Drops the old key's previews, and closes the invites that the rotation leaves out. */
export async function rotateInvites(
    tx: Db,
    community: string,
    { banned, invites: stayOpen }: ActionOf<"rotate">,
    now: number,
): Promise<void> {
    const open = await tx
        .selectFrom("community_invites")
        .selectAll()
        .where("community", "=", community)
        .where("revoked", "=", 0)
        .execute();
    for (const invite of open) {
        const stays = stayOpen.some((key) => equalBytes(key, invite.key));
        await tx
            .updateTable("community_invites")
            .set({
                keyless_preview: null,
                needs_approval: banned.length > 0 ? 1 : invite.needs_approval,
                preview: null,
                revoked: Number(!stays),
            })
            .where("community", "=", community)
            .where("key", "=", invite.key)
            .execute();
        // Revoking a link ends a flood through it. Those who asked before a link ran out still get an answer.
        if (!stays && !spentReason(invite, now))
            await tx
                .deleteFrom("community_join_requests")
                .where("community", "=", community)
                .where("invite", "=", invite.key)
                .execute();
    }
}

export async function preview(
    { db, now }: CommunityServices,
    id: string,
    key: Uint8Array,
): Promise<z.input<typeof previewInvite.reply>> {
    const row = await findCommunity(db, id);
    if (!row) throw communityRefusal("invite_unknown");
    const community = requireUndeleted(row);
    const invite = await usableInvite(db, id, key, now());
    const sealed = (await needsApproval(db, invite))
        ? invite.keyless_preview
        : invite.preview;
    if (!sealed) throw communityRefusal("needs_repair");
    const first = await db
        .selectFrom("community_records")
        .select(["body", "signature"])
        .where("community", "=", id)
        .where("seq", "=", 1)
        .executeTakeFirst();
    if (!first) throw communityRefusal("community_deleted");
    return { first, sealed, members: community.roster_size };
}
