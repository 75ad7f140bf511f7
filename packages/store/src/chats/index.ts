import { createSlice } from "@reduxjs/toolkit";

import type { Connect } from "../command.ts";

const slice = createSlice({ name: "chats", initialState: {}, reducers: {} });

export const reducers = { chats: slice.reducer };

export const connect: Connect = () => () => undefined;
export type { Message } from "@ecmw/client/history";
