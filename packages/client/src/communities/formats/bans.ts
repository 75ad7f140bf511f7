import { z } from "zod";

import {
    digest,
    fromHex,
    labelled,
    openBox,
    sealBox,
    toHex,
    uint32,
} from "@ecmw/crypto";
import { banListKey, type MemberKeys } from "@ecmw/crypto/communities";
import { formatChatKey } from "@ecmw/crypto/identity";
import { bytesUpTo, encode, tryDecode } from "@ecmw/wire";
import { BANS_PER_ROTATION, listOf } from "@ecmw/wire/communities";

import type { banSchema, PrivatePart } from "./controlRecord.ts";
import type { CommunityScope } from "./sealing.ts";

/** Chat keys and names, in few bytes, since every member downloads them. The private part around them is padded. */
const identitiesSchema = listOf(
    z.tuple([bytesUpTo(65).nullable(), z.string()]),
    BANS_PER_ROTATION,
);

/** A member whose card proves no chat key goes by their member key, which is shorter and has no prefix. */
const bytesOfKey = (key: string): Uint8Array => fromHex(key.replace(/^0x/, ""));
const keyOfBytes = (bytes: Uint8Array): string =>
    bytes.length === 65 ? formatChatKey(bytes) : toHex(bytes);

function contextOf({ id }: CommunityScope, epoch: number): Uint8Array {
    return labelled("community bans box", id, uint32(epoch));
}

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
): Pick<PrivatePart, "bans"> {
    if (bans.length === 0) return {};
    const { keys, primitives } = owner;
    const identities: z.infer<typeof identitiesSchema> = bans.map(
        ({ chatKey, name }) => [chatKey ? bytesOfKey(chatKey) : null, name],
    );
    return {
        bans: {
            list: bans.map(({ chatKey, suspendedAt }) => ({
                hash: chatKey ? fromHex(hashChatKey(owner, chatKey)) : null,
                ...(suspendedAt !== undefined && { suspendedAt }),
            })),
            sealed: sealBox(
                primitives,
                banListKey(primitives, keys),
                encode(identities),
                contextOf(owner, epoch),
            ),
        },
    };
}

/** Gives `banned`, which has the names and chat keys only if these are the owner's keys. */
export function openBans(
    { keys, ...scope }: CommunityScope & { keys?: MemberKeys },
    epoch: number,
    privatePart: PrivatePart,
): PrivatePart {
    const { bans } = privatePart;
    if (!bans) return privatePart;
    const { primitives } = scope;
    const opened =
        keys &&
        openBox(
            primitives,
            banListKey(primitives, keys),
            bans.sealed,
            contextOf(scope, epoch),
        );
    const identities = opened && tryDecode(identitiesSchema, opened);
    return {
        ...privatePart,
        banned: bans.list.map(({ hash, ...ban }, index) => {
            const [chatKey, name = ""] = identities?.[index] ?? [];
            return {
                ...ban,
                chatKey: chatKey ? keyOfBytes(chatKey) : null,
                name,
                ...(hash && { chatKeyHash: toHex(hash) }),
            };
        }),
    };
}
