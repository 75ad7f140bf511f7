import { HDNodeWallet } from "ethers";

import { expect, test } from "./support/index.ts";
import { confirm, fund, mine, shown } from "./wallet/steps.ts";

const PHRASE = `${"abandon ".repeat(11)}about`;
const PASSPHRASE = "Grüße 7";
const [FIRST, SECOND, THIRD] = [0, 1, 2].map(
    (index) =>
        HDNodeWallet.fromPhrase(PHRASE, PASSPHRASE, `m/44'/60'/0'/0/${index}`)
            .address,
);

test.use({ blockSeconds: 0 });

test("a restore from a steel plate and a passphrase finds the funded account, which pays a new one", async ({
    newPerson,
    stack,
}) => {
    await fund(stack, SECOND, "2");
    const ana = await newPerson();
    await ana.press("Restore from phrase");
    await ana.field("Recovery phrase").fill(`${"ABAN ".repeat(11)}ABOU`);
    await ana.press("Add a passphrase");
    await ana.field("Passphrase").fill(PASSPHRASE);
    await ana.screenshot("restore");
    await ana.press("Continue");
    await expect(ana.text(FIRST)).toBeVisible();
    await ana.screenshot("check-address");
    await ana.press("Confirm");
    await ana.setPasscode();

    await ana.tab("Wallet");
    await expect(shown(ana, "wallet-address")).toHaveText(FIRST);
    await expect(ana.button("Open Account 2, which has funds")).toBeVisible();
    await ana.screenshot("found");
    await ana.press("Open Account 2, which has funds");
    await expect(shown(ana, "wallet-address")).toHaveText(SECOND);

    await ana.press("Accounts");
    await ana.press("Add account");
    await ana.enterPasscode();
    await ana.field("Name").fill("Savings");
    await ana.press("Save");
    await expect(ana.button("Rename Savings")).toBeVisible();
    await ana.screenshot("accounts");
    await ana.back();

    for (const screen of ["Swap", "Buy", "Sell"]) {
        await ana.press(screen);
        await expect(ana.field("Amount")).toBeVisible();
        await expect(ana.text("Account 2")).toBeVisible();
        await ana.screenshot(screen);
        await ana.back();
    }

    await ana.press("Send");
    await ana.field("Recipient").fill(THIRD);
    await ana.field("Amount").fill("0.5");
    await expect(ana.text(/Savings/).first()).toBeVisible();
    await confirm(ana);
    await mine(stack);
    expect(await stack.node.getBalance(THIRD)).toBe(5n * 10n ** 17n);

    await ana.restart();
    await ana.tab("Wallet");
    await expect(shown(ana, "wallet-address")).toHaveText(SECOND);
    await ana.tab("Settings");
    await ana.press(/Export recovery phrase/);
    await ana.enterPasscode();
    await expect(ana.text(`“${PASSPHRASE}”`)).toBeVisible();
    await ana.screenshot("export");

    await ana.tab("Wallet");
    await ana.press("Accounts");
    await ana.page.getByRole("radio", { name: /^Account 1/ }).click();
    await ana.tab("Settings");
    await ana.press(/^Privacy/);
    await ana.press("Erase this device");
    await expect(ana.text(/^There are funds in .*Account 2/)).toBeVisible();
    await ana.screenshot("erase");
});
