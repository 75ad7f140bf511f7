import {
    ImageManipulator,
    type ImageManipulatorContext,
    SaveFormat,
} from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { fromBase64 } from "./base64";
import { discardFile } from "./discardFile";
import { withoutMetadata } from "./jpeg";

interface Size {
    width: number;
    height: number;
}

export interface Photo extends Size {
    /** A JPEG that holds pixels and nothing else. */
    bytes: Uint8Array;
}

interface PhotoOptions {
    maxSide: number;
    /** Cuts it to the square at its centre. */
    square?: boolean;
}

function fit(
    editing: ImageManipulatorContext,
    { height, width }: Size,
    { maxSide, square }: PhotoOptions,
): void {
    const side = (square ? Math.min : Math.max)(width, height);
    if (square)
        editing.crop({
            height: side,
            originX: Math.floor((width - side) / 2),
            originY: Math.floor((height - side) / 2),
            width: side,
        });
    if (side > maxSide)
        editing.resize(
            width > height ? { width: maxSide } : { height: maxSide },
        );
}

async function reencode(source: string, options: PhotoOptions): Promise<Photo> {
    const editing = ImageManipulator.manipulate(source);
    // The picker's sizes can be those from before the picture is turned upright.
    const upright = await editing.renderAsync();
    fit(editing, upright, options);
    const image = await editing.renderAsync();
    const {
        base64 = "",
        height,
        uri,
        width,
    } = await image.saveAsync({
        base64: true,
        compress: 0.8,
        format: SaveFormat.JPEG,
    });
    discardFile(uri);
    for (const resource of [upright, image, editing]) resource.release();
    return { bytes: withoutMetadata(fromBase64(base64)), height, width };
}

/** Lets the person choose a picture, and returns it without metadata. Returns undefined if they cancel. */
export async function pickPhoto(
    options: PhotoOptions,
): Promise<Photo | undefined> {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    const [picked] = assets ?? [];
    if (!picked) return undefined;
    try {
        return await reencode(picked.uri, options);
    } catch (cause) {
        throw new Error("That picture cannot be read. Choose another.", {
            cause,
        });
    } finally {
        discardFile(picked.uri);
    }
}
