import type { ReactNode } from "react";

import { Platform } from "react-native";

import { Notice } from "../../components";

/** Shown wherever a phrase is made or entered. */
export function BrowserWarning(): ReactNode {
    return (
        Platform.OS === "web" && (
            <Notice
                message="A browser has no keystore, so this version works with test networks only. Never use a phrase that holds real funds here."
                tone="warning"
            />
        )
    );
}
