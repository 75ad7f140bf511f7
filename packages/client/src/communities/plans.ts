import { equalBytes, fromHex, toHex } from "@ecmw/crypto";
import {
    epochKeyCheck,
    epochKeyOf,
    type InviteKeys,
    inviteKeys,
    inviteSecret,
} from "@ecmw/crypto/communities";
import { encode, HOUR } from "@ecmw/wire";
import {
    type Action,
    communityRefusal,
    type Layout,
    MAX_CHANNELS,
    MAX_OPEN_INVITES,
} from "@ecmw/wire/communities";

import type { Channel, Charter, Invite, Profile } from "./charter.ts";
import type { Community } from "./community.ts";
import type { Step } from "./follower.ts";
import type { Note, Signer } from "./formats.ts";
import type { Decision } from "./intents.ts";

import { InputError } from "../core/errors.ts";

type Ground = Pick<Step, "charter" | "damaged">;
type Remarks = Omit<Note, "signedAt">;

/** A record that keeps the key. */
export interface Amendment {
    action: Action;
    image?: Uint8Array | undefined;
    note: Remarks;
}

/** A record that replaces the key. */
export interface Rotation {
    ban?: Extract<Decision, { type: "remove" }>;
    stayOpen: Invite[];
}

export function newEpochKey({ keys, primitives }: Signer): {
    epochKey: Uint8Array;
    keyCheck: Uint8Array;
    keySalt: string;
} {
    const keySalt = toHex(primitives.randomBytes(16));
    const epochKey = epochKeyOf(primitives, keys, keySalt);
    return { epochKey, keySalt, keyCheck: epochKeyCheck(primitives, epochKey) };
}

export function inviteKeysOf(
    { keys, primitives }: Signer,
    salt: string,
): InviteKeys {
    return inviteKeys(primitives, inviteSecret(primitives, keys, salt));
}

/** Into what the server enforces, and what only members read. */
export function splitProfile({ channels, description, image, name }: Profile): {
    layout: Layout;
    note: Remarks;
} {
    return {
        layout: {
            channels: channels.map(({ id, ownerOnly }) => ({ id, ownerOnly })),
            image: image?.hash ?? null,
        },
        note: {
            profile: {
                name,
                description,
                imageKey: image?.key ?? null,
                channels: channels.map((each) => [each.name, each.timer]),
            },
        },
    };
}

function edited(charter: Charter, change: Partial<Profile>): Amendment | null {
    const parts = splitProfile({ ...charter, ...change });
    if (equalBytes(encode(parts), encode(splitProfile(charter)))) return null;
    return { action: { type: "edit", layout: parts.layout }, note: parts.note };
}

function withChannels(charter: Charter, channels: Channel[]): Amendment | null {
    if (channels.length === 0)
        throw new InputError("A community needs at least one channel.");
    if (channels.length > MAX_CHANNELS)
        throw new InputError(
            `A community can have ${MAX_CHANNELS} channels. Delete one first.`,
        );
    const names = channels.map(({ name }) => name);
    const twice = names.find((name, index) => names.indexOf(name) < index);
    if (twice !== undefined)
        throw new InputError(`There is already a channel called #${twice}.`);
    return edited(charter, { channels });
}

export function needsNewKey(
    community: Community,
    { charter, damaged }: Ground,
): boolean {
    return (
        damaged ||
        community.roster.summary?.stale === true ||
        charter.invites.some((invite) => community.isSpent(invite))
    );
}

/** Null if the charter already says so, as after a lost reply. It throws what stands in the way. */
export function planOf(
    community: Community,
    ground: Ground,
    decision: Decision,
): Amendment | null | Rotation {
    const { charter } = ground;
    const { bans, channels, epochs, invites } = charter;
    const usable = invites.filter((invite) => !community.isSpent(invite));
    const isBarred = (key: string): boolean =>
        bans.some((ban) => ban.key === key && !ban.lifted);
    switch (decision.type) {
        case "addChannel": {
            const { id, name, ownerOnly } = decision;
            if (channels.some((channel) => channel.id === id)) return null;
            return withChannels(charter, [
                ...channels,
                { id, name, ownerOnly, timer: null },
            ]);
        }
        case "deleteChannel":
            return withChannels(
                charter,
                channels.filter(({ id }) => id !== decision.id),
            );
        case "edit": {
            const { description = charter.description, name = charter.name } =
                decision;
            const given = decision.image;
            const image = given && {
                hash: community.primitives.sha256(given.sealed),
                key: given.key,
            };
            const plan = edited(charter, {
                description,
                name,
                ...(image !== undefined && { image }),
            });
            return plan && { ...plan, image: given?.sealed };
        }
        case "editChannel": {
            const before = channels.find(({ id }) => id === decision.id);
            if (!before) throw communityRefusal("no_channel");
            const {
                id,
                name = before.name,
                ownerOnly = before.ownerOnly,
                timer = before.timer,
            } = decision;
            const after = { id, name, ownerOnly, timer };
            return withChannels(
                charter,
                channels.map((each) => (each === before ? after : each)),
            );
        }
        case "erase":
            return {
                action: { type: "erase", tags: decision.tags },
                note: { erased: decision.post },
            };
        case "invite": {
            const { lifetime, maxUses, salt } = decision;
            const key = inviteKeysOf(community, salt).signing.publicKey;
            const name = toHex(key);
            if (epochs.some((epoch) => epoch.invites.includes(name)))
                return null;
            if (invites.length >= MAX_OPEN_INVITES)
                throw communityRefusal("too_many_invites");
            // A whole hour, so that the server does not store when the invite was made.
            const end = community.account.http.serverNow() + (lifetime ?? 0);
            const expiresAt =
                lifetime === null ? null : Math.ceil(end / HOUR) * HOUR;
            return {
                action: { type: "invite", key, salt, expiresAt, maxUses },
                note: {},
            };
        }
        case "remove":
            if (decision.key === community.key)
                throw communityRefusal("owner_stays");
            // Every link opens the key, and the member may hold any of them.
            return isBarred(decision.key)
                ? null
                : { ban: decision, stayOpen: [] };
        case "renew":
            return decision.retire === charter.epoch ||
                needsNewKey(community, ground)
                ? { stayOpen: usable }
                : null;
        case "revoke":
            return invites.some(({ key }) => key === decision.key)
                ? { stayOpen: usable.filter(({ key }) => key !== decision.key) }
                : null;
        case "unban":
            return isBarred(decision.key)
                ? {
                      action: { type: "unban", key: fromHex(decision.key) },
                      note: {},
                  }
                : null;
    }
}
