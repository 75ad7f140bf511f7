import {
    addNetworkStateListener,
    getNetworkStateAsync,
    type NetworkState,
} from "expo-network";
import { useSyncExternalStore } from "react";

import { describeOutage, useAppSelector } from "@ecmw/store";

import { isUnmeteredType } from "./networkType";

const listeners = new Set<() => void>();
let isConnected = true;
let type: NetworkState["type"];

function publish(state: NetworkState): void {
    isConnected = state.isConnected !== false;
    ({ type } = state);
    for (const listener of listeners) listener();
}
addNetworkStateListener(publish);
getNetworkStateAsync().then(publish, () => undefined);

export function hasNetwork(): boolean {
    return isConnected;
}

export function isUnmetered(): boolean {
    return isUnmeteredType(type);
}

/** Also called when the phone moves from one network to another. Returns an unsubscribe function. */
export function onNetworkChange(listener: () => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
}

export function useHasNetwork(): boolean {
    return useSyncExternalStore(onNetworkChange, hasNetwork);
}

/** The sentence that says why the server cannot be used. */
export function useOutageReason(): string {
    return describeOutage(
        useHasNetwork(),
        useAppSelector(({ session }) => session.isTooOld),
    );
}
