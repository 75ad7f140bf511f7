import { type Primitives, toHex } from "@ecmw/crypto";
import {
    communityIdOf,
    memberKeys,
    ownerPublicKeys,
} from "@ecmw/crypto/communities";
import { LOG_START } from "@ecmw/wire/communities";

import type { Clock } from "../../core/platform.ts";
import type { Self } from "../../identity/index.ts";
import type { MemberCredentials } from "../formats/sealing.ts";
import type { CommunityProfile } from "../state/communityState.ts";

import { pacer } from "../../core/tasks/index.ts";
import { newEpochKey, signRecord } from "../formats/controlRecord.ts";
import { splitProfile } from "./profile.ts";
import { ControlLogVerifier, type VerifiedRecords } from "./verifier.ts";

interface Deps {
    clock: Clock;
    primitives: Primitives;
    self: MemberCredentials["self"] & Pick<Self, "accountSecret">;
}

/** Makes the owner's keys for a new community and signs its first record. It needs no network. */
export async function signFirstRecord(
    { clock, primitives, self }: Deps,
    profile: CommunityProfile,
): Promise<VerifiedRecords & { salt: string }> {
    const salt = toHex(primitives.randomBytes(16));
    const keys = memberKeys(primitives, self.accountSecret, salt);
    const ownerKey = keys.signing.publicKey;
    const id = communityIdOf(primitives, ownerKey);
    const credentials = { id, keys, primitives, self };
    const { epochKey, ...keyFields } = newEpochKey(credentials);
    const { layout, privatePart } = splitProfile(profile);
    const owner = {
        ownerKey,
        ownerSalt: salt,
        ...ownerPublicKeys(primitives, keys),
    };
    const signed = signRecord(
        credentials,
        epochKey,
        {
            seq: 1,
            previous: LOG_START.hash,
            epoch: 0,
            lastPost: LOG_START,
            action: { type: "create", ...owner, ...keyFields, layout },
        },
        { ...privatePart, signedAt: Math.floor(clock.now()) },
    );
    const verifier = new ControlLogVerifier(
        credentials,
        undefined,
        pacer(clock),
    );
    return { ...(await verifier.openOwn(signed, epochKey)), salt };
}
