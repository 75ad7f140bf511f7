import { useAppSelector } from "@ecmw/store";

export function useOwnKey(): string {
    return useAppSelector(({ settings }) => settings.chatKey);
}
