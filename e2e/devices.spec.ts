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
    await expect(old.text("Device paired")).toBeVisible();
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
