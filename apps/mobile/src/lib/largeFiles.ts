import type { DocumentPickerAsset } from "expo-document-picker";

import { File, FileMode } from "expo-file-system";
import { Platform } from "react-native";

import type { FileReader, FileWriter } from "@ecmw/store/devices";

import { createDocument } from "./documents";

/** A new file where the person chooses, or null if they cancel. */
export async function createLargeFile(
    name: string,
): Promise<FileWriter | null> {
    const file = await createDocument(name);
    if (!file) return null;
    const handle = file.open(FileMode.WriteOnly);
    return {
        abort: () =>
            Promise.resolve()
                .then(() => handle.close())
                .finally(() => file.delete()),
        close: () => Promise.resolve().then(() => handle.close()),
        // The end of an Android URI is an id, not the file's name.
        name: Platform.OS === "android" ? name : file.name,
        write: (bytes) => handle.writeBytes(bytes),
    };
}

export function openLargeFile({ uri }: DocumentPickerAsset): FileReader {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
        close() {
            handle.close();
            // iOS always returns a copy. On Android it is the person's own file.
            if (Platform.OS !== "android") file.delete();
        },
        read(offset, length) {
            handle.offset = offset;
            return handle.readBytes(length);
        },
        size: handle.size ?? file.size,
    };
}
