import { screen, waitFor } from "@testing-library/react-native";
import encodeQr from "qr";

import {
    findHome,
    FRIEND_KEY,
    openLink,
    PASSCODE,
    press,
    restartApp,
    restoreIdentity,
    startApp,
    type,
} from "../support/app";
import { phone } from "../support/phone";

const PAYMENT =
    "ethereum:0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed?value=2.5e17";

async function expectSend() {
    expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("0.25");
    expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
}

test("a payment link waits through onboarding and the lock, and opens Send once each time", async () => {
    phone.launchLink = PAYMENT;
    await startApp();
    await restoreIdentity({ landsOn: expectSend });
    await press("Back");
    await press("Settings", "tab");
    await press("Lock app");
    await type("Passcode", PASSCODE);
    await findHome();
    expect(screen.queryByLabelText("Amount")).toBeNull();

    await press("Settings", "tab");
    await press("Lock app");
    await screen.findByText("Forgot passcode?");
    await openLink(PAYMENT);
    await type("Passcode", PASSCODE);
    await expectSend();
});

test("a restarted app remembers no link, and opens the same one if the system gives it again", async () => {
    async function recreate(link) {
        // Which link Android gives is up to plugins/withoutOldLinks, which only the native audit checks.
        phone.launchLink = link;
        await restartApp();
        await type("Passcode", PASSCODE);
    }
    phone.launchLink = PAYMENT;
    await startApp();
    await restoreIdentity({ landsOn: expectSend });
    await recreate(null);
    await findHome();
    await recreate(PAYMENT);
    await expectSend();
});

test("an invite link opens Join by link, which says what is wrong with it, and other links open nothing", async () => {
    await startApp();
    await restoreIdentity();
    for (const url of ["ecmw://", "ecmw://settings", "https://a.test"])
        await openLink(url);
    await findHome();
    await openLink("ecmw://join/AbCd");
    expect(await screen.findByLabelText("Invite link")).toHaveDisplayValue(
        "ecmw://join/AbCd",
    );
    expect(await screen.findByText(/damaged or cut short/)).toBeOnTheScreen();
});

test("a scanned chat key starts a chat, whose first message is queued", async () => {
    phone.cameraView = encodeQr(FRIEND_KEY, "raw", { border: 4 });
    await startApp();
    await restoreIdentity();
    await press("New chat");
    await press("Scan QR code");
    await waitFor(() =>
        expect(screen.getByLabelText("Chat key")).toHaveDisplayValue(
            FRIEND_KEY,
        ),
    );
    await press("Start chat");
    await type("Message", "From the tunnel");
    await press("Send message");
    expect(await screen.findByTestId("message")).toHaveTextContent(
        /From the tunnel.*Queued/,
    );
    expect([...phone.cachedFiles]).toEqual([]);
});
