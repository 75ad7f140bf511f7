import {
    createContext,
    type ReactNode,
    useEffect,
    useEffectEvent,
    useRef,
} from "react";
import { AppState, StyleSheet, View } from "react-native";

import { setDeadline } from "../../lib/background/deadlines";
import { onSystemScreen } from "../../lib/systemScreen";
import { useForeground } from "../../lib/useForeground";

const CHECK_EVERY_MS = 1000;
/** How long a picker counts as use. It has an end, since the phone may be left with one open. */
const PICKER_MINUTES = 5;

/** For a part of the screen whose touches do not bubble. Never call it on the word of a site. */
export const RecordActivity = createContext((): void => undefined);

interface Props {
    minutes: number;
    onIdle: () => Promise<void>;
    children: ReactNode;
}

function now(): { wall: number; monotonic: number } {
    return { wall: Date.now(), monotonic: performance.now() };
}

/** Calls `onIdle` once nothing has been touched or typed for `minutes`, whether the app was in front or not. */
export function AutoLock({ minutes, onIdle, children }: Props): ReactNode {
    const lastActivity = useRef(now());
    const extraMinutes = useRef(0);

    // The monotonic clock stops while a phone sleeps, and the wall clock can be set back, so either one counts.
    function timeLeft(): number {
        const { wall, monotonic } = now();
        const idleFor = Math.max(
            Math.abs(wall - lastActivity.current.wall),
            monotonic - lastActivity.current.monotonic,
        );
        return (Math.max(minutes, 1) + extraMinutes.current) * 60_000 - idleFor;
    }
    const isIdle = (): boolean => timeLeft() <= 0;

    const check = useEffectEvent(() => {
        if (isIdle()) void onIdle();
    });

    useEffect(() => {
        const timer = setInterval(() => check(), CHECK_EVERY_MS);
        // The interval may have been held in the background.
        const listener = AppState.addEventListener("change", () => check());
        return () => {
            clearInterval(timer);
            listener.remove();
        };
    }, []);

    const isInFront = useForeground();
    const lockOnTime = useEffectEvent(() => setDeadline(timeLeft(), onIdle));
    useEffect(
        () => (isInFront ? undefined : lockOnTime()),
        [isInFront, minutes],
    );

    function recordActivity(): void {
        if (isIdle()) return;
        lastActivity.current = now();
        extraMinutes.current = 0;
    }

    const allowPicker = useEffectEvent((isOpen: boolean) => {
        recordActivity();
        if (isOpen && !isIdle()) extraMinutes.current = PICKER_MINUTES;
    });
    useEffect(() => onSystemScreen((isOpen) => allowPicker(isOpen)), []);

    // All of these bubble: touches (also in a WebView) and text changes on a phone, pointers and keys on the web.
    const listeners = {
        onChange: recordActivity,
        onKeyUp: recordActivity,
        onPointerDown: recordActivity,
        onTouchStart: recordActivity,
        onWheel: recordActivity,
    };
    return (
        <View style={styles.fill} testID="auto-lock" {...listeners}>
            <RecordActivity value={recordActivity}>{children}</RecordActivity>
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
