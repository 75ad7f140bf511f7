import {
    ImageManipulator,
    type ImageManipulatorContext,
    SaveFormat,
} from "expo-image-manipulator";
import {
    type ImagePickerAsset,
    launchImageLibraryAsync,
} from "expo-image-picker";

import { fromBase64 } from "./base64";
import { discardFile } from "./discardFile";
import { withoutMetadata } from "./jpeg";
import { inSystemScreen } from "./systemScreen";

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

/** Beyond this shape, a square is cut from fewer pixels than `maxSide`, so that a panorama cannot fill the memory. */
const LONGEST_SHAPE = 8;

/** The longest side to decode. It suits either orientation, since the picker's sizes can be those before turning upright. */
function boundFor(
    { height, width }: Size,
    { maxSide, square }: PhotoOptions,
): number {
    const shape = Math.max(width, height) / Math.min(width, height);
    // The picker gives 0 for a size that it cannot read.
    return square && shape > 1
        ? Math.ceil(maxSide * Math.min(shape, LONGEST_SHAPE))
        : maxSide;
}

function cutToSquare(
    editing: ImageManipulatorContext,
    { height, width }: Size,
    maxSide: number,
): void {
    const side = Math.min(width, height);
    editing.crop({
        height: side,
        originX: Math.floor((width - side) / 2),
        originY: Math.floor((height - side) / 2),
        width: side,
    });
    if (side > maxSide) editing.resize({ width: maxSide });
}

async function reencode(
    picked: ImagePickerAsset,
    options: PhotoOptions,
): Promise<Photo> {
    // Decoded whole, a 200-megapixel photo would take 800 MB.
    const bound = boundFor(picked, options);
    const editing = ImageManipulator.manipulate(picked.uri, {
        maxHeight: bound,
        maxWidth: bound,
    });
    const resources: { release: () => void }[] = [editing];
    try {
        let image = await editing.renderAsync();
        resources.push(image);
        if (options.square) {
            cutToSquare(editing, image, options.maxSide);
            image = await editing.renderAsync();
            resources.push(image);
        }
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
        return { bytes: withoutMetadata(fromBase64(base64)), height, width };
    } finally {
        for (const resource of resources) resource.release();
    }
}

/** Lets the person choose a picture, and returns it without metadata. Returns undefined if they cancel. */
export async function pickPhoto(
    options: PhotoOptions,
): Promise<Photo | undefined> {
    const { assets } = await inSystemScreen(() =>
        launchImageLibraryAsync({ mediaTypes: "images" }),
    );
    const [picked] = assets ?? [];
    if (!picked) return undefined;
    try {
        return await reencode(picked, options);
    } catch (cause) {
        throw new Error("That picture cannot be read. Choose another.", {
            cause,
        });
    } finally {
        discardFile(picked.uri);
    }
}
