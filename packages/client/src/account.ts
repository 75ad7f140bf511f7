import { passHash } from "@ecmw/crypto";

import type {
    Communities,
    CommunityPreferences,
    JoinRequests,
    Moderation,
    NotificationLevels,
    Reports,
} from "./communities/index.ts";
import type { Database } from "./core/database/index.ts";
import type { ClientConfig, Platform } from "./core/platform.ts";
import type { DoorbellStore, PushGateway } from "./core/push/index.ts";
import type { Vault } from "./core/vault/index.ts";
import type {
    Backups,
    CopyOffers,
    Devices,
    HistoryCopies,
} from "./devices/index.ts";
import type { Groups } from "./groups/index.ts";

import { Browser } from "./browser/index.ts";
import { Contacts, currentPass } from "./contacts/index.ts";
import {
    type Annotations,
    Chats,
    type ConversationDeleter,
    type DisappearingTimers,
    type Drafts,
    type Edits,
    type ExpirySweeper,
    type Files,
    History,
    Mutes,
    type Retractions,
    Timeline,
} from "./conversations/index.ts";
import { Sync } from "./core/sync/index.ts";
import { Tasks, type Wakeups } from "./core/tasks/index.ts";
import {
    AccountSocket,
    AnonymousSocket,
    Connectivity,
    Http,
    ServerClock,
} from "./core/transport/index.ts";
import { Messenger } from "./direct/index.ts";
import {
    DeletionNotices,
    Directory,
    Enrolment,
    Prekeys,
    type Self,
} from "./identity/index.ts";
import { DoorbellKeeper, Notifications } from "./notifications/index.ts";
import { Privacy } from "./privacy/index.ts";
import { Settings, sharedSettingsIn } from "./settings/index.ts";
import {
    type AddressBook,
    type AddressRequests,
    type ChatPayments,
    provedAccount,
    type Wallet,
    type Wallets,
    type WalletServer,
} from "./wallet/index.ts";
import { wireCommunityServices } from "./wiring/communities.ts";
import { wireConversations } from "./wiring/conversations.ts";
import { wireDevices } from "./wiring/devices.ts";
import { wireWallet } from "./wiring/wallet.ts";

interface Deps {
    config: ClientConfig;
    db: Database;
    doorbellStore: DoorbellStore;
    gateway: PushGateway;
    onFault: (error: unknown) => void;
    pairingSocket: AccountSocket;
    platform: Pick<
        Platform,
        "clock" | "deviceName" | "link" | "notifier" | "primitives"
    > & { wakeups: Wakeups };
    self: Self;
    vault: Vault;
}

/** The unlocked account. It makes each service, layer by layer, and passes it what it uses. No service is given the account. */
export class Account {
    readonly addressBook: AddressBook;
    readonly addressRequests: AddressRequests;
    readonly annotations: Annotations;
    readonly anonymous: AnonymousSocket;
    readonly backups: Backups;
    readonly browser: Browser;
    readonly chatPayments: ChatPayments;
    readonly chats: Chats;

    readonly communities: Communities;
    readonly communityPreferences: CommunityPreferences;
    readonly config: ClientConfig;
    readonly connectivity: Connectivity;
    readonly contacts: Contacts;
    readonly conversationDeleter: ConversationDeleter;
    readonly copyOffers: CopyOffers;
    readonly db: Database;
    readonly devices: Devices;
    readonly directory: Directory;
    readonly drafts: Drafts;
    readonly edits: Edits;
    readonly enrolment: Enrolment;
    readonly expirySweeper: ExpirySweeper;
    readonly files: Files;
    readonly groups: Groups;
    readonly history: History;
    readonly historyCopies: HistoryCopies;

    readonly http: Http;
    readonly joinRequests: JoinRequests;
    readonly messenger: Messenger;
    readonly moderation: Moderation;
    readonly mutes: Mutes;
    readonly notificationLevels: NotificationLevels;
    readonly notifications: Notifications;
    readonly prekeys: Prekeys;

    readonly privacy: Privacy;
    readonly reports: Reports;
    readonly retractions: Retractions;
    readonly self: Self;
    readonly settings: Settings;
    readonly socket: AccountSocket;
    readonly sync: Sync;
    readonly tasks: Tasks;
    readonly timers: DisappearingTimers;
    readonly vault: Vault;
    readonly wallets: Wallets;
    readonly walletServer: WalletServer;
    readonly #doorbellKeeper: DoorbellKeeper;

    constructor({
        config,
        db,
        doorbellStore,
        gateway,
        onFault,
        pairingSocket,
        platform,
        self,
        vault,
    }: Deps) {
        const { clock, deviceName, link, notifier, primitives } = platform;
        const { accountSecret, chatKey: ownKey, device, mailbox } = self;
        const deviceId = device.id;

        this.config = config;
        this.db = db;

        this.self = self;
        this.vault = vault;

        const tasks = (this.tasks = new Tasks(
            clock,
            primitives,
            onFault,
            platform.wakeups,
        ));
        const server = { clock: new ServerClock(clock), url: config.serverUrl };
        const http = (this.http = new Http(platform, server));
        const anonymous = (this.anonymous = new AnonymousSocket(
            platform,
            server,
        ));
        const socket = (this.socket = new AccountSocket(platform, server, {
            chat: self.chat,
            device: { mailbox, transportSecret: device.transport.secret },
        }));
        const connectivity = (this.connectivity = new Connectivity(
            socket,
            anonymous,
        ));
        for (const each of [anonymous, socket])
            each.on("ready", () => tasks.retryJobs());

        const directory = (this.directory = new Directory({
            anonymous,
            clock,
            db,
            ownKey,
            primitives,
            socket,
        }));
        const prekeys = (this.prekeys = new Prekeys({
            clock,
            db,
            device,
            primitives,
            serverNow: () => socket.serverNow(),
        }));
        const deletionNotices = new DeletionNotices({
            accountSecret,
            primitives,
            socket,
        });
        const enrolment = (this.enrolment = new Enrolment({
            db,
            deletionNotices,
            deviceName,
            directory,
            prekeys,
            primitives,
            self,
            socket,
            tasks,
            vault,
        }));
        const sync = (this.sync = new Sync({
            accountSecret,
            clock,
            db,
            deviceId,
            hasOtherDevices: () => enrolment.devices.length > 1,
            passHash: (tx) =>
                passHash(primitives, currentPass(primitives, self, tx)),
            primitives,
            socket,
            tasks,
        }));
        enrolment.on("change", () => sync.wake());
        const settings = (this.settings = new Settings(db, sync));

        const history = (this.history = new History({
            clock,
            db,
            deviceId,
            ownKey,
            primitives,
            sync,
            tasks,
        }));
        const mutes = (this.mutes = new Mutes(db, sync));
        const notifications = (this.notifications = new Notifications({
            db,
            gateway,
            primitives,
            self,
            store: doorbellStore,
        }));
        const notify = notifications.announce.bind(notifications);
        const chats = (this.chats = new Chats({
            clock,
            db,
            history,
            mutes,
            notify,
            ownKey,
        }));
        ({
            annotations: this.annotations,
            conversationDeleter: this.conversationDeleter,
            drafts: this.drafts,
            edits: this.edits,
            expirySweeper: this.expirySweeper,
            files: this.files,
            retractions: this.retractions,
            timers: this.timers,
        } = wireConversations({
            accountSecret,
            chats,
            clock,
            db,
            history,
            http,
            ownKey,
            primitives,
            socket,
            sync,
            tasks,
        }));

        const contacts = (this.contacts = new Contacts({
            chats,
            clock,
            db,
            directory,
            displayName: (tx) => sharedSettingsIn(tx).displayName,
            history,
            primitives,
            self,
            sync,
            tasks,
            walletAccount: (address) => provedAccount(this.wallets, address),
        }));
        settings.onRename((tx) => contacts.ownProfile.sendChanges(tx));

        this.messenger = new Messenger({
            anonymous,
            chats,
            clock,
            connectivity,
            contacts,
            conversationDeleter: this.conversationDeleter,
            db,
            directory,
            enrolment,
            history,
            prekeys,
            primitives,
            self,
            socket,
            sync,
            tasks,
        });

        const shared = {
            chats,
            clock,
            contacts,
            db,
            history,
            http,
            primitives,
            self,
            settings,
            socket,
            sync,
            tasks,
            vault,
        };
        ({
            communities: this.communities,
            groups: this.groups,
            levels: this.notificationLevels,
            preferences: this.communityPreferences,
            reports: this.reports,
        } = wireCommunityServices({
            ...shared,
            anonymous,
            connectivity,
            enrolment,
            messenger: this.messenger,
            mutes,
            notify,
            serverUrl: config.serverUrl,
        }));
        this.joinRequests = this.communities.joinRequests;
        this.moderation = this.communities.moderation;

        this.#doorbellKeeper = new DoorbellKeeper({
            clock,
            communities: this.communities,
            contacts,
            db,
            inbox: this.messenger.inbox,
            levels: this.notificationLevels,
            primitives,
            self,
            store: doorbellStore,
            targetKey: notifications.targetKey,
            tasks,
        });

        ({
            backups: this.backups,
            copyOffers: this.copyOffers,
            devices: this.devices,
            historyCopies: this.historyCopies,
        } = wireDevices({
            ...shared,
            communities: this.communities,
            directory,
            enrolment,
            link,
            notifier,
            pairingSocket,
        }));
        this.privacy = new Privacy({
            accountSecret,
            anonymous,
            clock,
            db,
            primitives,
            socket,
        });

        ({
            addressBook: this.addressBook,
            addressRequests: this.addressRequests,
            chatPayments: this.chatPayments,
            wallets: this.wallets,
            walletServer: this.walletServer,
        } = wireWallet({
            ...shared,
            annotations: this.annotations,
            link,
            network: config.network,
            serverUrl: config.serverUrl,
        }));
        this.browser = new Browser({
            clock,
            db,
            sync,
            tasks,
            testSiteUrl: config.testSiteUrl,
            wallets: this.wallets,
        });
    }

    /** Whether all new mail and posts have been read, as far as the server can be reached. */
    get isCaughtUp(): boolean {
        return (
            this.socket.hasBrought(this.messenger.inbox) &&
            this.anonymous.hasBrought(this.communities)
        );
    }

    /** The account that the Wallet tab shows. */
    get wallet(): Wallet {
        return this.wallets.selected;
    }

    async close(): Promise<void> {
        this.tasks.stop();
        this.connectivity.stop();
        await this.#doorbellKeeper.close();
        await this.db.close();
    }

    saveHeard(): Promise<void> {
        return this.#doorbellKeeper.save();
    }

    /** Call `open` on the result to load it, and `close` when it leaves the screen. */
    timeline(conversationId: string): Timeline {
        const { chats, db, history, self, tasks } = this;
        return new Timeline(conversationId, {
            driver: chats.driverOf(conversationId),
            db,
            history,
            ownKey: self.chatKey,
            tasks,
        });
    }
}
