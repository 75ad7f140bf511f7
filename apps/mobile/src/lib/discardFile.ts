import { File } from "expo-file-system";

/** Deletes a picture that a native module left in the cache, outside the vault. */
export function discardFile(uri: string): void {
    new File(uri).delete();
}
