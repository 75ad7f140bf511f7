import type { ReactNode } from "react";

import { StyleSheet } from "react-native";

import { RETRACTED_KIND } from "@ecmw/store/chats";

import type { KindView } from "../kindView";

import { Text } from "../../../components";
import { fonts } from "../../../theme";

const DELETED = "This message was deleted.";

function DeletedCaption(): ReactNode {
    return (
        <Text color="muted" style={styles.deleted}>
            {DELETED}
        </Text>
    );
}

/** What is left of a message that was deleted for everyone. */
export const retractedView: KindView = {
    name: RETRACTED_KIND,
    message: {
        Body: null,
        Caption: DeletedCaption,
        hasContent: false,
        menuActions: () => [],
        preview: () => DELETED,
    },
};

const styles = StyleSheet.create({
    deleted: { flexShrink: 1, fontFamily: fonts.italic },
});
