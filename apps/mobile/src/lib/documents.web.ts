import type { DocumentPickerAsset } from "expo-document-picker";

export async function readDocument({
    file,
}: DocumentPickerAsset): Promise<Uint8Array> {
    if (!file) throw new Error("That file cannot be read.");
    return new Uint8Array(await file.arrayBuffer());
}

export function saveDocument(
    name: string,
    bytes: Uint8Array<ArrayBuffer>,
): Promise<boolean> {
    const link = document.createElement("a");
    // With its real MIME type, an HTML file could be opened in the app's own origin.
    const blob = new Blob([bytes], { type: "application/octet-stream" });
    link.download = name;
    link.href = URL.createObjectURL(blob);
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve(true);
}
