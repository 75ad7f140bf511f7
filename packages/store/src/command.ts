import type {
    ThunkAction,
    ThunkDispatch,
    UnknownAction,
} from "@reduxjs/toolkit";

import type { Account, Client } from "@ecmw/client";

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

export interface CommandContext {
    account: Account;
    client: Client;
    dispatch: AppDispatch;
    getState: () => RootState;
}

/**
 * Declares something that a screen can ask of the unlocked account.
 * Unlike createAsyncThunk, it puts no argument (a passcode, a message) into an action.
 */
export function command<Args extends unknown[], Result>(
    run: (context: CommandContext, ...args: Args) => Result,
): (...args: Args) => AppThunk<Result> {
    return (...args) =>
        (dispatch, getState, client) => {
            const { account } = client;
            if (!account) throw new Error("The app is locked.");
            return run({ account, client, dispatch, getState }, ...args);
        };
}
