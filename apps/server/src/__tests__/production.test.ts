import { once } from "node:events";
import * as fs from "node:fs";
import { createServer } from "node:net";
import path from "node:path";
import { build } from "rolldown";
import { afterAll, beforeAll, expect, test } from "vitest";

import { startDevnet } from "@ecmw/devnet";
import { until } from "@ecmw/testkit";
import { startServerProcess } from "@ecmw/testkit/servers";
import { putBlob } from "@ecmw/wire/blobs";
import {
    readBalances,
    readOrderAvailability,
    requestTestFunds,
} from "@ecmw/wire/chain";

import buildConfig from "../../rolldown.config.ts";
import {
    headOf,
    lineTo,
    newStorage,
    personOn,
    random,
    requestOf,
    scratch,
    socketOf,
} from "./support.ts";

const SERVICE_RESTART = 1012;

// The built server, in a folder from which no package of the project can be found.
const built = scratch();
const start = (settings) =>
    startServerProcess(settings, {
        entry: path.join(built.path, "server.mjs"),
    });
let bundled;
beforeAll(async () => {
    const { output } = await build({
        ...buildConfig,
        output: { ...buildConfig.output, dir: built.path },
    });
    bundled = output.flatMap(({ moduleIds }) => moduleIds);
});
afterAll(built.remove);

test("the build holds neither the local chain nor the app", () => {
    const packages = bundled.flatMap(
        (id) => /(?<=\/packages\/)\w+(?=\/src\/)/.exec(id) ?? [],
    );
    expect(new Set(packages)).toEqual(new Set(["crypto", "wire"]));
});

test("mail that was acknowledged before a stop arrives after the next start", async () => {
    await using storage = await newStorage();
    await using first = await start(storage.settings);
    expect(await (await fetch(`${first.url}/health`)).text()).toBe("ok");
    await using ann = await personOn(first);
    await using bob = await personOn(first);
    bob.setOnline(false);
    await ann.account.contacts.add(bob.chatKey, { shareAddress: false });
    const sent = await ann.account.chats.send(bob.chatKey, "Hello");
    await until(
        async () => (await ann.account.history.get(sent)).state === "sent",
    );
    ann.setOnline(false);
    expect(await first.stop()).toBe(0);

    await using second = await start({
        ...storage.settings,
        PORT: new URL(first.url).port,
    });
    bob.setOnline(true);
    await until(async () => (await bob.texts(ann)).includes("Hello"));
    expect(second.output()).not.toContain("Error");
});

test("a stop sends sockets away and lets a request under way finish", async () => {
    await using storage = await newStorage();
    await using server = await start({
        ...storage.settings,
        SHUTDOWN_SECONDS: "600",
    });
    await using ann = await personOn(server);
    using socket = await socketOf(ann);
    const upload = requestOf(ann, putBlob, {
        body: { ciphertext: random(1000), deleteHash: random(32) },
    });
    upload.headers.expect = "100-continue";
    const line = await lineTo(server);
    line.write(headOf(upload, upload.body.length));
    expect(String(await once(line, "data"))).toContain("100 Continue");

    const stopped = server.stop();
    expect(await socket.closed()).toBe(SERVICE_RESTART);
    line.write(upload.body);
    expect(String(await once(line, "data"))).toContain("200 OK");
    expect(await stopped).toBe(0);
});

test("it uses the operator's node, refuses one on another chain, and gives nothing away even on a test network", async () => {
    await using cleanUp = new AsyncDisposableStack();
    const { network, rpcUrl, stop } = await startDevnet({ blockSeconds: 0 });
    cleanUp.defer(stop);
    const folder = cleanUp.use(scratch()).path;
    const settings = { DATA_DIR: folder, ETHEREUM_RPC_URL: rpcUrl };
    await expect(start(settings)).rejects.toThrow(
        "is on chain 31337, but Ethereum is chain 1",
    );

    const ECMW_NETWORK_FILE = path.join(folder, "network.json");
    fs.writeFileSync(ECMW_NETWORK_FILE, JSON.stringify(network));
    await using server = await start({ ...settings, ECMW_NETWORK_FILE });
    await using ann = await personOn(server);
    const {
        http,
        self: { address },
    } = ann.account;
    expect(
        await http.call(readBalances, { body: { address, tokens: [] } }),
    ).toMatchObject({ amounts: { ETH: "0" }, chainId: 31_337 });
    await expect(
        http.call(requestTestFunds, { body: { address } }),
    ).rejects.toMatchObject({ code: "not_offered" });
    expect(await http.call(readOrderAvailability, { body: {} })).toEqual({
        isOpen: false,
    });
    expect((await fetch(server.url)).status).toBe(404);
});

test("it starts without its node, and says in one line what else stops it", async () => {
    using folder = scratch();
    const DATA_DIR = folder.path;
    await using deaf = createServer((line) => line.destroy()).listen(
        0,
        "127.0.0.1",
    );
    await once(deaf, "listening");
    const deafHost = `127.0.0.1:${deaf.address().port}`;
    await using server = await start({
        DATA_DIR,
        ETHEREUM_RPC_URL: `http://${deafHost}`,
    });
    expect(server.output()).toContain("Wallets are offline");

    for (const [settings, cause] of [
        [{ DATA_DIR }, "Another server is using this SQLite database"],
        [
            {
                DATA_DIR: path.join(DATA_DIR, "other"),
                PORT: new URL(server.url).port,
            },
            "Cannot listen on LISTEN_HOST and PORT",
        ],
        [
            { DATABASE_URL: `postgres://ecmw:hunter2@${deafHost}/ecmw` },
            "Cannot use the database",
        ],
    ]) {
        const { message } = await start(settings).catch((error) => error);
        expect(message).toContain(cause);
        expect(message).not.toMatch(/hunter2|\n +at /);
    }
});
