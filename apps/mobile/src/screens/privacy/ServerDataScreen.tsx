import { type ReactNode, useEffect, useEffectEvent } from "react";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import { fetchServerTables, type StoredTable } from "@ecmw/store/privacy";

import {
    ErrorState,
    IconButton,
    LoadingState,
    Row,
    Screen,
    Section,
    Text,
} from "../../components";
import { countOf } from "../../lib/countOf";
import { useCommand } from "../../lib/useCommand";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Points } from "./Points";
import { titleOf } from "./wording";

const LIMITS = [
    "While it runs, the server sees your IP address, timing, padded sizes, and which mailboxes, communities and wallet addresses you ask about. It writes none of that down.",
    "This page is the server's own word. An altered server could record what it sees, though still not read a message.",
    "An open card order holds your wallet address until it settles. Transactions are public on the chain for good.",
    "Whoever has your recovery phrase has your account, your funds and the posts still kept in your communities.",
    "People you write to can keep what you sent.",
    "The encryption has had no outside audit.",
];

function Tables({
    tiedTo,
    title,
}: Pick<StoredTable, "tiedTo"> & { title: string }): ReactNode {
    const navigation = useAppNavigation();
    const tables = useAppSelector((state) => state.privacy.tables);
    if (!tables) return null;
    return (
        <Section title={title}>
            {tables
                .filter((table) => table.tiedTo === tiedTo)
                .map(({ count, holds, name }) => (
                    <Row
                        key={name}
                        onPress={() =>
                            navigation.navigate("ServerTable", { name })
                        }
                        subtitle={holds}
                        title={
                            tiedTo === "nobody"
                                ? titleOf(name)
                                : `${titleOf(name)} · ${countOf(count, "record")}`
                        }
                    />
                ))}
        </Section>
    );
}

export function ServerDataScreen(): ReactNode {
    const dispatch = useAppDispatch();
    const ask = useCommand(() => dispatch(fetchServerTables()));
    const askOnArrival = useEffectEvent(ask.run);
    useEffect(() => askOnArrival(), []);

    return (
        <Screen
            actions={
                <IconButton
                    icon="refresh"
                    label="Ask again"
                    onPress={ask.run}
                />
            }
            title="What the server knows"
        >
            <Text color="muted">
                Every kind of record that the server keeps, fetched from it just
                now. Open one to see what it holds and why.
            </Text>
            {ask.busy && <LoadingState label="Asking the server" />}
            {!!ask.error && (
                <ErrorState
                    message={ask.error}
                    onRetry={ask.run}
                    title="The server could not be asked"
                />
            )}
            <Tables tiedTo="account" title="Under your account" />
            <Tables tiedTo="member" title="Under your community keys" />
            <Points
                kind="limit"
                points={LIMITS}
                title="Limits of the guarantee"
            />
            <Tables tiedTo="nobody" title="Under nobody's name" />
        </Screen>
    );
}
