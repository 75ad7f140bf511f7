import { createSlice } from "@reduxjs/toolkit";

import type { Connect } from "../command.ts";

const slice = createSlice({
    name: "communities",
    initialState: {},
    reducers: {},
});

export const reducers = { communities: slice.reducer };

export const connect: Connect = () => () => undefined;
