import { getBytes, HDNodeWallet, toUtf8String } from "ethers";

import type { Primitives } from "../primitives/types.ts";
import type { KeyPair } from "../signatures.ts";

import { utf8 } from "../bytes.ts";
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
    /** The BIP-32 extended key that every wallet key derives from. */
    walletRoot: Uint8Array;
}

export interface WalletKey {
    /** With its checksum. */
    address: string;
    secret: Uint8Array;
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
        walletRoot: utf8(walletRoot.extendedKey),
    };
}

/** The key of the account with this index, counted from 0. */
export function deriveWalletKey(
    walletRoot: Uint8Array,
    index: number,
): WalletKey {
    prepareWalletCurve();
    const root = HDNodeWallet.fromExtendedKey(
        toUtf8String(walletRoot),
    ) as HDNodeWallet;
    const { address, privateKey } = root.deriveChild(index);
    return { address, secret: getBytes(privateKey) };
}
