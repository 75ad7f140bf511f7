import type {
    ThunkAction,
    ThunkDispatch,
    UnknownAction,
} from "@reduxjs/toolkit";

import { type Account, type Client, LockedError } from "@ecmw/client";

import type { RootState } from "./reducer.ts";

export type AppDispatch = ThunkDispatch<RootState, Client, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
    Result,
    RootState,
    Client,
    UnknownAction
>;

/** Called on every unlock to keep a domain's state in step with the account. Returns how to stop. */
export type Connect = (account: Account, dispatch: AppDispatch) => () => void;

export interface ClientContext {
    client: Client;
    dispatch: AppDispatch;
    getState: () => RootState;
}

export interface CommandContext extends ClientContext {
    account: Account;
}

/**
 * Declares something that a screen can ask for, locked or not.
 * Unlike createAsyncThunk, it puts no argument (a passcode, a message) into an action.
 */
export function clientCommand<Args extends unknown[], Result>(
    run: (context: ClientContext, ...args: Args) => Result,
): (...args: Args) => AppThunk<Result> {
    return (...args) =>
        (dispatch, getState, client) =>
            run({ client, dispatch, getState }, ...args);
}

/** Declares something that a screen can ask of the unlocked account. */
export function command<Args extends unknown[], Result>(
    run: (context: CommandContext, ...args: Args) => Result,
): (...args: Args) => AppThunk<Result> {
    return clientCommand((context, ...args) => {
        const { account } = context.client;
        if (!account) throw new LockedError();
        return run({ ...context, account }, ...args);
    });
}
