import { getBytes, hexlify, recoverAddress } from "ethers";

import type { Primitives } from "../primitives/types.ts";

import { orNull } from "../bytes.ts";
import { digest } from "../label.ts";
import { addressOfKey, deriveWalletKey } from "./keys.ts";
import { prepareWalletCurve, signWithWallet } from "./walletCurve.ts";

// No Ethereum signing method produces this digest, so a site cannot obtain a proof.
const LABEL = "wallet address";

/** An account's address, with its key's statement that it belongs with a chat key. */
export interface ProvenAddress {
    /** With its checksum. */
    address: string;
    proof: Uint8Array;
}

export function proveAddress(
    primitives: Primitives,
    walletRoot: Uint8Array,
    index: number,
    chatKey: Uint8Array,
): ProvenAddress {
    const secret = deriveWalletKey(walletRoot, index);
    const address = addressOfKey(secret);
    const { serialized } = signWithWallet(
        secret,
        digest(primitives, LABEL, chatKey),
    );
    secret.fill(0);
    return { address, proof: getBytes(serialized) };
}

export function verifyAddress(
    primitives: Primitives,
    chatKey: Uint8Array,
    address: string,
    proof: Uint8Array,
): boolean {
    prepareWalletCurve();
    return (
        orNull(() =>
            recoverAddress(digest(primitives, LABEL, chatKey), hexlify(proof)),
        ) === address
    );
}
