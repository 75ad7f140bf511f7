import { type ReactNode, useMemo } from "react";

import { useAppSelector } from "@ecmw/store";

import { Avatar } from "../../../components";
import { jpegUri } from "../../../lib/jpeg";

interface Props {
    id: string;
    name: string;
    size: number;
    /** In place of the community's saved image. */
    image?: null | Uint8Array | undefined;
}

/** The owner chose these bytes, and they may not be a valid JPEG. */
function uriOf(image: null | Uint8Array | undefined): string | undefined {
    try {
        return image ? jpegUri(image) : undefined;
    } catch {
        return undefined;
    }
}

export function CommunityTile({ id, name, size, image }: Props): ReactNode {
    const saved = useAppSelector(({ communities }) => communities.images[id]);
    const jpeg = image === undefined ? saved : image;
    const uri = useMemo(() => uriOf(jpeg), [jpeg]);
    return (
        <Avatar colorKey={id} imageUri={uri} name={name} size={size} square />
    );
}
