import type { ReactNode } from "react";

import { isInviteLink } from "@ecmw/store/communities";

import { Row } from "../../components";
import { useAppNavigation } from "../../navigation/useAppNavigation";

/** Drawn under a message for each link in it. It fetches nothing, and is null unless the link is an invite. */
export function InviteCard({ url }: { url: string }): ReactNode {
    const navigation = useAppNavigation();
    if (!isInviteLink(url)) return null;
    return (
        <Row
            icon="people-outline"
            onPress={() => navigation.navigate("JoinCommunity", { link: url })}
            subtitle="See it before you join"
            title="Community invite"
        />
    );
}
