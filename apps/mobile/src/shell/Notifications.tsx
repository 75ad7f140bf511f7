import { useEffect, useSyncExternalStore } from "react";
import { shallowEqual } from "react-redux";

import { useAccount, useAppSelector } from "@ecmw/store";
import { selectUnreadIds } from "@ecmw/store/chats";

import { clearNotifications } from "../lib/platform/notifier";
import { tappedTarget } from "../lib/tappedTarget";
import { useForeground } from "../lib/useForeground";
import { useAppNavigation } from "../navigation/useAppNavigation";

/** Opens the conversation of a tapped notification, and clears those that have nothing unread behind them. */
export function Notifications(): null {
    const { conversationOf } = useAccount().notifications;
    const navigation = useAppNavigation();
    const isInFront = useForeground();
    const unreadIds = useAppSelector(selectUnreadIds, shallowEqual);
    const tapped = useSyncExternalStore(
        tappedTarget.subscribe,
        tappedTarget.get,
    );

    useEffect(() => {
        if (tapped === undefined) return;
        tappedTarget.set(undefined);
        const conversationId = conversationOf(tapped);
        if (conversationId)
            navigation.navigate("Conversation", { conversationId });
    }, [conversationOf, navigation, tapped]);

    useEffect(() => {
        let isCurrent = true;
        clearNotifications((target) => {
            if (!isCurrent) return false;
            if (target === undefined) return isInFront;
            return !unreadIds.includes(conversationOf(target) ?? "");
        }).catch(console.error);
        return () => void (isCurrent = false);
    }, [conversationOf, isInFront, unreadIds]);

    return null;
}
