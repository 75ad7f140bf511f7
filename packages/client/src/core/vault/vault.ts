import { EventEmitter } from "eventemitter3";

import { fromHex, type Primitives, toHex } from "@ecmw/crypto";
import { phraseOf } from "@ecmw/crypto/identity";

import type { Platform } from "../platform.ts";

import { InputError } from "../errors.ts";
import { pacer } from "../tasks/index.ts";
import { VAULT_ENTRY, VaultEntry } from "./entry.ts";
import { Lockout } from "./lockout.ts";
import { parsePasscode } from "./passcode.ts";
import { parseRecord, type VaultRecord } from "./record.ts";
import { type Seed, wipeSeed } from "./seed.ts";
import {
    unwrapDatabaseKey,
    unwrapSecrets,
    type VaultSecrets,
    wrapDatabaseKey,
    wrapSecrets,
} from "./wrapping.ts";

/** What a person keeps, to restore from. */
export interface RecoveryPhrase {
    phrase: string;
    /** BIP-39's optional passphrase. */
    passphrase?: string | undefined;
}

/**
 * - "seedOnly": the device was removed from its account.
 * - "unavailable": the keystore threw, which may pass.
 * - "unreadable": its entry is no vault.
 */
export type VaultState =
    "empty" | "seedOnly" | "unavailable" | "unreadable" | "whole";

type VaultPlatform = Pick<
    Platform,
    "biometrics" | "clock" | "keystore" | "primitives"
>;
type Owner = Pick<VaultRecord, "account" | "deviceId">;

class BiometricsChangedError extends Error {
    override readonly name = "BiometricsChangedError";

    constructor(advice: string) {
        super(`This phone's biometrics have changed. ${advice}`);
    }
}

/** The seed and the database key, wrapped by the passcode, in the platform's keystore. */
export class Vault extends EventEmitter<{ change: [] }> {
    readonly lockout: Lockout;
    readonly #entry: VaultEntry;
    readonly #platform: VaultPlatform;
    readonly #primitives: Primitives;
    #problem: "unavailable" | "unreadable" | null = null;

    constructor(platform: VaultPlatform) {
        super();
        this.lockout = new Lockout(platform);
        this.#entry = new VaultEntry(platform.keystore);
        this.#entry.on("change", () => this.emit("change"));
        this.#platform = platform;
        this.#primitives = platform.primitives;
    }

    get deletion(): VaultRecord["deletion"] {
        return this.#entry.record?.deletion;
    }

    get hasBiometricUnlock(): boolean {
        return Boolean(this.#entry.record?.biometricDatabaseKey);
    }

    /** Whether the phrase can replace the passcode and leave the database readable. */
    get isRecoverable(): boolean {
        return (
            Boolean(this.#entry.record?.recoveryDatabaseKey) ||
            this.hasBiometricUnlock
        );
    }

    /** Whose seed the vault holds, if it holds one. */
    get owner(): null | Owner {
        const { record } = this.#entry;
        return record && { account: record.account, deviceId: record.deviceId };
    }

    get state(): VaultState {
        const { record } = this.#entry;
        if (!record) return this.#problem ?? "empty";
        return record.databaseKey ? "whole" : "seedOnly";
    }

    async changePasscode(current: string, next: string): Promise<void> {
        const digits = parsePasscode(next);
        if (digits === parsePasscode(current))
            throw new InputError(
                "That is the passcode that you use now. Choose another.",
            );
        const opened = this.#entry.require();
        const secrets = await this.#open(current);
        const wrapped = await wrapSecrets(this.#primitives, digits, secrets);
        wipeSeed(secrets.seed);
        secrets.databaseKey?.fill(0);
        await this.#entry.amend(wrapped, opened);
    }

    async disableBiometricUnlock(): Promise<void> {
        await this.#entry.amend({ biometricDatabaseKey: null });
        await this.#platform.biometrics.delete();
    }

    /** A second wrap of the database key alone. The seed always takes the passcode. */
    async enableBiometricUnlock(passcode: string): Promise<void> {
        const opened = this.#entry.require();
        const databaseKey = await this.openDatabaseKey(passcode);
        const key = this.#primitives.randomBytes(32);
        await this.#platform.biometrics.write(toHex(key));
        const box = wrapDatabaseKey(this.#primitives, key, databaseKey);
        await this.#entry.amend({ biometricDatabaseKey: box }, opened);
    }

    async erase(): Promise<void> {
        await this.#entry.replace(null);
        this.#problem = null;
        await this.#forgetUnlocking();
    }

    async install(record: VaultRecord): Promise<void> {
        await this.#entry.replace(record);
        await this.#forgetUnlocking();
    }

    async keepOnlySeed({ isDeleted = false } = {}): Promise<void> {
        await this.#entry.amend({
            databaseKey: null,
            ...(isDeleted && { deletion: "elsewhere" }),
        });
        await this.#platform.biometrics.delete();
    }

    async load(): Promise<void> {
        let stored: null | string;
        try {
            stored = await this.#platform.keystore.get(VAULT_ENTRY);
            // A vault without its count of wrong passcodes must not open.
            await this.lockout.load();
        } catch {
            [this.#entry.record, this.#problem] = [null, "unavailable"];
            return;
        }
        this.#entry.record = stored === null ? null : parseRecord(stored);
        this.#problem =
            stored !== null && !this.#entry.record ? "unreadable" : null;
    }

    /** It is kept here, and not in the database, so that it lasts exactly as long as the seed does. */
    markDeletion(deletion: "finished" | "started"): Promise<void> {
        return this.#entry.amend({ deletion });
    }

    async openDatabaseKey(passcode: string): Promise<Uint8Array> {
        const { databaseKey, seed } = await this.#open(passcode);
        wipeSeed(seed);
        if (!databaseKey) throw new Error("This device keeps only the seed.");
        return databaseKey;
    }

    async openDatabaseKeyWithBiometrics(): Promise<Uint8Array> {
        this.lockout.refuseIfPaused();
        if (!this.hasBiometricUnlock)
            throw new Error("Biometric unlock is off.");
        return this.#unwrapWithBiometrics(
            "Unlock with your passcode, then turn biometric unlock on again.",
        );
    }

    /** For someone who has typed this vault's phrase. A format 1 vault has no wrap for it, and only biometrics can stand in. */
    async recoverDatabaseKey(
        recoveryKey: Uint8Array,
    ): Promise<null | Uint8Array> {
        return (
            unwrapDatabaseKey(
                this.#primitives,
                recoveryKey,
                this.#entry.require().recoveryDatabaseKey,
            ) ??
            (this.hasBiometricUnlock
                ? await this.#unwrapWithBiometrics(
                      "Only the old passcode now opens your chats. Going on erases the direct messages on this device.",
                  )
                : null)
        );
    }

    /** Rejects if the passcode is wrong, which counts towards the lockout. */
    verifyPasscode(passcode: string): Promise<void> {
        return this.withSeed(passcode, () => undefined);
    }

    revealPhrase(passcode: string): Promise<RecoveryPhrase> {
        return this.withSeed(passcode, ({ mnemonic }) => ({
            phrase: phraseOf(mnemonic),
            passphrase: mnemonic.passphrase,
        }));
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
            wipeSeed(seed);
        }
    }

    /** Makes a record without storing it. */
    async wrap(
        passcode: string,
        owner: Owner & Pick<VaultRecord, "deletion">,
        secrets: VaultSecrets,
        recoveryKey: Uint8Array,
    ): Promise<VaultRecord> {
        const primitives = this.#primitives;
        return {
            ...owner,
            ...(await wrapSecrets(
                primitives,
                parsePasscode(passcode),
                secrets,
            )),
            biometricDatabaseKey: null,
            recoveryDatabaseKey: wrapDatabaseKey(
                primitives,
                recoveryKey,
                secrets.databaseKey,
            ),
        };
    }

    async #forgetUnlocking(): Promise<void> {
        await this.#platform.biometrics.delete();
        await this.lockout.reset();
    }

    #open(passcode: string): Promise<VaultSecrets> {
        const digits = parsePasscode(passcode);
        const record = this.#entry.require();
        return this.lockout.attempt(async () => {
            const opened = await unwrapSecrets(
                this.#primitives,
                digits,
                record,
                pacer(this.#platform.clock),
            );
            // A failed write must not keep the person out. The next entry tries again.
            if (opened?.upgrade)
                await this.#entry
                    .amend(opened.upgrade, record)
                    .catch(() => undefined);
            return opened?.secrets ?? null;
        });
    }

    /** If the biometrics have changed, it turns their unlock off, and throws with the advice. */
    async #unwrapWithBiometrics(advice: string): Promise<Uint8Array> {
        const key = await this.#platform.biometrics.read();
        const databaseKey =
            key !== null &&
            unwrapDatabaseKey(
                this.#primitives,
                fromHex(key),
                this.#entry.require().biometricDatabaseKey,
            );
        if (databaseKey) return databaseKey;
        await this.disableBiometricUnlock();
        throw new BiometricsChangedError(advice);
    }
}
