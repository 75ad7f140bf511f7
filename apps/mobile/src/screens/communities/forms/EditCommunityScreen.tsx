import { type ReactNode, useState } from "react";

import type { ChannelView } from "@ecmw/store/communities";

import { useAccount } from "@ecmw/store";

import type { CommunityProps } from "../parts/withCommunity";

import { Row, Section } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { PendingWrites } from "../parts/PendingWrites";
import { ChannelSheet } from "./ChannelSheet";
import { CommunityForm } from "./CommunityForm";

export function EditCommunityScreen({ community }: CommunityProps): ReactNode {
    const { communities } = useAccount();
    const navigation = useAppNavigation();
    const [editing, setEditing] = useState<"new" | ChannelView>();
    return (
        <CommunityForm
            onSubmit={async (changes) => {
                if (Object.keys(changes).length > 0)
                    await communities.edit(community.id, changes);
                // The person may have gone back while it was saving.
                if (navigation.isFocused()) navigation.goBack();
            }}
            saved={community}
            submitLabel="Save changes"
            title="Edit community"
        >
            <Section title="Channels">
                <PendingWrites community={community} />
                {community.channels.map((channel) => (
                    <Row
                        icon={
                            channel.ownerOnly
                                ? "megaphone-outline"
                                : "chatbubbles-outline"
                        }
                        key={channel.id}
                        onPress={() => setEditing(channel)}
                        subtitle={channel.ownerOnly && "Announcements only"}
                        title={`#${channel.name}`}
                    />
                ))}
                <Row
                    icon="add"
                    onPress={() => setEditing("new")}
                    title="Add channel"
                    trailing={null}
                />
            </Section>
            {editing && (
                <ChannelSheet
                    channel={editing}
                    community={community}
                    onClose={() => setEditing(undefined)}
                />
            )}
        </CommunityForm>
    );
}
