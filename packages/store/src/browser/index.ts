import { createSlice } from "@reduxjs/toolkit";

import type { Connect } from "../command.ts";

const slice = createSlice({ name: "browser", initialState: {}, reducers: {} });

export const reducers = { browser: slice.reducer };

export const connect: Connect = () => () => undefined;
