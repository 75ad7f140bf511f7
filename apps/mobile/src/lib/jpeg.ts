import { toBase64 } from "./base64";

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const NOT_A_PHOTO = "This is not a photo that the app can read.";

function viewOf(jpeg: Uint8Array): DataView {
    const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.length);
    if (jpeg.length < 4 || view.getUint16(0) !== START_OF_IMAGE)
        throw new Error(NOT_A_PHOTO);
    return view;
}

/** APP1 to APP15 hold Exif, XMP, IPTC and colour profiles. 0xfffe is a comment. */
function isMetadata(marker: number): boolean {
    return (marker >= 0xffe1 && marker <= 0xffef) || marker === 0xfffe;
}

/** Strips the metadata segments that the system's encoder puts before the image data. */
export function withoutMetadata(jpeg: Uint8Array): Uint8Array {
    const view = viewOf(jpeg);
    const stripped = jpeg.slice();
    let dropped = 0;
    for (let at = 2; view.getUint16(at) !== START_OF_SCAN;) {
        const end = at + 2 + view.getUint16(at + 2);
        if (isMetadata(view.getUint16(at))) {
            stripped.set(jpeg.subarray(end), at - dropped);
            dropped += end - at;
        }
        at = end;
    }
    return stripped.subarray(0, jpeg.length - dropped);
}

/** Returns a data: URI for a JPEG. Other formats are refused, so a sender cannot choose the decoder. */
export function jpegUri(jpeg: Uint8Array): string {
    viewOf(jpeg);
    return `data:image/jpeg;base64,${toBase64(jpeg)}`;
}
