import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@ecmw/store";
import { addressSharedKind, selectWallet } from "@ecmw/store/wallet";

import type { BodyProps, KindView } from "../kindView";

import { Button, Text } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { space } from "../../../theme";

function AddressSharedBody({ message, own }: BodyProps): ReactNode {
    const contactKey = message.conversationId;
    const navigation = useAppNavigation();
    const address = useAppSelector(selectWallet).payees[contactKey]?.address;
    if (own) return <Text>You shared your wallet address.</Text>;
    if (!address) return <Text>Their wallet address is not shared now.</Text>;
    return (
        <View style={styles.body}>
            <Text>Shared their wallet address.</Text>
            <Button
                compact
                kind="secondary"
                label="Open Send"
                onPress={() => navigation.navigate("Send", { contactKey })}
            />
        </View>
    );
}

export const addressSharedView: KindView = {
    name: addressSharedKind.name,
    directOnly: true,
    message: { Body: AddressSharedBody, Caption: null },
};

const styles = StyleSheet.create({
    body: { gap: space.sm },
});
