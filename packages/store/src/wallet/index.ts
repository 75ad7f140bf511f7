import { createSlice } from "@reduxjs/toolkit";

import type { Connect } from "../command.ts";

const slice = createSlice({ name: "wallet", initialState: {}, reducers: {} });

export const reducers = { wallet: slice.reducer };

export const connect: Connect = () => () => undefined;
