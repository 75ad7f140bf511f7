import { useDispatch, useSelector, useStore } from "react-redux";

import type { AccountFacade, ClientFacade } from "./facade/facade.ts";
import type { RootState } from "./reducer.ts";
import type { AppDispatch } from "./shared/command.ts";
import type { AppStore } from "./store.ts";

const useAppStore = useStore.withTypes<AppStore>();

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** The account's services, for screens of the unlocked app. Every method is bound, and keeps its identity until the lock. */
export function useAccount(): AccountFacade {
    return useAppStore().facades.getAccount();
}

/** Setting up, pairing, unlocking and the passcode, which need no open account. */
export function useClient(): ClientFacade {
    return useAppStore().facades.client;
}
