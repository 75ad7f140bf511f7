import { writeFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";

import { scratch } from "../../__tests__/support.ts";
import { productionOptions } from "../production.ts";

const DATA_DIR = "/srv/ecmw";

test("by default it is SQLite on loopback, trusting no proxy", () => {
    expect(productionOptions({ DATA_DIR, DATABASE_URL: " " })).toMatchObject({
        database: "/srv/ecmw/server/server.sqlite",
        host: "127.0.0.1",
        metricsToken: undefined,
        port: 8080,
        rateScale: 1,
        trustedProxies: [],
    });
});

test("it does not guess where the data goes", () => {
    expect(() => productionOptions({})).toThrow(/DATA_DIR.*DATABASE_URL/);
});

test("behind a proxy it does not guess its own address", () => {
    expect(() =>
        productionOptions({ DATA_DIR, TRUSTED_PROXIES: "127.0.0.1" }),
    ).toThrow("set PUBLIC_URL");
});

test("it reads values as people paste and save them", () => {
    using folder = scratch();
    const file = path.join(folder.path, "network.json");
    writeFileSync(
        file,
        '\uFEFF{"chainId": 11155111,\r\n"name": "Sepolia", "isTest": true}\r\n',
    );
    const options = productionOptions({
        DATA_DIR,
        DATABASE_URL: " postgresql://ecmw@127.0.0.1/ecmw\r",
        ECMW_NETWORK_FILE: file,
        ETHEREUM_RPC_URL: "http://127.0.0.1:8545\n",
        PUBLIC_URL: "https://a.test/, https://b.test",
        TRUSTED_PROXIES: "127.0.0.1, ::1 10.0.0.0/8,",
    });
    expect(options).toMatchObject({
        chain: {
            network: { chainId: 11_155_111 },
            rpcUrl: "http://127.0.0.1:8545",
        },
        database: "postgresql://ecmw@127.0.0.1/ecmw",
        publicUrls: ["https://a.test/", "https://b.test"],
        trustedProxies: ["127.0.0.1", "::1", "10.0.0.0/8"],
    });
});

test("it names every wrong setting at once, and repeats no secret", () => {
    const wrong = {
        DATABASE_URL: "mysql://ecmw:hunter2@127.0.0.1/ecmw",
        ECMW_NETWORK_FILE: path.join(import.meta.dirname, "missing.json"),
        ETHEREUM_RPC_URL: "http://ecmw:hunter2@127.0.0.1:8545",
        FILES_CAPACITY_GIB: "10GB",
        HISTORY_SCAN_BLOCKS: "1e4",
        METRICS_TOKEN: "hunter2",
        PORT: "65536",
        PRICE_FEEDS_FILE: import.meta.filename,
        PUBLIC_URL: "chat.example.org:443",
        RATE_SCALE: "0",
        REWRITE_HOURS: "25",
        SHUTDOWN_SECONDS: "-1",
        TRUSTED_PROXIES: "true",
    };
    const read = () => productionOptions(wrong);
    for (const name of Object.keys(wrong)) expect(read).toThrow(`${name} is `);
    expect(read).not.toThrow("hunter2");
});
