import {
    type NavigationAction,
    useNavigation,
    usePreventRemove,
} from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { ConfirmDialog } from "../../../components";

interface Props {
    hasChanges: boolean;
}

/** Asks before Back, a swipe or Android's button takes a filled form away. */
export function DiscardGuard({ hasChanges }: Props): ReactNode {
    const navigation = useNavigation();
    const [leaving, setLeaving] = useState<NavigationAction>();
    usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
    return (
        leaving && (
            <ConfirmDialog
                confirmLabel="Discard"
                danger
                message="What you entered has not been saved."
                onClose={() => setLeaving(undefined)}
                onConfirm={() => navigation.dispatch(leaving)}
                title="Discard your changes?"
                visible
            />
        )
    );
}
