import type { Signature } from "ethers";

/** Holds one wallet key, and signs only with the person's passcode. */
export interface WalletSigner {
    /** `beforeSigning` runs once the passcode is accepted. If it throws, nothing is signed. */
    signDigest: (
        digest: string,
        passcode: string,
        beforeSigning?: () => void,
    ) => Promise<Signature>;
}
