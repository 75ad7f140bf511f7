import { type ReactNode, useState } from "react";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import { changeServer, cleanServerUrl } from "@ecmw/store/session";

import {
    Button,
    ConfirmDialog,
    DetailPanel,
    Field,
    Screen,
    Text,
} from "../../components";
import { canChangeServer } from "../../lib/platform/config";
import { useAsyncCallback } from "../../lib/useAsyncCallback";

/** Opened from Settings, and from Welcome on a phone. */
export function ServerScreen(): ReactNode {
    const dispatch = useAppDispatch();
    const { online, serverUrl, status } = useAppSelector(
        (state) => state.session,
    );
    const [text, setText] = useState(serverUrl);
    const [moveTo, setMoveTo] = useState<string>();
    const save = useAsyncCallback(() => {
        const url = cleanServerUrl(text);
        if (status === "unlocked") setMoveTo(url);
        else dispatch(changeServer(url));
    });

    return (
        <Screen
            footer={
                canChangeServer && (
                    <Button
                        busy={save.busy}
                        disabled={text === serverUrl}
                        label="Save"
                        onPress={save.run}
                    />
                )
            }
            title="Server"
        >
            <Text color="muted">
                The server passes on encrypted messages. You can reach only
                people who use the same one. It also reads the chain for you,
                unless you choose another wallet server.
            </Text>
            {status === "unlocked" && (
                <DetailPanel
                    rows={[
                        { label: "Address", mono: true, value: serverUrl },
                        {
                            label: "Status",
                            color: online ? "success" : "pending",
                            value: online ? "Connected" : "Not connected",
                        },
                    ]}
                />
            )}
            {canChangeServer ? (
                <Field
                    error={save.error}
                    inputMode="url"
                    label="Server address"
                    mono
                    onChangeText={(next) => {
                        setText(next);
                        save.clearError();
                    }}
                    onSubmitEditing={save.run}
                    placeholder="https://chat.example.org"
                    value={text}
                />
            ) : (
                <Text variant="caption">
                    In a browser, the app always uses the server that it was
                    loaded from.
                </Text>
            )}
            {moveTo !== undefined && (
                <ConfirmDialog
                    confirmLabel="Change server"
                    message={`The app locks and connects to ${moveTo}. Your keys, funds and messages stay on this device. Contacts and communities on the old server are out of reach until you change back.`}
                    onClose={() => setMoveTo(undefined)}
                    onConfirm={() => dispatch(changeServer(moveTo))}
                    title="Change server?"
                    visible
                />
            )}
        </Screen>
    );
}
