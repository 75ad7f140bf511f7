// The keyboard, and the two components whose native side decides whether it opens.
import { createContext, use, useEffect, useState } from "react";

import { phone } from "./phone";

export const SCREEN_HEIGHT = 844;
export const KEYBOARD_HEIGHT = 336;

/** The system reports a change alone: a keyboard that is already up says nothing to a new view. */
export function moveKeyboard(isUp) {
    const { DeviceEventEmitter, Platform } = require("react-native");
    if (phone.isKeyboardUp === isUp) return;
    phone.isKeyboardUp = isUp;
    const height = isUp ? KEYBOARD_HEIGHT : 0;
    const endCoordinates = { height, screenY: SCREEN_HEIGHT - height };
    for (const tense of Platform.OS === "ios" ? ["Will", "Did"] : ["Did"])
        DeviceEventEmitter.emit(`keyboard${tense}${isUp ? "Show" : "Hide"}`, {
            endCoordinates,
        });
}

const IsWindowShown = createContext(true);

/** Android attaches a modal's content while its window cannot take the focus, and then reports it shown. */
export const modal = (Modal) =>
    function ShownModal(props) {
        const [isShown, setIsShown] = useState(false);
        useEffect(() => {
            if (isShown) props.onShow?.();
            else setIsShown(true);
            // eslint-disable-next-line react-hooks/exhaustive-deps -- once for each window
        }, [isShown]);
        return (
            <IsWindowShown value={isShown}>
                <Modal {...props} />
            </IsWindowShown>
        );
    };

/** `autoFocus` acts once, when the field is attached. */
export const textInput = (TextInput) =>
    Object.assign(function FocusingInput(props) {
        const [opensKeyboard] = useState(use(IsWindowShown) && props.autoFocus);
        useEffect(() => {
            if (opensKeyboard) moveKeyboard(true);
        }, [opensKeyboard]);
        return <TextInput {...props} />;
    }, TextInput);
