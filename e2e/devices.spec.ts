import { expect, test } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";

const digits = (device) => device.page.getByTestId("pairing-digits");
const rows = (device) => device.page.getByTestId("device-row");

async function openDevices(device) {
    await device.tab("Settings");
    await device.press(/^Paired devices/);
}

async function showCode(device) {
    await openDevices(device);
    await device.press("Pair new device");
    return device.page.getByTestId("pairing-code").innerText();
}

async function enterCode(device, code) {
    await device.field("Pairing code").fill(code);
    await device.press("Continue");
}

async function approve(old, fresh) {
    await expect(digits(old)).toHaveText(/^\d{6}$/);
    await expect(digits(fresh)).toHaveText(await digits(old).textContent());
    await old.press("Approve");
    await old.enterPasscode();
    await fresh.setPasscode();
}

async function pair(old, fresh) {
    await fresh.press("Pair with another device");
    await enterCode(fresh, await showCode(old));
    await approve(old, fresh);
}

test("pairing refuses a mistyped, rejected, used or expired code, and then works", async ({
    newPerson,
}) => {
    const [phone, tablet] = [await newPerson(), await newPerson()];
    await phone.page.clock.install();
    await phone.page.reload();
    await phone.createIdentity();
    await tablet.press("Pair with another device");

    const first = await showCode(phone);
    await expect(phone.page.getByRole("timer")).toHaveText(/in [12]:\d\d$/);
    await inspect(phone, "pairing-code");
    await enterCode(tablet, first.slice(0, -3));
    await expect(tablet.text(/incomplete or mistyped/)).toBeVisible();

    await enterCode(tablet, ` ${first.toLowerCase()}\n`);
    await expect(digits(phone)).toBeVisible();
    await inspect(phone, "compare-old");
    await inspect(tablet, "compare-new");
    await phone.press("Approve");
    await phone.enterPasscode("000000");
    await expect(phone.text(/^Wrong passcode/)).toBeVisible();
    await phone.press("Close");
    await phone.press("Reject");
    await expect(tablet.text(/cancelled on the other device/)).toBeVisible();
    await enterCode(tablet, first);
    await expect(tablet.text(/already used/)).toBeVisible();

    const second = await showCode(phone);
    await phone.page.clock.fastForward("02:01");
    await expect(phone.text(/has expired/)).toBeVisible();
    await inspect(phone, "pairing-expired");
    await enterCode(tablet, second);
    await expect(tablet.text(/has expired/)).toBeVisible();

    await phone.press("Make a new code");
    await tablet.press("Scan QR code");
    await tablet
        .field("Paste the pairing code")
        .fill(await phone.page.getByTestId("pairing-code").innerText());
    await tablet.page.getByRole("dialog").getByText("Continue").click();
    await approve(phone, tablet);
    await phone.press("Done");
    await openDevices(tablet);
    for (const device of [phone, tablet])
        await expect(rows(device)).toHaveText(
            Array(2).fill(/Paired .*\d.*Last sync .*\d/s),
        );
    await inspect(phone, "devices");
    await phone.press(/^Remove /);
    await expect(phone.text(/can enrol it again/)).toBeVisible();
    await inspect(phone, "remove-device");
});

test("three devices hold one conversation, until one is removed", async ({
    newPerson,
}) => {
    test.slow();
    const [phone, ben] = [await newPerson(), await newPerson()];
    await phone.createIdentity();
    await ben.createIdentity();
    await phone.startChat(await ben.chatKey(), { nickname: "Ben" });
    await phone.send("From before the pairing");
    await ben.openChat("From before the pairing");
    await ben.press("Accept");
    await ben.send("An old answer");
    await expect(phone.message("An old answer")).toBeVisible();

    const tablet = await newPerson();
    // No page of history gets through, until the tablet has been restarted.
    let isStalled = true;
    await tablet.refuseCalls(
        ({ params }) => isStalled && params.part === "page",
    );
    await pair(phone, tablet);
    const paused = tablet.text(/^Copying your chats from .* is paused at 0%/);
    await expect(paused).toBeVisible();
    await tablet.page.reload();
    await tablet.unlock();
    await expect(paused).toBeVisible();
    await inspect(tablet, "history-paused");
    isStalled = false;
    await phone.press("Done");

    const laptop = await newPerson();
    await pair(tablet, laptop);
    await tablet.press("Done");
    await expect(phone.text("A new device joined your account")).toBeVisible();
    await inspect(phone, "new-device");
    await phone.press("Review devices");
    await expect(rows(phone)).toHaveCount(3);

    const own = { laptop, phone, tablet };
    for (const [name, device] of Object.entries(own)) {
        await device.openChat("Ben");
        await device.send(`From the ${name}`);
        await expect(ben.message(`From the ${name}`)).toBeVisible();
    }
    await ben.send("To all three");
    for (const device of [laptop, phone, tablet, ben])
        for (const text of [
            "From before the pairing",
            "An old answer",
            ...Object.keys(own).map((name) => `From the ${name}`),
            "To all three",
        ])
            await expect(device.message(text)).toHaveCount(1);

    await laptop.tab("Settings");
    await laptop.press(/^Auto-lock/);
    await laptop.page.getByRole("radio", { name: "60 minutes" }).click();
    await phone.tab("Settings");
    await expect(phone.text("60 minutes")).toBeVisible();

    await openDevices(phone);
    await rows(phone)
        .nth(1)
        .getByRole("button", { name: /^Remove/ })
        .click();
    await phone.press("Remove device");
    await phone.enterPasscode();
    await expect(rows(phone)).toHaveCount(2);
    await expect(tablet.text("This device was removed")).toBeVisible();
    await ben.send("After the removal");
    await laptop.openChat("After the removal");

    await tablet.press("Enrol again");
    await tablet.unlock();
    await laptop.press("That was me");
    await ben.send("Welcome back");
    await tablet.openChat("Welcome back");
    await expect(tablet.message(/./)).toHaveText([/Welcome back/]);

    await phone.press("That was me");
    await phone.page
        .getByRole("button", { name: /^Copy to/ })
        .last()
        .click();
    await phone.enterPasscode();
    await expect(tablet.message("An old answer")).toHaveCount(1);
    await expect(phone.text(/^Your chats were copied to/)).toBeVisible();
    await inspect(phone, "chats-copied");
});

test("a restore asks which devices are left, and an erased one leaves the list", async ({
    newPerson,
}) => {
    test.slow();
    const [lost, phone, tablet] = [
        await newPerson(),
        await newPerson(),
        await newPerson(),
    ];
    await lost.createIdentity();
    await openDevices(lost);
    await expect(rows(lost)).toHaveCount(1);
    await lost.close();
    await tablet.restoreIdentity(lost.phrase);
    await openDevices(tablet);
    await expect(rows(tablet)).toHaveText(Array(2).fill(/\([0-9A-F]{4}\)/));
    await rows(tablet)
        .first()
        .getByRole("button", { name: /^Rename/ })
        .click();
    await tablet.field("Name").fill("Kitchen tablet");
    await inspect(tablet, "rename-device");
    await tablet.press("Save");
    await expect(rows(tablet).first()).toContainText("Kitchen tablet");

    await phone.restoreIdentity(lost.phrase);
    const question = phone.text(/^Do you still have your other device/);
    await expect(question).toBeVisible();
    await inspect(phone, "restore-question");
    await phone.press("Check");
    await inspect(phone, "restore-devices");
    await phone.page
        .getByRole("group", { name: "Kitchen tablet" })
        .getByRole("button", { name: "I still have it" })
        .click();
    await expect(rows(phone)).toHaveCount(1);
    await phone.press("I no longer have it");
    await phone.press("Remove device");
    await phone.enterPasscode();
    await expect(question).toBeHidden();

    await tablet.press("That was me");
    await expect(rows(tablet)).toHaveCount(2);
    await phone.tab("Settings");
    await phone.press(/^Privacy/);
    await phone.press("Erase this device");
    await phone.goOffline();
    await expect(phone.text(/stays on your account's list/)).toBeVisible();
    await inspect(phone, "erase-offline");
    await phone.goOnline();
    await expect(phone.text(/is taken off your account's list/)).toBeVisible();
    await phone.press("Erase this device");
    await phone.enterPasscode();
    await expect(rows(tablet)).toHaveCount(1);
});
