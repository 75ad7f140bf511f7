import { equalBytes, type Primitives, toHex } from "@ecmw/crypto";
import {
    inviteKeys,
    memberKeys,
    type OwnerPublicKeys,
    statements,
} from "@ecmw/crypto/communities";
import { isRefusal } from "@ecmw/wire";
import { communityRefusal, previewInvite } from "@ecmw/wire/communities";

import type { Clock } from "../../core/platform.ts";
import type { AnonymousSocket } from "../../core/transport/index.ts";
import type { InviteLink } from "../formats/inviteLink.ts";
import type { MemberCredentials } from "../formats/sealing.ts";
import type { CommunityState } from "../state/communityState.ts";
import type { Membership } from "../state/records.ts";
import type { CommunityStore } from "../state/store.ts";
import type { MemberRequests } from "../transport/memberRequests.ts";

import { InputError } from "../../core/errors.ts";
import { cleanLines, cleanName } from "../../core/names.ts";
import { pacer } from "../../core/tasks/index.ts";
import { MAX_COMMUNITY_NAME, MAX_DESCRIPTION } from "../api/views.ts";
import { ControlLogVerifier } from "../controlLog/verifier.ts";
import { openPreview, type PreviewContent } from "../formats/invitePreview.ts";
import { isFinal } from "../transport/refusals.ts";

const UNSIGNED =
    "The server's answer about this invite is not signed by the community's owner.";

/** An invite's preview, verified against the community's id. */
type VerifiedInvite = PreviewContent & {
    members: number;
    owner: OwnerPublicKeys & Pick<CommunityState, "ownerKey" | "ownerSalt">;
};

interface FetchDeps {
    clock: Clock;
    anonymous: AnonymousSocket;
    primitives: Primitives;
}

interface JoinDeps {
    accountSecret: Uint8Array;
    clock: Clock;
    credentials: MemberCredentials;
    anonymous: AnonymousSocket;
    requests: MemberRequests;
    store: CommunityStore;
}

export async function fetchInvite(
    { clock, anonymous, primitives }: FetchDeps,
    { communityId: id, secret }: InviteLink,
): Promise<VerifiedInvite> {
    const scope = { id, primitives };
    const invite = inviteKeys(primitives, secret);
    const { first, members, sealed } = await anonymous.call(previewInvite, {
        params: { id, key: toHex(invite.signing.publicKey) },
    });
    const verifier = new ControlLogVerifier(scope, undefined, pacer(clock));
    const owner = (await verifier.add([first])) && verifier.base;
    const preview = owner && openPreview(scope, invite, owner.ownerKey, sealed);
    if (!preview) throw new InputError(UNSIGNED);
    if ((preview.expiresAt ?? Infinity) <= anonymous.serverNow())
        throw communityRefusal("invite_expired");
    return {
        ...preview,
        name: cleanName(preview.name, MAX_COMMUNITY_NAME),
        description: cleanLines(preview.description, MAX_DESCRIPTION),
        members,
        owner,
    };
}

/** Joins with an invite's secret, or asks to if it needs approval. Returns the change to the membership. */
export function joinByInvite(
    deps: JoinDeps,
    secret: Uint8Array,
    note = "",
): Promise<Partial<Membership>> {
    return tryToJoin(deps, secret, note).catch((error: unknown) => {
        // The link was paused between its preview and the join.
        if (isRefusal(error, "needs_approval"))
            return tryToJoin(deps, secret, note);
        throw error;
    });
}

async function tryToJoin(
    { accountSecret, clock, credentials, anonymous, requests, store }: JoinDeps,
    secret: Uint8Array,
    note: string,
): Promise<Partial<Membership>> {
    const { id, keys, primitives } = credentials;
    const { signing } = inviteKeys(primitives, secret);
    try {
        const invite = await fetchInvite(
            { clock, anonymous, primitives },
            { communityId: id, secret },
        );
        const { members, name, owner } = invite;
        const { ownerKey, ownerSalt: salt } = owner;
        // If this account is the owner, joining as a member would overwrite its ownership on all of its devices.
        const asOwner = memberKeys(primitives, accountSecret, salt);
        if (equalBytes(asOwner.signing.publicKey, ownerKey))
            return { name, ownerKey, salt, size: members };
        if ("noteKeys" in invite) {
            await store.updateMembership({ name, ownerKey });
            await requests.askToJoin(
                owner,
                { invite: signing, noteKeys: invite.noteKeys },
                note,
            );
            return { size: members, state: "waiting" };
        }
        const { epoch } = invite;
        const fields = { epoch, member: keys.signing.publicKey };
        const admission = {
            epoch,
            invite: signing.publicKey,
            signature: statements.admission.sign(
                primitives,
                signing.secret,
                id,
                fields,
            ),
        };
        await store.updateMembership({ admission, name, ownerKey });
        const card = await requests.join(owner, invite, {
            admission,
            proof: null,
        });
        // An approval may have come first, and the server then keeps the card that it had.
        const wasStored = !store.membership.isAsking;
        return { card: wasStored ? card : null, size: members + 1 };
    } catch (error) {
        // An earlier try may have succeeded and used the invite up, with only its reply lost.
        const mayBeMember =
            isFinal(error) && store.membership.ownerKey !== null;
        const state = mayBeMember ? (await requests.watch(0)).state : null;
        if (state === "member" || state === "waiting") return { state };
        throw error;
    }
}
