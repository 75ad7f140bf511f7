import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { editKind, type Message } from "@ecmw/store/chats";

import { Icon, Text } from "../../../components";
import { formatTime } from "../../../lib/format";
import { fonts, space } from "../../../theme";
import {
    describeChange,
    STATE_COLORS,
    STATE_NAMES,
    useChanges,
    worstOf,
} from "../../messages/sendStates";
import { viewOf } from "../../messages/viewOf";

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
    const changes = useChanges(message);
    // "Delivered" would be said of the text on screen, which the others do not have yet.
    const isEditPending = changes.some(({ kind }) => kind === editKind.name);
    const showsState =
        own &&
        viewOf(message).hasContent &&
        !(isEditPending && state !== "queued" && state !== "failed");
    const facts = [
        edit && !isEditPending && "Edited",
        formatTime(sentAt),
        showsState && STATE_NAMES[state],
        ...changes.map(describeChange),
    ].filter(Boolean);
    const worst = worstOf([message, ...changes].map((each) => each.state));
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
                color={STATE_COLORS[worst]}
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
