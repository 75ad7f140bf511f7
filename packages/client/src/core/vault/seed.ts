import { toUtf8String } from "ethers";
import { z } from "zod";

import { concatBytes, utf8 } from "@ecmw/crypto";
import {
    MAX_PASSPHRASE_BYTES,
    type Mnemonic,
    PHRASE_LANGUAGES,
} from "@ecmw/crypto/identity";
import { bytesUpTo } from "@ecmw/wire";

export const mnemonicSchema: z.ZodType<Mnemonic, Mnemonic> = z.object({
    entropy: bytesUpTo(32),
    language: z.enum(PHRASE_LANGUAGES),
    passphrase: z.string().max(MAX_PASSPHRASE_BYTES),
});

export interface Seed {
    mnemonic: Mnemonic;
    /** Kept beside the mnemonic, because deriving it takes half a second on a phone. */
    walletRoot: Uint8Array;
}

/** Each field follows its length in a byte, and the passphrase is the rest. MessagePack would leave a copy in its shared buffer. */
export function encodeSeed({ mnemonic, walletRoot }: Seed): Uint8Array {
    const { entropy, language, passphrase } = mnemonic;
    const fields = [walletRoot, entropy, utf8(language)].flatMap((field) => [
        Uint8Array.of(field.length),
        field,
    ]);
    return concatBytes(...fields, utf8(passphrase));
}

export function decodeSeed(bytes: Uint8Array): Seed {
    let offset = 0;
    const field = (): Uint8Array => {
        const start = offset + 1;
        offset = start + (bytes[offset] ?? 0);
        return Uint8Array.from(bytes.subarray(start, offset));
    };
    const walletRoot = field();
    const mnemonic = mnemonicSchema.parse({
        entropy: field(),
        language: toUtf8String(field()),
        passphrase: toUtf8String(bytes.subarray(offset)),
    });
    return { mnemonic, walletRoot };
}

/** Format 1 held the first account's key, then the entropy of an English phrase with no passphrase. */
export function mnemonicOfFormat1(bytes: Uint8Array): Mnemonic {
    return {
        entropy: Uint8Array.from(bytes.subarray(32)),
        language: "en",
        passphrase: "",
    };
}

export function wipeSeed({ mnemonic, walletRoot }: Seed): void {
    mnemonic.entropy.fill(0);
    walletRoot.fill(0);
}
