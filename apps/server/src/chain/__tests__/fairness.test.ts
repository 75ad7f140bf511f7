import { toBeHex, toQuantity } from "ethers";
import { expect, it, onTestFinished, vi } from "vitest";

import { DEVNET_NETWORK } from "@ecmw/devnet";
import { CONTENT_TYPE, encode } from "@ecmw/wire";
import { readBalances } from "@ecmw/wire/chain";

import { startServer } from "../../server.ts";
import { startStrictNode } from "./strictNode.ts";

const [SLOW, QUICK] = [toBeHex(0xa, 20), toBeHex(0xb, 20)];

it("serves other wallets while one network address keeps the node busy", async () => {
    const held = Promise.withResolvers();
    let heldCalls = 0;
    const node = await startStrictNode("", async (method, [address] = []) => {
        if (method === "eth_getBalance" && address === SLOW) {
            heldCalls += 1;
            await held.promise;
        }
        const header = {
            number: "0x1",
            timestamp: toQuantity(Math.floor(Date.now() / 1000)),
        };
        return { result: method === "eth_getBlockByNumber" ? header : "0x1" };
    });
    onTestFinished(() => node.stop());
    const server = await startServer({
        chain: {
            network: DEVNET_NETWORK,
            rpcUrl: node.rpcUrl,
            timeoutMs: 20_000,
        },
        database: ":memory:",
        host: "127.0.0.1",
        port: 0,
        trustedProxies: ["127.0.0.1"],
    });
    onTestFinished(server.close);
    async function statusFor(network, address) {
        const reply = await fetch(`${server.url}${readBalances.path}`, {
            method: "POST",
            headers: {
                "content-type": CONTENT_TYPE,
                "x-forwarded-for": network,
            },
            body: encode({ address, tokens: [] }),
        });
        return reply.status;
    }

    const flood = [];
    for (let open = 1; open <= 2; open++) {
        flood.push(statusFor("192.0.2.1", SLOW));
        await vi.waitUntil(() => heldCalls === open, { timeout: 20_000 });
    }
    flood.push(
        ...Array.from({ length: 20 }, () => statusFor("192.0.2.1", SLOW)),
    );
    for (let poll = 0; poll < 5; poll++)
        expect(await statusFor("192.0.2.2", QUICK)).toBe(200);
    expect(heldCalls).toBe(2);
    held.resolve();
    expect(await Promise.all(flood)).toEqual(Array(22).fill(200));
});
