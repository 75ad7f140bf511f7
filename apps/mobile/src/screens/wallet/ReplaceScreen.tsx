import type { ReactNode } from "react";

import { useAccount } from "@ecmw/store";

import type { ScreenProps } from "../../navigation/types";

import { LoadingState, Notice, Screen, Text } from "../../components";
import { usePolledQuery } from "./hooks/usePolledQuery";
import { useWallet } from "./hooks/useWallet";
import { ConfirmTransaction } from "./parts/ConfirmTransaction";
import { TransactionReview } from "./parts/TransactionReview";

const REPLACEMENTS = {
    "speed-up": {
        title: "Speed up",
        text: "This sends the same transaction with a higher fee. Only one of the two can go through, so nothing is paid twice.",
    },
    cancel: {
        title: "Cancel transaction",
        text: "This sends an empty transaction with a higher fee to take its place. The first one can still get there before it.",
    },
};

export function ReplaceScreen({
    navigation,
    route,
}: ScreenProps<"Replace">): ReactNode {
    const account = useAccount();
    const wallet = useWallet();
    const { hash, way } = route.params;
    const prepared = usePolledQuery([hash, way], () =>
        account.wallet.builder.replacement(hash, way),
    );
    return (
        <Screen
            footer={
                <ConfirmTransaction
                    onSign={async (reviewed, consent) =>
                        navigation.popTo("Transaction", {
                            hash: await account.wallet.send(reviewed, consent),
                        })
                    }
                    prepared={prepared.value}
                    wallet={wallet}
                />
            }
            title={REPLACEMENTS[way].title}
        >
            <Text color="secondary">{REPLACEMENTS[way].text}</Text>
            <Notice message={prepared.error} tone="error" />
            {prepared.isLoading && <LoadingState label="Working out the fee" />}
            {prepared.value && (
                <TransactionReview prepared={prepared.value} wallet={wallet} />
            )}
        </Screen>
    );
}
