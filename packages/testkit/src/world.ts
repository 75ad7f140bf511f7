import { type ClientConfig, networkSchema } from "@ecmw/client";
import { type RunningServer, type ServerOptions } from "@ecmw/server";
import { SECOND } from "@ecmw/wire";

import { Phone, type PhoneOptions } from "./phone.ts";
import { forkRandomness } from "./random.ts";
import { startTestServer, TEST_POSTGRES } from "./servers/index.ts";
import { TestClock } from "./time/clock.ts";
import { watchTraffic } from "./time/inFlight.ts";
import { chainClock, scheduler, START_DATE } from "./time/scheduler.ts";
import {
    REAL_TIME,
    TEST_TIME,
    TEST_TIME_UNORDERED,
    type Timing,
} from "./time/timings.ts";
import { until } from "./time/until.ts";

export const NO_CHAIN = networkSchema.parse({
    chainId: 31337,
    isTest: true,
    name: "Test network",
});

export interface WorldOptions extends Partial<
    Omit<ServerOptions, "clock" | "randomBytes">
> {
    /** What the clocks say at first. On test time without a chain, it is the same in every run. */
    date?: number;
    /** Test time by default. */
    timing?: Timing;
}

/** The real server on loopback, in memory unless told otherwise, and the phones that use it. */
export class World {
    readonly phones: Phone[] = [];
    server: RunningServer;
    readonly #options: ServerOptions & { clock: TestClock };
    readonly #timing: Timing;

    private constructor(
        server: RunningServer,
        options: ServerOptions & { clock: TestClock },
        timing: Timing,
    ) {
        this.server = server;
        this.#options = options;
        this.#timing = timing;
    }

    /** Phones on real time, for a server that runs in another process, which the caller ends. */
    static at(url: string, given: Pick<ServerOptions, "chain"> = {}): World {
        const server = {
            close: () => Promise.resolve(),
            frames: new Map(),
            routes: [],
            url,
        };
        const clock = new TestClock(REAL_TIME.source);
        return new World(
            server,
            { clock, database: "", host: "", port: 0, ...given },
            REAL_TIME,
        );
    }

    static async start({
        chain,
        date = chain ? Date.now() : START_DATE,
        timing = TEST_POSTGRES === undefined ? TEST_TIME : TEST_TIME_UNORDERED,
        ...given
    }: WorldOptions = {}): Promise<World> {
        const isReal = timing === REAL_TIME;
        if (!isReal) watchTraffic();
        const randomBytes = forkRandomness();
        const options = {
            clock: new TestClock(timing.source, isReal ? undefined : date),
            database: ":memory:",
            host: "127.0.0.1",
            port: 0,
            rateScale: 1000,
            ...(chain && {
                chain: isReal ? chain : { clock: chainClock, ...chain },
            }),
            ...(randomBytes && { randomBytes }),
            ...given,
        };
        const server = await startTestServer(options);
        const port = Number(new URL(server.url).port);
        return new World(server, { ...options, port }, timing);
    }

    get config(): ClientConfig {
        return {
            network: this.#options.chain?.network ?? NO_CHAIN,
            serverUrl: this.server.url,
        };
    }

    /**
     * Waits for what is in flight, jumps every clock, and waits for the work that the jump starts.
     * A request that `link.intercept` holds back is not in flight, and so stays held across the jump.
     */
    async advance(milliseconds: number): Promise<void> {
        await this.idle();
        this.jump(milliseconds);
        await this.idle();
    }

    /** Each adds the other, and both have the other's profile by the time this resolves. */
    async befriend(
        one: Phone,
        other: Phone,
        { shareAddress = false } = {},
    ): Promise<void> {
        await one.account.contacts.add(other.chatKey, { shareAddress });
        await until(() => other.account.contacts.profile(one.chatKey));
        await other.account.contacts.add(one.chatKey, { shareAddress });
        await until(() => one.account.contacts.profile(other.chatKey));
    }

    async close(): Promise<void> {
        await Promise.all(this.phones.map((phone) => phone.close()));
        await this.idle();
        await this.server.close();
        const faults = this.phones.flatMap((phone) => phone.faults);
        if (faults.length > 0) throw faults[0];
    }

    /** Resolves once nothing is in flight. No test time passes. */
    idle(): Promise<void> {
        return this.#timing.source.idle();
    }

    /** Jumps every clock at once, under whatever is in flight. */
    jump(milliseconds: number): void {
        for (const { clock } of [...this.phones, this.#options])
            clock.jump(milliseconds);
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
        const phone = new Phone(this.config, {
            date: this.now(),
            timing: this.#timing,
            ...options,
        });
        this.phones.push(phone);
        await phone.client.open();
        return phone;
    }

    now(): number {
        return this.#options.clock.now();
    }

    /** On the same port. `whileDown` can swap the database file for a backup. */
    async restartServer(whileDown?: () => Promise<void> | void): Promise<void> {
        await scheduler.pauseDuring(async () => {
            await this.idle();
            await this.server.close();
            await whileDown?.();
            // The new server refuses what was signed before it started, so a restart has to take time.
            await this.advance(SECOND);
            this.server = await startTestServer(this.#options);
        });
    }

    /** Whether everything in each unlocked phone's outbox has its receipt. */
    isSettled(): boolean {
        return this.phones.every(
            ({ client }) => (client.account?.messenger.outstanding ?? 0) === 0,
        );
    }

    async settle(): Promise<void> {
        await until(() => this.isSettled());
    }
}
