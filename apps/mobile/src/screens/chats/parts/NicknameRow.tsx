import type { ReactNode } from "react";

import { useState } from "react";

import type { Chat } from "@ecmw/store/chats";

import { useAccount } from "@ecmw/store";

import { Button, Field, Row, Sheet } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";

export function NicknameRow({ chat }: { chat: Chat }): ReactNode {
    const { contacts } = useAccount();
    const [isOpen, setIsOpen] = useState(false);
    const [text, setText] = useState(chat.nickname);
    const save = useAsyncCallback(async () => {
        await contacts.setNickname(chat.id, text);
        setIsOpen(false);
    });
    return (
        <>
            <Row
                icon="pencil-outline"
                onPress={() => setIsOpen(true)}
                title="Nickname"
                value={chat.nickname || "None"}
            />
            <Sheet
                footer={
                    <Button busy={save.busy} label="Save" onPress={save.run} />
                }
                onClose={() => setIsOpen(false)}
                title="Name this contact"
                visible={isOpen}
            >
                <Field
                    autoFocus
                    error={save.error}
                    hint="Only you see it. Leave it empty to use the name that they chose."
                    label="Nickname"
                    onChangeText={setText}
                    onSubmitEditing={save.run}
                    value={text}
                />
            </Sheet>
        </>
    );
}
