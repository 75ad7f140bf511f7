import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ChannelView } from "@ecmw/store/communities";

import { useAccount } from "@ecmw/store";
import { type Message, messageKey } from "@ecmw/store/chats";

import { Row, Sheet, Text } from "../../../components";
import { countOf } from "../../../lib/countOf";
import { bidiIsolate, formatRecency } from "../../../lib/format";
import { space } from "../../../theme";
import { previewOf } from "../../messages/viewOf";

interface Props {
    channel: ChannelView;
    onShow: (message: Message) => void;
}

/** The newest pin, above a channel's posts. A tap leads to it, or lists them if there are several. */
export function PinnedBar({
    channel: { conversationId, pinned },
    onShow,
}: Props): ReactNode {
    const { communities } = useAccount();
    const [isListing, setIsListing] = useState(false);
    const [newest] = pinned;
    if (!newest) return null;
    const nameOf = ({ senderKey }: Message): string =>
        bidiIsolate(
            communities.author(conversationId, senderKey)?.mention.slice(1) ??
                "",
        );
    return (
        <View style={styles.bar}>
            <Row
                icon="pin-outline"
                oneLine
                onPress={() =>
                    pinned.length > 1 ? setIsListing(true) : onShow(newest)
                }
                subtitle={previewOf(newest)}
                title={
                    pinned.length > 1
                        ? countOf(pinned.length, "pinned post")
                        : "Pinned post"
                }
            />
            <Sheet
                onClose={() => setIsListing(false)}
                title="Pinned posts"
                visible={isListing}
            >
                <View style={styles.list}>
                    {pinned.map((message) => (
                        <Row
                            key={messageKey(message)}
                            onPress={() => {
                                setIsListing(false);
                                onShow(message);
                            }}
                            subtitle={previewOf(message)}
                            title={nameOf(message)}
                            trailing={
                                <Text variant="caption">
                                    {formatRecency(message.sentAt)}
                                </Text>
                            }
                        />
                    ))}
                </View>
            </Sheet>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { paddingHorizontal: space.md, paddingVertical: space.xs },
    list: { gap: space.sm },
});
