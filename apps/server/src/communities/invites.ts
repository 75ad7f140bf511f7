import type { z } from "zod";

import { communityRefusal, type previewInvite } from "@ecmw/wire/communities";

import type { CommunityServices } from "./services.ts";
import type { Db } from "./tables.ts";

import { findCommunity, requireUndeleted } from "./rows.ts";

/** Throws the reason why an invite cannot be used. */
export async function usableInvite(
    db: Db,
    community: string,
    key: Uint8Array,
    now: number,
): Promise<{ preview: null | Uint8Array; uses: number }> {
    const invite = await db
        .selectFrom("community_invites")
        .selectAll()
        .where("community", "=", community)
        .where("key", "=", key)
        .executeTakeFirst();
    if (!invite) throw communityRefusal("invite_unknown");
    if (invite.expires_at !== null && invite.expires_at <= now)
        throw communityRefusal("invite_expired");
    if (invite.max_uses !== null && invite.uses >= invite.max_uses)
        throw communityRefusal("invite_used_up");
    if (invite.revoked) throw communityRefusal("invite_revoked");
    return invite;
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
    if (!invite.preview) throw communityRefusal("needs_repair");
    const first = await db
        .selectFrom("community_records")
        .select(["body", "signature"])
        .where("community", "=", id)
        .where("seq", "=", 1)
        .executeTakeFirst();
    if (!first) throw communityRefusal("community_deleted");
    return { first, sealed: invite.preview, members: community.roster_size };
}
