import type { ReactNode } from "react";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import {
    allowanceIdOf,
    prepareRevocation,
    selectWallet,
    sendFrom,
} from "@ecmw/store/wallet";

import type { ScreenProps } from "../../../navigation/types";

import { LoadingState, Notice, Screen, Text } from "../../../components";
import { useAccountsWatch } from "../hooks/useAccountsWatch";
import { usePolledQuery } from "../hooks/usePolledQuery";
import { ConfirmTransaction } from "../parts/ConfirmTransaction";
import { TransactionReview } from "../parts/TransactionReview";

export function RevokeScreen({
    navigation,
    route,
}: ScreenProps<"Revoke">): ReactNode {
    const dispatch = useAppDispatch();
    const selected = useAppSelector(selectWallet);
    const { address, allowance } = route.params;
    const wallet = selected.views[address] ?? selected;
    const { accounts } = selected;
    const account = accounts.find((each) => each.address === address);
    useAccountsWatch([address]);
    const prepared = usePolledQuery([address, allowanceIdOf(allowance)], () =>
        dispatch(prepareRevocation(address, allowance)),
    );
    return (
        <Screen
            footer={
                <ConfirmTransaction
                    onSign={async (reviewed, consent) => {
                        await dispatch(sendFrom(address, reviewed, consent));
                        navigation.goBack();
                    }}
                    prepared={prepared.value}
                    wallet={wallet}
                />
            }
            title="Revoke allowance"
        >
            <Text color="secondary">
                This sets the allowance to nothing. It moves no tokens, and
                costs a network fee.
            </Text>
            <Notice message={prepared.error} tone="error" />
            {prepared.isLoading && <LoadingState label="Working out the fee" />}
            {prepared.value && (
                <TransactionReview
                    leadingRows={
                        account && accounts.length > 1
                            ? [{ label: "Account", value: account.name }]
                            : []
                    }
                    prepared={prepared.value}
                    wallet={wallet}
                />
            )}
        </Screen>
    );
}
