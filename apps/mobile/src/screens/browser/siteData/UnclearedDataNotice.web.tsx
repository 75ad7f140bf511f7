import type { ReactNode } from "react";

import { Notice } from "../../../components";
import { hasTemporaryData } from "./frameStorage";

export function UnclearedDataNotice(): ReactNode {
    return (
        hasTemporaryData() && (
            <Notice
                action={{
                    label: "Clear now",
                    onPress: () => location.reload(),
                }}
                message="A site that you closed may still have data in this tab. Clearing it reloads and locks the app."
                tone="warning"
            />
        )
    );
}
