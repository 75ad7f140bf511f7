import type { ReactNode } from "react";

import { useAppSelector } from "@ecmw/store";

import { Notice, Row } from "../../components";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import {
    describeLastBackup,
    describeOutcome,
    describeProgress,
} from "./wording";

export function BackupSettingsRow(): ReactNode {
    const navigation = useAppNavigation();
    const { lastMadeAt, outcome, progress } = useAppSelector(
        (state) => state.devices.backup,
    );
    return (
        <>
            <Row
                icon="archive-outline"
                onPress={() => navigation.navigate("Backup")}
                subtitle={
                    progress
                        ? describeProgress(progress)
                        : `Last backup: ${describeLastBackup(lastMadeAt)}`
                }
                title="Backup"
            />
            {outcome?.type === "unfinished" && (
                <Notice {...describeOutcome(outcome)} />
            )}
        </>
    );
}
