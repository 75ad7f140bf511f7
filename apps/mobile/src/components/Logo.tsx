import type { ReactNode } from "react";

import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "../theme";

interface Props {
    size?: number;
}

/** A speech bubble with a keyhole, between corner brackets. assets/icon.svg is the same drawing. */
export function Logo({ size = 64 }: Props): ReactNode {
    return (
        <View aria-hidden>
            <Svg height={size} viewBox="0 0 64 64" width={size}>
                <Path
                    d="M1 13V1h12M51 1h12v12M63 51v12H51M13 63H1V51"
                    fill="none"
                    stroke={colors.text}
                    strokeWidth={2}
                />
                <Path
                    d="M13 13h38v32H24l-11 9zM29.5 30.3L28 38h8l-1.5-7.7a5.5 5.5 0 1 0-5 0z"
                    fill={colors.accent}
                    fillRule="evenodd"
                />
            </Svg>
        </View>
    );
}
