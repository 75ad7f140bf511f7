import type { ReactNode } from "react";

import { View } from "react-native";

import { useAppSelector } from "@ecmw/store";

import type { ScreenProps } from "../../navigation/types";

import { Panel, Screen, Section, Text } from "../../components";
import { describeCell } from "./cells";
import { titleOf } from "./wording";

interface ColumnProps {
    name: string;
    value?: string;
    why: string | undefined;
}

function Column({ name, value, why }: ColumnProps): ReactNode {
    return (
        <View>
            <Text variant="strong">{titleOf(name)}</Text>
            {!!why && <Text variant="caption">{why}</Text>}
            {value !== undefined && (
                <Text
                    color="secondary"
                    selectable
                    testID={`stored-${name}`}
                    variant="mono"
                >
                    {value}
                </Text>
            )}
        </View>
    );
}

export function ServerTableScreen({
    route,
}: ScreenProps<"ServerTable">): ReactNode {
    const table = useAppSelector((state) =>
        state.privacy.tables?.find(({ name }) => name === route.params.name),
    );
    if (!table) return null;
    const { columns, count, rows } = table;
    return (
        <Screen title={titleOf(table.name)}>
            <Section title="What a record is">
                <Text>{table.holds}</Text>
            </Section>
            <Section title="When it is deleted">
                <Text>{table.deleted}</Text>
            </Section>
            {rows.map((cells, row) => (
                <Section key={row} title={`Record ${row + 1} of ${count}`}>
                    <Panel>
                        {columns.map(({ name, reading, why }, index) => (
                            <Column
                                key={name}
                                name={name}
                                value={describeCell(
                                    cells[index] ?? null,
                                    reading,
                                )}
                                why={row === 0 ? why : undefined}
                            />
                        ))}
                    </Panel>
                </Section>
            ))}
            {count > rows.length && (
                <Text color="muted">
                    Only the first {rows.length} are shown.
                </Text>
            )}
            {count === 0 && (
                <Section title="What a record holds">
                    <Text>
                        {table.tiedTo === "nobody"
                            ? "None can be shown as yours, because none names an account."
                            : "The server holds none of yours at the moment."}
                    </Text>
                    <Panel>
                        {columns.map(({ name, why }) => (
                            <Column key={name} name={name} why={why} />
                        ))}
                    </Panel>
                </Section>
            )}
        </Screen>
    );
}
