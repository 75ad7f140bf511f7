import Sqlite from "better-sqlite3";
import { hexlify, Wallet as KeyHolder } from "ethers";
import { SqliteDialect } from "kysely";
import { expect, it, onTestFinished } from "vitest";

import {
    randomBytes,
    scheduler,
    TEST_TIME,
    TestClock,
    TestLink,
    testPrimitives,
} from "@ecmw/testkit";
import { AUTH_HEADER } from "@ecmw/wire";

import { Database, Storage } from "../../core/database/index.ts";
import { Tasks } from "../../core/tasks/index.ts";
import { Http } from "../../core/transport/index.ts";
import { GatewayClient, Wallet } from "../index.ts";
import { eth, newAddress, useChain } from "./support.ts";

const chain = useChain();
const PASSCODE = "its own passcode";

/** A wallet with a key and a database of its own, and no account, vault or chat key. */
async function standaloneWallet({ network, serverUrl }) {
    const { address, signingKey } = new KeyHolder(hexlify(randomBytes(32)));
    const signer = {
        async signDigest(digest, passcode) {
            if (passcode !== PASSCODE) throw new Error("Wrong passcode.");
            return signingKey.sign(digest);
        },
    };
    const faults = [];
    const onFault = (error) => faults.push(error);
    const clock = new TestClock(scheduler, Date.now());
    const primitives = testPrimitives();
    const platform = {
        clock,
        link: new TestLink(TEST_TIME.network),
        primitives,
    };
    const requests = [];
    platform.link.intercept = (request, forward) => {
        requests.push(request);
        return forward(request);
    };
    const sqlite = new Sqlite(":memory:");
    const storage = new Storage(new SqliteDialect({ database: sqlite }));
    await storage.open();
    const db = new Database(
        platform,
        storage,
        primitives.randomBytes(32),
        onFault,
    );
    await db.open();
    const tasks = new Tasks(clock, primitives, onFault);
    onTestFinished(async () => {
        tasks.stop();
        await db.close();
        sqlite.close();
        expect(faults).toEqual([]);
    });
    const gateway = new GatewayClient({
        currentOrigin: () => serverUrl,
        httpOf: (url) => new Http(platform, { url }),
    });
    const wallet = new Wallet({
        address,
        network,
        signer,
        clock,
        db,
        gateway,
        tasks,
    });
    return { requests, wallet };
}

it("sends ETH from a wallet that is made of an address, a network and a signer", async () => {
    const world = await chain.world();
    const ana = await chain.holder(world);
    const { requests, wallet } = await standaloneWallet(world.config);
    const funding = await ana.send(wallet.address, eth("0.5"));
    await chain.mine();

    const to = newAddress();
    const prepared = await wallet.builder.transfer("ETH", to, eth("0.2"));
    await expect(wallet.send(prepared, { passcode: "wrong" })).rejects.toThrow(
        "Wrong passcode.",
    );
    const hash = await wallet.send(prepared, { passcode: PASSCODE });
    await chain.mine(12);
    await wallet.refresh();

    const { fee, from } = await chain.node.getTransactionReceipt(hash);
    expect(from.toLowerCase()).toBe(wallet.address);
    expect(await chain.node.getBalance(to)).toBe(eth("0.2"));
    expect(wallet.view.holdings[0].amount).toBe(String(eth("0.3") - fee));
    expect(wallet.view.activity).toMatchObject([
        { hash, kind: "send", status: "confirmed" },
        { hash: funding, kind: "receive", status: "confirmed" },
    ]);
    expect((await ana.view()).activity).toMatchObject([{ hash: funding }]);
    expect(
        new Set(requests.map(({ headers }) => headers[AUTH_HEADER])),
    ).toEqual(new Set([undefined]));
});
