import { CameraView, useCameraPermissions } from "expo-camera";
import {
    type ReactNode,
    useEffect,
    useEffectEvent,
    useRef,
    useState,
} from "react";
import { StyleSheet, View } from "react-native";

import { haptics } from "../lib/haptics";
import { readQrCode } from "../lib/readQrCode";
import { colors, space } from "../theme";
import { Brackets } from "./Brackets";
import { Button } from "./Button";
import { Field } from "./Field";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";
import { LoadingState } from "./States";
import { Text } from "./Text";

interface Props {
    visible: boolean;
    /** What the code holds, in lower case: "chat key". */
    subject: string;
    /** Called with the scanned or pasted text, unchecked, after `onClose`. */
    onScan: (text: string) => void;
    onClose: () => void;
}

type ScanSourceProps = Pick<Props, "onScan" | "subject">;

const PAUSE_BETWEEN_STILLS_MS = 150;
/** A camera that has just started can fail its first few stills. */
const FAILED_STILLS_ALLOWED = 10;

/** A sheet that scans one QR code, or takes pasted text when there is no camera to use. */
export function QrScanner({
    visible,
    subject,
    onScan,
    onClose,
}: Props): ReactNode {
    return (
        <Sheet onClose={onClose} title="Scan QR code" visible={visible}>
            <ScanSource
                onScan={(text) => {
                    onClose();
                    onScan(text);
                }}
                subject={subject}
            />
        </Sheet>
    );
}

function ScanSource(props: ScanSourceProps): ReactNode {
    const [permission] = useCameraPermissions({ get: false, request: true });
    const [failed, setFailed] = useState(false);
    if (!permission) return <LoadingState label="Waiting for the camera" />;
    if (!permission.granted || failed) return <PasteField {...props} />;
    return <Viewfinder onFail={() => setFailed(true)} {...props} />;
}

function Viewfinder({
    subject,
    onScan,
    onFail,
}: ScanSourceProps & { onFail: () => void }): ReactNode {
    const camera = useRef<CameraView>(null);
    const [ready, setReady] = useState(false);
    const found = useEffectEvent((text: string) => {
        haptics.succeeded();
        onScan(text);
    });
    const giveUp = useEffectEvent(onFail);

    useEffect(() => {
        if (!ready) return;
        let failures = 0;
        let timer = setTimeout(() => void scanFrame());
        async function scanFrame(): Promise<void> {
            const view = camera.current;
            if (!view) return;
            const text = await readQrCode(view).catch(() => {
                failures += 1;
                return undefined;
            });
            if (camera.current !== view) return;
            if (text) found(text);
            else if (failures > FAILED_STILLS_ALLOWED) giveUp();
            else
                timer = setTimeout(
                    () => void scanFrame(),
                    PAUSE_BETWEEN_STILLS_MS,
                );
        }
        return () => clearTimeout(timer);
    }, [ready]);

    return (
        <>
            <View style={styles.viewfinder}>
                <CameraView
                    animateShutter={false}
                    onCameraReady={() => setReady(true)}
                    onMountError={onFail}
                    ref={camera}
                    style={styles.camera}
                />
                <Brackets color="accent" outset={-space.xl} size={28} />
            </View>
            <Text centered color="muted">
                Hold the {subject} steady inside the brackets.
            </Text>
        </>
    );
}

function PasteField({ subject, onScan }: ScanSourceProps): ReactNode {
    const [text, setText] = useState("");
    return (
        <>
            <Notice message="The camera is off or not allowed. Paste the code's text instead." />
            <Field
                label={`Paste the ${subject}`}
                mono
                multiline
                onChangeText={setText}
                value={text}
            />
            <Button
                disabled={!text.trim()}
                label="Continue"
                onPress={() => onScan(text.trim())}
            />
        </>
    );
}

const styles = StyleSheet.create({
    viewfinder: {
        aspectRatio: 1,
        backgroundColor: colors.surface,
        overflow: "hidden",
    },
    camera: { flex: 1 },
});
