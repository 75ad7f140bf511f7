import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";

import { colors } from "../theme";

const CELL = 24;

export function GraphPaper(): ReactNode {
    // On the web, a shared id would point at the pattern of a hidden screen.
    const id = useId().replace(/\W/g, "");
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg height="100%" width="100%">
                <Defs>
                    <Pattern
                        height={CELL}
                        id={id}
                        patternUnits="userSpaceOnUse"
                        width={CELL}
                    >
                        <Path
                            d={`M${CELL} 0.5H0.5V${CELL}`}
                            fill="none"
                            stroke={colors.grid}
                        />
                    </Pattern>
                </Defs>
                <Rect fill={`url(#${id})`} height="100%" width="100%" />
            </Svg>
        </View>
    );
}
