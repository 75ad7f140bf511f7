import type { ReactNode } from "react";

import { CopyButton } from "./CopyButton";
import { Panel } from "./Panel";
import { Text } from "./Text";

interface Props {
    label: string;
    value: string;
    /** Set on the text that holds the whole value. */
    testID?: string | undefined;
    /** The clipboard is cleared after a minute. */
    secret?: boolean | undefined;
}

/** A key, address or link in full, with a Copy button. */
export function CopyableValue({
    label,
    value,
    testID,
    secret,
}: Props): ReactNode {
    return (
        <Panel>
            <Text variant="label">{label}</Text>
            <Text
                color="secondary"
                selectable={!secret}
                testID={testID}
                variant="mono"
            >
                {value}
            </Text>
            <CopyButton secret={secret} value={value} />
        </Panel>
    );
}
