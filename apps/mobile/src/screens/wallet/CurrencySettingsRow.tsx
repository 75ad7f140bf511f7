import { type ReactNode, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import { selectWallet } from "@ecmw/store/wallet";

import { ChoiceSheet, Notice, Row } from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";

const NAMES: Record<string, string> = {
    USD: "US dollar",
    EUR: "Euro",
    GBP: "Pound sterling",
    JPY: "Japanese yen",
    CHF: "Swiss franc",
    CAD: "Canadian dollar",
    AUD: "Australian dollar",
};

export function CurrencySettingsRow(): ReactNode {
    const { settings } = useAccount();
    const { currency, prices } = useAppSelector(selectWallet);
    const [isOpen, setIsOpen] = useState(false);
    const choose = useAsyncCallback((code: string) =>
        settings.update({ currency: code }),
    );
    const codes = Object.keys({ ...NAMES, ...prices.rates });
    return (
        <>
            <Row
                icon="cash-outline"
                onPress={() => setIsOpen(true)}
                title="Display currency"
                value={currency}
            />
            <Notice message={choose.error} tone="error" />
            <ChoiceSheet
                choices={codes.map((code) => ({
                    value: code,
                    title: code,
                    subtitle: NAMES[code],
                }))}
                onClose={() => setIsOpen(false)}
                onSelect={choose.run}
                selected={currency}
                title="Display currency"
                visible={isOpen}
            />
        </>
    );
}
