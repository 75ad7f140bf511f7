import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { shortKey } from "@ecmw/store/chats";

import type {
    ChannelParts,
    Mentionable,
} from "../../communities/useChannelParts";

import { Avatar, Row } from "../../../components";
import { useDebouncedEffect } from "../../../lib/useDebouncedEffect";
import { space } from "../../../theme";

const MOST_OFFERED = 8;

interface Props {
    typed: string;
    suggest: NonNullable<ChannelParts["suggestMentions"]>;
    onChoose: (name: string) => void;
}

export function MentionPicker({ typed, suggest, onChoose }: Props): ReactNode {
    const [people, setPeople] = useState<Mentionable[]>([]);
    useDebouncedEffect([typed], 0, (signal) => {
        // Without suggestions, a name can still be typed in full.
        void suggest(typed)
            .catch(() => [])
            .then((found) => {
                if (!signal.aborted) setPeople(found.slice(0, MOST_OFFERED));
            });
    });

    if (people.length === 0) return null;
    return (
        <ScrollView
            contentContainerStyle={styles.people}
            keyboardShouldPersistTaps="always"
            style={styles.picker}
        >
            {people.map(({ chatKey, name }) => (
                <Row
                    icon={chatKey ? undefined : "people-outline"}
                    key={chatKey ?? name}
                    leading={
                        chatKey && (
                            <Avatar colorKey={chatKey} name={name} size={32} />
                        )
                    }
                    oneLine
                    onPress={() => onChoose(name)}
                    title={name}
                    trailing={null}
                    value={chatKey ? shortKey(chatKey) : "All members"}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    picker: { flexGrow: 0, maxHeight: 150 },
    people: { gap: space.xs },
});
