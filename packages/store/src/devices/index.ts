import { createSlice } from "@reduxjs/toolkit";

import type { Connect } from "../command.ts";

const slice = createSlice({ name: "devices", initialState: {}, reducers: {} });

export const reducers = { devices: slice.reducer };

export const connect: Connect = () => () => undefined;
