import { type ReactNode, useState } from "react";

import { useAppSelector } from "@ecmw/store";

import type { CommunityProps } from "../parts/withCommunity";

import { Button, EmptyState, Row, Screen, Section } from "../../../components";
import { useOutageReason } from "../../../lib/network";
import { PendingWrites } from "../parts/PendingWrites";
import { describeExpiry, describeUses } from "../wording";
import { InviteDetails } from "./InviteDetails";
import { NewInviteSheet } from "./NewInviteSheet";

export function ShareInviteScreen({ community }: CommunityProps): ReactNode {
    const outage = useOutageReason();
    const { id, invites, name } = community;
    const isOnline = useAppSelector(({ session }) => session.online);
    // When the shown invite is used up, no other takes its place: someone may still be pointing a camera at the screen.
    const [chosenKey, setChosenKey] = useState(invites[0]?.key);
    const [isAdding, setIsAdding] = useState(false);
    const current = invites.find(({ key }) => key === chosenKey);
    const others = invites.filter((invite) => invite !== current);

    function emptyMessage(): string {
        if (others.length > 0) return "Pick an open invite, or make a new one.";
        return isOnline
            ? "No invite is open, so nobody can join. Make one to let people in."
            : `${outage} An invite can be made once you're connected.`;
    }

    return (
        <>
            <Screen
                banner={<PendingWrites community={community} />}
                footer={
                    <Button
                        compact
                        icon="add"
                        kind={current ? "secondary" : "primary"}
                        label="New invite"
                        onPress={() => setIsAdding(true)}
                    />
                }
                // Another invite starts at the top, where its QR code is.
                key={current?.key}
                subtitle={name}
                title="Invite"
            >
                {current ? (
                    <InviteDetails communityId={id} invite={current} />
                ) : (
                    <EmptyState
                        icon={
                            isOnline ? "link-outline" : "cloud-offline-outline"
                        }
                        message={emptyMessage()}
                    />
                )}
                {others.length > 0 && (
                    <Section
                        title={current ? "Other open invites" : "Open invites"}
                    >
                        {others.map((invite) => (
                            <Row
                                icon="link-outline"
                                key={invite.key}
                                onPress={() => setChosenKey(invite.key)}
                                subtitle={`Uses: ${describeUses(invite)}${invite.needsApproval ? " · Needs approval" : ""}`}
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
                    onMade={(invite) => setChosenKey(invite?.key)}
                />
            )}
        </>
    );
}
