import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { useAccount, withoutInvisibles } from "@ecmw/store";

import type { ScreenProps } from "../../navigation/types";

import {
    Button,
    Notice,
    Panel,
    QrCode,
    QrScanner,
    Screen,
    Text,
} from "../../components";
import { useChat } from "./hooks/useChat";

function ScanResult({
    number,
    scanned,
}: {
    number: string;
    scanned: string;
}): ReactNode {
    const digits = withoutInvisibles(scanned).replace(/[\s-]/g, "");
    if (digits === number.replaceAll(" ", ""))
        return (
            <Notice
                message="The numbers match. You have each other's real keys."
                tone="success"
            />
        );
    return (
        <Notice
            message={
                /^\d{60}$/.test(digits)
                    ? "The numbers differ. This chat is not with the person who showed you that code."
                    : "That is not a safety number, which has 60 digits."
            }
            tone="error"
        />
    );
}

export function SafetyNumberScreen({
    route,
}: ScreenProps<"SafetyNumber">): ReactNode {
    const { contacts } = useAccount();
    const { id, title } = useChat(route.params.chatKey);
    const number = useMemo(() => contacts.safetyNumber(id), [contacts, id]);
    const [isScanning, setIsScanning] = useState(false);
    const [scanned, setScanned] = useState<string>();
    return (
        <Screen
            banner={
                scanned !== undefined && (
                    <ScanResult number={number} scanned={scanned} />
                )
            }
            subtitle={title}
            title="Safety number"
        >
            <QrCode
                label="QR code of the safety number"
                size={168}
                value={number}
            />
            <Panel>
                <Text
                    centered
                    selectable
                    style={styles.digits}
                    testID="safety-number"
                    variant="mono"
                >
                    {number.replace(/((?:\d+ ){3}\d+) /g, "$1\n")}
                </Text>
            </Panel>
            <Text centered color="muted">
                Compare this with the number on their phone, in person or on a
                call. If it is the same, nobody swapped the chat key on its way
                to you.
            </Text>
            <Button
                icon="scan-outline"
                kind="secondary"
                label="Scan their code"
                onPress={() => setIsScanning(true)}
            />
            <QrScanner
                onClose={() => setIsScanning(false)}
                onScan={setScanned}
                subject="safety number"
                visible={isScanning}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({ digits: { fontSize: 17, lineHeight: 30 } });
