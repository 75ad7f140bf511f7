import { useEffect } from "react";

import { useClient } from "@ecmw/store";

import { hasNetwork, onNetworkChange } from "./network";
import { useForeground } from "./useForeground";

/** Tells the client when its socket has probably died or could come back, sooner than a ping would. */
export function useNetworkChanges(): void {
    const client = useClient();
    const foreground = useForeground();
    useEffect(() => {
        if (foreground) client.networkChanged(true);
    }, [client, foreground]);
    useEffect(
        () => onNetworkChange(() => client.networkChanged(hasNetwork())),
        [client],
    );
}
