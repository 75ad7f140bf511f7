export function discardFile(uri: string): void {
    URL.revokeObjectURL(uri);
}
