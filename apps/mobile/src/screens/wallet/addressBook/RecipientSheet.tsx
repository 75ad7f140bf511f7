import { type ReactNode, useState } from "react";

import { useAppSelector } from "@ecmw/store";
import { nameMatches } from "@ecmw/store/chats";
import { formatAddress, selectWallet } from "@ecmw/store/wallet";

import { Avatar, Field, Row, Section, Sheet, Text } from "../../../components";
import { shorten } from "../../../lib/shorten";

/** A sheet draws all of its rows, so a longer list is narrowed by name. */
const MAX_ROWS = 20;

interface Props {
    onChoose: (address: string, contactKey?: string) => void;
    onClose: () => void;
}

interface Recipient {
    address: string;
    name: string;
    contactKey?: string;
}

export function RecipientSheet({ onChoose, onClose }: Props): ReactNode {
    const { accounts, payees, savedAddresses } = useAppSelector(selectWallet);
    const [query, setQuery] = useState("");
    const contacts = Object.entries(payees)
        .flatMap(([contactKey, { address, name }]) =>
            address === null ? [] : { address, name, contactKey },
        )
        .sort((a, b) => a.name.localeCompare(b.name));
    const lists: Record<string, Recipient[]> = {
        Contacts: contacts,
        "Saved addresses": savedAddresses,
        "Your accounts": accounts.length > 1 ? accounts : [],
    };
    const sections = Object.entries(lists)
        .map(([title, all]) => ({
            title,
            found: all.filter(({ name }) => nameMatches(name, query)),
        }))
        .filter(({ found }) => found.length > 0);

    return (
        <Sheet onClose={onClose} title="Send to" visible>
            {Object.values(lists).flat().length > MAX_ROWS / 2 && (
                <Field
                    label="Find by name"
                    onChangeText={setQuery}
                    value={query}
                />
            )}
            {sections.map(({ found, title }) => (
                <Section
                    key={title}
                    note={
                        found.length > MAX_ROWS
                            ? `Type a name to find the other ${found.length - MAX_ROWS}.`
                            : undefined
                    }
                    title={title}
                >
                    {found
                        .slice(0, MAX_ROWS)
                        .map(({ address, contactKey, name }) => (
                            <Row
                                key={contactKey ?? address}
                                leading={
                                    <Avatar
                                        colorKey={contactKey ?? address}
                                        name={name}
                                    />
                                }
                                onPress={() => {
                                    onClose();
                                    onChoose(address, contactKey);
                                }}
                                subtitle={shorten(formatAddress(address))}
                                title={name}
                                trailing={null}
                            />
                        ))}
                </Section>
            ))}
            {sections.length === 0 && (
                <Text color="secondary">
                    {query === ""
                        ? "Contacts show here once they share a wallet address with you. To keep any other address, enter it and choose Save this address."
                        : "Nobody has that name."}
                </Text>
            )}
        </Sheet>
    );
}
