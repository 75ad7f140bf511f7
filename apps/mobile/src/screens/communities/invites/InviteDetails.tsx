import { type ReactNode, useState } from "react";
import { Platform, Share } from "react-native";

import type { InviteView } from "@ecmw/store/communities";

import { useAccount } from "@ecmw/store";

import {
    Button,
    ConfirmDialog,
    CopyableValue,
    DetailPanel,
    Notice,
    QrCode,
    Text,
} from "../../../components";
import { inSystemScreen } from "../../../lib/systemScreen";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { describeExpiry, describeUses } from "../wording";

interface Props {
    communityId: string;
    invite: InviteView;
}

export function InviteDetails({ communityId, invite }: Props): ReactNode {
    const { communities } = useAccount();
    const [isRevoking, setIsRevoking] = useState(false);
    const share = useAsyncCallback(() =>
        inSystemScreen(() => Share.share({ message: invite.link })),
    );
    return (
        <>
            <QrCode label="QR code of the invite link" value={invite.link} />
            <Text centered variant="caption">
                {invite.needsApproval
                    ? "Anyone who has this can ask to join. They read nothing until you or a moderator approve them."
                    : "Anyone who has this can join, even while you are offline, and read the posts of the last 30 days."}
            </Text>
            {Platform.OS !== "web" && (
                <Button
                    icon="share-outline"
                    label="Share"
                    onPress={share.run}
                />
            )}
            <Notice message={share.error} tone="error" />
            <CopyableValue
                label="Invite link"
                testID="invite-link"
                value={invite.link}
            />
            <DetailPanel
                rows={[
                    {
                        label: "Expires",
                        value: describeExpiry(invite.expiresAt),
                    },
                    { label: "Uses", value: describeUses(invite) },
                    {
                        label: "People join",
                        value: invite.needsApproval
                            ? "After approval"
                            : "At once",
                    },
                ]}
            />
            <Button
                compact
                kind="danger"
                label="Revoke invite"
                onPress={() => setIsRevoking(true)}
            />
            <ConfirmDialog
                confirmLabel="Revoke"
                danger
                message="Its link and QR code stop working, and the requests that came by it are dropped. People who already joined stay."
                onClose={() => setIsRevoking(false)}
                onConfirm={() =>
                    communities.revokeInvite(communityId, invite.key)
                }
                title="Revoke this invite?"
                visible={isRevoking}
            />
        </>
    );
}
