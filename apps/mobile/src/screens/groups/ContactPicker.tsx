import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@ecmw/store";
import { nameMatches, selectContacts, shortKey } from "@ecmw/store/chats";
import { MAX_GROUP_SIZE } from "@ecmw/store/groups";

import {
    Avatar,
    Field,
    Icon,
    Row,
    RowList,
    Text,
    VERBATIM_INPUT,
} from "../../components";
import { space } from "../../theme";

interface Props {
    /** Chat keys. */
    chosen: string[];
    onChange: (chosen: string[]) => void;
    /** How many may be chosen. */
    room: number;
    /** Those who are in the group already, or invited to it. */
    excluded?: string[] | undefined;
    /** Above the search field. It scrolls with the list, which leaves room for the keyboard. */
    children?: ReactNode;
}

export function ContactPicker({
    chosen,
    onChange,
    room,
    excluded = [],
    children,
}: Props): ReactNode {
    const [query, setQuery] = useState("");
    const contacts = useAppSelector(selectContacts).filter(
        ({ id }) => !excluded.includes(id),
    );
    const found = contacts.filter(({ title }) => nameMatches(title, query));
    return (
        <RowList
            data={found}
            extraData={chosen}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={
                <Text centered color="secondary" style={styles.empty}>
                    {contacts.length > 0
                        ? "No contact has that name."
                        : "You have no contacts left to invite. Add one with New chat."}
                </Text>
            }
            ListHeaderComponent={
                <View style={styles.header}>
                    {children}
                    <Field
                        hint={`${chosen.length} of ${room} chosen. A group holds up to ${MAX_GROUP_SIZE} people.`}
                        label="Search contacts"
                        onChangeText={setQuery}
                        value={query}
                        {...VERBATIM_INPUT}
                    />
                </View>
            }
            renderItem={({ item: { id, title } }) => {
                const isChosen = chosen.includes(id);
                return (
                    <Row
                        aria-checked={isChosen}
                        disabled={!isChosen && chosen.length >= room}
                        leading={<Avatar colorKey={id} name={title} />}
                        oneLine
                        onPress={() =>
                            onChange(
                                isChosen
                                    ? chosen.filter((key) => key !== id)
                                    : [...chosen, id],
                            )
                        }
                        role="checkbox"
                        subtitle={title !== shortKey(id) && shortKey(id)}
                        title={title}
                        trailing={
                            <Icon
                                color={isChosen ? "text" : "muted"}
                                name={isChosen ? "checkbox" : "square-outline"}
                                size={22}
                            />
                        }
                    />
                );
            }}
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: space.lg, paddingBottom: space.md, paddingTop: space.sm },
    empty: { padding: space.lg },
});
