import Sqlite from "better-sqlite3";
import { SqliteDialect } from "kysely";
import * as nodeCrypto from "node:crypto";

import {
    type Account,
    Client,
    type ClientConfig,
    nodeCryptoPrimitives,
    type Platform,
    type Primitives,
} from "@ecmw/client";
import {
    compareMessages,
    type Message,
    SYSTEM_SENDER,
} from "@ecmw/client/conversations";

import { TestClock } from "./clock.ts";
import { TestLink } from "./link.ts";
import { until } from "./until.ts";

export const PASSCODE = "135790";
export const nodePrimitives = nodeCryptoPrimitives(nodeCrypto);
/** The real primitives with a cheap passcode derivation, which would otherwise be most of a test's time. */
export const quickPrimitives: Primitives = {
    ...nodePrimitives,
    scrypt: (password, salt) =>
        nodePrimitives.scrypt(password, salt, { N: 16, p: 1, r: 1 }),
};

export interface PhoneOptions {
    deviceName?: string;
    /** A SQLite file. Without one the database is in memory, and still survives `restart`. */
    file?: string;
    primitives?: Primitives;
}

export interface PhoneFiles {
    database: Buffer;
    keystore: Map<string, string>;
}

/** The client that ships, on stand-ins for a phone's keystore, biometrics and notifications. */
export class Phone {
    biometricSecret: null | string = null;
    client: Client;
    readonly clock = new TestClock();
    /** Errors in background work. `World.close` throws if any are left here. */
    readonly faults: unknown[] = [];
    keystore = new Map<string, string>();
    readonly link = new TestLink();
    readonly notifications: string[] = [];
    phrase = "";
    sqlite: Sqlite.Database;
    readonly #config: ClientConfig;
    readonly #options: PhoneOptions;

    constructor(config: ClientConfig, options: PhoneOptions = {}) {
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
                this.account.socket.isReady &&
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
        const platform: Platform = {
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
            keystore: {
                delete: (name) => done(() => this.keystore.delete(name)),
                get: (name) => Promise.resolve(this.keystore.get(name) ?? null),
                set: (name, value) =>
                    done(() => this.keystore.set(name, value)),
            },
            link: this.link,
            notifier: { show: (text) => void this.notifications.push(text) },
            primitives: this.#options.primitives ?? quickPrimitives,
        };
        return new Client(platform, this.#config).on("fault", (error) =>
            this.faults.push(error),
        );
    }
}
