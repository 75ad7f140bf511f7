import {
    type DocumentPickerAsset,
    getDocumentAsync,
} from "expo-document-picker";

import { inSystemScreen } from "./systemScreen";

/** Returns undefined if the person cancels. */
export async function pickDocument(): Promise<DocumentPickerAsset | undefined> {
    const { assets } = await inSystemScreen(() =>
        getDocumentAsync({ base64: false, copyToCacheDirectory: false }),
    );
    return assets?.[0];
}
