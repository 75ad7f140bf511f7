import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";

import { useAppDispatch } from "@ecmw/store";
import { networkChanged } from "@ecmw/store/session";

import { useForeground } from "./useForeground";

/** Tells the client when its socket has probably died or could come back, sooner than a ping would. */
export function useNetworkChanges(): void {
    const dispatch = useAppDispatch();
    const foreground = useForeground();
    useEffect(() => {
        if (foreground) dispatch(networkChanged(true));
    }, [dispatch, foreground]);
    useEffect(() => {
        const listener = addNetworkStateListener(({ isConnected }) =>
            dispatch(networkChanged(isConnected !== false)),
        );
        return () => listener.remove();
    }, [dispatch]);
}
