import { getBytes, HDNodeWallet } from "ethers";

import type { Primitives } from "../primitives/types.ts";
import type { KeyPair } from "../signatures.ts";

import { utf8 } from "../bytes.ts";
import { derive } from "../label.ts";
import { phraseOf } from "./phrase.ts";
import { prepareWalletCurve } from "./walletCurve.ts";

const WALLET_PATH = "m/44'/60'/0'/0/0";
/** EIP-1581: hardened apart from the wallet, so neither public key leads to the other. */
const CHAT_PATH = "m/43'/60'/1581'/0'/0";

export interface IdentityKeys {
    /** The root of sync and community secrets. It comes from the seed, never from the chat key. */
    accountSecret: Uint8Array;
    address: string;
    chat: KeyPair;
    walletKey: Uint8Array;
}

/** BIP-39's seed. The app's passphrase is always empty. */
function seedOf(
    primitives: Primitives,
    entropy: Uint8Array,
    passphrase = "",
): Promise<Uint8Array> {
    return primitives.pbkdf2Sha512(
        utf8(phraseOf(entropy)),
        utf8(`mnemonic${passphrase}`),
        2048,
        64,
    );
}

/** Each step of a path is curve work, so `yieldToUi` is awaited between them. */
export async function deriveIdentity(
    primitives: Primitives,
    entropy: Uint8Array,
    yieldToUi?: () => Promise<void>,
): Promise<IdentityKeys> {
    const seed = await seedOf(primitives, entropy);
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
    const wallet = await follow(WALLET_PATH);
    const chat = (await follow(CHAT_PATH)).signingKey;
    return {
        accountSecret: derive(primitives, seed, "account secret"),
        address: wallet.address,
        chat: {
            publicKey: getBytes(chat.publicKey),
            secret: getBytes(chat.privateKey),
        },
        walletKey: getBytes(wallet.privateKey),
    };
}
