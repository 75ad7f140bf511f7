import { accountHash, toHex } from "@ecmw/crypto";
import {
    deriveIdentity,
    type IdentityKeys,
    parsePhrase,
} from "@ecmw/crypto/identity";

import type { Platform } from "../core/platform.ts";
import type { Vault } from "../core/vault/index.ts";

import { Database, Storage } from "../core/database/index.ts";
import { pacer } from "../core/tasks/index.ts";
import { createSelf, selfRecord } from "../identity/index.ts";

const DEVICE_META = "device";

/**
 * - "damaged": the keystore and the app's data do not belong together, or one is missing.
 * - "removed": another device took this one off the account. Only the encrypted seed is left.
 */
export type StoredStatus = "damaged" | "empty" | "locked" | "removed";

type InstallationPlatform = Pick<Platform, "clock" | "database" | "primitives">;

/** The vault and the database file on this device, which only make sense together. */
export class Installation {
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
    }

    close(): Promise<void> {
        this.#vault.lockout.stop();
        return this.#storage.close();
    }

    async erase(): Promise<void> {
        await this.#storage.erase();
        await this.#vault.erase();
    }

    /** Whether a phrase is the one whose seed this device holds. Null when it holds none. */
    async holdsPhrase(phrase: string): Promise<boolean | null> {
        const entropy = parsePhrase(phrase);
        const { owner } = this.#vault;
        return owner && owner.account === (await this.#derive(entropy)).account;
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

    /** Makes an identity's keys for this device, and changes nothing. The returned function erases what is here and saves them. */
    async prepare(
        phrase: string,
        passcode: string,
    ): Promise<() => Promise<Database>> {
        const { clock, primitives } = this.#platform;
        const entropy = parsePhrase(phrase);
        const { account, keys } = await this.#derive(entropy);
        const earlier =
            this.#vault.owner?.account === account
                ? this.#vault.owner.deviceId
                : await this.#storage.readMeta(DEVICE_META);
        const self = createSelf(primitives, keys, clock.now(), earlier ?? null);
        const databaseKey = primitives.randomBytes(32);
        const record = await this.#vault.wrap(
            passcode,
            { account, deviceId: self.device.id },
            { entropy, walletKey: keys.walletKey },
            databaseKey,
        );
        entropy.fill(0);
        keys.walletKey.fill(0);
        return async () => {
            // The old seed is overwritten last, so a failure on the way never costs it.
            await this.#storage.erase();
            const db = await this.openDatabase(databaseKey);
            await db.transact((tx) => tx.put(selfRecord, self));
            await this.#storage.writeMeta(DEVICE_META, self.device.id);
            await this.#vault.install(record);
            return db;
        };
    }

    scrub(): Promise<void> {
        return this.#storage.scrub();
    }

    /** What the keystore and the database hold. On a removed device it also finishes erasing the database. */
    async status(): Promise<StoredStatus> {
        const deviceId = await this.#storage.readMeta(DEVICE_META);
        const { owner, state } = this.#vault;
        if (state === "seedOnly") {
            await this.#storage.erase();
            return "removed";
        }
        if (state === "empty" && deviceId === undefined) return "empty";
        return state === "whole" && owner?.deviceId === deviceId
            ? "locked"
            : "damaged";
    }

    async #derive(
        entropy: Uint8Array,
    ): Promise<{ account: string; keys: IdentityKeys }> {
        const { clock, primitives } = this.#platform;
        const keys = await deriveIdentity(primitives, entropy, pacer(clock));
        return {
            account: toHex(accountHash(primitives, keys.chat.publicKey)),
            keys,
        };
    }
}
