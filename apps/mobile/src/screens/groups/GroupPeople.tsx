import { type ReactNode, useState } from "react";

import { mayManage } from "@ecmw/store/communities";

import type { CommunityProps } from "../communities/parts/withCommunity";

import { Button, LoadingState, Notice, Row, Section } from "../../components";
import { countOf } from "../../lib/countOf";
import { describeError } from "../../lib/useAsyncCallback";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { MemberCard } from "../communities/members/MemberCard";
import { MemberRow } from "../communities/members/MemberRow";
import { InviteeRow } from "./InviteeRow";
import { usePeople } from "./usePeople";

export function GroupPeople({ community }: CommunityProps): ReactNode {
    const navigation = useAppNavigation();
    const { error, invitees, members, showMore } = usePeople(community.id);
    const [chosenKey, setChosenKey] = useState<string>();
    const chosen = members?.find(({ key }) => key === chosenKey);
    return (
        <>
            <Section title={countOf(community.memberCount, "member")}>
                {mayManage(community) && (
                    <Row
                        icon="person-add-outline"
                        onPress={() =>
                            navigation.navigate("AddPeople", {
                                communityId: community.id,
                            })
                        }
                        title="Add people"
                    />
                )}
                {!members && <LoadingState label="Loading members" />}
                {members?.map((member) => (
                    <MemberRow
                        key={member.key}
                        member={member}
                        onPress={() => setChosenKey(member.key)}
                    />
                ))}
                <Notice
                    message={error ? describeError(error) : null}
                    tone="error"
                />
                {showMore && (
                    <Button
                        compact
                        kind="quiet"
                        label="Show more"
                        onPress={showMore}
                    />
                )}
            </Section>
            {invitees.length > 0 && (
                <Section
                    note="You are not told if someone declines."
                    title="Invited"
                >
                    {invitees.map((invitee) => (
                        <InviteeRow invitee={invitee} key={invitee.chatKey} />
                    ))}
                </Section>
            )}
            {chosen && (
                <MemberCard
                    community={community}
                    member={chosen}
                    onClose={() => setChosenKey(undefined)}
                />
            )}
        </>
    );
}
