import type { ScrollView } from "react-native";

import {
    type ComponentPropsWithRef,
    type ComponentRef,
    useRef,
    useState,
} from "react";

/** The content's padding, and rounding. */
const SLACK = 10;
/** Less than a whole page, so that no line is cut in two on both pages. */
const PAGE = 0.85;

interface Reading {
    /** Some of the content has not been in view yet. */
    hasMore: boolean;
    scrollOn: () => void;
    scrollProps: ComponentPropsWithRef<typeof ScrollView>;
}

export function useReadToEnd(): Reading {
    const view = useRef<ComponentRef<typeof ScrollView>>(null);
    const shown = useRef({ height: 0, top: 0 });
    const [contentHeight, setContentHeight] = useState(0);
    const [seenUpTo, setSeenUpTo] = useState<number>();

    function see(change: Partial<typeof shown.current>): void {
        const { height, top } = (shown.current = {
            ...shown.current,
            ...change,
        });
        setSeenUpTo((before = 0) => Math.max(before, top + height));
    }

    return {
        hasMore: seenUpTo !== undefined && contentHeight > seenUpTo + SLACK,
        scrollOn() {
            const { height, top } = shown.current;
            view.current?.scrollTo({ animated: false, y: top + height * PAGE });
        },
        scrollProps: {
            onContentSizeChange: (_, height) => setContentHeight(height),
            onLayout: ({ nativeEvent }) =>
                see({ height: nativeEvent.layout.height }),
            onScroll: ({ nativeEvent }) =>
                see({ top: nativeEvent.contentOffset.y }),
            ref: view,
            scrollEventThrottle: 16,
            tabIndex: 0,
        },
    };
}
