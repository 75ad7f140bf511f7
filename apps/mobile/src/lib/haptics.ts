import * as Haptics from "expo-haptics";

const { Error: FAILED, Success: SUCCEEDED } = Haptics.NotificationFeedbackType;

/** Named by meaning, so that one event feels the same on every screen. */
export const haptics = {
    selected: (): void => void Haptics.selectionAsync(),
    committed: (): void =>
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    succeeded: (): void => void Haptics.notificationAsync(SUCCEEDED),
    refused: (): void => void Haptics.notificationAsync(FAILED),
};
