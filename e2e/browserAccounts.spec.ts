import { devices } from "@playwright/test";
import { readFileSync } from "node:fs";
import { recoverMessageAddress } from "viem";

import {
    approve,
    bundleSite,
    inSite,
    openSite,
    SIGNING,
    siteOf,
    test,
    WALLET,
} from "./browser/fixtures.ts";
import { expect } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";

const SECOND = "0x6Fac4D18c912343BF86fa7049364Dd4E424Ab9C0";

test.use({ phoneOptions: { userAgent: devices["Pixel 7"].userAgent } });

test("RainbowKit on a phone finds the wallet once its switch is on, and gets the account chosen for it", async ({
    serve,
    stack,
    user,
}) => {
    await stack.node.send("anvil_setBalance", [SECOND, "0x1"]);
    await user.tab("Wallet");
    const styles = readFileSync(
        new URL(import.meta.resolve("@rainbow-me/rainbowkit/styles.css")),
        "utf8",
    );
    const origin = await serve(
        await bundleSite("rainbowKitSite.js", `<style>${styles}</style>`),
    );
    const site = siteOf(user);
    const pressInSite = (name) =>
        site.getByRole("button", { name }).first().click();
    const userAgent = () =>
        inSite(user, () => navigator.userAgent).catch(() => "");
    async function choose(picker, account) {
        await user.press(picker);
        await user.page.getByRole("radio", { name: account }).click();
    }

    await user.tab("Browser");
    await openSite(user, origin);
    await pressInSite("Connect Wallet");
    await expect(site.getByRole("dialog")).toContainText("MetaMask");
    await expect(site.getByRole("dialog")).not.toContainText("ECMW");
    expect(await userAgent()).toMatch(/Safari\/[\d.]+$/);

    await user.press("Site settings");
    const toggle = user.page.getByRole("switch", {
        name: /^Appear as MetaMask/,
    });
    await expect(toggle).not.toBeChecked();
    await toggle.click();
    await expect.poll(userAgent).toMatch(/ MetaMaskMobile$/);
    await inspect(user, "site-settings");
    await user.press("Close");

    await pressInSite("Connect Wallet");
    await pressInSite("MetaMask");
    await choose(/^Account to connect/, /^Account 2/);
    await expect(user.page.getByTestId("site-account")).toHaveText(SECOND);
    await inspect(user, "connect-account");
    await approve(user, "Connect wallet");
    await expect(site.locator("#account")).toHaveText(SECOND);

    await pressInSite("Sign");
    await expect(user.page.getByTestId("site-account")).toHaveText("Account 2");
    await approve(user, "Sign message");
    await expect(site.locator("#signature")).not.toBeEmpty(SIGNING);
    const signature = await site.locator("#signature").innerText();
    expect(await recoverMessageAddress({ message: "Hello", signature })).toBe(
        SECOND,
    );

    await user.tab("Settings");
    await user.press(/^Connected sites/);
    await expect(user.button(/^Account for/)).toContainText("Account 2");
    await inspect(user, "connected-accounts");
    await choose(/^Account for/, /^Account 1/);
    await user.tab("Browser");
    await expect(site.locator("#account")).toHaveText(WALLET);

    await openSite(user, stack.testSiteUrl);
    await expect(site.locator("#account")).toHaveText("Not connected");
    expect(await userAgent()).toMatch(/Safari\/[\d.]+$/);
});
