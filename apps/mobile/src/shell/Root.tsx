import type { ReactNode } from "react";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import { selectAutoLockMinutes } from "@ecmw/store/devices";
import { lock } from "@ecmw/store/session";

import type { IncomingLink } from "./useIncomingLink";

import { CrashBoundary, ErrorState, LoadingState, Screen } from "../components";
import { AutoLock } from "../screens/lock/AutoLock";
import { EntryApp } from "./EntryApp";
import { UnlockedApp } from "./UnlockedApp";

interface Props {
    link: IncomingLink;
}

/** Each status has a tree of its own, so nothing on screen outlives a lock. */
export function Root({ link }: Props): ReactNode {
    const dispatch = useAppDispatch();
    const status = useAppSelector((state) => state.session.status);
    const minutes = useAppSelector(selectAutoLockMinutes);

    switch (status) {
        case "loading":
            return (
                <Screen grid>
                    <LoadingState label="One moment" />
                </Screen>
            );
        case "outdated":
            return (
                <Screen grid>
                    <ErrorState
                        message="A newer version of the app saved the data on this device. Nothing was changed."
                        title="Update the app"
                    />
                </Screen>
            );
        case "unlocked":
            return (
                <AutoLock
                    minutes={minutes}
                    onIdle={() => dispatch(lock("idle"))}
                >
                    {/* Inside, so that the app still locks after a fault. */}
                    <CrashBoundary>
                        <UnlockedApp link={link} />
                    </CrashBoundary>
                </AutoLock>
            );
        default:
            return (
                // A deletion that ends must not close the screen that shows the phrase.
                <CrashBoundary key={status === "deleted" ? "deleting" : status}>
                    <EntryApp status={status} />
                </CrashBoundary>
            );
    }
}
