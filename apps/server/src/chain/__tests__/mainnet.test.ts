import { AbiCoder, getAddress, id } from "ethers";
import { expect, it, onTestFinished } from "vitest";

import { listedAssets, MAINNET, MAINNET_CONTRACTS } from "@ecmw/wire/chain";

import { MAINNET_FEEDS } from "../mainnetFeeds.ts";
import { createServices } from "../services.ts";
import { startStrictNode } from "./strictNode.ts";

it("has no typo in a mainnet address", () => {
    const addresses = [
        MAINNET_CONTRACTS,
        MAINNET_FEEDS.assets,
        MAINNET_FEEDS.currencies,
    ].flatMap(Object.values);
    expect(
        addresses.map((address) => getAddress(address.toLowerCase())),
    ).toEqual(addresses);
});

it("prices every listed asset on mainnet with no feeds given, and asks no other chain for those feeds", async () => {
    const words = (...values) =>
        AbiCoder.defaultAbiCoder().encode([`uint[${values.length}]`], [values]);
    const node = await startStrictNode("", (_, [{ input = "" } = {}]) => ({
        result: id("decimals()").startsWith(input)
            ? words(8)
            : words(1, 2e8, 0, Math.floor(Date.now() / 1000), 1),
    }));
    onTestFinished(() => node.stop());
    const pricesOn = (network) =>
        createServices({ network, rpcUrl: node.rpcUrl }, {}).gateway.prices();

    const { rates, usd } = await pricesOn(MAINNET);
    expect(listedAssets(MAINNET).map((asset) => usd[asset.id])).toEqual([
        2, 2, 2, 2, 2,
    ]);
    expect(rates.EUR).toBe(0.5);
    expect((await pricesOn({ ...MAINNET, chainId: 10 })).usd).toEqual({});
});
