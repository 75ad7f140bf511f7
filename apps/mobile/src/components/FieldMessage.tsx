import type { ReactNode } from "react";

import { Text } from "./Text";

interface Props {
    error?: string | undefined;
    hint?: string | undefined;
}

/** The line under an input. An error replaces the hint and is read aloud. */
export function FieldMessage({ error, hint }: Props): ReactNode {
    if (error) {
        return (
            <Text
                aria-live="polite"
                color="danger"
                role="alert"
                variant="caption"
            >
                {error}
            </Text>
        );
    }
    return !!hint && <Text variant="caption">{hint}</Text>;
}
