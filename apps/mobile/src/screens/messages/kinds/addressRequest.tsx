import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { useAccount, useAppSelector } from "@ecmw/store";
import { addressRequestKind, selectWallet } from "@ecmw/store/wallet";

import type { BodyProps, KindView } from "../kindView";

import { Button, Notice, Tag, Text } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { space } from "../../../theme";
import { ContactAccountRow } from "../../wallet/chat/ContactAccountRow";
import { SHARING_WARNING } from "../../wallet/wording";

function AddressRequestBody({
    message: { conversationId },
    own,
}: BodyProps): ReactNode {
    const { contacts } = useAccount();
    const contact = useAppSelector(selectWallet).payees[conversationId];
    const share = useAsyncCallback(() =>
        contacts.setShareAddress(conversationId, true),
    );
    const isShared = own ? !!contact?.address : contact?.knowsMine;
    return (
        <View style={styles.body}>
            <Text>
                {own
                    ? "You asked for their wallet address."
                    : "Asks for your wallet address."}
            </Text>
            {isShared && (
                <View style={styles.tag}>
                    <Tag color="success" label="Address shared" />
                </View>
            )}
            {contact && !own && !isShared && (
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
                </>
            )}
            <Notice message={share.error} tone="error" />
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
