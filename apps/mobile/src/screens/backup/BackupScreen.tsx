import { format } from "date-fns/format";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { useAccount, useAppSelector } from "@ecmw/store";

import {
    Button,
    DetailPanel,
    LoadingState,
    Notice,
    PasscodePrompt,
    Screen,
} from "../../components";
import { createLargeFile, openLargeFile } from "../../lib/largeFiles";
import { pickDocument } from "../../lib/pickDocument";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { BulletList } from "../privacy/BulletList";
import {
    describeLastBackup,
    describeOutcome,
    describeProgress,
} from "./wording";

const HOLDS = [
    "Your chats and channels, with the photos and files that this device has.",
    "It is encrypted, and you keep it. The server never gets it.",
];
const LIMITS = [
    "Your recovery phrase alone opens it. Anyone with the file and the phrase can read your chats.",
    "It does not hold the phrase, or any disappearing message.",
];
const NEXT_STEP = Platform.select({
    default: "Then choose where to save it.",
    web: "Your browser then downloads the file.",
});

function fileName(): string {
    return `Messenger backup ${format(Date.now(), "yyyy-MM-dd HHmm")}.ecmw`;
}

export function BackupScreen(): ReactNode {
    const { backups } = useAccount();
    const { lastMadeAt, outcome, progress } = useAppSelector(
        (state) => state.devices.backup,
    );
    const [isAsking, setIsAsking] = useState(false);
    const dismiss = useAsyncCallback(() => backups.dismiss());
    const importFile = useAsyncCallback(async () => {
        const picked = await pickDocument();
        if (picked) backups.import(openLargeFile(picked));
    });

    if (progress) {
        return (
            <Screen
                footer={
                    <Button
                        kind="secondary"
                        label="Cancel"
                        onPress={() => backups.cancel()}
                    />
                }
                title="Backup"
            >
                <LoadingState
                    label={describeProgress(progress)}
                    progress={progress.fraction}
                />
                <Notice message="Keep the app open and unlocked until this is done." />
            </Screen>
        );
    }
    return (
        <Screen
            footer={
                <>
                    <Button
                        label="Save backup"
                        onPress={() => setIsAsking(true)}
                    />
                    <Button
                        kind="secondary"
                        label="Import backup"
                        onPress={() => importFile.run()}
                    />
                </>
            }
            title="Backup"
        >
            <Notice message={importFile.error ?? dismiss.error} tone="error" />
            {outcome && (
                <Notice
                    {...describeOutcome(outcome)}
                    action={{ label: "Dismiss", onPress: dismiss.run }}
                />
            )}
            <DetailPanel
                rows={[
                    {
                        label: "Last backup",
                        testID: "last-backup",
                        value: describeLastBackup(lastMadeAt),
                    },
                ]}
            />
            <BulletList kind="assured" points={HOLDS} title="One file" />
            <BulletList kind="limit" points={LIMITS} title="Good to know" />
            <PasscodePrompt
                message={`A backup holds all your chats, so it takes your passcode. ${NEXT_STEP}`}
                onClose={() => setIsAsking(false)}
                onSubmit={(passcode) =>
                    backups.save(passcode, () => createLargeFile(fileName()))
                }
                visible={isAsking}
            />
        </Screen>
    );
}
