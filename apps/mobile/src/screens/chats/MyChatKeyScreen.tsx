import type { ReactNode } from "react";

import { useAppSelector } from "@ecmw/store";

import { CopyableValue, QrCode, Screen, Text } from "../../components";

export function MyChatKeyScreen(): ReactNode {
    const chatKey = useAppSelector(({ settings }) => settings.chatKey);
    return (
        <Screen title="My chat key">
            <QrCode label="QR code of your chat key" value={chatKey} />
            <Text centered color="muted">
                Anyone with this key can ask to chat with you. It does not
                reveal your wallet.
            </Text>
            <CopyableValue
                label="Your chat key"
                testID="my-chat-key"
                value={chatKey}
            />
        </Screen>
    );
}
