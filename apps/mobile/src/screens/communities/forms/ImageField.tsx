import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Button, FieldMessage, IconButton } from "../../../components";
import { pickPhoto } from "../../../lib/pickPhoto";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { space } from "../../../theme";
import { CommunityTile } from "../parts/CommunityTile";

/** Sharp on the densest screen, and even pure noise stays under the server's limit. */
const IMAGE_SIDE = 320;

interface Props {
    id: string;
    name: string;
    /** Undefined while the saved image is unchanged, and null once it is removed. */
    image: null | Uint8Array | undefined;
    hasImage: boolean;
    onChange: (image: null | Uint8Array) => void;
}

export function ImageField({ hasImage, onChange, ...tile }: Props): ReactNode {
    const pick = useAsyncCallback(async () => {
        const photo = await pickPhoto({ maxSide: IMAGE_SIDE, square: true });
        if (photo) onChange(photo.bytes);
    });
    return (
        <View style={styles.field}>
            <View style={styles.row}>
                <CommunityTile size={72} {...tile} />
                <Button
                    busy={pick.busy}
                    compact
                    kind="secondary"
                    label={hasImage ? "Change image" : "Choose image"}
                    onPress={pick.run}
                    style={styles.choose}
                />
                {hasImage && (
                    <IconButton
                        icon="trash-outline"
                        label="Remove image"
                        onPress={() => onChange(null)}
                    />
                )}
            </View>
            <FieldMessage
                error={pick.error}
                hint="Optional. Its place, date and camera are removed."
            />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.sm },
    row: { alignItems: "center", flexDirection: "row", gap: space.md },
    choose: { flexShrink: 1 },
});
