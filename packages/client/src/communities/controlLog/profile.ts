import type { Layout } from "@ecmw/wire/communities";

import type { PrivatePart } from "../formats/controlRecord.ts";
import type { CommunityProfile } from "../state/communityState.ts";

import { cleanLines, cleanName } from "../../core/names.ts";
import {
    MAX_CHANNEL_NAME,
    MAX_COMMUNITY_NAME,
    MAX_DESCRIPTION,
} from "../api/views.ts";

/** A record's private part, before the time of signing is added. */
export type UndatedPrivatePart = Omit<PrivatePart, "signedAt">;

/** Splits a profile into the layout, which the server enforces, and the names, which only members can read. */
export function splitProfile({
    channels,
    description,
    image,
    isGroup,
    name,
    skipsFirstDay,
}: CommunityProfile): {
    layout: Layout;
    privatePart: UndatedPrivatePart;
} {
    return {
        layout: {
            channels: channels.map(({ id, ownerOnly }) => ({ id, ownerOnly })),
            image: image?.hash ?? null,
            ...((skipsFirstDay || isGroup) && { skipsFirstDay: true }),
        },
        privatePart: {
            profile: {
                name,
                description,
                imageKey: image?.key ?? null,
                ...(isGroup && { isGroup }),
                channels: channels.map((each) => [each.name, each.timer]),
            },
        },
    };
}

/** The reverse of `splitProfile`. It cleans the names, since the owner may be using a modified app. */
export function joinProfile(
    layout: Layout,
    { profile }: PrivatePart,
): CommunityProfile {
    const {
        channels = [],
        description = "",
        imageKey,
        name = "",
    } = profile ?? {};
    return {
        name: cleanName(name, MAX_COMMUNITY_NAME),
        description: cleanLines(description, MAX_DESCRIPTION),
        image:
            layout.image && imageKey
                ? { hash: layout.image, key: imageKey }
                : null,
        isGroup: profile?.isGroup === true && layout.channels.length === 1,
        skipsFirstDay: layout.skipsFirstDay === true,
        channels: layout.channels.map((channel, index) => ({
            ...channel,
            name: cleanName(channels[index]?.[0] ?? "", MAX_CHANNEL_NAME),
            timer: channels[index]?.[1] ?? null,
        })),
    };
}
