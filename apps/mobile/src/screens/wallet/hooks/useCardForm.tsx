import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import {
    type Card,
    parseCardExpiry,
    parseCardNumber,
    parseSecurityCode,
    TEST_CARDS,
} from "@ecmw/store/wallet";

import { Field, Notice } from "../../../components";
import { parseField } from "../../../lib/parseField";
import { space } from "../../../theme";

const inFours = (digits: string): string =>
    digits.replace(/(\d{4})(?=\d)/g, "$1 ");
const TEST_HINT = `Test cards only. Any future date and code.\nAccepted: ${inFours(TEST_CARDS.accepted)}\nDeclined: ${inFours(TEST_CARDS.declined)}`;

/** The card lives in this hook's state alone: never in the store, and never on disk. */
export function useCardForm(
    isTest: boolean,
    onChange?: () => void,
): {
    card: Card | undefined;
    fields: ReactNode;
} {
    const [typed, setTyped] = useState({ number: "", expiry: "", code: "" });
    const [editing, setEditing] = useState<keyof typeof typed>();
    const read = {
        number: parseField(typed.number, parseCardNumber),
        expiry: parseField(typed.expiry, (text) =>
            parseCardExpiry(text, Date.now()),
        ),
        code: parseField(typed.code, parseSecurityCode),
    };
    const field = (
        name: keyof typeof typed,
        label: string,
        placeholder?: string,
    ): ReactNode => (
        <Field
            error={editing === name ? undefined : read[name].error}
            inputMode="numeric"
            label={label}
            mono
            onBlur={() => setEditing(undefined)}
            onChangeText={(text) => {
                setTyped((old) => ({ ...old, [name]: text }));
                onChange?.();
            }}
            onFocus={() => setEditing(name)}
            placeholder={placeholder}
            value={typed[name]}
        />
    );
    const [number, expiry, securityCode] = [
        read.number.value,
        read.expiry.value,
        read.code.value,
    ];
    return {
        card:
            number && expiry && securityCode
                ? { number, ...expiry, securityCode }
                : undefined,
        fields: (
            <>
                {field("number", "Card number")}
                <View style={styles.pair}>
                    <View style={styles.half}>
                        {field("expiry", "Expiry", "MM/YY")}
                    </View>
                    <View style={styles.half}>
                        {field("code", "Security code")}
                    </View>
                </View>
                {isTest && <Notice message={TEST_HINT} />}
            </>
        ),
    };
}

const styles = StyleSheet.create({
    pair: { flexDirection: "row", gap: space.md },
    half: { flex: 1 },
});
