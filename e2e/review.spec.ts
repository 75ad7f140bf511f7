import { getAddress, Interface, parseEther } from "ethers";

import { CONTRACTS } from "@ecmw/devnet";

import {
    approve,
    inSite,
    SIGNING,
    siteOf,
    STRANGER,
    test,
    WALLET,
} from "./browser/fixtures.ts";
import { expect } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";
import { confirm, fund, mine, shown, token } from "./wallet/steps.ts";

test.use({ blockSeconds: 0 });

const ABI = new Interface([
    "function transfer(address, uint256)",
    "function swapExactETHForTokens(uint256, address[], address, uint256) payable",
]);
const LOOKALIKE = getAddress(`0x9858${"0".repeat(32)}da94`);
const buyDollars = (to) =>
    ABI.encodeFunctionData("swapExactETHForTokens", [
        0,
        [CONTRACTS.wrappedEth, CONTRACTS.dollar],
        to,
        2n ** 40n,
    ]);

/** Somebody else buys so many dollars that they become dearer. */
async function movePrice(stack, ether) {
    const whale = await stack.node.getSigner(0);
    await fund(stack, whale.address, "100000");
    await whale.sendTransaction({
        to: CONTRACTS.router,
        value: parseEther(ether),
        data: buyDollars(STRANGER),
        gasLimit: 1_000_000,
    });
    await mine(stack);
}

const askToSend = (user, call) =>
    inSite(
        user,
        (_, transaction) => {
            window.ethereum
                .request({
                    method: "eth_sendTransaction",
                    params: [transaction],
                })
                .catch(() => undefined);
        },
        call,
    );

async function giveDollars(stack) {
    await (await token(stack, "dollar")).mint(WALLET, 5e6);
    await mine(stack);
}

test("a review that the chain has overtaken is shown again, in the wallet and for a site", async ({
    stack,
    user,
}) => {
    const sentCount = () => stack.node.getTransactionCount(WALLET, "pending");
    await giveDollars(stack);
    await user.tab("Wallet");
    await user.press("Swap");
    await user.field("Slippage (%)").fill("4");
    await user.field("Amount").fill("0.01");
    await expect(shown(user, "swap-route")).toHaveText("Uniswap v2");
    await user.press("Confirm");
    await movePrice(stack, "15");
    await user.enterPasscode();
    await expect(user.text(/outcome has changed/)).toBeVisible(SIGNING);
    await expect(user.field("Passcode")).toBeHidden();
    await expect(user.button("Confirm")).toBeEnabled();
    await inspect(user, "wallet-review-again");
    expect(await sentCount()).toBe(0);
    await user.back();

    await user.tab("Browser");
    await user.press(/^Test site/);
    await siteOf(user).getByRole("button", { name: "Connect wallet" }).click();
    await approve(user, "Connect wallet");
    await expect(siteOf(user).locator("#account")).toHaveText(WALLET);
    await askToSend(user, {
        to: CONTRACTS.dollar,
        data: `${ABI.encodeFunctionData("transfer", [LOOKALIKE, 1e6])}00`,
    });
    await expect(user.text(/This looks like your own address/)).toBeVisible();
    await expect(user.button("Approve")).toBeDisabled();
    await inspect(user, "lookalike");
    await user.press("Reject");

    await askToSend(user, {
        to: CONTRACTS.router,
        value: "0x2386f26fc10000",
        data: buyDollars(WALLET),
    });
    await user.press("Approve");
    await movePrice(stack, "1000");
    await user.enterPasscode();
    await expect(user.text(/outcome has changed/)).toBeVisible(SIGNING);
    await inspect(user, "site-review-again");
    expect(await sentCount()).toBe(0);
    await approve(user, "Call a contract");
    expect(await sentCount()).toBe(1);
});

test("a review has its total in dollars, and a Max send is sped up", async ({
    stack,
    user,
}) => {
    await giveDollars(stack);
    await user.tab("Wallet");
    await user.press("Send");
    await user
        .field("Recipient")
        .fill(
            `ethereum:${CONTRACTS.dollar}/transfer?address=${STRANGER}&uint256=2e6`,
        );
    await expect(shown(user, "send-total").locator("..")).toContainText(
        /2 TUSD \+ .* ETH\$2\.\d\d/,
    );
    await inspect(user, "total");
    await user.back();

    await user.press("Send");
    await user.field("Recipient").fill(STRANGER);
    await user.press("Max");
    await confirm(user);
    await user.press("Speed up");
    await expect(user.text(/comes out of the amount/)).toBeVisible();
    const amount = await shown(user, "send-amount").innerText();
    await inspect(user, "speed-up-max");
    await confirm(user);
    await mine(stack, 12);
    await expect(shown(user, "transaction-status")).toHaveText("Confirmed");
    expect(await stack.node.getBalance(STRANGER)).toBe(
        parseEther(amount.replace(" ETH", "")),
    );
});
