import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { colors, space } from "../theme";
import { Brackets } from "./Brackets";

interface Props {
    value: string;
    /** The accessible name, such as "QR code of your address". */
    label: string;
    size?: number | undefined;
}

export function QrCode({ value, label, size = 208 }: Props): ReactNode {
    return (
        <View accessible aria-label={label} role="img" style={styles.paper}>
            <Brackets color="accent" outset={space.sm} size={18} />
            <QRCode
                backgroundColor={colors.qrPaper}
                color={colors.qrInk}
                ecl="L"
                size={size}
                value={value}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    paper: {
        alignSelf: "center",
        backgroundColor: colors.qrPaper,
        margin: space.sm,
        padding: space.lg,
    },
});
