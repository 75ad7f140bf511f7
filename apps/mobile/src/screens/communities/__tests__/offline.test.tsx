import { screen } from "@testing-library/react-native";

import {
    openLink,
    PASSCODE,
    press,
    restartApp,
    restoreIdentity,
    startApp,
    type,
} from "../../../__tests__/support/app";

test("an invite link opens Join by link, which says what is wrong with it", async () => {
    await startApp();
    await restoreIdentity();
    await openLink("ecmw://join/AbCd");
    expect(await screen.findByLabelText("Invite link")).toHaveDisplayValue(
        "ecmw://join/AbCd",
    );
    expect(await screen.findByText(/damaged or cut short/)).toBeOnTheScreen();
});

test("a community made offline is still waiting after a restart", async () => {
    await startApp();
    await restoreIdentity();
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
