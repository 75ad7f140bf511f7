import { screen, waitFor } from "@testing-library/react-native";

import { notifier } from "../lib/platform/notifier";
import { press, restoreIdentity, startApp } from "./support/app";
import { phone } from "./support/phone";

test("a notification holds its text and nothing else", async () => {
    notifier.show("New message");
    await waitFor(() =>
        expect(phone.notifications).toMatchObject([{ title: "New message" }]),
    );
    expect(phone.notifications[0]).not.toHaveProperty("body");
});

test("when notifications are denied the app works silently, and Settings says so", async () => {
    phone.notificationsAllowed = false;
    await startApp();
    await restoreIdentity();
    notifier.show("New message");

    await press("Settings", "tab");
    await screen.findByText(/messages arrive silently/);
    expect(phone.notifications).toEqual([]);

    await press(/^Notifications/, "switch");
    await waitFor(() =>
        expect(screen.queryByText(/messages arrive silently/)).toBeNull(),
    );
});
