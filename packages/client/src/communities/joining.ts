import { equalBytes, orNull, toHex } from "@ecmw/crypto";
import {
    communityIdOf,
    epochKeyCheck,
    greetOwner,
    inviteKeys,
    memberKeys,
    type OwnerPublicKeys,
    ownerPublicKeys,
    statements,
    wrapEpochKey,
} from "@ecmw/crypto/communities";
import { isRefusal, MINUTE } from "@ecmw/wire";
import {
    communityRefusal,
    createCommunity,
    deleteCommunity,
    joinCommunity,
    leaveCommunity,
    LOG_START,
    previewInvite,
} from "@ecmw/wire/communities";

import type { Account } from "../account.ts";
import type { Community } from "./community.ts";
import type { InviteLink } from "./link.ts";

import { InputError } from "../core/errors.ts";
import { cleanName } from "../core/names.ts";
import { pacer } from "../core/tasks/index.ts";
import { type Charter, type Profile, rulesOf } from "./charter.ts";
import { Extension, type Opened } from "./controlLog.ts";
import {
    openPreview,
    type PostRules,
    type Preview,
    signCard,
    signRecord,
} from "./formats.ts";
import { newEpochKey, splitProfile } from "./plans.ts";
import { controlRecords, images, type Seat } from "./records.ts";
import { isFinal } from "./troubles.ts";
import { MAX_COMMUNITY_NAME, MAX_DESCRIPTION } from "./views.ts";

const UNSIGNED =
    "The server's answer about this invite is not signed by the community's owner.";

export interface Invitation extends Preview {
    members: number;
    owner: OwnerPublicKeys & Pick<Charter, "ownerKey" | "ownerSalt">;
}

/** Signs a new community's first record. It needs no network. */
export async function found(
    { clock, primitives, self }: Account,
    profile: Profile,
): Promise<Opened & { salt: string }> {
    const salt = toHex(primitives.randomBytes(16));
    const keys = memberKeys(primitives, self.accountSecret, salt);
    const ownerKey = keys.signing.publicKey;
    const id = communityIdOf(primitives, ownerKey);
    const signer = { id, keys, primitives, self };
    const { epochKey, ...keyFields } = newEpochKey(signer);
    const { layout, note } = splitProfile(profile);
    const owner = {
        ownerKey,
        ownerSalt: salt,
        ...ownerPublicKeys(primitives, keys),
    };
    const signed = signRecord(
        signer,
        epochKey,
        {
            seq: 1,
            previous: LOG_START.hash,
            epoch: 0,
            lastPost: LOG_START,
            action: { type: "create", ...owner, ...keyFields, layout },
        },
        { ...note, signedAt: Math.floor(clock.now()) },
    );
    const extension = new Extension(signer, undefined, pacer(clock));
    return { ...(await extension.withOwn(signed, epochKey)), salt };
}

export async function readInvitation(
    { clock, http, primitives }: Account,
    { communityId: id, secret }: InviteLink,
): Promise<Invitation> {
    const scope = { id, primitives };
    const invite = inviteKeys(primitives, secret);
    const { first, members, sealed } = await http.call(previewInvite, {
        params: { id, key: toHex(invite.signing.publicKey) },
    });
    const extension = new Extension(scope, undefined, pacer(clock));
    const owner = (await extension.add([first])) && extension.ground;
    const preview = owner && openPreview(scope, invite, owner.ownerKey, sealed);
    if (!preview) throw new InputError(UNSIGNED);
    if ((preview.expiresAt ?? Infinity) <= http.serverNow())
        throw communityRefusal("invite_expired");
    return {
        ...preview,
        name: cleanName(preview.name, MAX_COMMUNITY_NAME),
        description: cleanName(preview.description, MAX_DESCRIPTION),
        members,
        owner,
    };
}

/** Asks to be served, on an invite's admission or on the owner's roster. Gives the card that was sent. */
export async function present(
    community: Community,
    owner: OwnerPublicKeys,
    rules: Omit<PostRules, "head">,
    { admission, proof }: Pick<Seat, "admission" | "proof">,
): Promise<Seat["card"]> {
    const { account, id, keys, primitives, seat } = community;
    const pairing = orNull(() => greetOwner(primitives, id, keys, owner));
    if (!pairing) throw new InputError("This community's keys are unusable.");
    const { epochKey } = rules;
    const check = epochKeyCheck(primitives, epochKey);
    const card = {
        name: account.settings.values.displayName,
        revision: (seat.card?.revision ?? 0) + 1,
    };
    await account.http.call(joinCommunity, {
        body: {
            community: id,
            admission,
            proof,
            card: signCard(community, rules, card),
            greeting: pairing.greeting,
            wrap: wrapEpochKey(
                primitives,
                pairing.pairwiseKey,
                epochKey,
                check,
            ),
        },
        proof: keys.signing,
    });
    return card;
}

export async function sendCreation(
    community: Community,
): Promise<Partial<Seat>> {
    const { account, charter, id, keys } = community;
    const { db, http, settings } = account;
    const [first] = await db.list(controlRecords, { limit: 1, scope: id });
    if (!first || !charter) throw communityRefusal("no_community");
    const card = { name: settings.values.displayName, revision: 1 };
    await http.call(createCommunity, {
        body: {
            record: first.signed,
            image: (await db.get(images, id))?.sealed ?? null,
            card: signCard(community, rulesOf(charter), card),
        },
        proof: keys.signing,
        timeoutMs: MINUTE,
    });
    return { card };
}

export async function sendJoin(
    community: Community,
    secret: Uint8Array,
): Promise<Partial<Seat>> {
    const { account, follower, id, keys, primitives } = community;
    const invite = inviteKeys(primitives, secret).signing;
    try {
        const invitation = await readInvitation(account, {
            communityId: id,
            secret,
        });
        const { epoch, members, name, owner } = invitation;
        const { ownerKey, ownerSalt: salt } = owner;
        // A plain membership would take the place of the ownership on all of this account's devices.
        const own = memberKeys(primitives, account.self.accountSecret, salt);
        if (equalBytes(own.signing.publicKey, ownerKey))
            return { name, ownerKey, salt, size: members };
        const fields = { epoch, member: keys.signing.publicKey };
        const admission = {
            epoch,
            invite: invite.publicKey,
            signature: statements.admission.sign(
                primitives,
                invite.secret,
                id,
                fields,
            ),
        };
        await community.update({ admission, name, ownerKey });
        const credentials = { admission, proof: null };
        const card = await present(community, owner, invitation, credentials);
        return { card, size: members + 1 };
    } catch (error) {
        if (isRefusal(error, "community_moved"))
            throw communityRefusal("community_busy");
        // An earlier try may have got in and used the invite up, and only its reply was lost.
        const mayBeIn = isFinal(error) && community.seat.ownerKey !== null;
        if (mayBeIn && (await follower.watch(0)).state === "member") return {};
        throw error;
    }
}

/** Leaves, or as the owner deletes. What is gone already counts as done. */
export async function sendDeparture(
    { account, id, isOwner, keys, primitives }: Community,
    { dropCard }: { dropCard: boolean },
): Promise<void> {
    const request = { params: { id }, proof: keys.signing };
    try {
        if (isOwner) {
            const { secret } = keys.signing;
            const closure = statements.closure.sign(
                primitives,
                secret,
                id,
                null,
            );
            await account.http.call(deleteCommunity, {
                ...request,
                body: { closure },
            });
        } else {
            await account.http.call(leaveCommunity, {
                ...request,
                body: { dropCard },
            });
        }
    } catch (error) {
        const isGone =
            isRefusal(error, "no_community") ||
            isRefusal(error, "community_deleted");
        if (!isGone) throw error;
    }
}
