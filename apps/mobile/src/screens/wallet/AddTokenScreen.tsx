import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";
import { formatAmount, parseAddress } from "@ecmw/store/wallet";

import type { ScreenProps } from "../../navigation/types";

import {
    Button,
    DetailPanel,
    Field,
    LoadingState,
    Notice,
    Screen,
} from "../../components";
import { parseField } from "../../lib/parseField";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { usePolledQuery } from "./hooks/usePolledQuery";

export function AddTokenScreen({
    navigation,
    route,
}: ScreenProps<"AddToken">): ReactNode {
    const { wallet } = useAccount();
    const [typed, setTyped] = useState(route.params?.contract ?? "");
    const { error, value: contract } = parseField(typed, parseAddress);
    const found = usePolledQuery(
        contract === undefined ? undefined : [contract],
        () =>
            contract === undefined
                ? undefined
                : wallet.tokens.inspect(contract),
    );
    const add = useAsyncCallback(async () => {
        if (found.value) await wallet.tokens.add(found.value.token);
        navigation.goBack();
    });

    return (
        <Screen
            footer={
                <Button
                    busy={add.busy}
                    disabled={!found.value}
                    label="Add token"
                    onPress={add.run}
                />
            }
            title="Add token"
        >
            <Field
                error={error ?? found.error ?? add.error}
                hint="Take it from the token's own site. Anyone can make a token with any name."
                label="Contract address"
                mono
                onChangeText={setTyped}
                placeholder="0x…"
                value={typed}
            />
            {found.isLoading && <LoadingState label="Reading the contract" />}
            {found.value && (
                <>
                    <Notice
                        message={
                            found.value.sameSymbolAs &&
                            `This is not the ${found.value.sameSymbolAs.symbol} that your wallet already has. It only uses the same symbol.`
                        }
                        tone="error"
                    />
                    <DetailPanel
                        rows={[
                            {
                                label: "Name",
                                value: found.value.token.name || "None",
                            },
                            {
                                label: "Symbol",
                                value: found.value.token.symbol,
                            },
                            {
                                label: "Decimals",
                                value: String(found.value.token.decimals),
                                mono: true,
                            },
                            {
                                label: "Your balance",
                                value: formatAmount(
                                    found.value.balance,
                                    found.value.token,
                                ),
                                mono: true,
                            },
                        ]}
                    />
                    {!found.value.isListed && (
                        <Notice message="Check the decimals against the token's own site. The wallet keeps this number, and every amount depends on it." />
                    )}
                </>
            )}
        </Screen>
    );
}
