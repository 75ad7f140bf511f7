import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import type { AttachOption } from "../../messages/kindView";

import { ActionMenu, IconButton } from "../../../components";
import { TOUCH_TARGET } from "../../../theme";

interface Props {
    busy: boolean;
    options: AttachOption[];
    onChoose: (option: AttachOption) => void;
}

export function AttachButton({ busy, options, onChoose }: Props): ReactNode {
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
                actions={options.map((option) => ({
                    icon: option.icon,
                    label: option.label,
                    onPress: () => onChoose(option),
                }))}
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
