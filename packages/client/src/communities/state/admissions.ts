import type { MemberEntry } from "@ecmw/wire/communities";

import { toHex } from "@ecmw/crypto";
import { statements } from "@ecmw/crypto/communities";

import type { CommunityScope } from "../formats/sealing.ts";
import type { CommunityState } from "./communityState.ts";

import { wasStaffIn } from "./roles.ts";

function couldAdmit(
    state: CommunityState,
    signer: string,
    epoch: number,
): boolean {
    const during = state.epochs[epoch];
    if (!during || during.approvalLinks?.includes(signer)) return false;
    return during.invites.includes(signer) || wasStaffIn(state, signer, epoch);
}

/** The epoch in which an open invite, the owner or a moderator let this member in, or -1. */
export function admittedIn(
    { id, primitives }: CommunityScope,
    state: CommunityState,
    { admission, key }: MemberEntry,
): number {
    if (!admission) return -1;
    const { epoch, invite: signer, signature } = admission;
    const fields = { epoch, member: key };
    return couldAdmit(state, toHex(signer), epoch) &&
        statements.admission.verify(primitives, signer, id, fields, signature)
        ? epoch
        : -1;
}

/** Whether a request by this invite can be approved. Those who asked before a link ran out still get an answer. */
export function takesRequestsBy(
    { invites, spentInvites }: CommunityState,
    invite: string,
): boolean {
    return (
        invites.some(({ key }) => key === invite) ||
        spentInvites.includes(invite)
    );
}
