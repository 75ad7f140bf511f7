import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { ActionMenu, IconButton } from "../../../components";
import { TOUCH_TARGET } from "../../../theme";
import { chooseFile, choosePhoto, type Picked } from "./attachments";

interface Props {
    busy: boolean;
    onPick: (pick: () => Promise<Picked | undefined>) => void;
}

export function AttachButton({ busy, onPick }: Props): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    if (busy)
        return (
            <ActivityIndicator
                aria-label="Preparing the file"
                size={20}
                style={styles.busy}
            />
        );
    return (
        <>
            <IconButton
                icon="attach"
                label="Attach"
                onPress={() => setIsOpen(true)}
            />
            <ActionMenu
                actions={[
                    {
                        icon: "image-outline",
                        label: "Photo",
                        onPress: () => onPick(choosePhoto),
                    },
                    {
                        icon: "document-outline",
                        label: "File",
                        onPress: () => onPick(chooseFile),
                    },
                ]}
                onClose={() => setIsOpen(false)}
                title="Attach"
                visible={isOpen}
            />
        </>
    );
}

const styles = StyleSheet.create({
    busy: { height: TOUCH_TARGET, width: TOUCH_TARGET },
});
