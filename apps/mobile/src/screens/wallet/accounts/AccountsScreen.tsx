import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAccount } from "@ecmw/store";

import type { ScreenProps } from "../../../navigation/types";

import {
    Button,
    Icon,
    IconButton,
    Notice,
    PasscodePrompt,
    Row,
    Screen,
    Section,
    Text,
} from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { space } from "../../../theme";
import { useWallet } from "../hooks/useWallet";
import { isChainUnreachable } from "../parts/ConnectivityNotice";
import { AccountNameSheet } from "./AccountNameSheet";
import { describeAccount } from "./describeAccount";

export function AccountsScreen({
    navigation,
}: ScreenProps<"Accounts">): ReactNode {
    const { wallets } = useAccount();
    const wallet = useWallet();
    const [prompt, setPrompt] = useState<"add" | "find">();
    const [renaming, setRenaming] = useState<string>();
    const [found, setFound] = useState<number>();
    const renamed = wallet.accounts.find(({ address }) => address === renaming);
    const select = useAsyncCallback(async (address: string) => {
        await wallets.select(address);
        navigation.goBack();
    });

    return (
        <Screen
            footer={
                <Button
                    icon="add"
                    label="Add account"
                    onPress={() => setPrompt("add")}
                />
            }
            title="Accounts"
        >
            <Section>
                {wallet.accounts.map((account) => (
                    <View key={account.address} style={styles.line}>
                        <View style={styles.account}>
                            <Row
                                aria-checked={
                                    account.address === wallet.address
                                }
                                onPress={() => select.run(account.address)}
                                role="radio"
                                subtitle={describeAccount(
                                    account,
                                    wallet.currency,
                                )}
                                title={account.name}
                                trailing={
                                    account.address === wallet.address && (
                                        <Icon name="checkmark" />
                                    )
                                }
                            />
                        </View>
                        <IconButton
                            icon="pencil-outline"
                            label={`Rename ${account.name}`}
                            onPress={() => setRenaming(account.address)}
                        />
                    </View>
                ))}
            </Section>
            <Notice message={select.error} tone="error" />
            <Text variant="caption">
                Your recovery phrase holds them all. Each total is from when
                that account was last open.
            </Text>
            <Button
                disabled={isChainUnreachable(wallet)}
                icon="search-outline"
                kind="quiet"
                label="Find used accounts"
                onPress={() => setPrompt("find")}
            />
            {found !== undefined && (
                <Notice
                    message={
                        found === 0
                            ? "No other used account was found."
                            : `Found ${found} more.`
                    }
                />
            )}
            <PasscodePrompt
                message="The new account's key is made from your recovery phrase."
                onClose={() => setPrompt(undefined)}
                onSubmit={async (passcode) =>
                    setRenaming(await wallets.add("", passcode))
                }
                visible={prompt === "add"}
            />
            <PasscodePrompt
                message="The server is asked about your phrase's next addresses, until twenty in a row are unused."
                onClose={() => setPrompt(undefined)}
                onSubmit={async (passcode) =>
                    setFound(await wallets.findUsed(passcode))
                }
                visible={prompt === "find"}
            />
            {renamed && !prompt && (
                <AccountNameSheet
                    account={renamed}
                    onClose={() => setRenaming(undefined)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    line: { alignItems: "center", flexDirection: "row", gap: space.xs },
    account: { flex: 1 },
});
