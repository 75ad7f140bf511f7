import type { FlashListRef } from "@shopify/flash-list";
import type {
    NativeScrollEvent,
    NativeSyntheticEvent,
    ScrollView,
} from "react-native";

import { type ComponentRef, type RefObject, useRef, useState } from "react";

/** A scroll position within this many points of the end counts as the end. */
const END_TOLERANCE = 40;

interface Options {
    /** The row that the list opens on, if not the last. */
    startIndex: number | undefined;
    /** The last row is not the conversation's last. */
    hasNewer: boolean;
    onChange: (isAtEnd: boolean) => void;
}

interface StickToEnd {
    isAtEnd: boolean;
    goToEnd: () => void;
    /** Props for the list. */
    listeners: {
        onContentSizeChange: () => void;
        onLayout: () => void;
        onLoad: () => void;
        onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    };
}

/**
 * Keeps the newest message in view until the person scrolls up. FlashList's own rule goes by distance
 * from the end, and so stops following when many messages arrive at once.
 */
export function useStickToEnd<Item>(
    list: RefObject<FlashListRef<Item> | null>,
    { hasNewer, onChange, startIndex }: Options,
): StickToEnd {
    const isStuck = useRef(startIndex === undefined);
    const [isAtEnd, setIsAtEnd] = useState(true);
    const last = useRef({ end: 0, offset: 0 });

    function stick(value: boolean): void {
        isStuck.current = value;
        setIsAtEnd(value);
        onChange(value);
    }
    function scrollIfStuck(): void {
        // The list's own scrollToEnd takes several frames.
        const view = list.current?.getNativeScrollRef() as unknown as
            ComponentRef<typeof ScrollView> | null | undefined;
        if (isStuck.current) view?.scrollToEnd({ animated: false });
    }

    return {
        isAtEnd,
        goToEnd() {
            stick(true);
            scrollIfStuck();
        },
        listeners: {
            onContentSizeChange: scrollIfStuck,
            onLayout: scrollIfStuck,
            onLoad() {
                if (!list.current || startIndex === undefined) {
                    scrollIfStuck();
                    return;
                }
                const below =
                    list.current.getChildContainerDimensions().height -
                    (list.current.getLayout(startIndex)?.y ?? 0);
                stick(
                    !hasNewer && below <= list.current.getWindowSize().height,
                );
                scrollIfStuck();
            },
            onScroll({ nativeEvent }) {
                const { contentOffset, contentSize, layoutMeasurement } =
                    nativeEvent;
                const offset = contentOffset.y;
                const end = contentSize.height - layoutMeasurement.height;
                // A scroll event with a changed content height comes from the list, not from the person.
                const wentUp =
                    end === last.current.end && offset < last.current.offset;
                last.current = { end, offset };
                if (wentUp && offset < end - 1) stick(false);
                else if (offset >= end - END_TOLERANCE && !hasNewer)
                    stick(true);
                else scrollIfStuck();
            },
        },
    };
}
