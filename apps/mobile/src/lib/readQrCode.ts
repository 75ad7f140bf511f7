import type { CameraView } from "expo-camera";

import { findQrCode } from "@ecmw/store/scanner";

import { discardFile } from "./discardFile";
import { readStill } from "./readStill";

/**
 * Looks for a QR code in one still from the camera. expo-camera's own scanner
 * is not used: on Android it reports to Google, and on the web it loads from a CDN.
 */
export async function readQrCode(
    camera: CameraView,
): Promise<string | undefined> {
    const { uri } = await camera.takePictureAsync({
        quality: 0.7,
        shutterSound: false,
    });
    return findQrCode(await readStill(uri).finally(() => discardFile(uri)));
}
