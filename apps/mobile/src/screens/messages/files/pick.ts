import { Platform } from "react-native";

import { assertFileFits, type DraftFile } from "@ecmw/store/chats";

import { discardFile } from "../../../lib/discardFile";
import { readDocument } from "../../../lib/documents";
import { pickDocument } from "../../../lib/pickDocument";
import { pickPhoto } from "../../../lib/pickPhoto";

/** Every photo is sent under this name, since a camera's own names tell the date and the make. */
export const PHOTO_NAME = "Photo.jpg";

const PHOTO_SIDE = 2048;

export async function choosePhoto(): Promise<DraftFile | undefined> {
    const picked = await pickPhoto({ maxSide: PHOTO_SIDE });
    if (!picked) return undefined;
    const { bytes, ...photo } = picked;
    return {
        bytes,
        name: PHOTO_NAME,
        note: "Metadata removed",
        photo,

        title: "Photo",
    };
}

export async function chooseFile(): Promise<DraftFile | undefined> {
    const picked = await pickDocument();
    if (!picked) return undefined;
    try {
        assertFileFits(picked.size ?? 0);
        return {
            bytes: await readDocument(picked),
            name: picked.name,
            note: "Sent as it is",
            title: picked.name,
        };
    } finally {
        // iOS always returns a copy, which must not stay in the cache. On Android it is the person's own file.
        if (Platform.OS !== "android") discardFile(picked.uri);
    }
}
