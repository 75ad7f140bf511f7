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
import { useOutageReason } from "../../../lib/network";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { PendingWrites } from "../parts/PendingWrites";
import { describeExpiry, describeUses } from "../wording";
import { InviteDetails } from "./InviteDetails";
import { NewInviteSheet } from "./NewInviteSheet";

export function ShareInviteScreen({ community }: CommunityProps): ReactNode {
    const outage = useOutageReason();
    const dispatch = useAppDispatch();
    const { id, invites, name, status } = community;
    const isOnline = useAppSelector(({ session }) => session.online);
    const [chosenKey, setChosenKey] = useState<string>();
    const [isAdding, setIsAdding] = useState(false);
    const current = invites.find(({ key }) => key === chosenKey) ?? invites[0];
    const others = invites.filter((invite) => invite !== current);

    // Only when the screen opens: someone who revokes their last invite does not want another.
    const [isFirstLoad, setIsFirstLoad] = useState(true);
    const prepare = useAsyncCallback(() =>
        dispatch(ensureInvite(id)).finally(() => setIsFirstLoad(false)),
    );
    const isPreparing = isFirstLoad && isOnline && status === "member";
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
                key={current?.key}
                subtitle={name}
                title="Invite"
            >
                <Notice message={prepare.error} tone="error" />
                {current && <InviteDetails communityId={id} invite={current} />}
                {!current && isPreparing && (
                    <LoadingState label="Making an invite" />
                )}
                {!current && !isPreparing && (
                    <EmptyState
                        icon={
                            isOnline ? "link-outline" : "cloud-offline-outline"
                        }
                        message={
                            isOnline
                                ? "No invite is open, so nobody can join. Make one to let people in."
                                : `${outage} An invite can be made once you're connected.`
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
