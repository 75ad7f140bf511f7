import type { DocumentPickerAsset } from "expo-document-picker";

import { requireNativeModule } from "expo";
import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";

import { inSystemScreen } from "./systemScreen";

/** modules/save-as, which only Android has. */
interface SaveAs {
    createDocument: (name: string) => Promise<null | string>;
}

export function readDocument({
    uri,
}: DocumentPickerAsset): Promise<Uint8Array> {
    return new File(uri).bytes();
}

function unusedName(folder: Directory, name: string): string {
    const taken = new Set(
        folder.list().map((entry) => entry.name.toLowerCase()),
    );
    let free = name;
    for (let copy = 2; taken.has(free.toLowerCase()); copy += 1)
        free = name.replace(/(\.[^.]*)?$/, ` (${copy})$1`);
    return free;
}

async function createInFolder(name: string): Promise<File | undefined> {
    // The picker reports a cancel by rejecting.
    const folder = await Directory.pickDirectoryAsync().catch(() => undefined);
    return folder?.createFile(
        unusedName(folder, name),
        "application/octet-stream",
    );
}

/** Android's folder picker refuses Download, and would give the app the whole folder for good. */
async function createInDialog(name: string): Promise<File | undefined> {
    const uri =
        await requireNativeModule<SaveAs>("SaveAs").createDocument(name);
    return uri ? new File(uri) : undefined;
}

/** An empty file where the person chooses, or undefined if they cancel. */
export function createDocument(name: string): Promise<File | undefined> {
    const create = Platform.OS === "android" ? createInDialog : createInFolder;
    return inSystemScreen(() => create(name));
}

/** Writes straight to the chosen place: the share sheet would need a readable copy in the cache. Returns false if they cancel. */
export async function saveDocument(
    name: string,
    bytes: Uint8Array<ArrayBuffer>,
): Promise<boolean> {
    const file = await createDocument(name);
    if (!file) return false;
    try {
        await file.write(bytes);
    } catch (cause) {
        file.delete();
        throw new Error(
            "The file could not be saved. Free some storage, or choose another place.",
            { cause },
        );
    }
    return true;
}
