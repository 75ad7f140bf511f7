import type { ComponentProps, ReactNode } from "react";

import { Platform } from "react-native";

import { Field } from "../../components";
import { useScreenshotGuard } from "../../lib/useScreenshotGuard";

/** Android keyboards learn from any field but a password's, whatever else the field asks. */
const KEYBOARD = Platform.select({
    android: "visible-password",
    ios: "ascii-capable",
    default: "default",
} as const);

/** A field for words of the recovery phrase. */
export function PhraseField(props: ComponentProps<typeof Field>): ReactNode {
    useScreenshotGuard();
    return <Field keyboardType={KEYBOARD} mono {...props} />;
}
