import { type BytesLike, type Signature, SigningKey } from "ethers";
// The copy of @noble/curves that ethers uses.
import { secp256k1 } from "ethers-curves/secp256k1";

let isPrepared = false;

/**
 * Call it before ethers signs, recovers or derives a key. The curve would otherwise build a table
 * twelve times as large on first use, which holds a phone's thread for a third of a second.
 */
export function prepareWalletCurve(): void {
    if (!isPrepared) secp256k1.utils.precompute(3);
    isPrepared = true;
}

export function signWithWallet(
    walletKey: Uint8Array,
    hash: BytesLike,
): Signature {
    prepareWalletCurve();
    return new SigningKey(walletKey).sign(hash);
}
