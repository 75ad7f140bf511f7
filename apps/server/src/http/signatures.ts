import { accountHash, verify, verifyIdentity } from "@ecmw/crypto";
import { Refusal, type RouteAuth, type Signer } from "@ecmw/wire";

import { primitives } from "../primitives.ts";

export interface Callers {
    identity: {
        /** The hash of the chat key. */
        account: Uint8Array;
        chatKey: Uint8Array;
    };
    member: { memberKey: Uint8Array };
    none: undefined;
}

export const unsigned = (): Refusal =>
    new Refusal(401, "unsigned", "This request must be signed.");
export const replayed = (): Refusal =>
    new Refusal(401, "replayed", "This request was already made.");
export const wrongServer = (): Refusal =>
    new Refusal(
        401,
        "wrong_server",
        "The server does not know this address as its own. Check the address, or ask its operator to add it to PUBLIC_URL.",
    );

/** Returns who signed, and refuses a signature that is wrong or by the other kind of key. */
export function verifySigner(
    auth: Exclude<RouteAuth, "none">,
    { key, signature }: Signer,
    label: string,
    transcript: Uint8Array,
): Callers["identity" | "member"] {
    const check = auth === "identity" ? verifyIdentity : verify;
    if (!check(primitives, key, label, transcript, signature))
        throw new Refusal(
            401,
            "bad_signature",
            "The request's signature is wrong.",
        );
    return auth === "identity"
        ? { account: accountHash(primitives, key), chatKey: key }
        : { memberKey: key };
}
