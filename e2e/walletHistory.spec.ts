import { Wallet } from "ethers";

import { expect, test } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";
import { mine, shown } from "./wallet/steps.ts";

const PHRASE = `${"abandon ".repeat(11)}about`;

test.use({ blockSeconds: 0 });

test("older history loads on request, and a dead node is not called offline", async ({
    newPerson,
    stack,
}) => {
    const stranger = await stack.node.getSigner(0);
    const to = Wallet.fromPhrase(PHRASE).address;
    for (let paid = 1n; paid <= 40n; paid++) {
        await stranger.sendTransaction({
            to,
            value: paid * 10n ** 16n,
            gasLimit: 21_000,
        });
        await mine(stack);
    }
    const ana = await newPerson();
    await ana.restoreIdentity(PHRASE);
    await ana.tab("Wallet");
    await ana.press("History");
    await expect(ana.text(/Older transactions may be missing/)).toBeVisible();
    await inspect(ana, "history-newest");
    await ana.button("Load older").scrollIntoViewIfNeeded();
    await inspect(ana, "history-older");
    await ana.press("Load older");
    await expect(ana.text("Complete since the network began.")).toBeAttached();
    await expect(ana.button("Load older")).toBeHidden();
    await ana.back();

    await stack.stopChain();
    await expect(
        ana.text(/^The server cannot reach the Ethereum network/),
    ).toBeVisible();
    await expect(ana.text("You're offline.")).toBeHidden();
    await expect(shown(ana, "asset-ETH")).toContainText("8.2 ETH");
    for (const action of ["Send", "Swap", "Buy"])
        await expect(ana.button(action)).toBeDisabled();
    await inspect(ana, "node-down");
});
