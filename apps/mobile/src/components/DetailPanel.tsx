import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { type Color, colors, space } from "../theme";
import { Panel } from "./Panel";
import { Text } from "./Text";

export interface Detail {
    label: string;
    value: string;
    /** For keys, addresses and amounts. */
    mono?: boolean | undefined;
    color?: Color | undefined;
    /** A muted second line, such as the fiat value. */
    note?: string | undefined;
    testID?: string | undefined;
}

interface Props {
    /** A row that does not apply can be left in place as `false`. */
    rows: readonly (Detail | false | null | undefined)[];
    /** Shown above the rows. */
    children?: ReactNode;
}

/** A value longer than this goes under its label, where it has the whole width. */
const LONGEST_INLINE_VALUE = 22;

/** The bracketed panel of labelled rows that every review and preview uses. Values are never cut short. */
export function DetailPanel({ rows, children }: Props): ReactNode {
    return (
        <Panel>
            {children}
            {rows
                .filter((row) => !!row)
                .map((row, index) => {
                    const inline = row.value.length <= LONGEST_INLINE_VALUE;
                    const align = inline && styles.trailing;
                    return (
                        <View
                            key={index}
                            style={[
                                styles.row,
                                inline && styles.inline,
                                (index > 0 || !!children) && styles.ruled,
                            ]}
                        >
                            <Text variant="label">{row.label}</Text>
                            <View style={inline && styles.value}>
                                <Text
                                    color={row.color}
                                    selectable
                                    style={align}
                                    testID={row.testID}
                                    variant={row.mono ? "mono" : "body"}
                                >
                                    {row.value}
                                </Text>
                                {!!row.note && (
                                    <Text style={align} variant="caption">
                                        {row.note}
                                    </Text>
                                )}
                            </View>
                        </View>
                    );
                })}
        </Panel>
    );
}

const styles = StyleSheet.create({
    row: { gap: space.xs },
    inline: {
        alignItems: "baseline",
        columnGap: space.md,
        flexDirection: "row",
        flexWrap: "wrap",
    },
    ruled: {
        borderTopColor: colors.borderSubtle,
        borderTopWidth: 1,
        paddingTop: space.md,
    },
    value: { flexGrow: 1, flexShrink: 1 },
    trailing: { textAlign: "right" },
});
