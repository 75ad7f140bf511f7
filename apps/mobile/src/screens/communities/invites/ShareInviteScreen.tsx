import { type ReactNode, useEffect, useEffectEvent, useState } from "react";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import { ensureInvite } from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import {
    Button,
    EmptyState,
    LoadingState,
    Notice,
    Row,
    Screen,
    Section,
} from "../../../components";
import { useCommand } from "../../../lib/useCommand";
import { PendingWrites } from "../parts/PendingWrites";
import { describeExpiry, describeUses } from "../wording";
import { InviteDetails } from "./InviteDetails";
import { NewInviteSheet } from "./NewInviteSheet";

export function ShareInviteScreen({ community }: CommunityProps): ReactNode {
    const dispatch = useAppDispatch();
    const { id, invites, name, status } = community;
    const isOnline = useAppSelector(({ session }) => session.online);
    const [chosenKey, setChosenKey] = useState<string>();
    const [isAdding, setIsAdding] = useState(false);
    const shown = invites.find(({ key }) => key === chosenKey) ?? invites[0];
    const others = invites.filter((invite) => invite !== shown);

    // Only on arrival: someone who revokes their last invite does not want another.
    const [isArriving, setIsArriving] = useState(true);
    const prepare = useCommand(() =>
        dispatch(ensureInvite(id)).finally(() => setIsArriving(false)),
    );
    const isPreparing = isArriving && isOnline && status === "member";
    const startPreparing = useEffectEvent(prepare.run);
    useEffect(() => {
        if (isPreparing) startPreparing();
    }, [isPreparing]);

    return (
        <>
            <Screen
                banner={<PendingWrites community={community} />}
                footer={
                    <Button
                        compact
                        icon="add"
                        kind="secondary"
                        label="New invite"
                        onPress={() => setIsAdding(true)}
                    />
                }
                // Another invite starts at the top, where its QR code is.
                key={shown?.key}
                subtitle={name}
                title="Invite"
            >
                <Notice message={prepare.error} tone="error" />
                {shown && <InviteDetails communityId={id} invite={shown} />}
                {!shown && isPreparing && (
                    <LoadingState label="Making an invite" />
                )}
                {!shown && !isPreparing && (
                    <EmptyState
                        icon={
                            isOnline ? "link-outline" : "cloud-offline-outline"
                        }
                        message={
                            isOnline
                                ? "No invite is open, so nobody can join. Make one to let people in."
                                : "You're offline. An invite can be made once you're back."
                        }
                    />
                )}
                {others.length > 0 && (
                    <Section title="Other open invites">
                        {others.map((invite) => (
                            <Row
                                icon="link-outline"
                                key={invite.key}
                                onPress={() => setChosenKey(invite.key)}
                                subtitle={`Uses: ${describeUses(invite)}`}
                                title={`Expires: ${describeExpiry(invite.expiresAt)}`}
                            />
                        ))}
                    </Section>
                )}
            </Screen>
            {isAdding && (
                <NewInviteSheet
                    communityId={id}
                    onClose={() => setIsAdding(false)}
                    onMade={() => setChosenKey(undefined)}
                />
            )}
        </>
    );
}
