import type { DocumentPickerAsset } from "expo-document-picker";

import type { FileReader, FileWriter } from "@ecmw/store/devices";

import { download, fileOf } from "./documents.web";

/** A page cannot stream into a download, so the file is written to the site's private storage first. */
const STAGED = "download";
/** A page is not told when a download ends. */
const KEPT_MS = 10 * 60_000;

let discardTimer: ReturnType<typeof setTimeout> | undefined;

async function discardStaged(): Promise<void> {
    clearTimeout(discardTimer);
    try {
        await (await navigator.storage.getDirectory()).removeEntry(STAGED);
    } catch {
        // There is none, or another tab is writing it.
    }
}
void discardStaged();

function explainQuota(error: unknown): never {
    throw error instanceof DOMException && error.name === "QuotaExceededError"
        ? new Error("This browser has no room for the file.")
        : error;
}

export async function createLargeFile(
    name: string,
): Promise<FileWriter | null> {
    await discardStaged();
    const folder = await navigator.storage.getDirectory();
    const staged = await folder.getFileHandle(STAGED, { create: true });
    const stream = await staged.createWritable();
    return {
        abort: () => stream.abort().finally(discardStaged),
        async close() {
            await stream.close().catch(explainQuota);
            download(name, await staged.getFile());
            discardTimer = setTimeout(() => void discardStaged(), KEPT_MS);
        },
        name,
        write: (bytes) => stream.write(bytes).catch(explainQuota),
    };
}

export function openLargeFile(picked: DocumentPickerAsset): FileReader {
    const file = fileOf(picked);
    return {
        close: () => URL.revokeObjectURL(picked.uri),
        read: async (offset, length) =>
            new Uint8Array(
                await file.slice(offset, offset + length).arrayBuffer(),
            ),
        size: file.size,
    };
}
