import { getBytes, hexlify, recoverAddress } from "ethers";

import type { Primitives } from "../primitives/types.ts";

import { orNull } from "../bytes.ts";
import { digest } from "../label.ts";
import { prepareWalletCurve, signWithWallet } from "./walletCurve.ts";

// No Ethereum signing method produces this digest, so a site cannot obtain a proof.
const LABEL = "wallet address";

/** The wallet key's statement that it belongs with this chat key. */
export function proveAddress(
    primitives: Primitives,
    walletKey: Uint8Array,
    chatKey: Uint8Array,
): Uint8Array {
    return getBytes(
        signWithWallet(walletKey, digest(primitives, LABEL, chatKey))
            .serialized,
    );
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
