import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import { clearAddressProblem, openSite } from "@ecmw/store/browser";

import {
    Brackets,
    FieldMessage,
    Icon,
    IconButton,
    Text,
    VERBATIM_INPUT,
} from "../../components";
import { colors, fonts, space, TOUCH_TARGET, typography } from "../../theme";

/** The number of characters that fit on the narrowest phone. */
const LONGEST_HOST = 26;

/** The end of a host name identifies its owner, so a long one is cut at the start: "bank.com.a-long-way.evil.com". */
function displayAddress(url: string): string {
    const { host } = new URL(url);
    return host.length > LONGEST_HOST
        ? `…${host.slice(1 - LONGEST_HOST)}`
        : url.replace(/^https?:\/\//, "").replace(/^([^/]*)\/$/, "$1");
}

interface Props {
    url?: string | undefined;
    /** The page did not open, so its connection is not known to be secure. */
    failed?: boolean | undefined;
}

export function AddressBar({ url = "", failed }: Props): ReactNode {
    const dispatch = useAppDispatch();
    const problem = useAppSelector((state) => state.browser.addressProblem);
    const [typed, setTyped] = useState<string>();
    const [focused, setFocused] = useState(false);

    function submit(): void {
        if (dispatch(openSite(typed ?? url))) setTyped(undefined);
    }

    // A refusal belongs to the page over which it was typed.
    useEffect(
        () => () => void dispatch(clearAddressProblem()),
        [dispatch, url],
    );

    // Over a page, typed text shows only while it is being edited, or it could be taken for that page's address.
    const showsDisplayAddress = !focused && !!url;
    const draft = showsDisplayAddress ? undefined : typed;
    return (
        <View style={styles.bar}>
            <View style={[styles.box, !!problem && styles.invalid]}>
                {focused && <Brackets color="text" />}
                <Icon
                    color="muted"
                    name={
                        showsDisplayAddress &&
                        !failed &&
                        url.startsWith("https:")
                            ? "lock-closed"
                            : "globe-outline"
                    }
                    size={16}
                />
                <View style={styles.text}>
                    <TextInput
                        {...VERBATIM_INPUT}
                        aria-label="Address bar"
                        enterKeyHint="go"
                        inputMode="url"
                        keyboardAppearance="dark"
                        maxFontSizeMultiplier={1.1}
                        onBlur={() => setFocused(false)}
                        onChangeText={(text) => {
                            setTyped(text);
                            if (problem) dispatch(clearAddressProblem());
                        }}
                        onFocus={() => {
                            if (url && !problem) setTyped(undefined);
                            setFocused(true);
                        }}
                        onSubmitEditing={submit}
                        placeholder="Web address"
                        placeholderTextColor={colors.muted}
                        selectionColor={colors.danger}
                        selectTextOnFocus
                        style={styles.input}
                        value={draft ?? url}
                    />
                    {showsDisplayAddress && (
                        <View aria-hidden style={styles.cover}>
                            <Text maxFontSizeMultiplier={1.1} numberOfLines={1}>
                                {displayAddress(url)}
                            </Text>
                        </View>
                    )}
                </View>
                {!url && !!typed && (
                    <IconButton
                        icon="arrow-forward"
                        label="Go"
                        onPress={submit}
                    />
                )}
            </View>
            <FieldMessage error={problem} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { gap: space.sm },
    box: {
        alignItems: "center",
        backgroundColor: colors.input,
        borderColor: colors.border,
        borderWidth: 1,
        flexDirection: "row",
        paddingLeft: space.md,
    },
    invalid: { borderColor: colors.danger },
    text: { flex: 1 },
    // Drawn over the input, whose text must not change as it takes the focus: that would lose the selection.
    cover: {
        backgroundColor: colors.input,
        inset: 0,
        justifyContent: "center",
        paddingHorizontal: space.sm,
        pointerEvents: "none",
        position: "absolute",
    },
    input: {
        color: colors.text,
        fontFamily: fonts.body,
        fontSize: typography.body.fontSize,
        minHeight: TOUCH_TARGET,
        minWidth: 0,
        paddingHorizontal: space.sm,
    },
});
