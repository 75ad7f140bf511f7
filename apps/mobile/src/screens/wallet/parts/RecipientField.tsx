import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Field, IconButton, QrScanner } from "../../../components";

interface Props {
    value: string;
    onChange: (text: string) => void;
    error: string | undefined;
    /** The contact who has proved this address. */
    name: string | undefined;
    locked: boolean;
}

/** Two lines high, so that a whole address is in view. */
export function RecipientField({
    value,
    onChange,
    error,
    name,
    locked,
}: Props): ReactNode {
    const [isScanning, setIsScanning] = useState(false);
    return (
        <>
            <Field
                error={error}
                hint={name && `Your contact ${name}`}
                label="Recipient"
                mono
                multiline
                onChangeText={onChange}
                placeholder="Address or payment request"
                readOnly={locked}
                style={styles.input}
                trailing={
                    !locked && (
                        <IconButton
                            icon="scan-outline"
                            label="Scan QR code"
                            onPress={() => setIsScanning(true)}
                        />
                    )
                }
                value={value}
            />
            <QrScanner
                onClose={() => setIsScanning(false)}
                onScan={onChange}
                subject="address"
                visible={isScanning}
            />
        </>
    );
}

const styles = StyleSheet.create({ input: { minHeight: 68 } });
