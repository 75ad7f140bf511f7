import type { DocumentPickerAsset } from "expo-document-picker";

import { Directory, File } from "expo-file-system";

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

/** An empty file in a folder that the person chooses, or undefined if they cancel. */
export async function createDocument(name: string): Promise<File | undefined> {
    // The picker reports a cancel by rejecting.
    const folder = await Directory.pickDirectoryAsync().catch(() => undefined);
    return folder?.createFile(
        unusedName(folder, name),
        "application/octet-stream",
    );
}

/** Writes straight into a folder: the share sheet would need a readable copy in the cache. Returns false if they cancel. */
export async function saveDocument(
    name: string,
    bytes: Uint8Array<ArrayBuffer>,
): Promise<boolean> {
    const file = await createDocument(name);
    await file?.write(bytes);
    return file !== undefined;
}
