import { type Image, Images } from "react-native-nitro-image";

import { type Pixels, sizeToScan } from "@ecmw/store/scanner";

/** Decodes and shrinks a picture off the JavaScript thread, where its JPEG would take most of a second. */
export async function readStill(uri: string): Promise<Pixels> {
    const whole = await Images.loadFromFileAsync(uri);
    let small: Image | undefined;
    try {
        const size = sizeToScan(whole);
        small = await whole.resizeAsync(size.width, size.height);
        const { buffer, height, width } = await small.toRawPixelDataAsync();
        return { data: new Uint8Array(buffer), height, width };
    } finally {
        small?.dispose();
        whole.dispose();
    }
}
