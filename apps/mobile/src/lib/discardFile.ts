import Constants from "expo-constants";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

/** Where the pickers, the image editor and the camera write, under the cache. */
const CACHE_FOLDERS = ["Camera", "ImageManipulator", "ImagePicker"];

/** Deletes a picture that a native module left in the cache, outside the vault. */
export function discardFile(uri: string): void {
    new File(uri).delete();
}

/** Deletes the copies that a crash left behind. A picked photo's still has its Exif data. */
export function discardLeftovers(): void {
    const folders = CACHE_FOLDERS.map(
        (name) => new Directory(Paths.cache, name),
    );
    // iOS copies a picked document here.
    const appId = Constants.expoConfig?.ios?.bundleIdentifier;
    if (Platform.OS === "ios" && appId)
        folders.push(
            new Directory(
                Paths.document.parentDirectory,
                "tmp",
                `${appId}-Inbox`,
            ),
        );
    for (const folder of folders) {
        try {
            if (folder.exists) folder.delete();
        } catch (error) {
            // The app must start all the same, and the next start tries again.
            console.error(error);
        }
    }
}
