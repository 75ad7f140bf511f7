import type { ReactNode } from "react";

import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { space } from "../theme";

/** A row that moves to the top must come into view, and not be scrolled past. */
const FROM_THE_TOP = { disabled: true };

function Gap(): ReactNode {
    return <View style={styles.gap} />;
}

/** A long list of Rows, of which only those in view are drawn. */
export function RowList<Item>(list: FlashListProps<Item>): ReactNode {
    return (
        <FlashList
            contentContainerStyle={styles.list}
            ItemSeparatorComponent={Gap}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={FROM_THE_TOP}
            {...list}
        />
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
    gap: { height: space.sm },
});
