import { type ReactNode, useEffect, useState } from "react";

import { copySecret, copyText } from "../lib/clipboard";
import { haptics } from "../lib/haptics";
import { useAsyncCallback } from "../lib/useAsyncCallback";
import { Button } from "./Button";
import { FieldMessage } from "./FieldMessage";

interface Props {
    value: string;
    label?: string | undefined;
    /** The clipboard is cleared after a minute. */
    secret?: boolean | undefined;
}

const COPIED_SHOWS_MS = 2000;

export function CopyButton({
    value,
    label = "Copy",
    secret,
}: Props): ReactNode {
    const [copied, setCopied] = useState(false);
    const copy = useAsyncCallback(async () => {
        await (secret ? copySecret : copyText)(value);
        haptics.succeeded();
        setCopied(true);
    });
    useEffect(() => {
        if (!copied) return;
        const timer = setTimeout(() => setCopied(false), COPIED_SHOWS_MS);
        return () => clearTimeout(timer);
    }, [copied]);

    return (
        <>
            <Button
                compact
                icon={copied ? "checkmark" : "copy-outline"}
                kind="secondary"
                label={copied ? "Copied" : label}
                onPress={copy.run}
            />
            <FieldMessage error={copy.error} />
        </>
    );
}
