import { toHex } from "@ecmw/crypto";
import { HOUR } from "@ecmw/wire";
import {
    type ActionOf,
    type ControlRecord,
    LOG_START,
    type SignedRecord,
} from "@ecmw/wire/communities";

import type { PrivatePart } from "../formats/controlRecord.ts";
import type { CommunityState, Invite } from "../state/communityState.ts";

import { cleanLines } from "../../core/names.ts";
import { MAX_RULES } from "../api/views.ts";
import { joinProfile } from "./profile.ts";

/** An invite expires by the server's clock, and a record is dated by the owner's. */
const CLOCK_SLACK = HOUR;

/** A record that follows the one before it in the hash chain. */
export interface ChainedRecord extends ControlRecord {
    hash: Uint8Array;
    signed: SignedRecord;
}

/** A verified record with its private part decrypted. */
export interface OpenedRecord extends ChainedRecord {
    epochKey: Uint8Array;
    privatePart: PrivatePart;
}

/** The state to which the first record is applied. */
export function emptyState(
    id: string,
    first: ActionOf<"create">,
): CommunityState {
    return {
        id,
        ownerKey: first.ownerKey,
        ownerSalt: first.ownerSalt,
        exchangeKey: first.exchangeKey,
        kemKey: first.kemKey,
        head: LOG_START,
        signedAt: 0,
        name: "",
        description: "",
        rules: "",
        image: null,
        channels: [],
        isGroup: false,
        skipsFirstDay: false,
        epoch: 0,
        epochs: [],
        eras: [],
        invites: [],
        spentInvites: [],
        bans: [],
        terms: [],
        adopted: [],
        repairs: 0,
    };
}

/** Only a rotation closes an invite, so those that are open are all that the epoch has had. */
function epochInvites(open: Invite[]): {
    approvalLinks: string[];
    invites: string[];
} {
    return {
        approvalLinks: open
            .filter(({ needsApproval }) => needsApproval)
            .map(({ key }) => key),
        invites: open.map(({ key }) => key),
    };
}

function effectOf(
    before: CommunityState,
    record: OpenedRecord,
): Partial<CommunityState> {
    const { action, epoch, epochKey: key, privatePart } = record;
    const { bans, epochs, invites, terms } = before;
    switch (action.type) {
        case "appoint": {
            const term = {
                key: toHex(action.key),
                afterPost: record.lastPost.seq,
                epoch,
                endEpoch: null,
                noteSecret: privatePart.noteSecret,
            };
            return term.key === toHex(before.ownerKey)
                ? {}
                : { terms: [...terms, term] };
        }
        case "create":
            return {
                ...joinProfile(action.layout, privatePart),
                epochs: [{ key, roster: null, invites: [] }],
            };
        case "edit": {
            const profile = joinProfile(action.layout, privatePart);
            return {
                ...profile,
                isGroup: before.isGroup && profile.isGroup,
                rules: cleanLines(privatePart.rules ?? before.rules, MAX_RULES),
            };
        }
        case "erase":
            return {};
        case "invite": {
            const invite = { ...action, key: toHex(action.key) };
            const open = [...invites, invite];
            return {
                invites: open,
                epochs: epochs.map((each, index) =>
                    index === epoch ? { ...each, ...epochInvites(open) } : each,
                ),
            };
        }
        case "rotate": {
            const stayOpen = action.invites.map((invite) => toHex(invite));
            // Whoever is banned may hold any of the links.
            const open = invites
                .filter((invite) => stayOpen.includes(invite.key))
                .map((invite) =>
                    action.banned.length > 0
                        ? { ...invite, needsApproval: true }
                        : invite,
                );
            const spent = invites
                .filter(
                    ({ expiresAt, key, maxUses }) =>
                        !stayOpen.includes(key) &&
                        (maxUses !== null ||
                            (expiresAt ?? Infinity) <=
                                privatePart.signedAt + CLOCK_SLACK),
                )
                .map((invite) => invite.key);
            const staying = action.moderators?.map((each) => toHex(each));
            const newBans = action.banned.map((banned, index) => ({
                ...(privatePart.banned?.[index] ?? { chatKey: null, name: "" }),
                key: toHex(banned),
                epoch,
                lifted: false,
            }));
            return {
                adopted:
                    privatePart.adopted?.map((each) => toHex(each)) ??
                    before.adopted,
                bans: [...bans, ...newBans],
                terms: terms.map((term) =>
                    term.endEpoch !== null ||
                    !staying ||
                    staying.includes(term.key)
                        ? term
                        : { ...term, endEpoch: epoch },
                ),
                epochs: [
                    ...epochs,
                    { key, roster: action.roster, ...epochInvites(open) },
                ],
                invites: open,
                spentInvites: [...before.spentInvites, ...spent],
                repairs: before.repairs + Number(privatePart.repair === true),
            };
        }
        case "unban": {
            const unbanned = toHex(action.key);
            return {
                bans: bans.map((ban) =>
                    ban.key === unbanned ? { ...ban, lifted: true } : ban,
                ),
            };
        }
    }
}

export function applyRecord(
    before: CommunityState,
    record: OpenedRecord,
): CommunityState {
    const { epoch, hash, lastPost, privatePart, seq } = record;
    const state = { ...before, ...effectOf(before, record) };
    const ownerOnly = state.channels
        .filter((channel) => channel.ownerOnly)
        .map(({ id }) => id);
    return {
        ...state,
        epoch,
        head: { seq, hash },
        signedAt: privatePart.signedAt,
        eras: [
            ...before.eras.filter(({ after }) => after.seq < lastPost.seq),
            { after: lastPost, head: hash, epoch, ownerOnly },
        ],
    };
}
