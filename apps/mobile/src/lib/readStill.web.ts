import { type Pixels, sizeToScan } from "@ecmw/store/scanner";

export async function readStill(uri: string): Promise<Pixels> {
    const image = new Image();
    image.src = uri;
    await image.decode();
    const { height, width } = sizeToScan(image);
    const canvas = new OffscreenCanvas(width, height).getContext("2d");
    if (!canvas) throw new Error("This browser cannot read a picture.");
    canvas.drawImage(image, 0, 0, width, height);
    return canvas.getImageData(0, 0, width, height);
}
