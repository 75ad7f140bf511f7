import type { ReactNode } from "react";

import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { TapShield } from "./TapShield";

interface Props {
    children: ReactNode;
    label: string;
    /** Android's back button, and Escape on the web. */
    onDismiss: () => void;
}

/** Draws over the whole app. */
export function TopLayer({ children, label, onDismiss }: Props): ReactNode {
    // iOS does not show a modal that opens while a sibling modal is open, such as a passcode prompt over a review.
    if (Platform.OS === "ios")
        return (
            <FullWindowOverlay>
                {children}
                <TapShield />
            </FullWindowOverlay>
        );
    return (
        <Modal
            aria-label={label}
            navigationBarTranslucent
            onRequestClose={onDismiss}
            statusBarTranslucent
            transparent
        >
            {children}
            <TapShield />
        </Modal>
    );
}
