import { accountHash, toHex } from "@ecmw/crypto";
import {
    addressOfKey,
    deriveIdentity,
    deriveWalletKey,
    type IdentityKeys,
    type Mnemonic,
    parsePhrase,
} from "@ecmw/crypto/identity";

import type { Platform } from "../core/platform.ts";
import type {
    RecoveryPhrase,
    Vault,
    VaultRecord,
} from "../core/vault/index.ts";

import { Database, Storage } from "../core/database/index.ts";
import { DoorbellStore } from "../core/push/index.ts";
import { pacer } from "../core/tasks/index.ts";
import { createSelf, selfRecord } from "../identity/index.ts";
import { candidateAccounts, deriveAccounts } from "../wallet/index.ts";

const DEVICE_META = "device";

/**
 * - "damaged": the keystore and the app's data do not belong together, or one is missing.
 * - "deleted": the account was deleted. Only the encrypted seed is left.
 * - "deleting": this device has begun to delete the account, and can only finish that or be erased.
 * - "removed": another device took this one off the account. Only the encrypted seed is left.
 */
export type StoredStatus =
    "damaged" | "deleted" | "deleting" | "empty" | "locked" | "removed";

export interface RestorePreview {
    /** The first account's. */
    address: string;
    /** Whether it is the phrase whose seed this device holds. Null when it holds none. */
    isSameIdentity: boolean | null;
}

interface InstallOptions {
    /** The phrase may have been used in another wallet, so its further accounts are worth a look. */
    findAccounts: boolean;
    /** The database here is sound. */
    keepDatabase: boolean;
}

type InstallationPlatform = Pick<
    Platform,
    "backgroundKeystore" | "clock" | "database" | "primitives"
>;

/** The vault and the database file on this device, which only make sense together. */
export class Installation {
    readonly doorbellStore: DoorbellStore;
    readonly #onFault: (error: unknown) => void;
    readonly #platform: InstallationPlatform;
    readonly #storage: Storage;
    readonly #vault: Vault;

    constructor(
        platform: InstallationPlatform,
        vault: Vault,
        onFault: (error: unknown) => void,
    ) {
        this.#onFault = onFault;
        this.#platform = platform;
        this.#storage = new Storage(platform.database);
        this.#vault = vault;
        this.doorbellStore = new DoorbellStore(platform, this.#storage);
    }

    close(): Promise<void> {
        this.#vault.lockout.stop();
        return this.#storage.close();
    }

    async erase(): Promise<void> {
        // If this is cut short, the next start must not offer the seed's way back into the account.
        if (this.#vault.deletion === "started")
            await this.#vault.markDeletion("finished");
        await this.#storage.erase();
        await this.#vault.erase();
    }

    /** Whether the vault and the database belong together. */
    async isWhole(): Promise<boolean> {
        const deviceId = await this.#storage.readMeta(DEVICE_META);
        const { owner, state } = this.#vault;
        return state === "whole" && owner?.deviceId === deviceId;
    }

    /** What restoring from a phrase would do here. It changes nothing. */
    async previewRestore({
        phrase,
        passphrase,
    }: RecoveryPhrase): Promise<RestorePreview> {
        const { account, keys } = await this.#derive(
            parsePhrase(phrase, passphrase),
        );
        const address = addressOfKey(deriveWalletKey(keys.walletRoot, 0));
        wipeKeys(keys);
        const { owner } = this.#vault;
        return { address, isSameIdentity: owner && owner.account === account };
    }

    async open(): Promise<void> {
        await this.#vault.load();
        await this.#storage.open();
    }

    /** Wipes the key that it is given. */
    async openDatabase(databaseKey: Uint8Array): Promise<Database> {
        const db = new Database(
            this.#platform,
            this.#storage,
            databaseKey,
            this.#onFault,
        );
        databaseKey.fill(0);
        await db.open();
        return db;
    }

    /**
     * Makes an identity's keys for this device, and changes nothing. The returned function saves them.
     * It erases what is here, unless that is this identity's database and the phrase can open it.
     */
    async prepare(
        { phrase, passphrase }: RecoveryPhrase,
        passcode: string,
        { findAccounts, keepDatabase }: InstallOptions,
    ): Promise<() => Promise<Database>> {
        const { clock, primitives } = this.#platform;
        const vault = this.#vault;
        const mnemonic = parsePhrase(phrase, passphrase);
        const { account, keys } = await this.#derive(mnemonic);
        // Someone who was told of the deletion and types the phrase wants a new account.
        const earlier =
            vault.owner?.account === account && vault.deletion !== "elsewhere"
                ? vault.owner
                : null;
        const isDeleting = earlier !== null && vault.deletion === "started";
        const wrap = (
            deviceId: string,
            databaseKey: Uint8Array,
        ): Promise<VaultRecord> =>
            vault.wrap(
                passcode,
                {
                    account,
                    deviceId,
                    ...(isDeleting && { deletion: "started" }),
                },
                {
                    databaseKey,
                    seed: { mnemonic, walletRoot: keys.walletRoot },
                },
                keys.recoveryKey,
            );
        try {
            const recovered =
                earlier &&
                keepDatabase &&
                (await vault.recoverDatabaseKey(keys.recoveryKey));
            if (recovered) {
                const record = await wrap(earlier.deviceId, recovered);
                return async () => {
                    await vault.install(record);
                    return this.openDatabase(recovered);
                };
            }

            const replaces =
                earlier?.deviceId ??
                (await this.#storage.readMeta(DEVICE_META));
            const self = createSelf(
                primitives,
                keys,
                clock.now(),
                replaces ?? null,
            );
            // The list and the deletion's notice name this id, and tell the account from a later one of the same phrase.
            if (isDeleting) self.device.id = earlier.deviceId;
            const candidates = findAccounts
                ? await deriveAccounts(
                      this.#platform,
                      keys.walletRoot,
                      keys.chat.publicKey,
                      1,
                  )
                : [];
            const databaseKey = primitives.randomBytes(32);
            const record = await wrap(self.device.id, databaseKey);
            return async () => {
                // The old seed is overwritten last, so a failure on the way never costs it.
                await this.#storage.erase();
                const db = await this.openDatabase(databaseKey);
                await db.transact((tx) => {
                    tx.put(selfRecord, self);
                    for (const candidate of candidates)
                        tx.put(candidateAccounts, candidate);
                });
                // The id is unchanged, so once it is written the old vault must be gone.
                if (isDeleting) await vault.install(record);
                await this.#storage.writeMeta(DEVICE_META, self.device.id);
                await vault.install(record).catch(async (error: unknown) => {
                    // A database with no vault would read as damage, where a second try is all it takes.
                    if (vault.state === "empty") await this.#storage.erase();
                    throw error;
                });
                return db;
            };
        } finally {
            mnemonic.entropy.fill(0);
            wipeKeys(keys);
        }
    }

    scrub(): Promise<void> {
        return this.#storage.scrub();
    }

    /** What the keystore and the database hold. It also finishes erasing what a removal or a deletion has left. */
    async status(): Promise<StoredStatus> {
        if (this.#vault.deletion === "finished") await this.erase();
        const { deletion, state } = this.#vault;
        if (state === "seedOnly") {
            await this.#storage.erase();
            return deletion ? "deleted" : "removed";
        }
        if (deletion) return "deleting";
        if (await this.isWhole()) return "locked";
        const deviceId = await this.#storage.readMeta(DEVICE_META);
        return state === "empty" && deviceId === undefined
            ? "empty"
            : "damaged";
    }

    async #derive(
        mnemonic: Mnemonic,
    ): Promise<{ account: string; keys: IdentityKeys }> {
        const { clock, primitives } = this.#platform;
        const keys = await deriveIdentity(primitives, mnemonic, pacer(clock));
        return {
            account: toHex(accountHash(primitives, keys.chat.publicKey)),
            keys,
        };
    }
}

function wipeKeys({ recoveryKey, walletRoot }: IdentityKeys): void {
    recoveryKey.fill(0);
    walletRoot.fill(0);
}
