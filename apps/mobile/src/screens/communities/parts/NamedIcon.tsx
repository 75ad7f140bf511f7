import type { ReactNode } from "react";

import { View } from "react-native";

import type { Color } from "../../../theme";

import { Icon, type IconName } from "../../../components";

interface Props {
    icon: IconName;
    label: string;
    color?: Color | undefined;
}

/** An icon that carries meaning, and so has a label for screen readers. */
export function NamedIcon({ icon, label, color = "muted" }: Props): ReactNode {
    return (
        <View accessible aria-label={label} role="img">
            <Icon color={color} name={icon} size={16} />
        </View>
    );
}
