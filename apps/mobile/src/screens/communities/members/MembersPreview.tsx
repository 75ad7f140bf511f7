import { type ReactNode, useState } from "react";

import type { MemberView } from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import { Button, Section } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { MemberCard } from "./MemberCard";
import { MemberRow } from "./MemberRow";
import { useMembers } from "./useMembers";

const PREVIEW_SIZE = 5;

/** The first few members, under a community's channels. */
export function MembersPreview({ community }: CommunityProps): ReactNode {
    const navigation = useAppNavigation();
    const { id: communityId, memberCount } = community;
    const members = useMembers(communityId, PREVIEW_SIZE).list?.members ?? [];
    const [chosen, setChosen] = useState<MemberView>();
    if (members.length === 0) return null;
    return (
        <Section title="Who is here">
            {members.slice(0, PREVIEW_SIZE).map((member) => (
                <MemberRow
                    key={member.key}
                    member={member}
                    onPress={() => setChosen(member)}
                />
            ))}
            {memberCount > PREVIEW_SIZE && (
                <Button
                    compact
                    kind="quiet"
                    label={`See all ${memberCount.toLocaleString()}`}
                    onPress={() =>
                        navigation.navigate("Members", { communityId })
                    }
                />
            )}
            {chosen && (
                <MemberCard
                    community={community}
                    member={chosen}
                    onClose={() => setChosen(undefined)}
                />
            )}
        </Section>
    );
}
