import {
    concatBytes,
    derive,
    fromHex,
    labelled,
    openBox,
    type Primitives,
    sealBox,
    toHex,
    utf8,
} from "@ecmw/crypto";
import { phraseOf } from "@ecmw/crypto/identity";

import type { Platform } from "../platform.ts";

import { Lockout } from "./lockout.ts";
import { parsePasscode } from "./passcode.ts";
import {
    formatRecord,
    parseRecord,
    VAULT_FORMAT,
    type VaultRecord,
} from "./record.ts";

const ENTRY = "vault";
const COST = { N: 2 ** 16, p: 1, r: 8 };
const SEED = labelled("vault seed");
const DATABASE_KEY = labelled("vault database key");

export interface Seed {
    entropy: Uint8Array;
    /** Kept beside the entropy, because deriving it takes half a second on a phone. */
    walletKey: Uint8Array;
}

type VaultPlatform = Pick<
    Platform,
    "biometrics" | "clock" | "keystore" | "primitives"
>;
type Owner = Pick<VaultRecord, "account" | "deviceId">;

class BiometricsChangedError extends Error {
    override readonly name = "BiometricsChangedError";

    constructor() {
        super(
            "This phone's biometrics have changed. Unlock with your passcode, then turn biometric unlock on again.",
        );
    }
}

/** The seed and the database key, wrapped by the passcode, in the platform's keystore. */
export class Vault {
    readonly lockout: Lockout;
    readonly #platform: VaultPlatform;
    readonly #primitives: Primitives;
    #record: null | VaultRecord = null;
    #unreadable = false;

    constructor(platform: VaultPlatform) {
        this.lockout = new Lockout(platform);
        this.#platform = platform;
        this.#primitives = platform.primitives;
    }

    get hasBiometricUnlock(): boolean {
        return Boolean(this.#record?.biometricDatabaseKey);
    }

    /** Whose seed the vault holds, if it holds one. */
    get owner(): null | Owner {
        return (
            this.#record && {
                account: this.#record.account,
                deviceId: this.#record.deviceId,
            }
        );
    }

    get state(): "empty" | "seedOnly" | "unreadable" | "whole" {
        if (!this.#record) return this.#unreadable ? "unreadable" : "empty";
        return this.#record.databaseKey ? "whole" : "seedOnly";
    }

    async changePasscode(current: string, next: string): Promise<void> {
        parsePasscode(next);
        const { databaseKey, seed } = await this.#open(current);
        const wrapped = await this.wrap(
            next,
            this.#stored(),
            seed,
            databaseKey,
        );
        await this.#save({
            ...wrapped,
            biometricDatabaseKey: this.#stored().biometricDatabaseKey,
        });
    }

    async disableBiometricUnlock(): Promise<void> {
        await this.#save({ ...this.#stored(), biometricDatabaseKey: null });
        await this.#platform.biometrics.delete();
    }

    /** A second wrap of the database key alone. The seed always takes the passcode. */
    async enableBiometricUnlock(passcode: string): Promise<void> {
        const databaseKey = await this.openDatabaseKey(passcode);
        const key = this.#primitives.randomBytes(32);
        await this.#platform.biometrics.write(toHex(key));
        await this.#save({
            ...this.#stored(),
            biometricDatabaseKey: sealBox(
                this.#primitives,
                key,
                databaseKey,
                DATABASE_KEY,
            ),
        });
    }

    async erase(): Promise<void> {
        await this.#platform.keystore.delete(ENTRY);
        this.#record = null;
        this.#unreadable = false;
        await this.#forgetUnlocking();
    }

    async install(record: VaultRecord): Promise<void> {
        await this.#save(record);
        await this.#forgetUnlocking();
    }

    async keepOnlySeed(): Promise<void> {
        await this.#save({
            ...this.#stored(),
            biometricDatabaseKey: null,
            databaseKey: null,
        });
        await this.#platform.biometrics.delete();
    }

    async load(): Promise<void> {
        const stored = await this.#platform.keystore.get(ENTRY);
        this.#record = stored === null ? null : parseRecord(stored);
        this.#unreadable = stored !== null && !this.#record;
        await this.lockout.load();
    }

    async openDatabaseKey(passcode: string): Promise<Uint8Array> {
        const { databaseKey, seed } = await this.#open(passcode);
        wipe(seed);
        if (!databaseKey) throw new Error("This device keeps only the seed.");
        return databaseKey;
    }

    async openDatabaseKeyWithBiometrics(): Promise<Uint8Array> {
        this.lockout.refuseIfPaused();
        const wrapped = this.#stored().biometricDatabaseKey;
        if (!wrapped) throw new Error("Biometric unlock is off.");
        const key = await this.#platform.biometrics.read();
        const databaseKey =
            key === null
                ? null
                : openBox(
                      this.#primitives,
                      fromHex(key),
                      wrapped,
                      DATABASE_KEY,
                  );
        if (databaseKey) return databaseKey;
        await this.disableBiometricUnlock();
        throw new BiometricsChangedError();
    }

    /** Rejects if the passcode is wrong, which counts towards the lockout. */
    verifyPasscode(passcode: string): Promise<void> {
        return this.withSeed(passcode, () => undefined);
    }

    revealPhrase(passcode: string): Promise<string> {
        return this.withSeed(passcode, ({ entropy }) => phraseOf(entropy));
    }

    /** The one way to the seed. Its bytes are wiped when `use` ends. */
    async withSeed<Result>(
        passcode: string,
        use: (seed: Seed) => Promise<Result> | Result,
    ): Promise<Result> {
        const { databaseKey, seed } = await this.#open(passcode);
        databaseKey?.fill(0);
        try {
            return await use(seed);
        } finally {
            wipe(seed);
        }
    }

    /** Makes a record without storing it. */
    async wrap(
        passcode: string,
        { account, deviceId }: Owner,
        seed: Seed,
        databaseKey: null | Uint8Array,
    ): Promise<VaultRecord> {
        const kdf = {
            cost: COST,
            salt: this.#primitives.randomBytes(16),
            pepper: this.#primitives.randomBytes(32),
        };
        const key = await this.#wrappingKey(parsePasscode(passcode), kdf);
        return {
            format: VAULT_FORMAT,
            account,
            deviceId,
            ...kdf,
            seed: sealBox(
                this.#primitives,
                key,
                concatBytes(seed.walletKey, seed.entropy),
                SEED,
            ),
            databaseKey:
                databaseKey &&
                sealBox(this.#primitives, key, databaseKey, DATABASE_KEY),
            biometricDatabaseKey: null,
        };
    }

    async #forgetUnlocking(): Promise<void> {
        await this.#platform.biometrics.delete();
        await this.lockout.reset();
    }

    #open(
        passcode: string,
    ): Promise<{ databaseKey: null | Uint8Array; seed: Seed }> {
        const digits = parsePasscode(passcode);
        const record = this.#stored();
        return this.lockout.attempt(async () => {
            const key = await this.#wrappingKey(digits, record);
            const seed = openBox(this.#primitives, key, record.seed, SEED);
            const databaseKey =
                record.databaseKey &&
                openBox(
                    this.#primitives,
                    key,
                    record.databaseKey,
                    DATABASE_KEY,
                );
            key.fill(0);
            return (
                seed && {
                    databaseKey,
                    seed: {
                        entropy: seed.subarray(32),
                        walletKey: seed.subarray(0, 32),
                    },
                }
            );
        });
    }

    async #save(record: VaultRecord): Promise<void> {
        await this.#platform.keystore.set(ENTRY, formatRecord(record));
        this.#record = record;
    }

    #stored(): VaultRecord {
        if (!this.#record)
            throw new Error(
                "This device holds no identity. Restore it from its phrase.",
            );
        return this.#record;
    }

    async #wrappingKey(
        digits: string,
        { cost, pepper, salt }: Pick<VaultRecord, "cost" | "pepper" | "salt">,
    ): Promise<Uint8Array> {
        return derive(
            this.#primitives,
            pepper,
            "vault",
            await this.#primitives.scrypt(utf8(digits), salt, cost),
        );
    }
}

function wipe({ entropy, walletKey }: Seed): void {
    entropy.fill(0);
    walletKey.fill(0);
}
