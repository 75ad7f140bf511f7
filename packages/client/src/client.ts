import { EventEmitter } from "eventemitter3";

import { generatePhrase, prepareWalletCurve } from "@ecmw/crypto/identity";
import { mutex, SECOND } from "@ecmw/wire";

import type { Database } from "./core/database/index.ts";
import type { ClientConfig, Platform } from "./core/platform.ts";
import type { AccountDeletion, DeletionProgress } from "./privacy/index.ts";

import { Account } from "./account.ts";
import { ONLY } from "./core/database/index.ts";
import {
    InputError,
    LockedError,
    NewerFormatError,
    OfflineError,
} from "./core/errors.ts";
import { LocalPushGateway, type PushGateway } from "./core/push/index.ts";
import { ForegroundClock, Wakeups } from "./core/tasks/index.ts";
import { AccountSocket, countingLink, Http } from "./core/transport/index.ts";
import { type RecoveryPhrase, Vault } from "./core/vault/index.ts";
import {
    Installation,
    PairingGuest,
    type RestorePreview,
    type StoredStatus,
} from "./devices/index.ts";
import { expandSelf, selfRecord, StillListedError } from "./identity/index.ts";
import { Listening } from "./notifications/index.ts";
import { wireDeletion } from "./wiring/deletion.ts";

/** "outdated": a newer release saved the data. */
export type ClientStatus = "loading" | "outdated" | "unlocked" | StoredStatus;

export interface SetUpOptions extends RecoveryPhrase {
    passcode: string;
    /** The person typed the phrase, so the wallet looks for its used accounts. */
    isRestore?: boolean | undefined;
    /** Needed unless the device is empty. It erases the chats and the seed that were here, unless they are this phrase's. */
    replace?: boolean | undefined;
}

/** The whole app without a screen. Call `open` first. */
export class Client extends EventEmitter<{
    deletion: [];
    /** An error in background work, which nobody awaits. */
    fault: [error: unknown];
    listening: [];
    status: [];
}> {
    readonly config: ClientConfig;
    /** Requests and sockets since the app started, by host. */
    readonly contactedHosts = new Map<string, number>();
    readonly http: Http;
    readonly platform: Platform & { wakeups: Wakeups };
    readonly vault: Vault;
    #account: Account | null = null;
    readonly #clock: ForegroundClock;
    #deletion: AccountDeletion | null = null;

    readonly #gateway: PushGateway;
    readonly #installation: Installation;
    #keepsSeed = false;
    readonly #listening: Listening;
    readonly #mutex = mutex();
    /** A pairing starts before there is an account, and goes on after a lock. */
    readonly #pairingSocket: AccountSocket;
    #status: ClientStatus = "loading";

    constructor(platform: Platform, config: ClientConfig) {
        super();
        this.config = config;
        this.#clock = new ForegroundClock(platform.clock);
        this.platform = {
            ...platform,
            clock: this.#clock,
            link: countingLink(platform.link, this.contactedHosts),
            wakeups: new Wakeups(this.#clock),
        };
        const server = { url: config.serverUrl };
        this.http = new Http(this.platform, server);
        this.#pairingSocket = new AccountSocket(this.platform, server, {});
        this.vault = new Vault(this.platform);
        this.vault.lockout.on("pause", () => this.#catchUpLockout());
        this.#gateway = new LocalPushGateway(platform);
        this.#installation = new Installation(
            this.platform,
            this.vault,
            this.#onFault,
        );
        this.#listening = new Listening({
            account: () => this.#account,
            gateway: this.#gateway,
            onFault: this.#onFault,
            platform: this.platform,
            serverUrl: config.serverUrl,
            store: this.#installation.doorbellStore,
        }).on("change", () => this.emit("listening"));
    }

    /** Null unless the status is "unlocked". */
    get account(): Account | null {
        return this.#account;
    }

    /** Null unless the status is "deleting" and the passcode has been entered since the app started. */
    get deletion(): DeletionProgress | null {
        return this.#deletion?.progress ?? null;
    }

    /** Whether there is anything to stay connected for: an account with notifications on, locked or not. */
    get isListening(): boolean {
        return this.#listening.isOn;
    }

    get status(): ClientStatus {
        return this.#status;
    }

    /** For a short background task: connects, and rings for what is new. It resolves when caught up, offline or out of time. */
    async checkForNews(withinMs = 20 * SECOND): Promise<void> {
        if (!this.isListening) return;
        this.platform.wakeups.noteSystemCheck();
        this.networkChanged(true);
        await this.#listening.catchUp(withinMs);
    }

    close(): Promise<void> {
        return this.#mutex(async () => {
            await this.#leave("loading");
            this.#pairingSocket.drop();
            await this.#installation.close();
        });
    }

    /**
     * It rejects only if nothing has begun. From then on the status is "deleting" until the server is done and this
     * device erased, and `deletion` says how far it is. Resolves when the first attempt has ended.
     */
    async deleteAccount(passcode: string): Promise<void> {
        if (!this.#account) throw new LockedError();
        const databaseKey = await this.vault.openDatabaseKey(passcode);
        await this.#mutex(async () => {
            // A second tap, or a removal, may have come first.
            if (this.vault.state !== "whole" || this.vault.deletion) return;
            if (!this.platform.link.hasNetwork()) throw new OfflineError(false);
            this.#keepsSeed = false;
            await this.vault.markDeletion("started");
            await this.#leave("deleting");
            await this.#enter(
                await this.#installation.openDatabase(databaseKey),
            );
        }).finally(() => databaseKey.fill(0));
        await this.#deletion?.firstAttempt;
    }

    /** Erases everything on this device, the seed included. The server is not told. */
    erase(): Promise<void> {
        return this.#mutex(async () => {
            await this.#leave("loading");
            try {
                await this.#installation.erase();
            } finally {
                await this.#showStored();
            }
        });
    }

    /** Takes this device off the account's list, and erases it. If the server cannot be told, it is erased only with `evenIfListed`. */
    async eraseDevice(
        passcode: string,
        { evenIfListed = false } = {},
    ): Promise<void> {
        const account = this.#account;
        if (!account) throw new LockedError();
        await this.vault.verifyPasscode(passcode);
        await account.enrolment.leave().catch((cause: unknown) => {
            if (!evenIfListed) throw new StillListedError(cause);
        });
        await this.erase();
    }

    generatePhrase(): string {
        return generatePhrase(this.platform.primitives);
    }

    /** The deletion under way then ends in "deleted", so that a phrase is never erased while it is being copied. */
    keepSeedAfterDeletion(): void {
        this.#keepsSeed = this.#status === "deleting";
    }

    lock(): Promise<void> {
        return this.#mutex(async () => {
            if (!this.#account) return;
            await this.#leave("locked");
            this.#listening.startDoorbell();
            await this.#installation.scrub();
        });
    }

    /** Call it when the system reports a change, and with true when the app returns to the front. */
    networkChanged(isOnline: boolean): void {
        this.#account?.connectivity.setOnline(isOnline);
        this.#listening.setOnline(isOnline);
        if (!isOnline) return;
        this.#catchUpLockout();
        this.#account?.tasks.retryNow();
        this.#deletion?.retryNow();
    }

    /** Can be called again while the status is "damaged", for a keystore that was unavailable. */
    open(): Promise<void> {
        return this.#mutex(() =>
            this.#unlessOutdated(async () => {
                if (this.#account ?? this.#deletion) return;
                this.#show("loading");
                await this.#installation.open();
                this.#catchUpLockout();
                await this.#showStored();
            }),
        );
    }

    /** Starts to pair this new device with the one that shows the code. It throws at once on a mistyped code. */
    pair(code: string): PairingGuest {
        const { clock, deviceName, primitives } = this.platform;
        return new PairingGuest(code, {
            clock,
            deviceName,
            primitives,
            socket: this.#pairingSocket,
            setUp: async (passcode, recovery, copySecret) => {
                await this.setUp({ ...recovery, passcode });
                await this.#account?.historyCopies.begin("in", copySecret);
            },
        });
    }

    previewRestore(recovery: RecoveryPhrase): Promise<RestorePreview> {
        return this.#installation.previewRestore(recovery);
    }

    /** Starts again from the seed that a removed or damaged device still holds. */
    async rejoin(passcode: string): Promise<void> {
        if (this.#status === "deleted")
            throw new InputError("This account was deleted.");
        await this.setUp({
            ...(await this.vault.revealPhrase(passcode)),
            passcode,
            replace: true,
        });
    }

    /** A new client is in front. In the background it wakes the phone as seldom as it can. */
    setForeground(isInFront: boolean): void {
        this.#clock.setForeground(isInFront);
        this.platform.wakeups.setForeground(isInFront);
        if (!isInFront) return void this.#listening.save();
        this.networkChanged(true);
        // The vault's keystore cannot be read while the phone itself is locked.
        if (this.vault.state === "unavailable")
            this.open().catch(this.#onFault);
    }

    /** Creates or restores the identity on this device and unlocks it. It needs no network. */
    setUp({
        isRestore = false,
        passcode,
        replace = false,
        ...recovery
    }: SetUpOptions): Promise<void> {
        return this.#mutex(async () => {
            if (this.#status === "outdated") throw new NewerFormatError();
            if (this.#status !== "empty" && !replace)
                throw new InputError("This device already holds an identity.");
            const install = await this.#installation.prepare(
                recovery,
                passcode,
                {
                    findAccounts: isRestore,
                    keepDatabase:
                        this.#status === "locked" ||
                        this.#status === "unlocked",
                },
            );
            await this.#leave(this.#account ? "loading" : this.#status);
            try {
                const db = await install();
                await this.#listening.load();
                await this.#enter(db);
            } catch (error) {
                await this.#showStored();
                throw error;
            }
        });
    }

    /** While the status is "deleting", it goes on with the deletion and opens nothing. */
    async unlock(passcode: string): Promise<void> {
        // After a reinstall only the vault is left, and the seed gives all that a deletion needs.
        if (
            this.#status === "deleting" &&
            !(await this.#installation.isWhole())
        )
            return this.rejoin(passcode);
        return this.#unlockWith(() => this.vault.openDatabaseKey(passcode));
    }

    unlockWithBiometrics(): Promise<void> {
        return this.#unlockWith(() =>
            this.vault.openDatabaseKeyWithBiometrics(),
        );
    }

    #catchUpLockout(): void {
        this.vault.lockout
            .catchUp(this.config.serverUrl, () => this.http.readServerTime())
            .catch(this.#onFault);
    }

    async #enter(db: Database): Promise<void> {
        const stored = db.peek(selfRecord, ONLY);
        if (!stored) {
            this.#show("damaged");
            return;
        }
        await this.#listening.stopDoorbell();
        const { config, platform, vault } = this;
        const { doorbellStore } = this.#installation;
        const self = expandSelf(platform.primitives, stored);
        if (vault.deletion) {
            await doorbellStore.clear().catch(this.#onFault);
            const deletion = wireDeletion(platform, config.serverUrl, db, self);
            this.#deletion = deletion;
            deletion.on("change", () => this.emit("deletion"));
            deletion.start(() =>
                this.#keepsSeed
                    ? this.#mutex(() => this.#keepOnlySeed(deletion, true))
                    : this.erase(),
            );
            this.#show("deleting");
            return;
        }
        const account = new Account({
            config,
            db,
            doorbellStore,
            gateway: this.#gateway,
            onFault: this.#onFault,
            pairingSocket: this.#pairingSocket,
            platform,
            self,
            vault,
        });
        await account.expirySweeper.catchUp().catch(this.#onFault);
        this.#account = account;
        const leaveIfRemoved = (): void => {
            const { state } = account.enrolment;
            if (state === "removed" || state === "deleted")
                this.#mutex(() =>
                    this.#keepOnlySeed(account, state === "deleted"),
                ).catch(this.#onFault);
        };
        account.enrolment.on("change", leaveIfRemoved);
        leaveIfRemoved();
        if (account.enrolment.state !== "removed")
            account.connectivity.setOnline(true);
        account.settings.watch(({ notifications }) => {
            this.#listening.isOn = notifications;
        });
        this.#listening.isOn = account.settings.values.notifications;
        this.#show("unlocked");
    }

    async #keepOnlySeed(
        running: Account | AccountDeletion,
        isDeleted: boolean,
    ): Promise<void> {
        if (running !== (this.#account ?? this.#deletion)) return;
        // "loading" would close the screen that shows the phrase.
        await this.#leave(this.#account ? "loading" : "deleting");
        try {
            await this.vault.keepOnlySeed({ isDeleted });
        } finally {
            await this.#showStored();
        }
    }

    async #leave(status: ClientStatus): Promise<void> {
        const running = this.#account ?? this.#deletion;
        this.#account = this.#deletion = null;
        if (status !== "locked") this.#listening.isOn = false;
        this.#show(status);
        await this.#listening.stopDoorbell();
        await running?.close();
    }

    readonly #onFault = (error: unknown): void =>
        void this.emit("fault", error);

    #show(status: ClientStatus): void {
        if (status === this.#status) return;
        this.#status = status;
        this.emit("status");
    }

    async #showStored(): Promise<void> {
        const status = await this.#installation.status();
        await this.#listening.load();
        // While the phone itself is locked, only the doorbell's keystore can be read.
        if (status === "locked" || this.vault.state === "unavailable")
            this.#listening.startDoorbell();
        else this.#listening.isOn = false;
        this.#show(status);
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
            if (this.#account ?? this.#deletion) return;
            if (this.#status !== "locked" && this.#status !== "deleting")
                throw new Error("There is nothing to unlock on this device.");
            // In a turn of its own, while native code derives the key, so that no later action pays for it.
            this.platform.clock.after(0, prepareWalletCurve);
            await this.#unlessOutdated(async () =>
                this.#enter(
                    await this.#installation.openDatabase(await openKey()),
                ),
            );
        });
    }
}
