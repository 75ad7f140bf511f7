import { Phone } from "@ecmw/testkit";

import { PHONE } from "./support/browser.ts";
import { expect, PASSCODE, Person, test } from "./support/index.ts";

const PHRASE = `${"abandon ".repeat(11)}about`;
const OTHER_PHRASE =
    "legal winner thank year wave sausage worth useful legal winner thank yellow";
const NO_CHATS = "No chats yet. Add a contact to start.";
const WRONG = "000000";

const words = (person) => person.page.getByTestId(/^phrase-word-\d+$/);
const timer = (person) => person.page.getByRole("timer");
const home = (person) => person.page.getByRole("tablist");

async function exportPhrase(person, passcode = PASSCODE) {
    await person.tab("Settings");
    await person.press("Export recovery phrase");
    await person.enterPasscode(passcode);
    await expect(words(person).first()).toBeVisible();
    return (await words(person).allTextContents()).join(" ");
}

async function guessWrong(person, times) {
    for (let guess = 0; guess < times; guess++) {
        await person.enterPasscode(WRONG);
        await expect(person.text(/^Wrong passcode|^Too many/)).toBeVisible();
    }
}

async function lock(person) {
    await person.tab("Settings");
    await person.press("Lock app");
    await expect(person.button("Forgot passcode?")).toBeVisible();
}

async function enterPhrase(person, phrase) {
    await person.field("Recovery phrase").fill(phrase);
    await person.press("Continue");
}

test("a new identity opens Home, and is there after a restart", async ({
    newPerson,
}) => {
    const ana = await newPerson();
    const phrase = await ana.createIdentity();
    await expect(ana.text(NO_CHATS)).toBeVisible();

    await ana.restart();
    expect(await exportPhrase(ana)).toBe(phrase);
});

test("a wrong word 7 or an unrepeated passcode does not get past", async ({
    newPerson,
}) => {
    const ana = await newPerson();
    await ana.press("Create identity");
    await expect(words(ana)).toHaveCount(12);
    const phrase = await words(ana).allTextContents();
    await ana.press("Continue");
    await ana.field("Word 3").fill(` ${phrase[2].toUpperCase()} `);
    await ana.field("Word 7").fill(`${phrase[6]}x`);
    await ana.field("Word 11").fill(phrase[10]);
    await ana.press("Continue");
    await expect(ana.page.getByRole("alert")).toHaveText(
        "That is not word 7 of your phrase.",
    );
    await expect(ana.field("Passcode")).toBeHidden();

    await ana.field("Word 7").fill(phrase[6]);
    await ana.press("Continue");
    await ana.field("Passcode").fill("4829");
    await ana.press("Continue");
    await expect(ana.text("A passcode has 6 digits.")).toBeVisible();
    await ana.field("Passcode").fill(PASSCODE);
    await ana.field("Repeat passcode").fill(WRONG);
    await ana.press("Continue");
    await expect(ana.text("The passcodes don't match.")).toBeVisible();

    await ana.restart({ unlock: false });
    await expect(ana.button("Create identity")).toBeVisible();
});

test("a phrase is read as people keep it, or its fault is named", async ({
    newPerson,
}) => {
    const ana = await newPerson();
    await ana.press("Restore from phrase");
    await expect(ana.text(/test networks only/)).toBeVisible();
    const field = ana.field("Recovery phrase");
    await expect(field).toHaveAttribute("autocomplete", "off");
    await expect(field).toHaveAttribute("autocorrect", "off");
    await expect(field).toHaveAttribute("spellcheck", "false");

    for (const [typed, fault] of [
        [PHRASE.replace("about", "abuot"), /^Word 12 is not a recovery word/],
        ["abandon ".repeat(12), /does not check out/],
        ["abandon ".repeat(11), /This has 11/],
    ]) {
        await enterPhrase(ana, typed);
        await expect(ana.text(fault)).toBeVisible();
        await expect(field).toHaveValue(typed);
    }

    await enterPhrase(ana, `${PHRASE.toUpperCase().replaceAll(" ", "\n")} `);
    await ana.setPasscode();
    expect(await exportPhrase(ana)).toBe(PHRASE);
});

test("one lockout serves every prompt, and outlasts a restart with the date moved on", async ({
    newPerson,
}) => {
    const ana = await newPerson();
    await ana.createIdentity();
    for (const prompt of ["Change passcode", "Export recovery phrase"]) {
        await ana.tab("Settings");
        await ana.press(prompt);
        await guessWrong(ana, 2);
    }
    await lock(ana);
    await guessWrong(ana, 1);
    await expect(timer(ana)).toHaveText(/^(60|[45]\d) s$/);

    await ana.context.clock.setSystemTime(Date.now() + 24 * 3600_000);
    await ana.restart({ unlock: false });
    await expect(timer(ana)).toHaveText(/^\d+ s$/);
    await expect(ana.field("Passcode")).toBeHidden();

    await ana.context.clock.fastForward(61_000);
    await guessWrong(ana, 1);
    await expect(timer(ana)).toHaveText(/^(2:00|1:[45]\d)$/);
    await ana.context.clock.fastForward(121_000);
    await ana.unlock();
});

test("the app locks when it has not been used for the chosen time", async ({
    newPerson,
}) => {
    const ana = await newPerson();
    await ana.context.clock.install();
    await ana.page.reload();
    await ana.createIdentity();
    await ana.tab("Settings");
    await ana.press(/^Auto-lock/);
    await ana.page
        .getByRole("radio", { exact: true, name: "15 minutes" })
        .click();
    await expect(ana.button(/^Auto-lock/)).toContainText("15 minutes");

    for (const tab of ["Chats", "Settings"]) {
        await ana.context.clock.fastForward("10:00");
        await ana.tab(tab);
    }
    await ana.context.clock.fastForward("15:01");
    await expect(ana.field("Passcode")).toBeVisible();
    await expect(home(ana)).toBeHidden();
});

test("the web build starts after its first start was cut short", async ({
    browser,
    stack,
}) => {
    const context = await browser.newContext(PHONE);
    // SQLite's first start makes a pool of files one by one. A reload can stop it after the first.
    const page = await context.newPage();
    await page.goto(`${stack.url}/health`);
    await page.evaluate(async () => {
        const root = await navigator.storage.getDirectory();
        const pool = await root.getDirectoryHandle("expo-sqlite", {
            create: true,
        });
        await pool.getFileHandle("first", { create: true });
    });
    await page.close();

    const ana = await Person.arrive(context, stack.url);
    await ana.createIdentity();
    await expect(home(ana)).toBeVisible();
    await context.close();
});

test("a changed passcode replaces the old one", async ({ newPerson }) => {
    const ana = await newPerson();
    await ana.createIdentity();
    await ana.tab("Settings");
    await ana.press("Change passcode");
    await ana.enterPasscode();
    await ana.field("Repeat passcode").fill("907153");
    await ana.field("Passcode").fill("907153");
    await ana.press("Continue");
    await ana.press("Done");

    await lock(ana);
    await ana.enterPasscode(PASSCODE);
    await expect(ana.text("Wrong passcode.")).toBeVisible();
    await ana.enterPasscode("907153");
    await expect(home(ana)).toBeVisible();
});

test("a forgotten passcode is replaced by restoring, and another's phrase asks first", async ({
    newPerson,
}) => {
    const ana = await newPerson();
    await ana.restoreIdentity(PHRASE);
    await lock(ana);
    await ana.press("Forgot passcode?");
    await expect(ana.text(/Your wallet, chats, contacts/)).toBeVisible();
    await ana.press("Restore from phrase");
    await enterPhrase(ana, OTHER_PHRASE);
    await expect(ana.text(/not the one on this device/)).toBeVisible();
    await ana.press("Cancel");

    await enterPhrase(ana, PHRASE);
    await ana.setPasscode("907153");
    expect(await exportPhrase(ana, "907153")).toBe(PHRASE);
});

test("app data without the keystore offers Restore, and is replaced only with consent", async ({
    newPerson,
}) => {
    const ana = await newPerson();
    await ana.restoreIdentity(PHRASE);
    await ana.page.evaluate(() => localStorage.clear());
    await ana.restart({ unlock: false });
    await expect(ana.text(/can't be opened/)).toBeVisible();
    await expect(ana.button("Create identity")).toBeHidden();

    await ana.press("Restore from phrase");
    await enterPhrase(ana, PHRASE);
    await ana.press("Replace");
    await ana.setPasscode();
});

test("a keystore without app data lets the passcode back in", async ({
    newPerson,
}) => {
    const ana = await newPerson();
    await ana.createIdentity();
    const chatKey = await ana.chatKey();
    const keystore = await ana.page.evaluate(() => ({ ...localStorage }));

    const reinstalled = await newPerson();
    await reinstalled.page.evaluate(
        (kept) => void Object.assign(localStorage, kept),
        keystore,
    );
    await reinstalled.restart({ unlock: false });
    await expect(reinstalled.button("Restore from phrase")).toBeVisible();
    await expect(reinstalled.button("Start over")).toBeVisible();
    await reinstalled.screenshot("keystore-only");
    await reinstalled.press("Enter passcode");
    await reinstalled.unlock();
    expect(await reinstalled.chatKey()).toBe(chatKey);
});

test("a second tab waits for the first, then takes over", async ({
    newPerson,
    stack,
}) => {
    const ana = await newPerson();
    await ana.createIdentity();
    const first = ana.page;
    ana.page = await ana.context.newPage();
    await ana.page.goto(stack.url);
    await expect(ana.text("Already open in another tab")).toBeVisible();

    await first.close();
    await ana.unlock();
});

test("the web build refuses a network with real funds", async ({
    newPerson,
}) => {
    const ana = await newPerson();
    const network = { chainId: 1, isTest: false, name: "Ethereum" };
    await ana.page.route("**/config.js", (route) =>
        route.fulfill({
            body: `globalThis.ECMW_CONFIG = ${JSON.stringify({ network })}`,
            contentType: "text/javascript",
        }),
    );
    await ana.page.reload();
    await expect(ana.text(/Use the phone app for Ethereum/)).toBeVisible();
    await expect(ana.button("Restore from phrase")).toBeHidden();
});

test("a sixth device evicts one, which keeps only its phrase", async ({
    newPerson,
    stack,
}) => {
    const first = await newPerson();
    await first.restoreIdentity(PHRASE);
    await first.tab("Settings");
    await first.press(/^Server/);
    await expect(first.text("Connected")).toBeVisible();
    await using others = new AsyncDisposableStack();
    for (let count = 2; count <= 5; count++) {
        const phone = new Phone(
            { network: stack.network, serverUrl: stack.url },
            { deviceName: `Phone ${count}` },
        );
        others.defer(() => phone.close());
        await phone.client.open();
        await phone.setUp(PHRASE);
        await phone.online();
    }

    const sixth = await newPerson();
    await sixth.press("Restore from phrase");
    await enterPhrase(sixth, PHRASE);
    await sixth.field("Passcode").fill(PASSCODE);
    await sixth.field("Repeat passcode").fill(PASSCODE);
    await sixth.press("Continue");
    await sixth.press("Not now");
    await sixth.tab("Settings");
    await sixth.press("Choose");
    await sixth.page
        .getByRole("dialog")
        .getByRole("button", { name: /Paired .*\d/ })
        .first()
        .click();
    await sixth.press("Remove device");
    await sixth.enterPasscode();
    await expect(sixth.page.getByRole("dialog")).toBeHidden();
    await sixth.press(/^Server/);
    await expect(sixth.text("Connected")).toBeVisible();

    await expect(first.text("This device was removed")).toBeVisible();
    await first.press("Export recovery phrase");
    await first.enterPasscode();
    await expect(words(first)).toHaveText(PHRASE.split(" "));
    await first.press("Done");
    await first.press("Enrol again");
    await first.enterPasscode();
    await expect(first.text("You already have 5 devices")).toBeVisible();
});
