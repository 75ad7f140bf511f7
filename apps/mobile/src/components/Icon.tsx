import type { ReactNode } from "react";

import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { type Color, colors } from "../theme";

/** Shapes that Ionicons lacks, on a 24-unit grid. */
const CUSTOM_ICONS = {
    crown: "M2 7l5.5 4.5L12 4l4.5 7.5L22 7l-2 10H4zM4 18.5h16V21H4z",
    ethereum: "M12 1l7 11.2-7 4.1-7-4.1zM5 13.7l7 4.1 7-4.1L12 23z",
    hash: "M9 3h2L8 21H6zM16 3h2l-3 18h-2zM4 8h17v2H4zM3 14h17v2H3z",
};

export type IconName =
    keyof typeof CUSTOM_ICONS | keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

interface Props {
    name: IconName;
    size?: number | undefined;
    color?: Color | undefined;
}

function isCustom(name: IconName): name is keyof typeof CUSTOM_ICONS {
    return name in CUSTOM_ICONS;
}

/** Decoration only: the control around it carries the name. */
export function Icon({
    name,
    size = 20,
    color = "secondary",
}: Props): ReactNode {
    return (
        <View aria-hidden>
            {isCustom(name) ? (
                <Svg height={size} viewBox="0 0 24 24" width={size}>
                    <Path d={CUSTOM_ICONS[name]} fill={colors[color]} />
                </Svg>
            ) : (
                <Ionicons color={colors[color]} name={name} size={size} />
            )}
        </View>
    );
}
