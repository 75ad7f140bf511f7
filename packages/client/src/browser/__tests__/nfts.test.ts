import { getAddress, ZeroAddress } from "ethers";
import { expect, it } from "vitest";

import { useChain } from "../../wallet/__tests__/support.ts";
import { rowsOf } from "./samples.ts";
import { encode, visitOn } from "./visit.ts";

const visit = visitOn(useChain());
const [shop, thief] = ["a", "b"].map((digit) =>
    getAddress(`0x${digit.repeat(40)}`),
);

it.each([
    ["takeNft()", [shop, 7], [shop, 8], ["−1 × NFT 7"]],
    ["takeNft()", [shop, 7], [thief, 7], ["−1 × NFT 7"]],
    ["giveNft()", [shop, 7], [shop, 8], ["+1 × NFT 7"]],
    ["takeCopies()", [shop, 3], [shop, 4], ["−2 × NFT 1", "−3 × NFT 2"]],
])(
    "shows the NFTs of %s, and sends nothing once %j has become %j",
    async (name, reviewed, latest, lines) => {
        const { arm, ask, sentCount, tab, trap } = await visit();
        await arm(...reviewed);
        const sheet = await ask({ to: trap, data: encode(name) });
        expect(rowsOf(sheet)["Balance change"]).toBe(
            lines.map((line) => `${line} of ${getAddress(trap)}`).join("\n"),
        );
        await arm(...latest);
        await expect(tab.approve()).rejects.toThrow(/has changed.*NFT/);
        expect(await sentCount()).toBe(0);
    },
);

it("mints whichever number is next", async () => {
    const { approve, arm, ask, trap } = await visit();
    await arm(ZeroAddress, 7);
    const sheet = await ask({ to: trap, data: encode("giveNft()") });
    expect(rowsOf(sheet)["Balance change"]).toBe(
        `+1 × new NFT of ${getAddress(trap)}`,
    );
    await arm(ZeroAddress, 8);
    expect((await approve(sheet)).status).toBe(1);
});
