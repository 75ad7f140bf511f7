import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

import { assertFileFits, type OutgoingFile } from "@ecmw/store/chats";

import { discardFile } from "../../../lib/discardFile";
import { readDocument } from "../../../lib/documents";
import { jpegUri } from "../../../lib/jpeg";
import { pickPhoto } from "../../../lib/pickPhoto";
import { PHOTO_NAME } from "../wording";

const PHOTO_SIDE = 2048;

export interface Picked extends OutgoingFile {
    previewUri?: string;
}

export async function choosePhoto(): Promise<Picked | undefined> {
    const picked = await pickPhoto({ maxSide: PHOTO_SIDE });
    if (!picked) return undefined;
    const { bytes, ...photo } = picked;
    return { bytes, name: PHOTO_NAME, photo, previewUri: jpegUri(bytes) };
}

export async function chooseFile(): Promise<Picked | undefined> {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const [picked] = assets ?? [];
    if (!picked) return undefined;
    try {
        assertFileFits(picked.size ?? 0);
        return { bytes: await readDocument(picked), name: picked.name };
    } finally {
        // iOS hands over a copy whatever is asked. On Android it is the person's own file.
        if (Platform.OS !== "android") discardFile(picked.uri);
    }
}
