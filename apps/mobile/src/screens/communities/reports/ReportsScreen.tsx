import { type ReactNode, useReducer, useState } from "react";

import type {
    ActiveMember,
    MemberView,
    ReportedPost,
} from "@ecmw/store/communities";

import { useAccount, useAppSelector } from "@ecmw/store";
import { messageKey } from "@ecmw/store/chats";

import type { CommunityProps } from "../parts/withCommunity";

import {
    Button,
    LoadingState,
    Notice,
    Screen,
    Section,
    Text,
} from "../../../components";
import { formatSize } from "../../../lib/format";
import { describeError } from "../../../lib/useAsyncCallback";
import { useDebouncedEffect } from "../../../lib/useDebouncedEffect";
import { MemberCard } from "../members/MemberCard";
import { MemberRow } from "../members/MemberRow";
import { usePostModeration } from "../moderation/usePostModeration";
import { PendingWrites } from "../parts/PendingWrites";
import { ReportCard } from "./ReportCard";

const PAGE_SIZE = 20;

/** Loads again whenever `key` changes, and keeps the last value meanwhile. */
function useLoaded<Value>(
    key: undefined | unknown[],
    load: () => Promise<Value>,
): [value: undefined | Value, failure: ReactNode] {
    const [tries, retry] = useReducer((count: number) => count + 1, 0);
    const [value, setValue] = useState<Value>();
    const [error, setError] = useState<string>();
    useDebouncedEffect(key && [...key, tries], 0, (signal) => {
        load().then(
            (loaded) => {
                if (signal.aborted) return;
                setValue(loaded);
                setError(undefined);
            },
            (failure: unknown) => {
                if (!signal.aborted) setError(describeError(failure));
            },
        );
    });
    return [
        value,
        error ? (
            <Notice
                action={{ label: "Try again", onPress: retry }}
                message={error}
                tone="error"
            />
        ) : null,
    ];
}

function MostActive({
    community: { id },
    onMemberPress,
}: CommunityProps & {
    onMemberPress: (member: MemberView) => void;
}): ReactNode {
    const { reports } = useAccount();
    const isOnline = useAppSelector(({ session }) => session.online);
    const [active, failure] = useLoaded<ActiveMember[]>(
        isOnline ? [id] : undefined,
        () => reports.mostActive(id),
    );

    function content(): ReactNode {
        if (!active)
            return isOnline ? (
                <LoadingState label="Asking the server" />
            ) : (
                <Text color="muted">It shows once you are online.</Text>
            );
        if (active.length === 0)
            return <Text color="muted">Nobody has posted today.</Text>;
        return active.map(({ bytes, member }) => (
            <MemberRow
                key={member.key}
                member={member}
                onPress={() => onMemberPress(member)}
                trailing={<Text variant="caption">{formatSize(bytes)}</Text>}
            />
        ));
    }

    return (
        <Section
            note="The server's count since midnight UTC. It includes posts that no app can show."
            title="Most active today"
        >
            {failure ?? content()}
        </Section>
    );
}

export function ReportsScreen({ community }: CommunityProps): ReactNode {
    const { reports } = useAccount();
    const { id, name } = community;
    const [shown, showMore] = useReducer(
        (count: number) => count + PAGE_SIZE,
        PAGE_SIZE,
    );
    const [chosen, setChosen] = useState<MemberView>();
    const moderation = usePostModeration(community);
    const [posts, failure] = useLoaded<ReportedPost[]>(
        [id, community.reports.revision],
        () => reports.list(id),
    );

    return (
        <Screen
            banner={
                <>
                    <PendingWrites community={community} />
                    {moderation.overlay}
                </>
            }
            subtitle={name}
            title="Reports"
        >
            {failure ??
                (!posts && <LoadingState label="Opening the reports" />)}
            {posts?.length === 0 && (
                <Text color="muted">
                    No reports. Posts that members report are listed here.
                </Text>
            )}
            {posts?.slice(0, shown).map((post) => (
                <ReportCard
                    actions={
                        post.message
                            ? moderation
                                  .actionsFor(post.message)
                                  .filter(({ danger }) => danger)
                            : []
                    }
                    key={messageKey(post.ref)}
                    onMemberPress={setChosen}
                    post={post}
                />
            ))}
            {posts && posts.length > shown && (
                <Button kind="quiet" label="Show more" onPress={showMore} />
            )}
            <MostActive community={community} onMemberPress={setChosen} />
            {chosen && (
                <MemberCard
                    community={community}
                    member={chosen}
                    onClose={() => setChosen(undefined)}
                />
            )}
        </Screen>
    );
}
