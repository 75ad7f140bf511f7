import type { ReactNode } from "react";

import { useAppSelector } from "@ecmw/store";

import type { EntryProps } from "../../navigation/entryTypes";

import { DetailPanel, Screen } from "../../components";
import { StepHeading } from "../onboarding/StepHeading";
import { RecoveryOptions } from "./RecoveryOptions";

export function ForgotPasscodeScreen({
    navigation,
}: EntryProps<"ForgotPasscode">): ReactNode {
    const keepsChats = useAppSelector(
        ({ session }) => session.status === "locked" && session.isRecoverable,
    );
    return (
        <Screen
            footer={
                <RecoveryOptions
                    onRestore={() => navigation.navigate("Restore")}
                />
            }
            grid
        >
            <StepHeading title="Forgot your passcode?">
                Nobody can reset it. Restore from your recovery phrase and
                choose a new one.
            </StepHeading>
            <DetailPanel
                rows={
                    keepsChats
                        ? [
                              {
                                  label: "Stays",
                                  value: "Your wallet, chats, contacts, communities and settings",
                              },
                          ]
                        : [
                              {
                                  label: "Comes back",
                                  value: "Your wallet, chat key, contacts, communities and settings",
                              },
                              {
                                  label: "Is erased",
                                  color: "danger",
                                  value: "The direct messages on this device",
                              },
                          ]
                }
            />
        </Screen>
    );
}
