import { screen } from "@testing-library/react-native";

import { link } from "../../lib/platform/link";
import {
    openChat,
    PASSCODE,
    press,
    restartApp,
    restoreIdentity,
    startApp,
    type,
} from "../support/app";
import { phone } from "../support/phone";

const OWN = "0x9858EfFD232B4033E47d90003D41EC34EcaEda94";

const ask = (more) =>
    link.request({
        headers: {},
        method: "GET",
        timeoutMs: 0,
        url: "https://built-in.test/",
        ...more,
    });

test("a server that redirects sends the app nowhere", async () => {
    phone.server = ({ url }) =>
        url.includes("elsewhere")
            ? { status: 200 }
            : { headers: { location: "https://elsewhere.test/" }, status: 307 };
    expect(await ask()).toMatchObject({ status: 307 });
    expect([...phone.contactedHosts]).toEqual(["built-in.test"]);
});

test("a body passes as bytes, without cookies", async () => {
    phone.server = jest.fn(({ body }) => ({ body, status: 200 }));
    const body = Uint8Array.of(0, 255);
    expect(await ask({ body, method: "POST" })).toMatchObject({ body });
    expect(phone.server.mock.lastCall).toMatchObject([
        { body, credentials: "omit" },
    ]);
});

test("a timeout is not taken for a server out of reach", async () => {
    expect(await ask()).toBe("unreachable");
    phone.server = () => new Promise(() => undefined);
    expect(await ask({ timeoutMs: 1 })).toBe("slow");
});

test("offline, the wallet still gives its address, and a new community waits through a restart", async () => {
    await startApp();
    await restoreIdentity();
    await press("Wallet", "tab");
    await screen.findByText("You're offline.");
    for (const name of ["Send", "Swap", "Buy"])
        expect(screen.getByRole("button", { name })).toBeDisabled();
    await press("Receive");
    await press(/^Copy/);
    expect(phone.clipboard).toBe(OWN);

    await press("Back");
    await press("Communities", "tab");
    await press("Create");
    await type("Name", "Hikers");
    await press("Create");
    await screen.findByLabelText("Community options");
    await restartApp();
    await type("Passcode", PASSCODE);
    await press("Communities", "tab");
    expect(await screen.findByText("Hikers")).toBeOnTheScreen();
});

test("offline, Send asset queues one request for the address, however often it is tapped", async () => {
    await startApp();
    await restoreIdentity();
    await openChat();
    for (let taps = 0; taps < 2; taps++) {
        await press("Send asset");
        expect(
            await screen.findByText(/Your request is queued/),
        ).toBeOnTheScreen();
        await press("Close");
    }
    expect(await screen.findByTestId("message")).toHaveTextContent(
        /You asked for their wallet address.*Queued/,
    );
});
