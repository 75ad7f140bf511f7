import { type ReactNode, useState } from "react";

import type { MemberView } from "@ecmw/store/communities";

import { useAccount } from "@ecmw/store";

import type { CommunityProps } from "../parts/withCommunity";

import {
    Button,
    ConfirmDialog,
    EmptyState,
    RowList,
    Screen,
} from "../../../components";
import { bidiIsolate } from "../../../lib/format";
import { PendingWrites } from "../parts/PendingWrites";
import { MemberRow } from "./MemberRow";

export function BannedScreen({ community }: CommunityProps): ReactNode {
    const { communities } = useAccount();
    const { bans, id, name } = community;
    const [chosen, setChosen] = useState<MemberView>();
    return (
        <Screen
            banner={<PendingWrites community={community} />}
            scroll={bans.length === 0}
            subtitle={name}
            title="Banned"
        >
            {bans.length === 0 ? (
                <EmptyState
                    icon="ban-outline"
                    message="Nobody is banned. People whom you remove are listed here."
                />
            ) : (
                <RowList
                    data={bans}
                    keyExtractor={({ key }) => key}
                    renderItem={({ item }) => (
                        <MemberRow
                            member={item}
                            trailing={
                                <Button
                                    compact
                                    kind="secondary"
                                    label="Unban"
                                    name={`Unban ${item.name}`}
                                    onPress={() => setChosen(item)}
                                />
                            }
                        />
                    )}
                />
            )}
            {chosen && (
                <ConfirmDialog
                    confirmLabel="Unban"
                    message="They can then join again with an invite, and read the posts of the last 30 days."
                    onClose={() => setChosen(undefined)}
                    onConfirm={() => communities.unban(id, chosen.key)}
                    title={`Unban ${bidiIsolate(chosen.name)}?`}
                    visible
                />
            )}
        </Screen>
    );
}
