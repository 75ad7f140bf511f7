import type { z } from "zod";

import { digest, toHex, uint32 } from "@ecmw/crypto";
import { banListKey, type MemberKeys } from "@ecmw/crypto/communities";
import { BANS_PER_ROTATION, listOf } from "@ecmw/wire/communities";

import {
    type banSchema,
    identitySchema,
    type PrivatePart,
} from "./controlRecord.ts";
import { type CommunityScope, openValue, sealValue } from "./sealing.ts";

const identitiesSchema = listOf(identitySchema, BANS_PER_ROTATION);

/** It lets members recognise a banned chat key when they meet it, and gives it to nobody. */
export function hashChatKey(
    { id, primitives }: CommunityScope,
    chatKey: string,
): string {
    return toHex(digest(primitives, "banned chat key", id, chatKey));
}

/** Every later joiner reads the control log, and no record can be deleted, so it names the removed to the owner alone. */
export function sealBans(
    owner: CommunityScope & { keys: MemberKeys },
    epoch: number,
    bans: z.infer<typeof banSchema>[],
): Pick<PrivatePart, "banned" | "bannedIdentities"> {
    if (bans.length === 0) return {};
    return {
        banned: bans.map(({ chatKey, suspendedAt }) => ({
            chatKey: null,
            name: "",
            ...(chatKey && { chatKeyHash: hashChatKey(owner, chatKey) }),
            ...(suspendedAt !== undefined && { suspendedAt }),
        })),
        bannedIdentities: sealValue(
            owner,
            banListKey(owner.primitives, owner.keys),
            ["bans", uint32(epoch)],
            bans.map(({ chatKey, name }) => ({ chatKey, name })),
        ),
    };
}

/** Fills in the names and chat keys, if these are the owner's keys. */
export function openBans(
    { keys, ...scope }: CommunityScope & { keys?: MemberKeys },
    epoch: number,
    privatePart: PrivatePart,
): PrivatePart {
    const { banned, bannedIdentities } = privatePart;
    if (!keys || !banned || !bannedIdentities) return privatePart;
    const identities = openValue(
        scope,
        banListKey(scope.primitives, keys),
        ["bans", uint32(epoch)],
        identitiesSchema,
        bannedIdentities,
    );
    return {
        ...privatePart,
        banned: banned.map((ban, index) => ({
            ...ban,
            ...identities?.[index],
        })),
    };
}
