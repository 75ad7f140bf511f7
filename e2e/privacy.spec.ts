import Sqlite from "better-sqlite3";
import path from "node:path";

import { createCommunity } from "./communities/steps.ts";
import { expect, test } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";

const VAULT = { timeout: 60_000 };

function storedAccounts(stack) {
    const file = path.join(stack.dataDir, "server", "server.sqlite");
    const sqlite = new Sqlite(file, { readonly: true });
    const accounts = sqlite
        .prepare("select lower(hex(account)) from accounts")
        .pluck()
        .all();
    sqlite.close();
    return accounts;
}

async function openPrivacy(person) {
    await person.tab("Settings");
    await person.press("Privacy");
}

test("Privacy shows the server's real rows and the hosts, erases the device and deletes the account", async ({
    newPerson,
    stack,
}) => {
    test.slow();
    const ana = await newPerson();
    const phrase = await ana.createIdentity();
    await createCommunity(ana, "Hikers");
    await ana.tab("Wallet");
    await ana.press("Get test funds");
    await openPrivacy(ana);
    await expect(ana.page.getByTestId("contacted-host")).toHaveText([
        new RegExp(`${new URL(stack.url).host}Your server · \\d+ requests`),
    ]);
    await expect(ana.text(/^See your network \(IP\) address/)).toBeVisible();
    await inspect(ana, "privacy");

    await ana.press(/^What the server knows about me/);
    await expect(ana.button(/^Prekeys · 20 records/)).toBeVisible();
    await inspect(ana, "server-data");
    await ana.press(/^Community members · 1 record/);
    await expect(ana.page.getByTestId("stored-state")).toHaveText("A member");
    await ana.page.getByTestId("stored-state").scrollIntoViewIfNeeded();
    await ana.screenshot("server-table-member");
    await ana.back();
    await ana.press(/^Accounts · 1 record/);
    const accounts = storedAccounts(stack);
    await expect(ana.page.getByTestId("stored-account")).toHaveText(accounts);
    await expect(ana.page.getByTestId("stored-list_version")).toHaveText(
        /^[A-Z][a-z]+ \d+, \d{4}$/,
    );
    await inspect(ana, "server-table");
    await ana.back();
    await ana.press(/^Orders/);
    await expect(ana.text(/^None can be shown as yours/)).toBeVisible();
    await ana.screenshot("server-table-nobody");
    await ana.back();

    await ana.goOffline();
    await ana.press("Ask again");
    await expect(ana.text("The server could not be asked")).toBeVisible();
    await expect(ana.button(/^Accounts/)).toBeHidden();
    await ana.screenshot("server-data-offline");
    await ana.back();
    await ana.press("Delete my account");
    await expect(ana.text("What is deleted")).toBeVisible();
    await ana.press("Delete my account");
    await ana.enterPasscode();
    await expect(ana.text(/^You're offline/)).toBeVisible(VAULT);
    await ana.press("Close");
    await ana.goOnline();
    await ana.back();

    await ana.press("Erase this device");
    await expect(ana.text(/^Your wallet holds 1 ETH/)).toBeVisible();
    await inspect(ana, "erase-device");
    await ana.press("Erase this device");
    await ana.enterPasscode("000000");
    await expect(ana.text(/^Wrong passcode/)).toBeVisible(VAULT);
    await ana.enterPasscode();
    await expect(ana.button("Create identity")).toBeVisible(VAULT);
    expect(storedAccounts(stack)).toEqual(accounts);

    const tablet = await newPerson();
    await tablet.restoreIdentity(phrase);
    await tablet.tab("Communities");
    await expect(tablet.text("Hikers").first()).toBeVisible();
    await tablet.close();
    let isServerBusy = false;
    await ana.refuseCalls(() => isServerBusy);
    await ana.restoreIdentity(phrase);
    await openPrivacy(ana);
    await ana.press("Delete my account");
    await expect(ana.text(/^Your wallet holds 1 ETH/)).toBeVisible();
    await expect(ana.text(/^You own Hikers/)).toBeVisible();
    await inspect(ana, "delete-account");
    await ana.press("Delete my account");
    await inspect(ana, "delete-passcode");
    isServerBusy = true;
    await ana.enterPasscode();
    await expect(ana.text(/The app keeps trying/)).toBeVisible(VAULT);
    await expect(ana.text("Deleted 0 of 1")).toBeVisible();
    await inspect(ana, "deleting");
    await ana.press("Erase this device");
    await expect(ana.text(/server may keep your account/)).toBeVisible();
    await ana.screenshot("deleting-erase");

    await ana.restart({ unlock: false });
    await expect(ana.text("Deleting your account")).toBeVisible();
    await inspect(ana, "deleting-restarted");
    await ana.enterPasscode();
    await expect(ana.text(/The app keeps trying/)).toBeVisible(VAULT);
    await ana.press("Export recovery phrase");
    await ana.enterPasscode();
    await expect(ana.button("Done")).toBeVisible(VAULT);
    isServerBusy = false;
    // The deletion ends behind the phrase, which stays.
    await expect(ana.page.getByText("This account was deleted")).toBeAttached(
        VAULT,
    );
    await ana.press("Done");
    await ana.press("Erase this device");
    await ana.press("Confirm");
    await expect(ana.button("Create identity")).toBeVisible();

    await tablet.reopen({ unlock: false });
    await tablet.enterPasscode();
    await expect(tablet.text("This account was deleted")).toBeVisible(VAULT);
    await expect(tablet.button("Export recovery phrase")).toBeVisible();
    await inspect(tablet, "deleted");
    await tablet.press("Erase this device");
    await tablet.press("Confirm");
    await expect(tablet.button("Create identity")).toBeVisible();
    expect(storedAccounts(stack)).toEqual([]);
});
