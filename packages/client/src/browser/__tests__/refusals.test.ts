import { toQuantity } from "ethers";
import { describe, expect, it } from "vitest";

import {
    CONSENT,
    eth,
    kindsOf,
    newAddress,
    useChain,
} from "../../wallet/__tests__/support.ts";
import { alarmsOf } from "./samples.ts";
import { encode, visitOn } from "./visit.ts";

const chain = useChain();
const visit = visitOn(chain);

/** A server that answers one broadcast with a rejection once told to, and may pass it on all the same. */
function refusingOnce({ passesItOn }) {
    let next = null;
    return {
        refuseNext: (rejection) => (next = rejection),
        alter: (honest) => ({
            async broadcast(signed) {
                const rejection = next;
                next = null;
                if (rejection === null) return honest.broadcast(signed);
                if (passesItOn) await honest.broadcast(signed);
                return rejection;
            },
            lookUp: async (query) =>
                passesItOn
                    ? query.hashes.map(() => "unknown")
                    : honest.lookUp(query),
        }),
    };
}

describe("a broadcast that the node objects to", () => {
    const payment = () => ({ to: newAddress(), value: "0x1" });

    it.each(["fee-too-low", "nonce-used", "other"])(
        "with %s gives the site an error, and the sheet says why",
        async (rejection) => {
            const { ana, ask, tab } = await visit({
                alter: () => ({ broadcast: async () => rejection }),
            });
            const { id } = await ask(payment());
            await expect(tab.approve()).rejects.toThrow(
                /turned this transaction down/,
            );
            expect(tab.replyTo(id)).toMatchObject({ error: { code: -32003 } });
            expect(ana.wallet.view.activity[0].status).toBe("dropped");
            const { state, summary } = await tab.sheet();
            expect([state, alarmsOf(summary)]).toEqual([
                "blocked",
                [expect.stringContaining("Nothing was sent")],
            ]);
        },
    );

    it("gives the hash if an earlier try got through", async () => {
        const { approve, ask } = await visit({
            alter: (honest) => ({
                async broadcast(signed) {
                    await honest.broadcast(signed);
                    await chain.mine();
                    return honest.broadcast(signed);
                },
            }),
        });
        expect((await approve(await ask(payment()))).status).toBe(1);
    });
});

describe("the transaction after a refused one", () => {
    it("needs a second confirmation if it cannot take the refused one's nonce", async () => {
        const { alter, refuseNext } = refusingOnce({ passesItOn: true });
        const { ana, ask, sentCount, tab, trap } = await visit({ alter });
        const purchase = {
            to: trap,
            value: toQuantity(eth("0.1")),
            data: encode("keep()"),
        };
        refuseNext("other");
        await ask(purchase);
        await expect(tab.approve()).rejects.toThrow(/turned this/);
        tab.browser.approvals.reject(tab.waiting[0].id);
        await chain.mine();

        expect(alarmsOf(await ask(purchase))).toEqual([
            expect.stringContaining("may have gone through after all"),
        ]);
        await expect(tab.approve()).rejects.toMatchObject({
            problem: "unacknowledged",
        });
        expect(await sentCount()).toBe(1);

        await tab.approve({ despiteWarnings: true });
        expect(kindsOf(await ana.prepare(newAddress(), 1n))).toEqual([]);
    });

    it("has no warning if it takes that nonce", async () => {
        const { alter, refuseNext } = refusingOnce({ passesItOn: false });
        const { ana } = await visit({ alter });
        const to = newAddress();
        refuseNext("fee-too-low");
        await expect(ana.send(to, 1n)).rejects.toThrow(/Nothing was sent/);
        const again = await ana.prepare(to, 1n);
        expect([again.nonce, kindsOf(again)]).toEqual([0, []]);
    });

    it("has no warning if the node had the refused one all along", async () => {
        const { ana } = await visit({
            alter: (honest) => ({
                broadcast: async (signed) =>
                    (await honest.broadcast(signed)) ?? "other",
            }),
        });
        await ana.send(newAddress(), 1n);
        expect(ana.wallet.view.activity[0].status).toBe("pending");
        expect(kindsOf(await ana.prepare(newAddress(), 1n))).toEqual([]);
    });
});

it.each([
    ["cancel", "fee-too-low", /first one can still go through\.$/],
    ["speed-up", "other", /first one can still go through\.$/],
    ["cancel", "nonce-used", /too late/],
])(
    "does not say that nothing was sent when a %s is refused with %s",
    async (mode, rejection, words) => {
        const { alter, refuseNext } = refusingOnce({ passesItOn: false });
        const { ana } = await visit({ alter });
        const hash = await ana.send(newAddress(), 1n);
        const replacement = await ana.wallet.builder.replacement(hash, mode);
        refuseNext(rejection);
        await expect(ana.wallet.send(replacement, CONSENT)).rejects.toThrow(
            words,
        );
        expect(kindsOf(await ana.prepare(newAddress(), 1n))).toEqual([]);
    },
);
