import { act, cleanup, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { MINUTE } from "@ecmw/store";

import { startBackgroundWork } from "../lib/background";
import { copyText } from "../lib/clipboard";
import { platform } from "../lib/platform";
import { runningStore, withRunningApp } from "../lib/runningApp";
import { findHome, PASSCODE, press, startApp, type } from "./support/app";
import { notifee, os } from "./support/backgroundModules";
import {
    broadcastBoot,
    comeBack,
    dropTimers,
    endGrace,
    eventually,
    IS_ANDROID,
    leave,
    passTime,
    sleep,
    sleepUntilWakeup,
    takeOverTimers,
    tap,
    tellAppState,
} from "./support/lifecycle";
import { realLink, startOthers } from "./support/others";
import { phone } from "./support/phone";

/** The phone itself, which a new process shares with the last. */
const SHARED_MODULES = [
    "react-native",
    "@react-native-async-storage/async-storage",
    "../lib/platform",
    "../lib/platform/config",
    "./support/backgroundModules",
    "./support/phone",
];
const onAndroid = IS_ANDROID ? test : () => undefined;

let others;
beforeAll(async () => {
    others = await startOthers();
    const config = require("../lib/platform/config");
    const settings = { ...config.readConfig(), serverUrl: others.serverUrl };
    jest.spyOn(config, "readConfig").mockReturnValue(settings);
    platform.link = realLink;
    takeOverTimers();
});
afterAll(() => others.stop());

beforeEach(() => {
    realLink.gate = async () => undefined;
    startBackgroundWork();
});
afterEach(endProcess);

const state = () => runningStore().getState();
const account = () => runningStore().facades.getAccount();
const expectStatus = (status) =>
    eventually(() => expect(state().session.status).toBe(status));
const expectRings = (count) =>
    eventually(() => expect(phone.notifications).toHaveLength(count));

/** Leaves nothing of the app running. What the system remembers stays. */
async function endProcess() {
    const { alarmAt, isTaskRegistered, tray } = os;
    const { notificationsAllowed } = phone;
    const shown = new Map(tray);
    phone.notificationsAllowed = false;
    await comeBack();
    await cleanup();
    await eventually(() => expect(runningStore()).toBeUndefined());
    await withRunningApp(async () => undefined);
    await eventually(() => expect(os.tasks.size).toBe(0));
    phone.appStateListeners.clear();
    dropTimers();
    phone.notificationsAllowed = notificationsAllowed;
    Object.assign(os, { alarmAt, isTaskRegistered, tray: shown });
}

/** Loads the app's modules anew and draws no screen, as when Android starts the process. Returns its `runningStore`. */
async function startHeadlessProcess() {
    await tellAppState("background");
    for (const name of SHARED_MODULES) {
        const shared = require(name);
        jest.doMock(name, () => shared);
    }
    let running;
    jest.isolateModules(() => {
        require("../lib/background").startBackgroundWork();
        running = require("../lib/runningApp");
    });
    return running.runningStore;
}

async function startWithAccount() {
    await startApp();
    await screen.findByText("Create identity");
    const { generatePhrase, setUp } = runningStore().facades.client;
    await act(() => setUp({ passcode: PASSCODE, phrase: generatePhrase() }));
    await eventually(() => expect(state().session.online).toBe(true));
}

/** Returns the friend's key, with the app on the Chats list and nothing rung yet. */
async function startWithFriend() {
    await startWithAccount();
    const key = await others.ask("newFriend", state().settings.chatKey);
    await act(() => account().contacts.add(key, { shareAddress: false }));
    await screen.findByText("Bea");
    phone.notifications.length = 0;
    return key;
}

async function copyPhrase() {
    await press("Settings", "tab");
    await press("Export recovery phrase");
    await type("Passcode", PASSCODE);
    await press("Copy phrase");
    await eventually(() => expect(phone.clipboard.split(" ")).toHaveLength(12));
}

test("a muted chat is silent, a notification goes when its chat is read, and a tap leads there after the unlock", async () => {
    await startWithFriend();
    await press(/Bea/);
    await press("Chat details");
    await press(/^Mute/, "switch");
    await leave();
    await others.ask("say", "One");
    await eventually(() => screen.getAllByText("One", { hidden: true }));
    expect(phone.notifications).toEqual([]);

    await comeBack();
    await press(/^Mute/, "switch");
    await press("Back");
    await leave();
    await others.ask("say", "Two");
    await expectRings(1);
    expect(os.tray.size).toBe(1);
    await comeBack();
    await eventually(() => expect(os.tray.size).toBe(0));

    await press("Back");
    await press("Settings", "tab");
    await press("Lock app");
    await expectStatus("locked");
    await passTime(5000);
    await leave();
    await others.ask("say", "Three");
    await expectRings(2);
    const notification = phone.notifications[1];
    expect(notification).toMatchObject({
        android: { smallIcon: "ic_notification" },
        data: { target: expect.stringMatching(/^[0-9a-f]{32}$/) },
        title: "New message",
    });
    expect(notification).not.toHaveProperty("body");

    await tap(notification);
    await type("Passcode", PASSCODE);
    await screen.findByLabelText("Message");
    await screen.findByText("Three");
});

test("with every timer held, a message that was just sent is delivered and an upload ends", async () => {
    phone.notificationsAllowed = false;
    const key = await startWithFriend();
    await press(/Bea/);
    await type("Message", "See you");

    // A slow phone, on which the database stops to let the screen draw.
    const { monotonic, sleep: pause } = platform.clock;
    let spent = 0;
    const slow = jest
        .spyOn(platform.clock, "monotonic")
        .mockImplementation(() => monotonic() + (spent += 50));
    const left = new Promise((resolve) => {
        jest.spyOn(platform.clock, "sleep").mockImplementationOnce((delay) => {
            AppState.currentState = "background";
            resolve(delay);
            return pause(delay);
        });
    });
    await press("Send message");
    expect(await left).toBe(0);
    await leave({ grace: false });
    await eventually(async () =>
        expect(await others.ask("texts")).toContain("See you"),
    );
    slow.mockRestore();

    await comeBack();
    const upload = Promise.withResolvers();
    const isUploading = new Promise((resolve) => {
        realLink.gate = async ({ url }) => {
            if (!url.includes("/blobs")) return;
            resolve();
            await upload.promise;
        };
    });
    const bytes = new Uint8Array(1_500_000);
    await act(() => account().files.send(key, { bytes, name: "plan.pdf" }));
    await isUploading;
    await leave({ grace: false });
    upload.resolve();
    await eventually(async () =>
        expect(await others.ask("lastFileSize")).toBe(bytes.length),
    );
});

test("a pairing waits while the app is away, and ends when it is back", async () => {
    phone.notificationsAllowed = false;
    await startWithAccount();
    await press("Settings", "tab");
    await press(/^Paired devices/);
    await press("Pair new device");
    await screen.findByTestId("pairing-code");

    await leave({ grace: false });
    await others.ask("enterPairingCode", state().devices.pairing.code);
    await passTime(30_000);
    await comeBack();

    await press("Approve");
    await type("Passcode", PASSCODE);
    expect(await others.ask("finishPairing")).toBe(state().settings.chatKey);
    await screen.findByText("Device paired");
});

test.each(IS_ANDROID ? [true, false] : [true])(
    "the keys leave memory while the app is away (notifications: %s)",
    async (isAllowed) => {
        phone.notificationsAllowed = isAllowed;
        await startWithAccount();
        await eventually(() =>
            expect(!!os.service).toBe(IS_ANDROID && isAllowed),
        );
        await leave();
        await passTime(10_000);
        await comeBack();
        await passTime(30_000);
        await findHome();

        await leave();
        await endGrace();
        if (IS_ANDROID) {
            expect(state().session.status).toBe("unlocked");
            expect(await sleepUntilWakeup()).toBeLessThan(5 * MINUTE);
        }
        await expectStatus("locked");
        expect(runningStore().getState().settings.chatKey).toBe("");
    },
);

test("a delay of an hour outlasts a short absence, and still ends while the app is away", async () => {
    phone.notificationsAllowed = false;
    await startWithAccount();
    await act(() => account().settings.update({ autoLockMinutes: 60 }));
    await leave();
    await endGrace();
    let slept = 0;
    while (state().session.status === "unlocked")
        slept += await sleepUntilWakeup();
    expect(slept).toBeGreaterThanOrEqual(45 * MINUTE);
    expect(slept).toBeLessThanOrEqual(60 * MINUTE);
    await eventually(() =>
        expect([os.alarmAt, os.isTaskRegistered]).toEqual([null, false]),
    );
});

test("Settings says what this phone can do, and the switch ends all background work", async () => {
    await startWithAccount();
    await press("Settings", "tab");
    if (IS_ANDROID) {
        await screen.findByText(/stays connected to your server/);
        await press("Battery settings");
        expect(
            notifee.default.openBatteryOptimizationSettings,
        ).toHaveBeenCalled();
        await leave();
        os.isBatteryOptimised = false;
        await comeBack();
        await eventually(() =>
            expect(screen.queryByText("Battery settings")).toBeNull(),
        );
    } else {
        await screen.findByText(/iOS decides when.*silent until you open it/);
        await leave();
        os.isRefreshOn = false;
        await comeBack();
        await screen.findByText(/Background App Refresh is off/);
    }
    expect(IS_ANDROID ? os.service : os.isTaskRegistered).toBeTruthy();

    await press(/^Notifications/, "switch");
    await eventually(() =>
        expect(os).toMatchObject({
            alarmAt: null,
            isTaskRegistered: false,
            service: null,
            tasks: new Set(),
        }),
    );
    expect(screen.queryByText("When the app is closed")).toBeNull();
});

onAndroid(
    "swiped away, the app locks and still rings, and new screens get the same client",
    async () => {
        await startWithFriend();
        const store = runningStore();
        await leave();
        await screen.unmount();
        await expectStatus("locked");
        await others.ask("say", "Still there?");
        await expectRings(1);

        await tap(phone.notifications[0]);
        await startApp();
        await type("Passcode", PASSCODE);
        await screen.findByLabelText("Message");
        expect(runningStore()).toBe(store);
    },
);

onAndroid(
    "a copied phrase leaves the clipboard while the app is away, even if its process has ended",
    async () => {
        phone.notificationsAllowed = false;
        await startWithAccount();
        await copyPhrase();
        await leave();
        await endGrace();
        expect(phone.clipboard).not.toBe("");
        expect(await sleepUntilWakeup()).toBeLessThanOrEqual(30_000);
        expect(phone.clipboard).toBe("");

        await comeBack();
        await type("Passcode", PASSCODE);
        await press("Copy phrase");
        await eventually(() => expect(phone.clipboard).not.toBe(""));
        await endProcess();
        await startHeadlessProcess();
        await sleepUntilWakeup();
        expect(phone.clipboard).toBe("");
        await copyText("");
    },
);

// iOS runs no JavaScript in a process that has no scene.
onAndroid(
    "a process that the system starts rings once with no screen",
    async () => {
        await startWithFriend();
        await endProcess();
        await others.ask("say", "Good morning");
        const headlessStore = await startHeadlessProcess();

        // Android refuses the service here, so it checks at each alarm.
        await sleepUntilWakeup();
        expect(phone.notifications).toHaveLength(1);
        expect([os.service, headlessStore()]).toEqual([null, undefined]);
        await sleepUntilWakeup();
        expect(phone.notifications).toHaveLength(1);

        await broadcastBoot();
        expect(os.service).toMatchObject({ title: "Waiting for messages" });
        sleep(MINUTE);
        await passTime(5000);
        await others.ask("say", "Coffee?");
        await expectRings(2);
        phone.notificationsAllowed = false;
        await sleepUntilWakeup();
        expect([os.service, os.alarmAt, headlessStore()]).toEqual([
            null,
            null,
            undefined,
        ]);
    },
);

test("a tap on a notification that has outlived its process leads to the chat", async () => {
    await startWithFriend();
    await leave();
    await others.ask("say", "Good morning");
    await expectRings(1);
    await endProcess();

    const [notification] = phone.notifications;
    await tellAppState("active");
    // Android tells of the first tap only when asked, and iOS sends it as an event.
    if (IS_ANDROID)
        os.initialTap = { notification, pressAction: { id: "default" } };
    startBackgroundWork();
    if (!IS_ANDROID) await tap(notification);
    await startApp();
    await type("Passcode", PASSCODE);
    await screen.findByLabelText("Message");
    await screen.findByText("Good morning");
});
