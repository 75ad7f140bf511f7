import type {
    ThunkAction,
    ThunkDispatch,
    UnknownAction,
} from "@reduxjs/toolkit";

import { type Account, type Client, LockedError } from "@ecmw/client";

// Commands read the client and never the state, which only mirrors it.
export type AppDispatch = ThunkDispatch<unknown, Client, UnknownAction>;
type AppThunk<Result> = ThunkAction<Result, unknown, Client, UnknownAction>;

/** Keeps a slice in step with the account, from each unlock on. Returns an unsubscribe function. */
export type Mirror = (account: Account, dispatch: AppDispatch) => () => void;

interface ClientContext {
    client: Client;
    dispatch: AppDispatch;
}

/**
 * Declares a thunk that runs whether the app is locked or not. A plain call of a service belongs in the facade instead.
 * Unlike createAsyncThunk, it puts no argument (a passcode, a message) into an action.
 */
export function clientCommand<Args extends unknown[], Result>(
    run: (context: ClientContext, ...args: Args) => Result,
): (...args: Args) => AppThunk<Result> {
    return (...args) =>
        (dispatch, _, client) =>
            run({ client, dispatch }, ...args);
}

/** Declares a thunk that needs the account. It throws LockedError while the app is locked. */
export function command<Args extends unknown[], Result>(
    run: (
        context: ClientContext & { account: Account },
        ...args: Args
    ) => Result,
): (...args: Args) => AppThunk<Result> {
    return clientCommand((context, ...args) => {
        const { account } = context.client;
        if (!account) throw new LockedError();
        return run({ ...context, account }, ...args);
    });
}
