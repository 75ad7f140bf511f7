import type { FlashListRef } from "@shopify/flash-list";
import type {
    NativeScrollEvent,
    NativeSyntheticEvent,
    ScrollView,
} from "react-native";

import { type ComponentRef, type RefObject, useRef, useState } from "react";

/** Nearer than this to the end counts as being there. */
const SLACK = 40;

interface Options {
    /** The row that the list opens on, if not the last. */
    startIndex: number | undefined;
    /** The last row is not the conversation's last. */
    hasNewer: boolean;
    onChange: (isAtEnd: boolean) => void;
}

interface Sticking {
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
 * from the end, and so lets go when many messages arrive at once.
 */
export function useStickToEnd<Item>(
    list: RefObject<FlashListRef<Item> | null>,
    { hasNewer, onChange, startIndex }: Options,
): Sticking {
    const isStuck = useRef(startIndex === undefined);
    const [isAtEnd, setIsAtEnd] = useState(true);
    const last = useRef({ end: 0, offset: 0 });

    function stick(value: boolean): void {
        isStuck.current = value;
        setIsAtEnd(value);
        onChange(value);
    }
    function hold(): void {
        // The list's own scrollToEnd takes several frames.
        const view = list.current?.getNativeScrollRef() as unknown as
            ComponentRef<typeof ScrollView> | null | undefined;
        if (isStuck.current) view?.scrollToEnd({ animated: false });
    }

    return {
        isAtEnd,
        goToEnd() {
            stick(true);
            hold();
        },
        listeners: {
            onContentSizeChange: hold,
            onLayout: hold,
            onLoad() {
                if (!list.current || startIndex === undefined) {
                    hold();
                    return;
                }
                const below =
                    list.current.getChildContainerDimensions().height -
                    (list.current.getLayout(startIndex)?.y ?? 0);
                stick(
                    !hasNewer && below <= list.current.getWindowSize().height,
                );
                hold();
            },
            onScroll({ nativeEvent }) {
                const { contentOffset, contentSize, layoutMeasurement } =
                    nativeEvent;
                const offset = contentOffset.y;
                const end = contentSize.height - layoutMeasurement.height;
                // When rows come or go, it is the list that moves, and not the person.
                const wentUp =
                    end === last.current.end && offset < last.current.offset;
                last.current = { end, offset };
                if (wentUp && offset < end - 1) stick(false);
                else if (offset >= end - SLACK && !hasNewer) stick(true);
                else hold();
            },
        },
    };
}
