import { equalBytes, fromHex, type Primitives, toHex } from "@ecmw/crypto";
import { encode } from "@ecmw/wire";
import {
    type Action,
    communityRefusal,
    MAX_CHANNELS,
    MAX_MODERATORS,
    MAX_OPEN_INVITES,
} from "@ecmw/wire/communities";

import type { SyncPoint } from "../controlLog/sync.ts";
import type { OpenInvites } from "../invites/openInvites.ts";
import type { Roster } from "../members/roster.ts";
import type {
    Channel,
    CommunityProfile,
    CommunityState,
    Invite,
} from "../state/communityState.ts";
import type { CommunityStore } from "../state/store.ts";
import type { OwnerCommand } from "../writes/requests.ts";

import { InputError } from "../../core/errors.ts";
import {
    splitProfile,
    type UndatedPrivatePart,
} from "../controlLog/profile.ts";
import { moderatorsOf, roleOf } from "../state/roles.ts";

/** A record that keeps the epoch key. */
export interface SameEpochPlan {
    action: Action;
    /** The sealed image to upload with the record. */
    image?: Uint8Array | undefined;
    privatePart: UndatedPrivatePart;
}

/** A record that starts a new epoch. */
export interface RotationPlan {
    ban?: Extract<OwnerCommand, { type: "remove" }>;
    /** The moderator whom it unmakes. */
    dismissed?: string;
    stayOpen: Invite[];
}

interface Deps {
    invites: OpenInvites;
    ownMemberKey: string;
    primitives: Primitives;
    roster: Roster;
    store: CommunityStore;
}

type PlanBasis = Pick<SyncPoint, "damaged" | "state">;

function planProfile(
    state: CommunityState,
    change: Partial<CommunityProfile>,
    rules = state.rules,
): SameEpochPlan | null {
    const parts = splitProfile({ ...state, ...change });
    const hasNewRules = rules !== state.rules;
    if (!hasNewRules && equalBytes(encode(parts), encode(splitProfile(state))))
        return null;
    return {
        action: { type: "edit", layout: parts.layout },
        privatePart: { ...parts.privatePart, ...(hasNewRules && { rules }) },
    };
}

function planChannels(
    state: CommunityState,
    channels: Channel[],
): SameEpochPlan | null {
    if (channels.length === 0)
        throw new InputError("A community needs at least one channel.");
    if (channels.length > MAX_CHANNELS)
        throw new InputError(
            `A community can have ${MAX_CHANNELS} channels. Delete one first.`,
        );
    const names = channels.map(({ name }) => name);
    const duplicate = names.find((name, index) => names.indexOf(name) < index);
    if (duplicate !== undefined)
        throw new InputError(
            `There is already a channel called #${duplicate}.`,
        );
    return planProfile(state, { channels });
}

/** Decides which control record an owner's command needs, given the community's state. It sends nothing. */
export class RecordPlanner {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Whether someone who is no longer a member may hold the epoch key, or a restored server lacks its wraps. */
    needsRotation({ damaged, state }: PlanBasis): boolean {
        const { invites, roster, store } = this.#deps;
        return (
            damaged ||
            store.suspendedKeys().length > 0 ||
            roster.summary?.stale === true ||
            state.invites.some((invite) => invites.isSpent(invite))
        );
    }

    /** Returns null if the state is already as asked, as it is after a lost reply. Throws if the command is not allowed. */
    plan(
        basis: PlanBasis,
        command: OwnerCommand,
    ): null | RotationPlan | SameEpochPlan {
        const { invites, ownMemberKey, primitives } = this.#deps;
        const { state } = basis;
        const { bans, channels, epochs } = state;
        const usable = state.invites.filter(
            (invite) => !invites.isSpent(invite),
        );
        const hasBan = (key: string): boolean =>
            bans.some((ban) => ban.key === key && !ban.lifted);
        switch (command.type) {
            case "addChannel": {
                const { id, name, ownerOnly } = command;
                if (channels.some((channel) => channel.id === id)) return null;
                return planChannels(state, [
                    ...channels,
                    { id, name, ownerOnly, timer: null },
                ]);
            }
            case "appoint":
                if (state.isGroup)
                    throw new InputError("A group has no moderators.");
                if (roleOf(state, command.key) !== "member") return null;
                if (
                    hasBan(command.key) ||
                    this.#deps.store.suspensionOf(command.key)
                )
                    throw communityRefusal("already_removed");
                if (moderatorsOf(state).length >= MAX_MODERATORS)
                    throw communityRefusal("too_many_moderators");
                return {
                    action: { type: "appoint", key: fromHex(command.key) },
                    privatePart: {},
                };
            case "deleteChannel":
                return planChannels(
                    state,
                    channels.filter(({ id }) => id !== command.id),
                );
            case "dismiss":
                // A new epoch fixes what they did, so that they cannot date an act or an approval back.
                return roleOf(state, command.key) === "moderator"
                    ? { dismissed: command.key, stayOpen: usable }
                    : null;
            case "edit": {
                const {
                    description = state.description,
                    name = state.name,
                    slowsFirstDay = !state.skipsFirstDay,
                } = command;
                const given = command.image;
                const image = given && {
                    hash: primitives.sha256(given.sealed),
                    key: given.key,
                };
                const plan = planProfile(
                    state,
                    {
                        description,
                        name,
                        skipsFirstDay: !slowsFirstDay,
                        ...(image !== undefined && { image }),
                    },
                    command.rules,
                );
                return plan && { ...plan, image: given?.sealed };
            }
            case "editChannel": {
                const before = channels.find(({ id }) => id === command.id);
                if (!before) throw communityRefusal("no_channel");
                const {
                    id,
                    name = before.name,
                    ownerOnly = before.ownerOnly,
                    timer = before.timer,
                } = command;
                const after = { id, name, ownerOnly, timer };
                return planChannels(
                    state,
                    channels.map((each) => (each === before ? after : each)),
                );
            }
            case "erase":
                return {
                    action: { type: "erase", tags: command.tags },
                    privatePart: { erased: command.post },
                };
            case "invite": {
                const { lifetime, maxUses, needsApproval, salt } = command;
                const key = invites.publicKeyOf(salt);
                const hex = toHex(key);
                if (epochs.some((epoch) => epoch.invites.includes(hex)))
                    return null;
                if (state.invites.length >= MAX_OPEN_INVITES)
                    throw communityRefusal("too_many_invites");
                const expiresAt = invites.expiryAfter(lifetime);
                return {
                    action: {
                        type: "invite",
                        key,
                        salt,
                        expiresAt,
                        maxUses,
                        ...(needsApproval && { needsApproval }),
                    },
                    privatePart: {},
                };
            }
            case "remove":
                if (command.key === ownMemberKey)
                    throw communityRefusal("owner_stays");
                // The links stay, and the ban makes them need approval.
                return hasBan(command.key)
                    ? null
                    : { ban: command, stayOpen: usable };
            case "renew":
                return command.retire === state.epoch ||
                    this.needsRotation(basis)
                    ? { stayOpen: usable }
                    : null;
            case "revoke":
                return state.invites.some(({ key }) => key === command.key)
                    ? {
                          stayOpen: usable.filter(
                              ({ key }) => key !== command.key,
                          ),
                      }
                    : null;
            case "unban":
                return hasBan(command.key)
                    ? {
                          action: { type: "unban", key: fromHex(command.key) },
                          privatePart: {},
                      }
                    : null;
        }
    }
}
