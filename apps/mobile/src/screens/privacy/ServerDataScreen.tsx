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
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { BulletList } from "./BulletList";
import { titleOf } from "./wording";

const LIMITS = [
    "The connection that never signs in carries all your sends and all your communities, so a server that watches can tell that they belong to one person.",
    "This page is the server's own word. An altered server could record what it sees, though still not read a message.",
    "An open card order holds your wallet address until it settles. Transactions are public on the chain for good.",
    "Whoever has your recovery phrase has your account, your funds and the posts still kept in your communities.",
    "People you write to can keep what you sent.",
    "The encryption has had no outside audit.",
];

function TableList({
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
    const ask = useAsyncCallback(() => dispatch(fetchServerTables()));
    const fetchOnMount = useEffectEvent(ask.run);
    useEffect(() => fetchOnMount(), []);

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
                now. None holds a network address or a readable message. Open
                one to see what it holds and why.
            </Text>
            {ask.busy && <LoadingState label="Asking the server" />}
            {!!ask.error && (
                <ErrorState
                    message={ask.error}
                    onRetry={ask.run}
                    title="The server could not be asked"
                />
            )}
            <TableList tiedTo="account" title="Under your account" />
            <TableList
                tiedTo="member"
                title="Under your community keys, old or new"
            />
            <BulletList
                kind="limit"
                points={LIMITS}
                title="Limits of the guarantee"
            />
            <TableList tiedTo="nobody" title="Under nobody's name" />
        </Screen>
    );
}
