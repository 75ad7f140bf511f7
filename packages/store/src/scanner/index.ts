import { decodeQRBatch, type Size } from "qr/decode.js";

/** Enough for the app's longest code. The search costs by the pixel. */
const MOST_PIXELS = 480 * 640;

/** Four bytes a pixel, in any order of channels. */
export interface Pixels extends Size {
    data: Uint8Array | Uint8ClampedArray;
}

export function sizeToScan({ height, width }: Size): Size {
    const scale = Math.min(1, Math.sqrt(MOST_PIXELS / (width * height)));
    return {
        height: Math.round(height * scale),
        width: Math.round(width * scale),
    };
}

/** The library's search for a batch is the one that gives the screen its turns. */
export async function findQrCode(still: Pixels): Promise<string | undefined> {
    const maxSize = { height: still.height, width: still.width };
    const [results = []] = await decodeQRBatch([still], { maxSize });
    return results.find((result) => typeof result === "string");
}
