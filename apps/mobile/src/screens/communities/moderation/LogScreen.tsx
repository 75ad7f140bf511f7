import { type ReactNode, useState } from "react";

import type { LogPage, MemberView } from "@ecmw/store/communities";

import { useAccount } from "@ecmw/store";

import type { CommunityProps } from "../parts/withCommunity";

import {
    EmptyState,
    LoadingState,
    Notice,
    Row,
    RowList,
    Screen,
} from "../../../components";
import { bidiIsolate, formatDay, formatTime } from "../../../lib/format";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { useDebouncedEffect } from "../../../lib/useDebouncedEffect";
import { MemberCard } from "../members/MemberCard";
import { PendingWrites } from "../parts/PendingWrites";
import { describeLogLine } from "./logWording";
import { SuspensionNotice } from "./SuspensionNotice";

export function LogScreen({ community }: CommunityProps): ReactNode {
    const { moderation } = useAccount();
    const { id, name } = community;
    const [log, setLog] = useState<LogPage>();
    const [chosen, setChosen] = useState<MemberView>();
    const { error, run: load } = useAsyncCallback(async (before?: LogPage) => {
        const page = await moderation.log(id, before?.next);
        setLog({ ...page, lines: [...(before?.lines ?? []), ...page.lines] });
    });
    useDebouncedEffect([id], 0, () => {
        load();
        return undefined;
    });

    function content(): ReactNode {
        if (!log) return !error && <LoadingState label="Opening the log" />;
        if (log.lines.length === 0)
            return (
                <EmptyState
                    icon="list-outline"
                    message="Nothing yet. What the owner and the moderators do is listed here."
                />
            );
        return (
            <RowList
                data={log.lines}
                keyExtractor={(line) => line.id}
                onEndReached={() => log.next && load(log)}
                renderItem={({ item }) => (
                    <Row
                        onPress={() => setChosen(item.member ?? item.by)}
                        subtitle={[
                            bidiIsolate(item.by.mention.slice(1)),
                            item.at > 0 &&
                                `${formatDay(item.at)}, ${formatTime(item.at)}`,
                        ]
                            .filter(Boolean)
                            .join(" · ")}
                        title={describeLogLine(item)}
                    />
                )}
            />
        );
    }

    return (
        <Screen
            banner={
                <>
                    <PendingWrites community={community} />
                    <SuspensionNotice community={community} />
                    <Notice
                        action={{ label: "Try again", onPress: () => load() }}
                        message={error}
                        tone="error"
                    />
                </>
            }
            scroll={log?.lines.length === 0}
            subtitle={name}
            title="Moderation log"
        >
            {content()}
            {chosen && (
                <MemberCard
                    community={community}
                    member={chosen}
                    onClose={() => {
                        setChosen(undefined);
                        load();
                    }}
                />
            )}
        </Screen>
    );
}
