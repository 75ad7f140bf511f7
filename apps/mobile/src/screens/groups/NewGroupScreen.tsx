import { type ReactNode, useEffect, useState } from "react";

import { useAccount } from "@ecmw/store";
import { MAX_GROUP_SIZE, parseGroupName } from "@ecmw/store/groups";

import type { ScreenProps } from "../../navigation/types";

import { Button, Field, Notice, Screen } from "../../components";
import { parseField } from "../../lib/parseField";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { DiscardGuard } from "../communities/forms/DiscardGuard";
import { ConnectionNotice } from "../devices/ConnectionNotice";
import { ContactPicker } from "./ContactPicker";

export function NewGroupScreen({
    navigation,
}: ScreenProps<"NewGroup">): ReactNode {
    const { groups } = useAccount();
    const [name, setName] = useState("");
    const [chosen, setChosen] = useState<string[]>([]);
    const [conversationId, setConversationId] = useState<string>();
    const create = useAsyncCallback(async () =>
        setConversationId((await groups.create(name, chosen)).conversationId),
    );
    // After the render in which the guard lets go.
    useEffect(() => {
        if (conversationId)
            navigation.replace("Conversation", { conversationId });
    }, [conversationId, navigation]);

    return (
        <Screen
            banner={<ConnectionNotice />}
            footer={
                <>
                    <Notice message={create.error} tone="error" />
                    <Button
                        busy={create.busy || !!conversationId}
                        label="Create"
                        onPress={create.run}
                    />
                </>
            }
            scroll={false}
            title="New group"
        >
            <ContactPicker
                chosen={chosen}
                onChange={(keys) => {
                    setChosen(keys);
                    create.clearError();
                }}
                room={MAX_GROUP_SIZE - 1}
            >
                <Field
                    error={parseField(name, parseGroupName).error}
                    label="Name"
                    onChangeText={(text) => {
                        setName(text);
                        create.clearError();
                    }}
                    value={name}
                />
            </ContactPicker>
            <DiscardGuard
                hasChanges={
                    !conversationId && (name !== "" || chosen.length > 0)
                }
            />
        </Screen>
    );
}
