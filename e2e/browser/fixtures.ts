import path from "node:path";
import { build } from "rolldown";
import { parseEther, toHex } from "viem";

import { serveSite } from "../../scripts/testSite/serveSite.ts";
import { test as base, expect } from "../support/index.ts";

export const WALLET = "0x9858EfFD232B4033E47d90003D41EC34EcaEda94";
export const STRANGER = "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed";
/** Signing derives the vault's key, which takes seconds in a browser. */
export const SIGNING = { timeout: 60_000 };

export const html = (body, head = "") =>
    `<!doctype html><html><head>${head}</head><body>${body}</body></html>`;

export const test = base.extend({
    phoneOptions: [{}, { option: true }],

    /** Someone with 1 ETH at WALLET, on the Browser tab. */
    async user({ newPerson, phoneOptions, stack }, use) {
        await stack.node.send("anvil_setBalance", [
            WALLET,
            toHex(parseEther("1")),
        ]);
        const user = await newPerson(phoneOptions);
        await user.restoreIdentity(`${"abandon ".repeat(11)}about`);
        await user.tab("Browser");
        await use(user);
    },

    /** Serves files on a new origin, with the provider inserted, and gives that origin. */

    async serve({}, use) {
        await using sites = new AsyncDisposableStack();
        await use(async (files) => sites.use(await serveSite(files)).url);
    },
});

/** The files of a site whose script, in this folder, uses real libraries. */
export async function bundleSite(script, head = "") {
    const { output } = await build({
        input: path.join(import.meta.dirname, script),
        logLevel: "silent",
        output: { codeSplitting: false },
        write: false,
    });
    return {
        "index.html": html(
            "",
            `${head}<meta name="viewport" content="width=device-width"><script type="module" src="dapp.js"></script>`,
        ),
        "dapp.js": output[0].code,
    };
}

export const siteOf = (user) => user.page.frameLocator('iframe[title="Site"]');

/** Runs a function in the open site. */
export const inSite = (user, run, argument?) =>
    siteOf(user).locator("html").evaluate(run, argument, SIGNING);

export async function openSite(user, address) {
    await user.field("Address bar").fill(address);
    await user.field("Address bar").press("Enter");
}

export async function approve(user, title) {
    await expect(
        user.page.getByRole("heading", { name: title, exact: true }),
    ).toBeVisible();
    const readOn = user.button("Read to the end");
    await expect(async () => {
        if (await readOn.isVisible()) await readOn.click({ timeout: 1000 });
        await expect(user.button("Approve")).toBeEnabled({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 30_000 });
    await user.press("Approve");
    if (title === "Connect wallet" || title === "Add token") return;
    await user.enterPasscode();
    await expect(user.field("Passcode")).toBeHidden(SIGNING);
}
