import { signWithWallet } from "@ecmw/crypto/identity";

import type { WalletSigner } from "../walletSigner.ts";
import type { Vault } from "./vault.ts";

/** Signs with the vault's wallet key. The vault counts wrong passcodes, and wipes the key after each use. */
export function vaultSigner(vault: Vault): WalletSigner {
    return {
        signDigest: (digest, passcode, beforeSigning) =>
            vault.withSeed(passcode, ({ walletKey }) => {
                beforeSigning?.();
                return signWithWallet(walletKey, digest);
            }),
    };
}
