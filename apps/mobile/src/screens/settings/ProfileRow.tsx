import { type ReactNode, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";

import { Avatar, Button, Field, Row, Sheet } from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";

export function ProfileRow(): ReactNode {
    const { settings } = useAccount();
    const { chatKey, displayName } = useAppSelector((state) => state.settings);
    const [open, setOpen] = useState(false);
    // The typed name outlives the sheet, so that a stray tap outside it loses nothing.
    const [draft, setDraft] = useState<string>();
    const save = useAsyncCallback(async () => {
        await settings.update({ displayName: draft ?? displayName });
        setDraft(undefined);
        setOpen(false);
    });

    return (
        <>
            <Row
                leading={
                    <Avatar colorKey={chatKey} name={displayName} size={48} />
                }
                onPress={() => setOpen(true)}
                subtitle={
                    displayName
                        ? "Display name"
                        : "Choose what contacts call you"
                }
                title={displayName || "Display name"}
            />
            <Sheet
                footer={
                    <Button busy={save.busy} label="Save" onPress={save.run} />
                }
                onClose={() => setOpen(false)}
                title="Display name"
                visible={open}
            >
                <Field
                    autoFocus
                    error={save.error}
                    hint="Sent, encrypted, to your contacts and communities. The server never sees it."
                    label="Name"
                    onChangeText={(text) => {
                        setDraft(text);
                        save.clearError();
                    }}
                    onSubmitEditing={save.run}
                    value={draft ?? displayName}
                />
            </Sheet>
        </>
    );
}
