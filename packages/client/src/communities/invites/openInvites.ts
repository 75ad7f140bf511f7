import type { RecordSubmission } from "@ecmw/wire/communities";

import {
    type HybridPublicKeys,
    hybridPublicKeys,
    type InviteKeys,
    inviteKeys,
    inviteSecret,
    noteSecretOf,
} from "@ecmw/crypto/communities";
import { HOUR, MINUTE } from "@ecmw/wire";

import type { Clock } from "../../core/platform.ts";
import type { InviteView } from "../api/views.ts";
import type { MemberCredentials } from "../formats/sealing.ts";
import type { CommunityStore } from "../state/store.ts";

import { pacer } from "../../core/tasks/index.ts";
import { formatInviteLink } from "../formats/inviteLink.ts";
import { sealPreview } from "../formats/invitePreview.ts";
import {
    type CommunityState,
    type Invite,
    postRulesOf,
} from "../state/communityState.ts";

interface Deps {
    clock: Clock;
    credentials: MemberCredentials;
    serverNow: () => number;
    serverUrl: string;
    store: CommunityStore;
}

/** The owner's side of invites. Their secrets derive from the owner's keys, so no other member can use this. */
export class OpenInvites {
    readonly #deps: Deps;
    /** Kept, since ML-KEM runs in JavaScript and every record needs them. */
    #noteKeys: HybridPublicKeys | undefined;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Rounds down, by at most a tenth of the lifetime, so that the server does not store exactly when the invite was made. */
    expiryAfter(lifetime: null | number): null | number {
        if (lifetime === null) return null;
        const step = [HOUR, MINUTE].find((each) => each <= lifetime / 10) ?? 1;
        return Math.floor((this.#deps.serverNow() + lifetime) / step) * step;
    }

    /** Whether it has expired or reached its use limit. */
    isSpent({ expiresAt, key, maxUses }: Invite): boolean {
        const { serverNow, store } = this.#deps;
        return (
            (expiresAt ?? Infinity) <= serverNow() ||
            (maxUses ?? Infinity) <= (store.membership.inviteUses[key] ?? 0)
        );
    }

    publicKeyOf(salt: string): Uint8Array {
        return this.#keysOf(salt).signing.publicKey;
    }

    /** Seals previews of this state for its open invites. The server hands out the keyless one while a link is paused. */
    async sealPreviews(
        state: CommunityState,
    ): Promise<RecordSubmission["previews"]> {
        const { clock, credentials } = this.#deps;
        const yieldToUi = pacer(clock);
        const { description, image, invites, name } = state;
        const { epoch, epochKey } = postRulesOf(state);
        const previews: RecordSubmission["previews"] = [];
        if (invites.length === 0) return previews;
        const { keys: ownerKeys, primitives } = credentials;
        const noteKeys = (this.#noteKeys ??= hybridPublicKeys(
            primitives,
            noteSecretOf(primitives, ownerKeys),
        ));
        for (const { expiresAt, needsApproval, salt } of invites) {
            const keys = this.#keysOf(salt);
            const profile = {
                name,
                description,
                image,
                ...(state.isGroup && { isGroup: true }),
                expiresAt,
            };
            previews.push({
                key: keys.signing.publicKey,
                keyless: sealPreview(credentials, keys, {
                    ...profile,
                    noteKeys,
                }),
                sealed: needsApproval
                    ? null
                    : sealPreview(credentials, keys, {
                          ...profile,
                          epoch,
                          epochKey,
                      }),
            });
            await yieldToUi();
        }
        return previews;
    }

    /** The usable invites, newest first. Empty for anyone but the owner. */
    views(): InviteView[] {
        const { serverUrl, store } = this.#deps;
        const { id, isMember, isOwner, membership, state } = store;
        const open = isOwner && isMember ? (state?.invites ?? []) : [];
        return open
            .filter((invite) => !this.isSpent(invite))
            .reverse()
            .map(
                ({ expiresAt, key, maxUses, needsApproval = false, salt }) => ({
                    expiresAt,
                    key,
                    link: formatInviteLink(
                        { communityId: id, secret: this.#secretOf(salt) },
                        serverUrl,
                    ),
                    maxUses,
                    needsApproval,
                    uses: membership.inviteUses[key] ?? 0,
                }),
            );
    }

    #keysOf(salt: string): InviteKeys {
        return inviteKeys(
            this.#deps.credentials.primitives,
            this.#secretOf(salt),
        );
    }

    #secretOf(salt: string): Uint8Array {
        const { keys, primitives } = this.#deps.credentials;
        return inviteSecret(primitives, keys, salt);
    }
}
