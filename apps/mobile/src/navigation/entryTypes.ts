import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** The screens before Home: onboarding and the lock. Params stay in memory and are dropped on unlock. */
export type EntryParams = Record<
    "ExportPhrase" | "ForgotPasscode" | "Pair" | "Restore" | "Server" | "Start",
    undefined
> &
    Record<"ConfirmWords" | "Create", { phrase: string }> & {
        SetPasscode: { phrase: string; step: string; replace?: boolean };
    };

export type EntryProps<Name extends keyof EntryParams> = NativeStackScreenProps<
    EntryParams,
    Name
>;
