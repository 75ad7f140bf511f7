export type { AppDispatch, AppThunk } from "./command.ts";
export * from "./hooks.ts";
export type { RootState } from "./reducer.ts";
export * from "./store.ts";
