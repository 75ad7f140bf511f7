import type { ComponentProps, ReactNode } from "react";

import { Platform } from "react-native";

import { Field } from "../../components";
import { useScreenshotGuard } from "../../lib/useScreenshotGuard";

/** Android keyboards learn from any field but a password's. A password's keyboard has only Latin letters, so other scripts need the usual one. */
const LATIN_KEYBOARD = Platform.select({
    android: "visible-password",
    ios: "ascii-capable",
    default: "default",
} as const);

interface Props extends ComponentProps<typeof Field> {
    /** Lets the person use any keyboard, which may learn what is typed. */
    anyScript?: boolean | undefined;
}

/** A field for words of the recovery phrase. */
export function PhraseField({ anyScript, ...props }: Props): ReactNode {
    useScreenshotGuard();
    return (
        <Field
            keyboardType={anyScript ? "default" : LATIN_KEYBOARD}
            mono
            {...props}
        />
    );
}
