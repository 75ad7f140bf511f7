import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import type { Message } from "@ecmw/store/chats";

import { Icon, Text } from "../../../components";
import { formatTime } from "../../../lib/format";
import { fonts, space } from "../../../theme";
import { viewOf } from "../../messages/viewOf";

const STATES: Record<Message["state"], string> = {
    queued: "Queued",
    sent: "Sent",
    delivered: "Delivered",
    failed: "Failed",
};
const STATE_COLORS = {
    queued: "pending",
    sent: "muted",
    delivered: "muted",
    failed: "danger",
} as const;
const OPENS_MENU = [{ name: "activate", label: "Message actions" }];

interface Props {
    message: Message;
    own: boolean;
    author: string;
    onMenu: () => void;
}

/** The time and delivery state. A screen reader also hears the author here, and opens the menu from it. */
export function MessageMeta({
    message,
    own,
    author,
    onMenu,
}: Props): ReactNode {
    const { edit, expiresAt, sentAt, state } = message;
    const facts = [
        edit && "Edited",
        formatTime(sentAt),
        own && viewOf(message).hasContent && STATES[state],
    ].filter(Boolean);
    return (
        <View
            accessibilityActions={OPENS_MENU}
            accessibilityHint="Opens the message's actions"
            accessible
            aria-label={[
                `From ${author}`,
                ...facts,
                expiresAt && "Disappearing",
            ]
                .filter(Boolean)
                .join(", ")}
            onAccessibilityAction={onMenu}
            role="group"
            style={styles.stamp}
        >
            {expiresAt !== undefined && (
                <Icon color="muted" name="timer-outline" size={12} />
            )}
            <Text
                color={STATE_COLORS[state]}
                style={styles.facts}
                variant="micro"
            >
                {facts.join(" · ")}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    stamp: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.xs,
        marginLeft: "auto",
        maxWidth: "100%",
        paddingVertical: 1,
    },
    facts: { flexShrink: 1, fontFamily: fonts.body },
});
