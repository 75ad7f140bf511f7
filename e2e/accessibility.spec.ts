import { expect, PASSCODE, test } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";

/** Presses a button, inspects what opens, and leaves by `exit` if one is given. */
async function visit(person, button, name, exit) {
    await person.press(button);
    await inspect(person, name);
    if (exit) await person.press(exit);
}

test("onboarding and the lock", async ({ newPerson }) => {
    const ana = await newPerson();
    await expect(ana.button("Create identity")).toBeVisible();
    await inspect(ana, "welcome");
    await visit(ana, "Pair with another device", "pair", "Back");
    await visit(ana, "Create identity", "phrase");
    await ana.press("Continue");
    await visit(ana, "Continue", "confirm-words", "Back");
    await ana.back();
    await visit(ana, "Restore from phrase", "restore");
    await ana.field("Recovery phrase").fill(`${"abandon ".repeat(11)}about`);
    await visit(ana, "Continue", "set-passcode");
    await ana.setPasscode();

    await ana.tab("Settings");
    await visit(ana, "Lock app", "unlock");
    for (let guess = 0; guess < 5; guess++) {
        await ana.enterPasscode("000000");
        await expect(ana.text(/^Wrong passcode|^Too many/)).toBeVisible();
    }
    await inspect(ana, "lockout");
    await visit(ana, "Forgot passcode?", "forgot-passcode");
    await visit(ana, "Start over", "start-over");
    await ana.page.evaluate(() => localStorage.clear());
    await ana.restart({ unlock: false });
    await expect(ana.button("Start over")).toBeVisible();
    await inspect(ana, "half-a-vault");
});

test("Settings", async ({ newPerson }) => {
    const ana = await newPerson();
    await ana.createIdentity();
    await ana.tab("Settings");
    await visit(ana, /^Display name/, "display-name");
    await ana.field("Name").fill("Anastasia Wolfeschlegelsteinhausen");
    await ana.press("Save");
    await expect(ana.field("Name")).toBeHidden();
    await inspect(ana, "settings");
    await visit(ana, /^Auto-lock/, "auto-lock", "Close");
    await visit(ana, /^Server/, "server", "Back");
    await visit(ana, "Change passcode", "change-passcode", "Back");
    await visit(ana, "Export recovery phrase", "export-passcode");
    await ana.enterPasscode(PASSCODE);
    await expect(ana.button("Done")).toBeVisible();
    await inspect(ana, "export-phrase");
});
