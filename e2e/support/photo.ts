import type { Person } from "./Person.ts";

export const PHOTO_SECRET = "GPS 59.3293N 18.0686E";

/** A real JPEG with a place written in its Exif segment, for Playwright's `setFiles`. */
export async function photoWithMetadata({ page }: Person) {
    const dataUrl = await page.evaluate(() => {
        const canvas = document.createElement("canvas");
        Object.assign(canvas, { height: 600, width: 900 });
        const pen = canvas.getContext("2d");
        const sky = pen.createLinearGradient(0, 0, 0, 600);
        sky.addColorStop(0, "#27406b");
        sky.addColorStop(1, "#f3a469");
        for (const [fill, outline] of [
            [sky, "M0 0H900V600H0Z"],
            ["#ffe9b8", "M610 250a60 60 0 1 0 120 0a60 60 0 1 0-120 0"],
            ["#4a4463", "M0 470L260 190L470 420L620 310L900 500V600H0Z"],
            ["#1f2233", "M0 540L180 440L400 540L700 430L900 560V600H0Z"],
        ]) {
            pen.fillStyle = fill;
            pen.fill(new Path2D(outline));
        }
        return canvas.toDataURL("image/jpeg");
    });
    const jpeg = Buffer.from(dataUrl.split(",")[1], "base64");
    const exif = Buffer.from(`Exif\0\0${PHOTO_SECRET}`);
    const header = Buffer.of(0xff, 0xe1, 0, exif.length + 2);
    return {
        buffer: Buffer.concat([
            jpeg.subarray(0, 2),
            header,
            exif,
            jpeg.subarray(2),
        ]),
        mimeType: "image/jpeg",
        name: "IMG_0042.jpg",
    };
}
