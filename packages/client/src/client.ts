import { EventEmitter } from "eventemitter3";

import { accountHash, toHex } from "@ecmw/crypto";
import {
    deriveIdentity,
    generatePhrase,
    parsePhrase,
} from "@ecmw/crypto/identity";

import type { ClientConfig, Platform } from "./core/platform.ts";

import { Account } from "./account.ts";
import { Database, ONLY, Storage } from "./core/database/index.ts";
import { InputError, NewerFormatError } from "./core/errors.ts";
import {
    LocalPushGateway,
    type PushGateway,
    startDoorbell,
} from "./core/push/index.ts";
import { mutex, pacer } from "./core/tasks/index.ts";
import { countingLink, Http, type Socket } from "./core/transport/index.ts";
import { Vault } from "./core/vault/index.ts";
import { createSelf, expandSelf, selfRecord } from "./identity/index.ts";

/**
 * - "damaged": the keystore and the app's data do not belong together, or one is missing.
 * - "outdated": a newer release saved the data.
 * - "removed": another device took this one off the account. Only the encrypted seed is left.
 */
export type ClientStatus =
    | "damaged"
    | "empty"
    | "loading"
    | "locked"
    | "outdated"
    | "removed"
    | "unlocked";

export interface SetUpOptions {
    passcode: string;
    phrase: string;
    /** Needed unless the device is empty. It erases the chats and the seed that were here. */
    replace?: boolean;
}

const DEVICE_META = "device";

/** The whole app without a screen. Call `open` first. */
export class Client extends EventEmitter<{
    /** An error in background work, which nobody awaits. */
    fault: [error: unknown];
    status: [];
}> {
    readonly config: ClientConfig;
    /** Requests and sockets since the app started, by host. */
    readonly contactedHosts = new Map<string, number>();
    /** For the unsigned routes, which work without an account. */
    readonly http: Http;
    readonly platform: Platform;
    readonly vault: Vault;
    #account: Account | null = null;
    #doorbell: null | Socket = null;
    readonly #gateway: PushGateway;
    readonly #mutex = mutex();
    #status: ClientStatus = "loading";
    readonly #storage: Storage;

    constructor(platform: Platform, config: ClientConfig) {
        super();
        this.config = config;
        this.platform = {
            ...platform,
            link: countingLink(platform.link, this.contactedHosts),
        };
        this.http = new Http(this.platform, config.serverUrl, null);
        this.vault = new Vault(platform);
        this.#gateway = new LocalPushGateway(platform);
        this.#storage = new Storage(platform.database);
    }

    /** Null unless the status is "unlocked". */
    get account(): Account | null {
        return this.#account;
    }

    get status(): ClientStatus {
        return this.#status;
    }

    close(): Promise<void> {
        return this.#mutex(async () => {
            await this.#leave("loading");
            this.vault.lockout.stop();
            await this.#storage.close();
        });
    }

    /** Erases everything on this device, the seed included. The server is not told. */
    erase(): Promise<void> {
        return this.#mutex(async () => {
            await this.#leave("loading");
            try {
                await this.#storage.erase();
                await this.vault.erase();
            } finally {
                await this.#settle();
            }
        });
    }

    generatePhrase(): string {
        return generatePhrase(this.platform.primitives);
    }

    /** Whether a phrase is the one whose seed this device holds. Null when it holds none. */
    async holdsPhrase(phrase: string): Promise<boolean | null> {
        const entropy = parsePhrase(phrase);
        const { owner } = this.vault;
        const { clock, primitives } = this.platform;
        return (
            owner &&
            owner.account ===
                toHex(
                    accountHash(
                        primitives,
                        (
                            await deriveIdentity(
                                primitives,
                                entropy,
                                pacer(clock),
                            )
                        ).chat.publicKey,
                    ),
                )
        );
    }

    lock(): Promise<void> {
        return this.#mutex(async () => {
            if (!this.#account) return;
            const { messenger, self, settings } = this.#account;
            const tagKeys = settings.values.notifications
                ? messenger.tagKeys()
                : [];
            await this.#leave("locked");
            if (tagKeys.length > 0) {
                this.#doorbell = startDoorbell(
                    this.platform,
                    this.config.serverUrl,
                    this.#gateway,
                    {
                        mailbox: self.mailbox,
                        tagKeys,
                        transportSecret: self.device.transport.secret,
                    },
                );
            }
            await this.#storage.scrub();
        });
    }

    /** Call it when the system reports a change, and with true when the app returns to the front. */
    networkChanged(isOnline: boolean): void {
        const socket = this.#account?.socket ?? this.#doorbell;
        if (!isOnline) return socket?.drop();
        socket?.check();
        this.#account?.tasks.retryNow();
    }

    open(): Promise<void> {
        return this.#mutex(() =>
            this.#unlessOutdated(async () => {
                await this.vault.load();
                await this.#storage.open();
                await this.#settle();
            }),
        );
    }

    /** Starts again from the seed that a removed or damaged device still holds. */
    async rejoin(passcode: string): Promise<void> {
        await this.setUp({
            passcode,
            phrase: await this.vault.revealPhrase(passcode),
            replace: true,
        });
    }

    /** Creates or restores the identity on this device and unlocks it. It needs no network. */
    setUp({ passcode, phrase, replace = false }: SetUpOptions): Promise<void> {
        return this.#mutex(async () => {
            if (this.#status === "outdated") throw new NewerFormatError();
            if (this.#status !== "empty" && !replace)
                throw new InputError("This device already holds an identity.");
            const { clock, primitives } = this.platform;
            const entropy = parsePhrase(phrase);
            const keys = await deriveIdentity(
                primitives,
                entropy,
                pacer(clock),
            );
            const account = toHex(accountHash(primitives, keys.chat.publicKey));
            const earlier =
                this.vault.owner?.account === account
                    ? this.vault.owner.deviceId
                    : await this.#storage.readMeta(DEVICE_META);
            const self = createSelf(
                primitives,
                keys,
                clock.now(),
                earlier ?? null,
            );
            const databaseKey = primitives.randomBytes(32);
            const record = await this.vault.wrap(
                passcode,
                { account, deviceId: self.device.id },
                { entropy, walletKey: keys.walletKey },
                databaseKey,
            );
            entropy.fill(0);
            keys.walletKey.fill(0);
            await this.#leave(this.#account ? "loading" : this.#status);
            try {
                // The old seed is overwritten last, so a failure on the way never costs it.
                await this.#storage.erase();
                const db = await this.#openDatabase(databaseKey);
                await db.transact((tx) => tx.put(selfRecord, self));
                await this.#storage.writeMeta(DEVICE_META, self.device.id);
                await this.vault.install(record);
                this.#enter(db);
            } catch (error) {
                await this.#settle();
                throw error;
            }
        });
    }

    unlock(passcode: string): Promise<void> {
        return this.#unlockWith(() => this.vault.openDatabaseKey(passcode));
    }

    unlockWithBiometrics(): Promise<void> {
        return this.#unlockWith(() =>
            this.vault.openDatabaseKeyWithBiometrics(),
        );
    }

    #enter(db: Database): void {
        const stored = db.peek(selfRecord, ONLY);
        if (!stored) {
            this.#show("damaged");
            return;
        }
        this.#stopDoorbell();
        const { config, platform, vault } = this;
        const account = new Account({
            config,
            db,
            gateway: this.#gateway,
            onFault: this.#onFault,
            platform,
            self: expandSelf(platform.primitives, stored),
            vault,
        });
        this.#account = account;
        const leaveIfRemoved = (): void => {
            if (account.enrolment.state === "removed")
                this.#mutex(() => this.#keepOnlySeed(account)).catch(
                    this.#onFault,
                );
        };
        account.enrolment.on("change", leaveIfRemoved);
        leaveIfRemoved();
        if (account.enrolment.state === "enrolled") account.socket.check();
        this.#show("unlocked");
    }

    async #keepOnlySeed(account: Account): Promise<void> {
        if (this.#account !== account) return;
        await this.#leave("loading");
        try {
            await this.vault.keepOnlySeed();
        } finally {
            await this.#settle();
        }
    }

    async #leave(status: ClientStatus): Promise<void> {
        const account = this.#account;
        this.#account = null;
        this.#stopDoorbell();
        this.#show(status);
        await account?.close();
    }

    readonly #onFault = (error: unknown): void =>
        void this.emit("fault", error);

    async #openDatabase(databaseKey: Uint8Array): Promise<Database> {
        const db = new Database(
            this.platform,
            this.#storage,
            databaseKey,
            this.#onFault,
        );
        databaseKey.fill(0);
        await db.open();
        return db;
    }

    /** Shows what the keystore and the database hold. */
    async #settle(): Promise<void> {
        const deviceId = await this.#storage.readMeta(DEVICE_META);
        const { owner, state } = this.vault;
        if (state === "seedOnly") {
            await this.#storage.erase();
            this.#show("removed");
        } else if (state === "empty" && deviceId === undefined)
            this.#show("empty");
        else
            this.#show(
                state === "whole" && owner?.deviceId === deviceId
                    ? "locked"
                    : "damaged",
            );
    }

    #show(status: ClientStatus): void {
        if (status === this.#status) return;
        this.#status = status;
        this.emit("status");
    }

    #stopDoorbell(): void {
        this.#doorbell?.stop();
        this.#doorbell = null;
    }

    async #unlessOutdated(work: () => Promise<void>): Promise<void> {
        try {
            await work();
        } catch (error) {
            if (!(error instanceof NewerFormatError)) throw error;
            this.#show("outdated");
        }
    }

    #unlockWith(openKey: () => Promise<Uint8Array>): Promise<void> {
        return this.#mutex(async () => {
            if (this.#status === "unlocked") return;
            if (this.#status !== "locked")
                throw new Error("There is nothing to unlock on this device.");
            await this.#unlessOutdated(async () =>
                this.#enter(await this.#openDatabase(await openKey())),
            );
        });
    }
}
