import { Contract, Interface, MaxUint256, Wallet } from "ethers";
import { readFile } from "node:fs/promises";

import { CONTRACTS } from "@ecmw/devnet";

import {
    approve,
    html,
    inSite,
    openSite,
    STRANGER,
    test,
    WALLET,
} from "./browser/fixtures.ts";
import { expect } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";
import { confirm, mine, shown } from "./wallet/steps.ts";

test.use({ blockSeconds: 0 });

const token = new Interface([
    "function approve(address, uint256)",
    "function allowance(address, address) view returns (uint256)",
]);

test("a site's allowance is revoked on disconnecting, and the history names and exports both", async ({
    serve,
    stack,
    user,
}) => {
    const origin = await serve({ "index.html": html("A site") });
    const ask = (method, params?) =>
        inSite(user, (_, request) => window.ethereum.request(request), {
            method,
            params,
        });
    await openSite(user, origin);
    await Promise.all([
        ask("eth_requestAccounts"),
        approve(user, "Connect wallet"),
    ]);
    const data = token.encodeFunctionData("approve", [STRANGER, MaxUint256]);
    await Promise.all([
        ask("eth_sendTransaction", [{ to: CONTRACTS.dollar, data }]),
        approve(user, "Approve spending"),
    ]);
    await mine(stack);

    await user.press("Site settings");
    await user.press("Disconnect");
    await expect(shown(user, "allowance")).toContainText("Unlimited TUSD");
    await expect(shown(user, "allowance")).toContainText(origin);
    await inspect(user, "site-allowances");
    await user.press(/^Revoke Unlimited TUSD/);
    await expect(user.text("Removes this spender's allowance")).toBeVisible();
    await user.screenshot("revoke");
    await confirm(user);
    await expect(shown(user, "allowance")).toContainText("Pending");
    await user.screenshot("revoke-pending");
    await mine(stack);
    await expect(user.text("No open allowances found")).toBeVisible({
        timeout: 15_000,
    });
    const dollar = new Contract(CONTRACTS.dollar, token, stack.node);
    expect(await dollar.allowance(WALLET, STRANGER)).toBe(0n);

    const elsewhere = Wallet.fromPhrase(
        `${"abandon ".repeat(11)}about`,
        stack.node,
    );
    await new Contract(CONTRACTS.wholeToken, token, elsewhere).approve(
        STRANGER,
        7,
    );
    await mine(stack);
    await user.press("Back");
    await user.tab("Wallet");
    await user.press("Allowances");
    await expect(shown(user, "allowance")).toContainText("7 units of 0x");
    await inspect(user, "allowances");

    await user.press("Back");
    await user.press("History");
    await expect(
        shown(user, "activity").filter({ hasText: "Revocation" }),
    ).toContainText("0 TUSD");
    await inspect(user, "history-approvals");
    await user.press(/Unlimited TUSD/);
    await expect(user.text(STRANGER)).toBeVisible();
    await user.screenshot("approval-detail");
    await user.press("Back");
    await user.press("Export history");
    const [download] = await Promise.all([
        user.page.waitForEvent("download"),
        user.press("Save CSV"),
    ]);
    expect(await readFile(await download.path(), "utf8")).toMatch(
        /,approve,.*,unlimited,TUSD,/,
    );
    await inspect(user, "history-export");
});
