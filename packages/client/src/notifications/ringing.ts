import type { PostRing } from "@ecmw/crypto/communities";

import type { CommunityBell } from "../core/push/index.ts";

interface Circumstances {
    channel: string;
    /** The key was rotated while the app was locked. */
    hasRotated: boolean;
    /** For this channel, since the unlocked app last caught up. */
    hasRung: boolean;
}

/** Whether a locked app rings for a post that is news. */
export function shouldRing(
    { blocked, channels, level: usual, names, staff }: CommunityBell,
    { details, hasMentions, isOwn }: PostRing,
    { channel, hasRotated, hasRung }: Circumstances,
): boolean {
    const level = channels.find(({ id }) => id === channel)?.level ?? usual;
    if (isOwn || level === "none") return false;
    if (details) {
        const { author, mentions, name } = details;
        if (blocked.includes(author) || blocked.includes(name)) return false;
        return (
            level === "all" ||
            mentions(names.own) ||
            (mentions(names.everyone) && staff.includes(author))
        );
    }
    if (!hasRotated) return false;
    // Who wrote it and whom it mentions take the new key, so a post that may be unwanted rings only once.
    if (level === "mentions") return hasMentions && !hasRung;
    return blocked.length === 0 || !hasRung;
}
