import { type ReactNode, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import {
    type Chat,
    parseChatKey,
    parseName,
    selectContactsWithoutChat,
} from "@ecmw/store/chats";

import type { ScreenProps } from "../../navigation/types";

import {
    Avatar,
    Button,
    Field,
    IconButton,
    Notice,
    QrScanner,
    Row,
    Screen,
    Section,
} from "../../components";
import { bidiIsolate } from "../../lib/format";
import { parseField } from "../../lib/parseField";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { NewContactAddressRows } from "./parts/ShareAddressRow";

function KnownKeyNotice({ chat }: { chat: Chat }): ReactNode {
    const name = bidiIsolate(chat.title);
    return chat.relation === "blocked" ? (
        <Notice
            message={`You blocked ${name}. They stay blocked until you choose Unblock in the chat.`}
            tone="warning"
        />
    ) : (
        <Notice
            message={`${name} is already your contact, and ${chat.shareAddress ? "has" : "is not given"} your wallet address. You can change that in Chat details.`}
        />
    );
}

export function NewChatScreen({
    navigation,
    route,
}: ScreenProps<"NewChat">): ReactNode {
    const { contacts } = useAccount();
    const known = useAppSelector(selectContactsWithoutChat);
    const [keyText, setKeyText] = useState(route.params?.chatKey ?? "");
    const [nickname, setNickname] = useState("");
    const chatKey = parseField(keyText, parseChatKey).value;
    const chat = useAppSelector(({ chats }) => chats.byId[chatKey ?? ""]);
    const decided = chat?.relation === "stranger" ? undefined : chat;
    const [shareAddress, setShareAddress] = useState(false);
    const [account, setAccount] = useState<string>();
    const [isScanning, setIsScanning] = useState(false);
    const nicknameError = decided
        ? undefined
        : parseField(nickname, parseName).error;

    function open(conversationId: string): void {
        navigation.replace("Conversation", { conversationId });
    }
    const start = useAsyncCallback(async () =>
        open(
            decided?.id ??
                (await contacts.add(keyText, {
                    account,
                    nickname,
                    shareAddress,
                })),
        ),
    );
    function changeKey(text: string): void {
        // A yes was for the person whose key is being replaced.
        if (chatKey && chatKey !== parseField(text, parseChatKey).value)
            setShareAddress(false);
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
            {decided ? (
                <KnownKeyNotice chat={decided} />
            ) : (
                <>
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
                </>
            )}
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
