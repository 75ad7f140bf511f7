import { phone } from "./phone";

/** react-native-nitro-image. Every file is a photo of 12 megapixels that shows `phone.cameraView`. */
export const Images = {
    async loadFromFileAsync(path) {
        if (!phone.cameraView)
            throw new Error(`Failed to load Image from file! (Path: ${path})`);
        return imageOf(3000, 4000);
    },
};

function imageOf(width, height) {
    const image = {
        dispose: () => phone.bitmaps.delete(image),
        height,
        resizeAsync: async (...size) => imageOf(...size),
        async toRawPixelDataAsync() {
            const modules = phone.cameraView;
            const cell = (at) => Math.floor((at * modules.length) / width);
            const pixels = Uint32Array.from(
                { length: width * height },
                (_, at) =>
                    modules[cell(Math.floor(at / width))]?.[cell(at % width)]
                        ? 0xff1e1e1e
                        : 0xffe6e6e6,
            );
            return {
                buffer: pixels.buffer,
                height,
                pixelFormat: "RGBA",
                width,
            };
        },
        width,
    };
    phone.bitmaps.add(image);
    return image;
}
