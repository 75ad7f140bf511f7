import type { ReactNode } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import { selectBlocked, shortKey } from "@ecmw/store/chats";

import {
    Avatar,
    Button,
    EmptyState,
    Notice,
    Row,
    Screen,
    Section,
} from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";

export function BlockedScreen(): ReactNode {
    const { contacts } = useAccount();
    const blocked = useAppSelector(selectBlocked);
    const unblock = useAsyncCallback((id: string) =>
        contacts.setBlocked(id, false),
    );
    return (
        <Screen
            banner={<Notice message={unblock.error} tone="error" />}
            title="Blocked contacts"
        >
            {blocked.length === 0 ? (
                <EmptyState icon="ban-outline" message="Nobody is blocked." />
            ) : (
                <Section note="Messages that they send while blocked are dropped for good. Their posts in communities come back when you unblock them.">
                    {blocked.map(({ id, title }) => (
                        <Row
                            key={id}
                            leading={<Avatar colorKey={id} name={title} />}
                            oneLine
                            subtitle={title !== shortKey(id) && shortKey(id)}
                            title={title}
                            trailing={
                                <Button
                                    compact
                                    kind="secondary"
                                    label="Unblock"
                                    name={`Unblock ${title}`}
                                    onPress={() => unblock.run(id)}
                                />
                            }
                        />
                    ))}
                </Section>
            )}
        </Screen>
    );
}
