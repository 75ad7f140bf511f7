import { configureStore, type Store } from "@reduxjs/toolkit";

import { rootReducer } from "./reducer.ts";

export function createStore(): Store {
    return configureStore({ reducer: rootReducer, devTools: false });
}
