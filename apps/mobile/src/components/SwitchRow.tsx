import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { haptics } from "../lib/haptics";
import { colors } from "../theme";
import { Row, type RowProps } from "./Row";

interface Props extends Pick<
    RowProps,
    "disabled" | "icon" | "subtitle" | "title"
> {
    value: boolean;
    onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
    return (
        <Row
            aria-checked={value}

            onPress={() => {
                haptics.selected();
                onChange(!value);
            }}
            role="switch"
            trailing={
                <View style={[styles.track, value && styles.trackOn]}>
                    <View style={[styles.thumb, value && styles.thumbOn]} />
                </View>
            }
            {...row}
        />
    );
}

const styles = StyleSheet.create({
    track: {
        backgroundColor: colors.input,
        borderColor: colors.bracket,
        borderWidth: 1,
        padding: 3,
        width: 42,
    },
    trackOn: {
        alignItems: "flex-end",
        backgroundColor: colors.accent,
        borderColor: colors.accent,
    },
    thumb: { backgroundColor: colors.muted, height: 16, width: 16 },
    thumbOn: { backgroundColor: colors.onAccent },
});
