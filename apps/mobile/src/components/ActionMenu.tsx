import type { ReactNode } from "react";

import type { IconName } from "./Icon";

import { Row } from "./Row";
import { Section } from "./Section";
import { Sheet } from "./Sheet";

export interface MenuAction {
    label: string;
    icon: IconName;
    danger?: boolean | undefined;
    /** Keeps the menu open, for an action that asks for confirmation. */
    staysOpen?: boolean | undefined;
    onPress: () => void;
}

interface Props {
    visible: boolean;
    title: string;
    /** An action that does not apply can be left in place as `false`. */
    actions: readonly (false | MenuAction | null | undefined)[];
    /** Also called just before the chosen action. */
    onClose: () => void;
    /** Shown above the actions. */
    children?: ReactNode;
}

export function ActionMenu({ actions, children, ...sheet }: Props): ReactNode {
    return (
        <Sheet {...sheet}>
            {children}
            <Section>
                {actions
                    .filter((action) => !!action)
                    .map(({ label, onPress, staysOpen, ...look }) => (
                        <Row
                            key={label}
                            onPress={() => {
                                if (!staysOpen) sheet.onClose();
                                onPress();
                            }}
                            title={label}
                            trailing={null}
                            {...look}
                        />
                    ))}
            </Section>
        </Sheet>
    );
}
