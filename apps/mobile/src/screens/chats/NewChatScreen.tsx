import { type ReactNode, useState } from "react";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import {
    addContact,
    parseName,
    selectContactsWithoutChat,
} from "@ecmw/store/chats";

import type { ScreenProps } from "../../navigation/types";

import {
    Avatar,
    Button,
    Field,
    IconButton,
    QrScanner,
    Row,
    Screen,
    Section,
} from "../../components";
import { describeError, useAsyncCallback } from "../../lib/useAsyncCallback";
import { NewContactAddressRows } from "./parts/ShareAddressRow";

function validateNickname(nickname: string): string | undefined {
    try {
        parseName(nickname);
        return undefined;
    } catch (error) {
        return describeError(error);
    }
}

export function NewChatScreen({
    navigation,
    route,
}: ScreenProps<"NewChat">): ReactNode {
    const dispatch = useAppDispatch();
    const known = useAppSelector(selectContactsWithoutChat);
    const [keyText, setKeyText] = useState(route.params?.chatKey ?? "");
    const [nickname, setNickname] = useState("");
    // On for a key that was typed or scanned, and off for one from a member's card.
    const [shareAddress, setShareAddress] = useState(!route.params?.chatKey);
    const [account, setAccount] = useState<string>();
    const [isScanning, setIsScanning] = useState(false);
    const nicknameError = validateNickname(nickname);

    function open(conversationId: string): void {
        navigation.replace("Conversation", { conversationId });
    }
    const start = useAsyncCallback(async () =>
        open(
            await dispatch(
                addContact(keyText, { account, nickname, shareAddress }),
            ),
        ),
    );
    function changeKey(text: string): void {
        setKeyText(text);
        start.clearError();
    }

    return (
        <Screen
            footer={
                <Button
                    busy={start.busy}
                    disabled={!!nicknameError}
                    label="Start chat"
                    onPress={start.run}
                />
            }
            title="New chat"
        >
            <Field
                error={start.error}
                hint="Your friend finds theirs in Chats, under My chat key."
                label="Chat key"
                mono
                multiline
                onChangeText={changeKey}
                placeholder="0x04…"
                trailing={
                    <IconButton
                        icon="scan-outline"
                        label="Scan QR code"
                        onPress={() => setIsScanning(true)}
                    />
                }
                value={keyText}
            />
            <Field
                error={nicknameError}
                hint="Optional. Only you see it."
                label="Nickname"
                onChangeText={setNickname}
                value={nickname}
            />
            <NewContactAddressRows
                account={account}
                onAccountChange={setAccount}
                onChange={setShareAddress}
                value={shareAddress}
            />
            {known.length > 0 && (
                <Section title="Or write to a contact">
                    {known.map(({ id, title }) => (
                        <Row
                            key={id}
                            leading={<Avatar colorKey={id} name={title} />}
                            oneLine
                            onPress={() => open(id)}
                            title={title}
                        />
                    ))}
                </Section>
            )}
            <QrScanner
                onClose={() => setIsScanning(false)}
                onScan={changeKey}
                subject="chat key"
                visible={isScanning}
            />
        </Screen>
    );
}
