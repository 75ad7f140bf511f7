import { type ReactNode, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import { selectWallet } from "@ecmw/store/wallet";

import {
    Button,
    DetailPanel,
    Field,
    PasscodePrompt,
    Screen,
    Text,
} from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";

export function WalletServerScreen(): ReactNode {
    const { walletServer } = useAccount();
    const chatServerUrl = useAppSelector(({ session }) => session.serverUrl);
    const { accounts, network, server } = useAppSelector(selectWallet);
    const [text, setText] = useState("");
    const [checked, setChecked] = useState<string>();
    const check = useAsyncCallback(async (typed: string) =>
        setChecked(await walletServer.check(typed)),
    );

    return (
        <Screen
            footer={
                <>
                    <Button
                        busy={check.busy}
                        disabled={text.trim() === ""}
                        label="Save"
                        onPress={() => check.run(text)}
                    />
                    {(server.isSeparate || server.isAwaitingSync) && (
                        <Button
                            disabled={check.busy}
                            kind="quiet"
                            label="Use the chat server"
                            onPress={() => check.run(chatServerUrl)}
                        />
                    )}
                </>
            }
            title="Wallet server"
        >
            <Text color="muted">
                It reads the chain for your wallet and for sites, and so sees
                your addresses. With one that someone else runs, no operator
                sees both your chats and your wallet.
            </Text>
            <DetailPanel
                rows={[
                    server.isAwaitingSync
                        ? {
                              label: "In use",
                              color: "pending",
                              value: "None until this device has synced",
                          }
                        : { label: "In use", mono: true, value: server.url },
                    {
                        label: "Chats",
                        value: server.isSeparate
                            ? "On another server"
                            : "On the same server",
                    },
                ]}
            />
            <Field
                error={check.error}
                hint={`Any server for this app that is on ${network.name}.`}
                inputMode="url"
                label="New wallet server"
                mono
                onChangeText={(next) => {
                    setText(next);
                    check.clearError();
                }}
                onSubmitEditing={() => check.run(text)}
                placeholder="https://wallet.example.org"
                value={text}
            />
            <Text variant="caption">
                The choice holds on all your devices. A server that you have
                used already knows the addresses that it was asked about.
                {accounts.some(({ hasOpenOrder }) => hasOpenOrder) &&
                    " An open card order finishes on the server that made it."}
            </Text>
            {checked !== undefined && (
                <PasscodePrompt
                    message={`Use ${checked} for your wallet? It cannot spend your money, but your balances, payments received and swap quotes will be its word. Choose only one that you trust.`}
                    onClose={() => setChecked(undefined)}
                    onSubmit={async (passcode) => {
                        await walletServer.choose(checked, passcode);
                        setText("");
                    }}
                    visible
                />
            )}
        </Screen>
    );
}
