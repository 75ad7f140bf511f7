import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
    GestureDetector,
    GestureHandlerRootView,
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    useTapGesture,
} from "react-native-gesture-handler";

const UNZOOMED = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 2.5;
const LARGEST_SCALE = 6;

function clamp(value: number, least: number, most: number): number {
    return Math.min(most, Math.max(least, value));
}

/** Pinch or double-tap to zoom, and drag to look around. */
export function Zoomable({ children }: { children: ReactNode }): ReactNode {
    const [frame, setFrame] = useState({ height: 0, width: 0 });
    const [{ scale, x, y }, setView] = useState(UNZOOMED);

    function move(growth: number, right: number, down: number): void {
        setView((view) => {
            const next = clamp(view.scale * growth, 1, LARGEST_SCALE);
            const within = (offset: number, side: number): number =>
                clamp(
                    (offset * next) / view.scale,
                    (side * (1 - next)) / 2,
                    (side * (next - 1)) / 2,
                );
            return {
                scale: next,
                x: within(view.x + right, frame.width),
                y: within(view.y + down, frame.height),
            };
        });
    }
    const gesture = useSimultaneousGestures(
        usePinchGesture({
            onUpdate: ({ scaleChange }) => move(scaleChange, 0, 0),
        }),
        usePanGesture({
            onUpdate: ({ changeX, changeY }) => move(1, changeX, changeY),
        }),
        useTapGesture({
            numberOfTaps: 2,
            onActivate: () => move(scale > 1 ? 0 : DOUBLE_TAP_SCALE, 0, 0),
        }),
    );

    return (
        // On Android a modal is outside the app's gesture root, so it needs its own.
        <GestureHandlerRootView style={styles.frame}>
            <GestureDetector gesture={gesture}>
                <View
                    collapsable={false}
                    onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
                    style={styles.frame}
                >
                    <View
                        style={[
                            styles.content,
                            {
                                transform: [
                                    { translateX: x },
                                    { translateY: y },
                                    { scale },
                                ],
                            },
                        ]}
                    >
                        {children}
                    </View>
                </View>
            </GestureDetector>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, overflow: "hidden" },
    content: { flex: 1, pointerEvents: "none" },
});
