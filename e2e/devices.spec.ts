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
    // Holds back the turn after the first page of history, so that the progress can be seen.
    const held = Promise.withResolvers();
    await tablet.page.route(/\/devices\/pair\/.*turn=8/, async (route) => {
        await held.promise;
        await route.continue();
    });
    await pair(phone, tablet);
    for (const device of [phone, tablet])
        await expect(device.text(/^100% of your messages/)).toBeVisible();
    await inspect(tablet, "history-progress");
    held.resolve();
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
});
