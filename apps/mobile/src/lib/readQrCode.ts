import type { CameraView } from "expo-camera";

import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { decode } from "jpeg-js";
import decodeQr from "qr/decode.js";

import { discardFile } from "./discardFile";

/** Enough for the longest code that the app shows, and small enough to decode in JavaScript. */
const FRAME_WIDTH = 640;

/**
 * Looks for a QR code in one still from the camera. expo-camera's own scanner
 * is not used: on Android it reports to Google, and on the web it loads from a CDN.
 */
export async function readQrCode(
    camera: CameraView,
): Promise<string | undefined> {
    const still = await camera.takePictureAsync({
        quality: 0.7,
        shutterSound: false,
    });
    const resizing = ImageManipulator.manipulate(still.uri).resize({
        width: FRAME_WIDTH,
    });
    const image = await resizing
        .renderAsync()
        .finally(() => discardFile(still.uri));
    const { base64 = "", uri } = await image.saveAsync({
        base64: true,
        format: SaveFormat.JPEG,
    });
    discardFile(uri);
    image.release();
    resizing.release();

    const jpeg = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
    const pixels = decode(jpeg, { useTArray: true });
    try {
        return decodeQr(pixels);
    } catch {
        // Most stills hold no code.
        return undefined;
    }
}
