import type { ReactNode } from "react";

import { haptics } from "../lib/haptics";
import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";
import { Section } from "./Section";
import { Sheet } from "./Sheet";

interface Choice<Value> extends Pick<
    RowProps,
    "leading" | "subtitle" | "title"
> {
    value: Value;
}

interface Props<Value> {
    visible: boolean;
    title: string;
    choices: readonly Choice<Value>[];
    selected: undefined | Value;
    onSelect: (value: Value) => void;
    /** Also called just before `onSelect`. */
    onClose: () => void;
}

export function ChoiceSheet<Value extends number | string>({
    choices,
    selected,
    onSelect,
    ...sheet
}: Props<Value>): ReactNode {
    return (
        <Sheet {...sheet}>
            <Section>
                {choices.map(({ value, ...row }) => (
                    <Row
                        aria-checked={value === selected}
                        highlighted={value === selected}
                        key={value}
                        onPress={() => {
                            haptics.selected();
                            sheet.onClose();
                            onSelect(value);
                        }}
                        role="radio"
                        trailing={
                            value === selected && (
                                <Icon color="danger" name="checkmark" />
                            )
                        }
                        {...row}
                    />
                ))}
            </Section>
        </Sheet>
    );
}
