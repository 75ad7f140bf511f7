import { screen } from "@testing-library/react-native";

import {
    openLink,
    press,
    restoreIdentity,
    startApp,
} from "../../../__tests__/support/app";
import { phone } from "../../../__tests__/support/phone";

const OWN = "0x9858EfFD232B4033E47d90003D41EC34EcaEda94";
const FRIEND = "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed";

it("offline, disables Send, Swap and Buy, and still gives the address", async () => {
    await startApp();
    await restoreIdentity();
    await press("Wallet", "tab");
    await screen.findByText("You're offline.");
    for (const name of ["Send", "Swap", "Buy"])
        expect(screen.getByRole("button", { name })).toBeDisabled();
    await press("Receive");
    await press(/^Copy/);
    expect(phone.clipboard).toBe(OWN);
});

it("opens Send, filled in, from a payment link", async () => {
    await startApp();
    await restoreIdentity();
    await openLink(`ethereum:${FRIEND}?value=2.5e17`);
    expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("0.25");
    expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});
