import { derive, type Primitives, toHex } from "@ecmw/crypto";

/** The key of a conversation's target, or of the targets of a community's channels. */
export function targetKeyOf(
    primitives: Primitives,
    parentKey: Uint8Array,
    id: string,
): Uint8Array {
    return derive(primitives, parentKey, "notification target", id);
}

/** What a notification carries in place of its conversation: a chat key, a channel after its community, or a channel under its community's key. */
export function targetOf(
    primitives: Primitives,
    parentKey: Uint8Array,
    conversationId: string,
): string {
    const key = conversationId
        .split(".")
        .reduce((above, id) => targetKeyOf(primitives, above, id), parentKey);
    return toHex(key.subarray(0, 16));
}
