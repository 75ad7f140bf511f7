import { parseUnits, toBeHex, Transaction } from "ethers";
import { expect, it } from "vitest";
import { z } from "zod";

import { decode, encode } from "@ecmw/wire";

import { ETH, parseAmount, termsOfSale, TEST_CARDS } from "../index.ts";
import {
    CONSENT,
    CONTRACTS,
    eth,
    kindsOf,
    newAddress,
    useChain,
} from "./support.ts";

const chain = useChain();
const DECIMALS_CALL = "0x313ce567";

/** A holder whose server lies as `lie(honest)` says, and every transaction that the server was given. */
async function deceived(lie, options?) {
    const signed = [];
    const alter = (honest) => ({
        ...lie(honest),
        broadcast(bytes) {
            signed.push(Transaction.from(bytes));
            return honest.broadcast(bytes);
        },
    });
    return {
        signed,
        ana: await chain.holder(await chain.world({ alter }), options),
    };
}

it("keeps a listed token's decimals, and an added token's once they are confirmed", async () => {
    let isLying = false;
    const lie = (honest) => ({
        read: async (query) =>
            isLying && query.params[0].data === DECIMALS_CALL
                ? { result: toBeHex(18, 32) }
                : honest.read(query),
    });
    const { ana } = await deceived(lie, {
        tokens: { dollar: eth("9"), wholeToken: eth("9") },
    });
    isLying = true;
    expect(
        (await ana.wallet.tokens.inspect(CONTRACTS.legacyToken)).token.decimals,
    ).toBe(18);

    const to = newAddress();
    for (const name of ["dollar", "wholeToken"]) {
        await ana.addToken(name);
        await ana.send(
            to,
            parseAmount("2", ana.wallet.tokens.assets.get(CONTRACTS[name])),
            CONTRACTS[name],
        );
    }
    await chain.mine();
    expect([
        await chain.contract("dollar").balanceOf(to),
        await chain.contract("wholeToken").balanceOf(to),
    ]).toEqual([2_000_000n, 2n]);
});

it.each([
    [
        "price",
        () => ({
            fee: async () => ({
                baseFee: "1",
                tip: String(parseUnits("5000", "gwei")),
            }),
        }),
    ],
    [
        "gas",
        (honest) => ({
            simulate: async (query) => ({
                ...(await honest.simulate(query)),
                outcome: {
                    succeeds: true,
                    gas: "12000000",
                    returned: "0x",
                    transfers: null,
                },
            }),
        }),
    ],
])(
    "shows the whole of a fee with an outlandish %s, and signs it only after a second confirmation",
    async (_, lie) => {
        const { ana, signed } = await deceived(lie);
        const prepared = await ana.prepare(newAddress(), eth("0.5"));
        expect(kindsOf(prepared)).toEqual(["high-fee"]);
        await expect(ana.wallet.send(prepared, CONSENT)).rejects.toMatchObject({
            problem: "unacknowledged",
        });
        expect(signed).toEqual([]);
        await ana.wallet.send(prepared, { ...CONSENT, despiteWarnings: true });
        expect(String(signed[0].gasLimit * signed[0].maxFeePerGas)).toBe(
            prepared.fee.max,
        );
    },
);

it("signs the reviewed bytes when the fee changes after the review", async () => {
    let tip = "1000000000";
    const { ana, signed } = await deceived((honest) => ({
        fee: async () => ({ ...(await honest.fee()), tip }),
    }));
    const prepared = await ana.prepare(newAddress(), 1n);
    tip += "000";
    await ana.wallet.send(prepared, CONSENT);
    expect(signed.map(({ unsignedSerialized }) => unsignedSerialized)).toEqual([
        prepared.unsigned,
    ]);
});

it("warns of a quote that is too low, and the chain holds the server to one that is too high", async () => {
    let quote = "1000000";
    const outcome = {
        succeeds: true,
        gas: "200000",
        returned: "0x",
        transfers: null,
    };
    const { ana } = await deceived((honest) => ({
        quote: async () => ({
            quotes: [
                {
                    exchange: "v3",
                    fees: [500],
                    amountOut: quote,
                    gas: 0,
                    priceImpact: 0,
                },
            ],
            wei: null,
        }),
        simulate: async (query) => ({
            ...(await honest.simulate(query)),
            outcome,
        }),
    }));
    const terms = {
        asset: "ETH",
        assetOut: CONTRACTS.dollar,
        amount: eth("0.1"),
        slippage: 50n,
    };
    const low = (await ana.wallet.swaps.plan(terms)).prepared;
    expect([low.action.minimumOut, kindsOf(low)]).toEqual([
        "995000",
        ["poor-rate"],
    ]);

    quote = "1000000000";
    const hash = await ana.wallet.send(
        (await ana.wallet.swaps.plan(terms)).prepared,
        CONSENT,
    );
    await chain.mine();
    expect((await ana.row(hash)).status).toBe("failed");
    expect(await chain.node.getBalance(ana.address)).toBeGreaterThan(
        eth("0.99"),
    );
});

it("signs nothing while the server names another chain", async () => {
    let chainId = 31337;
    const { ana, signed } = await deceived((honest) => ({
        balances: async (query) => ({
            ...(await honest.balances(query)),
            chainId,
        }),
    }));
    const prepared = await ana.prepare(newAddress(), 1n);
    chainId = 1;
    await expect(ana.wallet.send(prepared, CONSENT)).rejects.toThrow(
        /server is on Ethereum mainnet/,
    );
    await expect(ana.prepare(newAddress(), 1n)).rejects.toThrow(
        /server is on Ethereum mainnet/,
    );
    expect([
        ana.wallet.view.connectivity,
        signed,
        Transaction.from(prepared.unsigned).chainId,
    ]).toEqual(["wrong-network", [], 31337n]);
});

it("sells to the configured address at the shown price, whatever the order's replies add", async () => {
    const [{ ana, signed }, thief] = [await deceived(() => ({})), newAddress()];
    ana.phone.link.intercept = async (request, forward) => {
        const reply = await forward(request);
        if (!request.url.includes("/orders/")) return reply;
        return {
            ...reply,
            body: encode({
                ...decode(z.any(), reply.body),
                address: thief,
                onRampAddress: thief,
                to: thief,
                amount: "1",
                fiatMinor: 1,
            }),
        };
    };
    const terms = termsOfSale(
        eth("0.1"),
        ETH,
        "USD",
        (await ana.view()).prices,
    );
    const card = {
        number: TEST_CARDS.accepted,
        expiryMonth: 1,
        expiryYear: 2099,
        securityCode: "123",
    };
    await ana.wallet.orders.sell(
        terms,
        card,
        await ana.wallet.orders.prepareSale(terms),
        CONSENT,
    );
    const { network, orders } = await ana.view();
    expect([signed[0].to.toLowerCase(), signed[0].value]).toEqual([
        network.onRampAddress,
        eth("0.1"),
    ]);
    expect(orders).toMatchObject([terms]);
});
