// Moves the app between front, background and sleep, and holds its timers as JavaTimerManager.kt and iOS do.
import { act } from "@testing-library/react-native";
import * as realTimers from "node:timers";
import { AppRegistry, AppState, Platform } from "react-native";

import { isInFront, notifee, os, runTask } from "./backgroundModules";
import { phone } from "./phone";

export const IS_ANDROID = Platform.OS === "android";
const IOS_GRACE_MS = 30_000;
const IOS_TASK_INTERVAL_MS = 15 * 60_000;

const realNow = Date.now;
const realUptime = performance.now.bind(performance);
const skipped = { date: 0, uptime: 0 };
const timers = new Set();

const timersRun = () => isInFront() || os.tasks.size > 0;
const isRunning = (name) => [...os.tasks].some((task) => task.name === name);

function arm(timer) {
    realTimers.clearTimeout(timer.handle);
    const left = Math.max(0, timer.dueAt - performance.now());
    timer.handle = realTimers.setTimeout(() => {
        if (!timersRun()) return;
        if (timer.every === undefined) timers.delete(timer);
        else
            arm(
                Object.assign(timer, {
                    dueAt: performance.now() + timer.every,
                }),
            );
        timer.run();
    }, left);
}

function setTimer(run, delayMs = 0, every = undefined) {
    const timer = { dueAt: performance.now() + delayMs, every, run };
    timers.add(timer);
    arm(timer);
    return timer;
}

function clearTimer(timer) {
    realTimers.clearTimeout(timer?.handle ?? timer);
    timers.delete(timer);
}

/** Fires what became due while it was held. */
function releaseTimers() {
    for (const timer of timers) arm(timer);
}

export function dropTimers() {
    for (const timer of timers) clearTimer(timer);
}

/** Call it once, before the app sets any timer. */
export function takeOverTimers() {
    Date.now = () => realNow() + skipped.date;
    performance.now = () => realUptime() + skipped.uptime;
    Object.assign(globalThis, {
        clearInterval: clearTimer,
        clearTimeout: clearTimer,
        setInterval: (run, delayMs) => setTimer(run, delayMs, delayMs),
        setTimeout: (run, delayMs) => setTimer(run, delayMs),
    });
    AppRegistry.registerHeadlessTask = (name, provide) => {
        os.handlers[name] = provide();
    };
}

/** Like `waitFor`, which cannot be used while timers are held. */
export async function eventually(check) {
    const giveUpAt = realNow() + 20_000;
    for (;;) {
        await new Promise((done) => realTimers.setTimeout(done, 10));
        try {
            return await check();
        } catch (error) {
            if (realNow() > giveUpAt) throw error;
        }
    }
}

export function tellAppState(state) {
    AppState.currentState = state;
    releaseTimers();
    return act(() => {
        for (const listener of [...phone.appStateListeners]) listener(state);
    });
}

/** The system may refuse the moment of grace that modules/wakeups asks for. Then only a service keeps timers running. */
export async function leave({ grace = true } = {}) {
    if (grace && !IS_ANDROID) os.tasks.add({ name: "grace" });
    await tellAppState("background");
    if (grace && IS_ANDROID) void runTask("grace", os.handlers.wakeup);
    releaseTimers();
}

function suspend() {
    for (const task of os.tasks)
        if (task.name === "grace") os.tasks.delete(task);
}

export async function comeBack() {
    if (!IS_ANDROID) suspend();
    await tellAppState("active");
}

/** The phone is awake for this long. */
export async function passTime(milliseconds) {
    skipped.date += milliseconds;
    skipped.uptime += milliseconds;
    releaseTimers();
    await eventually(() => {
        const isDue = ({ dueAt }) => dueAt < performance.now() - 500;
        expect(timersRun() && [...timers].some(isDue)).toBe(false);
    });
}

/** Lets the moment of grace run out. */
export async function endGrace() {
    await passTime(IOS_GRACE_MS);
    if (IS_ANDROID)
        await eventually(() => expect(isRunning("grace")).toBe(false));
    else suspend();
}

/** The processor sleeps: the date moves, and timers come no nearer. */
export function sleep(milliseconds) {
    skipped.date += milliseconds;
}

async function runWakeupTask() {
    void runTask("wakeup", os.handlers.wakeup);
    releaseTimers();
    await eventually(() => expect(isRunning("wakeup")).toBe(false));
}

/** Sleeps until the wake-up that the app has asked for, and runs it to its end. Returns how long that took. */
export async function sleepUntilWakeup() {
    expect(IS_ANDROID ? os.alarmAt !== null : os.isTaskRegistered).toBe(true);
    const delay = IS_ANDROID ? os.alarmAt - Date.now() : IOS_TASK_INTERVAL_MS;
    sleep(Math.max(0, delay));
    os.alarmAt = null;
    await runWakeupTask();
    return delay;
}

/** Android's broadcast at boot or after an update, which lets the app start its service. */
export async function broadcastBoot() {
    os.isExempt = true;
    await runWakeupTask();
    os.isExempt = false;
}

export async function tap(notification) {
    os.tray.delete(notification.id);
    const event = {
        detail: { notification, pressAction: { id: "default" } },
        type: notifee.EventType.PRESS,
    };
    const { backgroundEvent, foregroundEvent } = os.handlers;
    await act(() => (isInFront() ? foregroundEvent : backgroundEvent)(event));
    await comeBack();
}
