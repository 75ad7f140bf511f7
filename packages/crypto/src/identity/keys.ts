import { secp256k1 } from "@noble/curves/secp256k1.js";
import { hmac } from "@noble/hashes/hmac.js";
import { sha512 } from "@noble/hashes/sha2.js";
import {
    computeAddress,
    concat,
    getBytes,
    HDNodeWallet,
    hexlify,
} from "ethers";

import type { Primitives } from "../primitives/types.ts";
import type { KeyPair } from "../signatures.ts";

import { concatBytes, uint32, utf8 } from "../bytes.ts";
import { derive } from "../label.ts";
import { type Mnemonic, phraseOf } from "./phrase.ts";
import { prepareWalletCurve } from "./walletCurve.ts";

/** BIP-44. Its children are the accounts, numbered as other wallets number them. */
const WALLET_ROOT_PATH = "m/44'/60'/0'/0";
/** EIP-1581: hardened apart from the wallet, so neither public key leads to the other. */
const CHAT_PATH = "m/43'/60'/1581'/0'/0";

export interface IdentityKeys {
    /** The root of sync and community secrets. It comes from the seed, never from the chat key. */
    accountSecret: Uint8Array;
    chat: KeyPair;
    /** Wraps the database key, so that the phrase can replace a forgotten passcode. It is never stored. */
    recoveryKey: Uint8Array;
    /** The parent of every wallet key: its private key, chain code and compressed public key. */
    walletRoot: Uint8Array;
}

/** Each step of a path is curve work, so `yieldToUi` is awaited between them. */
export async function deriveIdentity(
    primitives: Primitives,
    mnemonic: Mnemonic,
    yieldToUi?: () => Promise<void>,
): Promise<IdentityKeys> {
    const seed = await primitives.pbkdf2Sha512(
        utf8(phraseOf(mnemonic)),
        utf8(`mnemonic${mnemonic.passphrase.normalize("NFKD")}`),
        2048,
        64,
    );
    prepareWalletCurve();
    await yieldToUi?.();
    const root = HDNodeWallet.fromSeed(seed);
    await yieldToUi?.();
    const follow = async (path: string): Promise<HDNodeWallet> => {
        let node = root;
        for (const step of path.split("/")) {
            node = node.derivePath(step);
            await yieldToUi?.();
        }
        return node;
    };
    const walletRoot = await follow(WALLET_ROOT_PATH);
    const chat = (await follow(CHAT_PATH)).signingKey;
    return {
        accountSecret: derive(primitives, seed, "account secret"),
        chat: {
            publicKey: getBytes(chat.publicKey),
            secret: getBytes(chat.privateKey),
        },
        recoveryKey: derive(primitives, seed, "vault recovery"),
        walletRoot: getBytes(
            concat([
                walletRoot.privateKey,
                walletRoot.chainCode,
                walletRoot.publicKey,
            ]),
        ),
    };
}

/**
 * The private key of the account with this index, counted from 0: BIP-32's CKDpriv for a normal child. The libraries
 * also compute two public keys, which would triple the curve work of each signature on a phone.
 */
export function deriveWalletKey(
    walletRoot: Uint8Array,
    index: number,
): Uint8Array {
    const { Fn } = secp256k1.Point;
    const tweak = hmac(
        sha512,
        walletRoot.subarray(32, 64),
        concatBytes(walletRoot.subarray(64), uint32(index)),
    ).subarray(0, 32);
    return Fn.toBytes(
        Fn.add(Fn.fromBytes(tweak), Fn.fromBytes(walletRoot.subarray(0, 32))),
    );
}

/** With its checksum. */
export function addressOfKey(walletKey: Uint8Array): string {
    prepareWalletCurve();
    return computeAddress(hexlify(walletKey));
}
