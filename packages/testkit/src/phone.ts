import Sqlite from "better-sqlite3";
import { SqliteDialect } from "kysely";

import {
    type Account,
    Client,
    type ClientConfig,
    type Keystore,
    type Platform,
    type Primitives,
} from "@ecmw/client";
import {
    compareMessages,
    type Message,
    SYSTEM_SENDER,
} from "@ecmw/client/conversations";

import { TestLink } from "./link.ts";
import { testPrimitives } from "./primitives.ts";
import { TestClock } from "./time/clock.ts";
import { REAL_TIME, type Timing } from "./time/timings.ts";
import { until } from "./time/until.ts";

export const PASSCODE = "135790";

export interface PhoneOptions {
    /** What its clock says at first. */
    date?: number;
    deviceName?: string;
    /** A SQLite file. Without one the database is in memory, and still survives `restart`. */
    file?: string;
    primitives?: Primitives;
    /** Real time by default. A `World` gives its phones its own. */
    timing?: Timing;
}

export interface PhoneFiles {
    database: Buffer;
    keystore: Map<string, string>;
}

/** The client that ships, on stand-ins for a phone's keystore, biometrics and notifications. */
export class Phone {
    biometricSecret: null | string = null;
    client: Client;
    readonly clock: TestClock;
    /** Errors in background work. `World.close` throws if any are left here. */
    readonly faults: unknown[] = [];
    keystore = new Map<string, string>();
    readonly link: TestLink;
    readonly notifications: string[] = [];
    phrase = "";
    readonly primitives: Primitives;
    sqlite: Sqlite.Database;
    /** Where a tap on each notification leads. */
    readonly targets: (string | undefined)[] = [];
    readonly #config: ClientConfig;
    readonly #options: PhoneOptions;

    constructor(config: ClientConfig, options: PhoneOptions = {}) {
        const { network, source } = options.timing ?? REAL_TIME;
        this.clock = new TestClock(source, options.date);
        this.link = new TestLink(network);
        this.primitives = options.primitives ?? testPrimitives();
        this.#config = config;
        this.#options = options;
        this.sqlite = new Sqlite(options.file ?? ":memory:");
        this.client = this.#newClient();
    }

    get account(): Account {
        if (!this.client.account)
            throw new Error(`This phone is ${this.client.status}.`);
        return this.client.account;
    }

    get chatKey(): string {
        return this.account.self.chatKey;
    }

    async close(): Promise<void> {
        await this.client.close();
        this.sqlite.close();
    }

    copyFiles(): PhoneFiles {
        const database = this.sqlite.serialize();
        // These two header bytes mark a write-ahead log, which a database in memory cannot have.
        database.fill(1, 18, 20);
        return { database, keystore: new Map(this.keystore) };
    }

    /** A whole conversation, oldest first. */
    async messages(conversation: Phone | string): Promise<Message[]> {
        const id =
            typeof conversation === "string"
                ? conversation
                : conversation.chatKey;
        return (await this.account.history.page(id, { limit: -1 })).sort(
            compareMessages,
        );
    }

    async online(): Promise<void> {
        await until(
            () =>
                this.account.connectivity.isReady &&
                this.account.enrolment.state === "enrolled",
        );
    }

    /** Ends the app and starts it again, on the given files or its own. It is then locked. */
    async relaunch(files?: PhoneFiles): Promise<void> {
        await this.client.close();
        if (files) {
            this.sqlite.close();
            this.sqlite = new Sqlite(files.database);
            this.keystore = new Map(files.keystore);
        }
        this.client = this.#newClient();
        await this.client.open();
    }

    async restart(files?: PhoneFiles): Promise<void> {
        await this.relaunch(files);
        await this.client.unlock(PASSCODE);
    }

    setOnline(online: boolean): void {
        this.link.setOnline(online);
        this.client.networkChanged(online);
    }

    async setUp(phrase = this.client.generatePhrase()): Promise<void> {
        this.phrase = phrase;
        await this.client.setUp({ passcode: PASSCODE, phrase });
    }

    /** What people wrote in a conversation, oldest first. */
    async texts(conversation: Phone | string): Promise<string[]> {
        return (await this.messages(conversation))
            .filter(({ senderKey }) => senderKey !== SYSTEM_SENDER)
            .map(({ body }) => body);
    }

    #newClient(): Client {
        const { sqlite } = this;
        const statements = new Map<string, Sqlite.Statement>();
        const prepare = (sql: string): Sqlite.Statement => {
            if (sql.startsWith("pragma")) return sqlite.prepare(sql);
            const statement = statements.get(sql) ?? sqlite.prepare(sql);
            statements.set(sql, statement);
            return statement;
        };
        const done = (change: () => unknown): Promise<void> =>
            Promise.resolve().then(() => void change());
        const keystore = (): Keystore => ({
            delete: (name) => done(() => this.keystore.delete(name)),
            get: (name) => Promise.resolve(this.keystore.get(name) ?? null),
            set: (name, value) => done(() => this.keystore.set(name, value)),
        });
        const platform: Platform = {
            backgroundKeystore: keystore(),
            biometrics: {
                delete: () => done(() => (this.biometricSecret = null)),
                isAvailable: () => Promise.resolve(true),
                read: () => Promise.resolve(this.biometricSecret),
                write: (value) => done(() => (this.biometricSecret = value)),
            },
            clock: this.clock,
            database: new SqliteDialect({
                database: { close: () => undefined, prepare },
            }),
            deviceName: this.#options.deviceName ?? "Test phone",
            keystore: keystore(),
            link: this.link,
            notifier: {
                show: (text, target) => {
                    this.notifications.push(text);
                    this.targets.push(target);
                },
            },
            primitives: this.primitives,
        };
        return new Client(platform, this.#config).on("fault", (error) =>
            this.faults.push(error),
        );
    }
}
