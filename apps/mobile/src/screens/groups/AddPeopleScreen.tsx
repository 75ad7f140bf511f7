import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";
import { MAX_GROUP_SIZE } from "@ecmw/store/groups";

import type { CommunityProps } from "../communities/parts/withCommunity";

import { Button, LoadingState, Notice, Screen } from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { ConnectionNotice } from "../devices/ConnectionNotice";
import { ContactPicker } from "./ContactPicker";
import { usePeople } from "./usePeople";

export function AddPeopleScreen({ community }: CommunityProps): ReactNode {
    const { groups } = useAccount();
    const navigation = useAppNavigation();
    const { invitees, members } = usePeople(community.id);
    const [chosen, setChosen] = useState<string[]>([]);
    const invite = useAsyncCallback(async () => {
        await groups.invite(community.id, chosen);
        navigation.goBack();
    });
    const taken = community.memberCount + invitees.length;
    return (
        <Screen
            banner={<ConnectionNotice />}
            footer={
                <>
                    <Notice message={invite.error} tone="error" />
                    <Button
                        busy={invite.busy}
                        disabled={chosen.length === 0}
                        label="Invite"
                        onPress={invite.run}
                    />
                </>
            }
            scroll={false}
            subtitle="They can read the last 30 days"
            title="Add people"
        >
            {members ? (
                <ContactPicker
                    chosen={chosen}
                    excluded={[...members, ...invitees].flatMap(
                        ({ chatKey }) => chatKey ?? [],
                    )}
                    onChange={setChosen}
                    room={Math.max(0, MAX_GROUP_SIZE - taken)}
                />
            ) : (
                <LoadingState label="Loading members" />
            )}
        </Screen>
    );
}
