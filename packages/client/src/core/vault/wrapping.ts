import {
    derive,
    labelled,
    openBox,
    type Primitives,
    sealBox,
    utf8,
} from "@ecmw/crypto";
import { deriveIdentity } from "@ecmw/crypto/identity";

import { VAULT_FORMAT, type VaultRecord } from "./record.ts";
import {
    decodeSeed,
    encodeSeed,
    mnemonicOfFormat1,
    type Seed,
} from "./seed.ts";

const COST = { N: 2 ** 16, p: 1, r: 8 };
const SEED = labelled("vault seed");
const DATABASE_KEY = labelled("vault database key");

type Kdf = Pick<VaultRecord, "cost" | "pepper" | "salt">;
type PasscodeBoxes = Pick<VaultRecord, "databaseKey" | "format" | "seed">;

/** What the passcode opens. */
export interface VaultSecrets {
    databaseKey: null | Uint8Array;
    seed: Seed;
}

export function wrapDatabaseKey(
    primitives: Primitives,
    key: Uint8Array,
    databaseKey: null | Uint8Array,
): null | Uint8Array {
    return databaseKey && sealBox(primitives, key, databaseKey, DATABASE_KEY);
}

export function unwrapDatabaseKey(
    primitives: Primitives,
    key: Uint8Array,
    box: null | Uint8Array,
): null | Uint8Array {
    return box && openBox(primitives, key, box, DATABASE_KEY);
}

/** `digits` is a passcode that `parsePasscode` has read. */
export async function wrapSecrets(
    primitives: Primitives,
    digits: string,
    secrets: VaultSecrets,
): Promise<Kdf & PasscodeBoxes> {
    const kdf = {
        cost: COST,
        salt: primitives.randomBytes(16),
        pepper: primitives.randomBytes(32),
    };
    const key = await passcodeKey(primitives, digits, kdf);
    const boxes = sealSecrets(primitives, key, secrets);
    key.fill(0);
    return { ...kdf, ...boxes };
}

/** Null for a wrong passcode. `upgrade` brings a record of an older format to today's. */
export async function unwrapSecrets(
    primitives: Primitives,
    digits: string,
    record: VaultRecord,
    yieldToUi: () => Promise<void>,
): Promise<null | { secrets: VaultSecrets; upgrade?: Partial<VaultRecord> }> {
    const key = await passcodeKey(primitives, digits, record);
    const bytes = openBox(primitives, key, record.seed, SEED);
    try {
        if (!bytes) return null;
        const databaseKey = unwrapDatabaseKey(
            primitives,
            key,
            record.databaseKey,
        );
        if (record.format === VAULT_FORMAT)
            return { secrets: { databaseKey, seed: decodeSeed(bytes) } };

        const mnemonic = mnemonicOfFormat1(bytes);
        const { recoveryKey, walletRoot } = await deriveIdentity(
            primitives,
            mnemonic,
            yieldToUi,
        );
        const secrets = { databaseKey, seed: { mnemonic, walletRoot } };
        const upgrade = {
            ...sealSecrets(primitives, key, secrets),
            recoveryDatabaseKey: wrapDatabaseKey(
                primitives,
                recoveryKey,
                databaseKey,
            ),
        };
        recoveryKey.fill(0);
        return { secrets, upgrade };
    } finally {
        key.fill(0);
        bytes?.fill(0);
    }
}

function sealSecrets(
    primitives: Primitives,
    key: Uint8Array,
    { databaseKey, seed }: VaultSecrets,
): PasscodeBoxes {
    const bytes = encodeSeed(seed);
    const box = sealBox(primitives, key, bytes, SEED);
    bytes.fill(0);
    return {
        format: VAULT_FORMAT,
        seed: box,
        databaseKey: wrapDatabaseKey(primitives, key, databaseKey),
    };
}

async function passcodeKey(
    primitives: Primitives,
    digits: string,
    { cost, pepper, salt }: Kdf,
): Promise<Uint8Array> {
    return derive(
        primitives,
        pepper,
        "vault",
        await primitives.scrypt(utf8(digits), salt, cost),
    );
}
