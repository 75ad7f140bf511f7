import type { ReactNode } from "react";

import type { DeletionProgress } from "@ecmw/store/privacy";

import { useAppSelector, useClient } from "@ecmw/store";

import type { EntryProps } from "../../navigation/entryTypes";

import {
    DetailPanel,
    LoadingState,
    Notice,
    PasscodeEntry,
    Screen,
} from "../../components";
import { StepHeading } from "../onboarding/StepHeading";
import { ExportOrErase } from "./ExportOrErase";

function stepsOf({ isAccountDeleted, joined, owned }: DeletionProgress): {
    isDone: boolean;
    label: string;
    value: string;
}[] {
    const tallies = [
        {
            ...owned,
            label: "Own communities",
            verb: "Deleted",
        },
        {
            ...joined,
            label: "Other communities",
            verb: "Name erased in",
        },
    ];
    return [
        ...tallies
            .filter(({ total }) => total > 0)
            .map(({ done, label, total, verb }) => ({
                isDone: done === total,
                label,
                value: `${verb} ${done} of ${total}`,
            })),
        {
            isDone: isAccountDeleted,
            label: "Account",
            value: isAccountDeleted ? "Deleted" : "Not confirmed yet",
        },
        { isDone: false, label: "This device", value: "Erased last" },
    ];
}

/** What erasing the device now may leave on the server. */
function describeLeftovers(progress: DeletionProgress | null): string {
    const isOpen = (kind: "joined" | "owned"): boolean =>
        !progress || progress[kind].done < progress[kind].total;
    const isAccountLeft = !progress?.isAccountDeleted;
    const left = [
        isAccountLeft && "your account",
        isOpen("owned") && "the communities and groups that you own",
        isOpen("joined") && "your name and chat key in other communities",
    ].filter(Boolean);
    const stays = `The deletion stops here, and the server may keep ${left.join(", and ")}.`;
    return isAccountLeft
        ? `${stays} Your other devices stay signed in. To finish later, restore from the phrase and delete again.`
        : stays;
}

/** Shown from the passcode that confirms the deletion until this device is erased, also after a restart. */
export function DeletingScreen({ navigation }: EntryProps<"Start">): ReactNode {
    const client = useClient();
    const progress = useAppSelector(({ session }) => session.deletion);
    return (
        <Screen
            footer={
                <ExportOrErase
                    isSecondary
                    onExport={() => {
                        client.keepSeedAfterDeletion();
                        navigation.navigate("ExportPhrase");
                    }}
                >
                    <Notice
                        message={describeLeftovers(progress)}
                        tone="warning"
                    />
                </ExportOrErase>
            }
            grid
        >
            <StepHeading title="Deleting your account">
                {progress
                    ? "It goes on by itself while the app is open, and then erases this device. The recovery phrase goes too, unless you export it first."
                    : "The app was closed before it had finished. Enter your passcode to finish. This device is then erased. The recovery phrase goes too, unless you export it first."}
            </StepHeading>
            {!!progress?.problem && (
                <Notice
                    message={`${progress.problem} The app keeps trying.`}
                    tone="warning"
                />
            )}
            {progress ? (
                <DetailPanel
                    rows={stepsOf(progress).map(({ isDone, label, value }) => ({
                        label,
                        value,
                        ...(isDone && { color: "success" }),
                    }))}
                />
            ) : (
                <PasscodeEntry
                    onSubmit={(passcode) => client.unlock(passcode)}
                />
            )}
            {progress?.problem === null && (
                <LoadingState label="Asking the server" />
            )}
        </Screen>
    );
}
