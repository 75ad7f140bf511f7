import type { DocumentPickerAsset } from "expo-document-picker";

export function fileOf({ file }: DocumentPickerAsset): File {
    if (!file) throw new Error("That file cannot be read.");
    return file;
}

export async function readDocument(
    picked: DocumentPickerAsset,
): Promise<Uint8Array> {
    return new Uint8Array(await fileOf(picked).arrayBuffer());
}

export function download(name: string, content: BlobPart): void {
    const link = document.createElement("a");
    // With its real MIME type, an HTML file could be opened in the app's own origin.
    const blob = new Blob([content], { type: "application/octet-stream" });
    link.download = name;
    link.href = URL.createObjectURL(blob);
    link.click();
    URL.revokeObjectURL(link.href);
}

export function saveDocument(
    name: string,
    bytes: Uint8Array<ArrayBuffer>,
): Promise<boolean> {
    download(name, bytes);
    return Promise.resolve(true);
}
