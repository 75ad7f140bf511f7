import { useState } from "react";

import { type Asset, writeAmount } from "@ecmw/store/wallet";

import { usePolledQuery } from "./usePolledQuery";

interface AmountWithMax {
    typed: string;
    onChange: (text: string) => void;
    onMax: () => void;
    isFindingMax: boolean;
    /** Why there is no Max. It goes once the person types, or its cause is gone. */
    maxError: string | undefined;
}

/** An amount field's text. Max fills it in once, so that an approval and its swap are for the same amount. */
export function useAmountWithMax(
    asset: Asset,
    otherInputs: readonly unknown[],
    findMax: () => Promise<bigint> | undefined,
): AmountWithMax {
    const [typed, setTyped] = useState("");
    const [presses, setPresses] = useState(0);
    const [wantsMax, setWantsMax] = useState(false);
    const max = usePolledQuery(
        wantsMax ? [presses, asset.id, ...otherInputs] : undefined,
        findMax,
    );
    const onChange = (text: string): void => {
        setWantsMax(false);
        setTyped(text);
    };
    if (max.value !== undefined)
        onChange(writeAmount(max.value, asset.decimals));
    return {
        typed,
        onChange,
        onMax: () => {
            setTyped("");
            setPresses(presses + 1);
            setWantsMax(true);
        },
        isFindingMax: max.isLoading,
        maxError: max.error,
    };
}
