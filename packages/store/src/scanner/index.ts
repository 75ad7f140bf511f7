import decodeQr, { type Size } from "qr/decode.js";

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

export function findQrCode(still: Pixels): string | undefined {
    try {
        return decodeQr(still);
    } catch {
        // Most stills hold no code.
        return undefined;
    }
}
