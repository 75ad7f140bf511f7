import type { ReactNode } from "react";

import { StyleSheet } from "react-native";

import { MAX_BODY_CHARACTERS } from "@ecmw/store/chats";

import { Text } from "../../../components";

const SHOWS_FROM = 0.9 * MAX_BODY_CHARACTERS;

const grouped = (count: number): string => count.toLocaleString("en-US");

export function LengthCounter({ length }: { length: number }): ReactNode {
    if (length < SHOWS_FROM) return null;
    const excess = length - MAX_BODY_CHARACTERS;
    return (
        <Text
            color={excess > 0 ? "danger" : "muted"}
            role={excess > 0 ? "alert" : undefined}
            style={styles.counter}
            variant="caption"
        >
            {excess > 0 && `Too long by ${grouped(excess)} · `}
            {grouped(length)} / {grouped(MAX_BODY_CHARACTERS)}
        </Text>
    );
}

const styles = StyleSheet.create({ counter: { textAlign: "right" } });
