import type { NotificationAndroid } from "@notifee/react-native";

import { colors } from "../../theme/colors";

/** The icon comes from plugins/withNotifications.ts. A tap opens the app. */
export const ANDROID_LOOK: NotificationAndroid = {
    color: colors.accent,
    pressAction: { id: "default" },
    smallIcon: "ic_notification",
};
