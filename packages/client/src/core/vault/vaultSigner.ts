import { deriveWalletKey, signWithWallet } from "@ecmw/crypto/identity";

import type { WalletSigner } from "../walletSigner.ts";
import type { Vault } from "./vault.ts";

/** Signs with one account's key. The vault counts wrong passcodes, and the key is wiped after each use. */
export function vaultSigner(
    vault: Pick<Vault, "withSeed">,
    index: number,
): WalletSigner {
    return {
        signDigest: (digest, passcode, beforeSigning) =>
            vault.withSeed(passcode, ({ walletRoot }) => {
                beforeSigning?.();
                const secret = deriveWalletKey(walletRoot, index);
                const signature = signWithWallet(secret, digest);
                secret.fill(0);
                return signature;
            }),
    };
}
