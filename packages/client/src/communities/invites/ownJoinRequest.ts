import type { Answer } from "@ecmw/wire/communities";

import { orNull } from "@ecmw/crypto";

import type { MemberCredentials } from "../formats/sealing.ts";
import type { CommunityStore } from "../state/store.ts";
import type { MemberRequests } from "../transport/memberRequests.ts";

import { verifyMembershipEnd } from "../controlLog/membershipEnd.ts";
import {
    type Membership,
    memberships,
    syncedMemberships,
} from "../state/records.ts";

interface Deps {
    credentials: MemberCredentials;
    requests: MemberRequests;
    store: CommunityStore;
}

/** A declined or lapsed request counts too, since only the server's word says that it is over. */
const hasAsked = ({ state }: Membership): boolean =>
    ["declined", "lapsed", "waiting"].includes(state);

function changeFor(
    { credentials, store }: Deps,
    answer: Answer<"watch">,
): Partial<Membership> {
    switch (answer.state) {
        case "declined":
        case "waiting":
            return { state: answer.state };
        case "member":
        case "suspended":
            // The server has no card of an approved member yet, and its admission is a new one.
            return {
                admission: null,
                card: null,
                isAsking: false,
                state: "member",
            };
        default: {
            const { membership, state } = store;
            const known = {
                headSeq: state?.head.seq ?? 0,
                ownerKey: membership.ownerKey,
            };
            const end = orNull(() =>
                verifyMembershipEnd(credentials, known, answer),
            );
            return (
                end ?? {
                    state:
                        membership.state === "declined" ? "declined" : "lapsed",
                }
            );
        }
    }
}

/** Finds out what has become of this account's request to join. Asking subscribes the socket to the decision. */
export async function checkOwnJoinRequest(deps: Deps): Promise<void> {
    const { requests, store } = deps;
    const before = store.membership;
    if (!hasAsked(before)) return;
    const change = changeFor(
        deps,
        await requests.watch(store.state?.head.seq ?? 0),
    );
    await store.transact((tx, membership) => {
        const isSameRequest =
            hasAsked(membership) && membership.joinedAt === before.joinedAt;
        if (!isSameRequest || change.state === membership.state) return;
        tx.put(memberships, { ...membership, ...change });
        const synced = tx.peek(syncedMemberships, store.id);
        if (synced?.isAsking && change.state === "member")
            tx.put(syncedMemberships, { ...synced, isAsking: false });
    });
}
