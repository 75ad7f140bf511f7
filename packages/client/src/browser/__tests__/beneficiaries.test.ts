import { toQuantity, ZeroAddress, ZeroHash } from "ethers";
import { expect, it } from "vitest";

import { eth, useChain } from "../../wallet/__tests__/support.ts";
import { alarmsOf, DOLLAR, permit, STRANGER, typedData } from "./samples.ts";
import { encode, visitOn } from "./visit.ts";

const visit = visitOn(useChain());
const LOOKALIKE =
    `${STRANGER.slice(0, 6)}${"0".repeat(32)}${STRANGER.slice(-4)}`.toLowerCase();

const signedTransfer = (to) =>
    typedData(
        "TransferWithAuthorization",
        {
            TransferWithAuthorization:
                "address from,address to,uint256 value,uint256 validAfter,uint256 validBefore,bytes32 nonce",
        },
        {
            from: STRANGER,
            to,
            value: 1e6,
            validAfter: 0,
            validBefore: 1_900_000_000,
            nonce: ZeroHash,
        },
    );

function permitFor(spender) {
    const data = permit(1e6);
    return { ...data, message: { ...data.message, spender } };
}

it("warns of a signature's recipient or spender as it does of a transaction's", async () => {
    const { ana, tab } = await visit();
    await ana.send(STRANGER.toLowerCase(), 1n);
    const ask = (data) => tab.send("eth_signTypedData_v4", [ana.address, data]);

    for (const [data, words] of [
        [signedTransfer(LOOKALIKE), "looks like an address that you paid"],
        [signedTransfer(ZeroAddress), "the zero address"],
        [signedTransfer(DOLLAR), "a token's contract"],
        [permitFor(LOOKALIKE), "looks like an address that you paid"],
    ]) {
        const id = ask(data);
        const { needsSecondConfirmation, summary } = await tab.sheet();
        expect([needsSecondConfirmation, alarmsOf(summary)]).toEqual([
            true,
            [expect.stringContaining(words)],
        ]);
        await expect(tab.approve()).rejects.toThrow(words);
        expect(tab.replyTo(id)).toBeUndefined();
        await tab.approve({ despiteWarnings: true });
    }
    for (const data of [signedTransfer(STRANGER), permitFor(STRANGER)]) {
        ask(data);
        expect(alarmsOf((await tab.approve()).summary)).toEqual([]);
    }
});

it("gives a transaction's amounts in the display currency", async () => {
    const { ask, tab } = await visit();
    const noteOn = async (call) => {
        const { rows } = await ask(call);
        tab.browser.approvals.reject(tab.waiting[0].id);
        return rows.find(({ label }) => label === "Amount").note;
    };
    expect([
        await noteOn({ to: STRANGER, value: toQuantity(eth("0.5")) }),
        await noteOn({
            to: DOLLAR,
            data: encode("transfer(address,uint256)", STRANGER, 2e6),
        }),
    ]).toEqual(["$1,250.00", "$2.00"]);
});
