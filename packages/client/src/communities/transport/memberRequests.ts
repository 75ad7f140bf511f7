import { type KeyPair, orNull } from "@ecmw/crypto";
import {
    epochKeyCheck,
    greetOwner,
    type HybridPublicKeys,
    type OwnerPublicKeys,
    statements,
    wrapEpochKey,
} from "@ecmw/crypto/communities";
import { MINUTE } from "@ecmw/wire";
import {
    type Answer,
    askToJoin,
    createCommunity,
    deleteCommunity,
    joinCommunity,
    type SignedRecord,
} from "@ecmw/wire/communities";

import type { AnonymousSocket } from "../../core/transport/index.ts";
import type { EpochKey, MemberCredentials } from "../formats/sealing.ts";
import type { Membership } from "../state/records.ts";
import type { CommunityStore } from "../state/store.ts";
import type { QueryClient } from "./queryClient.ts";

import { InputError } from "../../core/errors.ts";
import { signJoinRequest } from "../formats/joinRequest.ts";
import { signCard } from "../formats/memberCard.ts";
import { leaveOrDelete } from "./leave.ts";

interface Deps {
    credentials: MemberCredentials;
    displayName: () => string;
    anonymous: AnonymousSocket;

    queries: QueryClient;
    store: CommunityStore;
}

/** The owner chose the public keys that `work` uses, and they may be no keys at all. */
function withOwnerKeys<Result>(work: () => Result): Result {
    const result = orNull(work);
    if (!result) throw new InputError("This community's keys are unusable.");
    return result;
}

/** The requests that begin, prove and end this account's membership. None of them needs the control log to be in sync. */
export class MemberRequests {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Leaves a request for the owner and the moderators to approve. */
    async askToJoin(
        owner: OwnerPublicKeys,
        link: { invite: KeyPair; noteKeys: HybridPublicKeys },
        note: string,
    ): Promise<void> {
        const { credentials, displayName, anonymous } = this.#deps;
        const { id, keys, primitives } = credentials;
        await anonymous.call(askToJoin, {
            body: withOwnerKeys(() => ({
                greeting: greetOwner(primitives, id, keys, owner).greeting,
                request: signJoinRequest(credentials, link, {
                    name: displayName(),
                    note,
                }),
            })),
            params: { id },
            member: keys.signing,
        });
    }

    /** Sends the first record of a community that was made on this device. Returns the card that went with it. */
    async create(
        record: SignedRecord,
        image: null | Uint8Array,
        epochKey: EpochKey,
    ): Promise<Membership["card"]> {
        const { credentials, displayName, anonymous } = this.#deps;
        const card = { name: displayName(), revision: 1 };
        await anonymous.call(createCommunity, {
            body: {
                record,
                image,
                card: signCard(credentials, epochKey, card),
            },
            member: credentials.keys.signing,
            timeoutMs: MINUTE,
        });
        return card;
    }

    /** The closure is the owner's signature, so any member can send it. */
    async delete(closure: Uint8Array): Promise<void> {
        const { credentials, anonymous } = this.#deps;
        await anonymous.call(deleteCommunity, {
            body: { closure },
            params: { id: credentials.id },
            member: credentials.keys.signing,
        });
    }

    /** Asks to be listed as a member, with an invite's admission or a roster proof. Returns the card that was sent. */
    async join(
        owner: OwnerPublicKeys,
        current: EpochKey,
        { admission, proof }: Pick<Membership, "admission" | "proof">,
    ): Promise<Membership["card"]> {
        const { credentials, displayName, anonymous, store } = this.#deps;
        const { id, keys, primitives } = credentials;
        const { greeting, pairwiseKey } = withOwnerKeys(() =>
            greetOwner(primitives, id, keys, owner),
        );
        const { epochKey } = current;
        const keyCheck = epochKeyCheck(primitives, epochKey);
        const card = {
            name: displayName(),
            revision: (store.membership.card?.revision ?? 0) + 1,
        };
        await anonymous.call(joinCommunity, {
            body: {
                community: id,
                admission,
                proof,
                card: signCard(credentials, current, card),
                greeting,
                wrap: wrapEpochKey(primitives, pairwiseKey, epochKey, keyCheck),
            },
            member: keys.signing,
        });
        return card;
    }

    leaveOrDelete({ dropCard }: { dropCard: boolean }): Promise<void> {
        const { credentials, anonymous, store } = this.#deps;
        const { isOwner } = store;
        return leaveOrDelete(anonymous, credentials, { dropCard, isOwner });
    }

    /** Subscribes this socket to the community, and returns the control records after number `since`. */
    watch(since: number): Promise<Answer<"watch">> {
        const { credentials, queries } = this.#deps;
        const { id, keys, primitives } = credentials;
        const { publicKey: key, secret } = keys.signing;
        return queries.watch(id, since, (challenge) => ({
            key,
            signature: statements.watch.sign(primitives, secret, id, challenge),
        }));
    }
}
