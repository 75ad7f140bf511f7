import { type ClientConfig, networkSchema } from "@ecmw/client";
import { type RunningServer, type ServerOptions } from "@ecmw/server";

import { Phone, type PhoneOptions } from "./phone.ts";
import { startTestServer } from "./servers/index.ts";
import { until } from "./until.ts";

export const NO_CHAIN = networkSchema.parse({
    chainId: 31337,
    isTest: true,
    name: "Test network",
});

/** The real server on loopback, in memory unless told otherwise, and the phones that use it. */
export class World {
    readonly phones: Phone[] = [];
    server: RunningServer;
    #jumped = 0;
    readonly #options: ServerOptions;

    private constructor(server: RunningServer, options: ServerOptions) {
        this.server = server;
        this.#options = options;
    }

    /** Phones for a server that runs in another process, which the caller ends. */
    static at(url: string, given: Pick<ServerOptions, "chain"> = {}): World {
        const server = {
            close: () => Promise.resolve(),
            frames: [],
            routes: [],
            url,
        };
        return new World(server, { database: "", host: "", port: 0, ...given });
    }

    static async start(given: Partial<ServerOptions> = {}): Promise<World> {
        const made: { world?: World } = {};
        const options = {
            database: ":memory:",
            host: "127.0.0.1",
            now: () => made.world?.now() ?? Date.now(),
            port: 0,
            rateScale: 1000,
            ...given,
        };
        const server = await startTestServer(options);
        made.world = new World(server, {
            ...options,
            port: Number(new URL(server.url).port),
        });
        return made.world;
    }

    get config(): ClientConfig {
        return {
            network: this.#options.chain?.network ?? NO_CHAIN,
            serverUrl: this.server.url,
        };
    }

    /** Moves the server's date and every phone's clock. */
    advance(milliseconds: number): void {
        this.#jumped += milliseconds;
        for (const { clock } of this.phones) clock.advance(milliseconds);
    }

    /** Each adds the other, and both have the other's profile by the time this resolves. */
    async befriend(
        one: Phone,
        other: Phone,
        { shareAddress = true } = {},
    ): Promise<void> {
        await one.account.contacts.add(other.chatKey, { shareAddress });
        await until(() => other.account.contacts.profile(one.chatKey));
        await other.account.contacts.add(one.chatKey, { shareAddress });
        await until(() => one.account.contacts.profile(other.chatKey));
    }

    async close(): Promise<void> {
        await Promise.all(this.phones.map((phone) => phone.close()));
        await this.server.close();
        const faults = this.phones.flatMap((phone) => phone.faults);
        if (faults.length > 0) throw faults[0];
    }

    /** A phone that is set up, enrolled and online. With another's phrase, it is their second device. */
    async newPerson({
        name,
        phrase,
        ...options
    }: PhoneOptions & { name?: string; phrase?: string } = {}): Promise<Phone> {
        const phone = await this.newPhone(options);
        await phone.setUp(phrase);
        if (name !== undefined)
            await phone.account.settings.update({ displayName: name });
        await phone.online();
        return phone;
    }

    /** A fresh install. */
    async newPhone(options: PhoneOptions = {}): Promise<Phone> {
        const phone = new Phone(this.config, options);
        phone.clock.advance(this.#jumped);
        this.phones.push(phone);
        await phone.client.open();
        return phone;
    }

    now(): number {
        return Date.now() + this.#jumped;
    }

    /** On the same port. `whileDown` can swap the database file for a backup. */
    async restartServer(whileDown?: () => Promise<void> | void): Promise<void> {
        await this.server.close();
        await whileDown?.();
        this.server = await startTestServer(this.#options);
    }

    /** Whether every unlocked phone's letters have their receipts. */
    isSettled(): boolean {
        return this.phones.every(
            ({ client }) => (client.account?.messenger.outstanding ?? 0) === 0,
        );
    }

    async settle(): Promise<void> {
        await until(() => this.isSettled());
    }
}
