import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";

import type { CommunityProps } from "../parts/withCommunity";

import { Button, Notice, Panel, Row, Sheet, Text } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";

interface SheetProps extends CommunityProps {
    visible: boolean;
    onClose: () => void;
}

function RulesSheet({ community, ...sheet }: SheetProps): ReactNode {
    const { communityPreferences } = useAccount();
    const accept = useAsyncCallback(async () => {
        await communityPreferences.markRulesRead(community.id);
        sheet.onClose();
    });
    return (
        <Sheet
            footer={
                community.mustReadRules && (
                    <>
                        <Notice message={accept.error} tone="error" />
                        <Button
                            busy={accept.busy}
                            label="Continue"
                            onPress={accept.run}
                        />
                    </>
                )
            }
            title="Rules"
            {...sheet}
        >
            <Panel>
                <Text color="secondary">{community.rules}</Text>
            </Panel>
        </Sheet>
    );
}

/** On the community's page. It opens by itself for someone who has not read them. */
export function RulesRow({ community }: CommunityProps): ReactNode {
    const isFocused = useIsFocused();
    const [isOpen, setIsOpen] = useState<boolean>();
    if (!community.rules) return null;
    return (
        <>
            <Row
                icon="document-text-outline"
                onPress={() => setIsOpen(true)}
                title="Rules"
            />
            <RulesSheet
                community={community}
                onClose={() => setIsOpen(false)}
                visible={isFocused && (isOpen ?? community.mustReadRules)}
            />
        </>
    );
}

/** In place of the composer, for someone who has not read them. */
export function RulesPrompt({ community }: CommunityProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Notice
                action={{ label: "Read rules", onPress: () => setIsOpen(true) }}
                message="Read this community's rules before you post."
            />
            <RulesSheet
                community={community}
                onClose={() => setIsOpen(false)}
                visible={isOpen}
            />
        </>
    );
}
