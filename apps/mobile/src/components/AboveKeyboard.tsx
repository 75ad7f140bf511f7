import { type ReactNode, useEffect, useState } from "react";
import {
    Keyboard,
    type KeyboardEvent,
    type StyleProp,
    View,
    type ViewStyle,
} from "react-native";

/** Where the keyboard starts, from the top of the screen. iOS can report 0 for one that is fading away. */
function useKeyboardTop(): number {
    const [top, setTop] = useState(() =>
        Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
    );
    useEffect(() => {
        function show(event: KeyboardEvent): void {
            setTop(event.endCoordinates.screenY);
        }
        const hide = (): void => setTop(undefined);
        // Only iOS announces a move. The later events also reach a view that was mounted in the middle of one.
        const listeners = [
            Keyboard.addListener("keyboardWillShow", (event) => {
                Keyboard.scheduleLayoutAnimation(event);
                show(event);
            }),
            Keyboard.addListener("keyboardDidShow", show),
            Keyboard.addListener("keyboardWillHide", hide),
            Keyboard.addListener("keyboardDidHide", hide),
        ];
        return () => listeners.forEach((listener) => listener.remove());
    }, []);
    return top === undefined || top === 0 ? Infinity : top;
}

interface Props {
    children: ReactNode;
    style: StyleProp<ViewStyle>;
}

/** Keeps its content clear of the keyboard. React Native's KeyboardAvoidingView misses one that is already up. */
export function AboveKeyboard({ children, style }: Props): ReactNode {
    const keyboardTop = useKeyboardTop();
    const [bottom, setBottom] = useState(0);
    return (
        <View
            onLayout={({ nativeEvent: { layout } }) =>
                setBottom(layout.y + layout.height)
            }
            style={[
                style,
                { paddingBottom: Math.max(bottom - keyboardTop, 0) },
            ]}
            testID="above-keyboard"
        >
            {children}
        </View>
    );
}
