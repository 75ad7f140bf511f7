import { NetworkStateType } from "expo-network";

export function isUnmeteredType(type: NetworkStateType | undefined): boolean {
    return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
}
