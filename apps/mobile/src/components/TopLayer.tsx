import { type ReactNode, useEffect, useState } from "react";
import { Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { onSystemScreen } from "../lib/systemScreen";
import { TapShield } from "./TapShield";

interface Props {
    children: ReactNode;
    label: string;
    /** Android's back button, and Escape on the web. */
    onDismiss: () => void;
}

/** iOS does not show a modal that opens while a sibling modal is open, such as a passcode prompt over a review. */
function OverlayLayer({ children }: Props): ReactNode {
    // The overlay stays in front of everything, so it would cover a picker that it opened.
    const [isAside, setIsAside] = useState(false);
    useEffect(() => onSystemScreen(setIsAside), []);
    return (
        <FullWindowOverlay
            unstable_accessibilityContainerViewIsModal={!isAside}
        >
            <View style={[StyleSheet.absoluteFill, isAside && styles.aside]}>
                {children}
                <TapShield />
            </View>
        </FullWindowOverlay>
    );
}

function ModalLayer({ children, label, onDismiss }: Props): ReactNode {
    // Android opens no keyboard for a field that takes the focus before its window is shown.
    const [isShown, setIsShown] = useState(Platform.OS !== "android");
    return (
        <Modal
            aria-label={label}
            navigationBarTranslucent
            onRequestClose={onDismiss}
            onShow={() => setIsShown(true)}
            statusBarTranslucent
            transparent
        >
            {isShown && children}
            <TapShield />
        </Modal>
    );
}

/** Draws over the whole app. */
export const TopLayer = Platform.OS === "ios" ? OverlayLayer : ModalLayer;

const styles = StyleSheet.create({ aside: { display: "none" } });
