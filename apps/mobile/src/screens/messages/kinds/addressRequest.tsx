import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { useAccount, useAppSelector } from "@ecmw/store";
import {
    addressRequestKind,
    closingOf,
    selectWallet,
} from "@ecmw/store/wallet";

import type { BodyProps, KindView } from "../kindView";

import { Button, Notice, Tag, Text } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { space } from "../../../theme";
import { ContactAccountRow } from "../../wallet/chat/ContactAccountRow";
import { SHARING_WARNING } from "../../wallet/wording";

function AddressRequestBody({ message, own }: BodyProps): ReactNode {
    const { conversationId } = message;
    const { addressRequests } = useAccount();
    const contact = useAppSelector(selectWallet).payees[conversationId];
    const share = useAsyncCallback(() => addressRequests.share(conversationId));
    const decline = useAsyncCallback(() => addressRequests.decline(message));
    const isDeclined = closingOf(message) === "declined";
    const isShared = !!(own ? contact?.address : contact?.knowsMine);
    return (
        <View style={styles.body}>
            <Text>
                {own
                    ? "You asked for their wallet address."
                    : "Asks for your wallet address."}
            </Text>
            {(isShared || isDeclined) && (
                <View style={styles.tag}>
                    {isShared ? (
                        <Tag color="success" label="Address shared" />
                    ) : (
                        <Tag label="Declined" />
                    )}
                </View>
            )}
            {contact && !own && !isShared && !isDeclined && (
                <>
                    <Text color="secondary" variant="caption">
                        {SHARING_WARNING}
                    </Text>
                    <ContactAccountRow contactKey={conversationId} />
                    <Button
                        busy={share.busy}
                        compact
                        kind="secondary"
                        label="Share my wallet address"
                        onPress={share.run}
                    />
                    <Button
                        busy={decline.busy}
                        compact
                        kind="secondary"
                        label="Decline"
                        onPress={decline.run}
                    />
                </>
            )}
            <Notice message={share.error ?? decline.error} tone="error" />
        </View>
    );
}

export const addressRequestView: KindView = {
    name: addressRequestKind.name,
    directOnly: true,
    message: { Body: AddressRequestBody, Caption: null },
};

const styles = StyleSheet.create({
    body: { gap: space.sm },
    tag: { alignItems: "flex-start" },
});
