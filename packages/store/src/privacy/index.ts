import { createSlice } from "@reduxjs/toolkit";

import type { Connect } from "../command.ts";

const slice = createSlice({ name: "privacy", initialState: {}, reducers: {} });

export const reducers = { privacy: slice.reducer };

export const connect: Connect = () => () => undefined;
