import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** The screens before Home: onboarding and the lock. Params stay in memory and are dropped on unlock. */
export type EntryParams = Record<
    "ExportPhrase" | "ForgotPasscode" | "Pair" | "Restore" | "Server" | "Start",
    undefined
> &
    Record<"ConfirmWords" | "Create", { phrase: string }> & {
        SetPasscode: {
            phrase: string;
            passphrase?: string;
            isRestore?: boolean;
            replace?: boolean;
            step: string;
        };
    };

export type EntryProps<Name extends keyof EntryParams> = NativeStackScreenProps<
    EntryParams,
    Name
>;
