import { fetch } from "expo/fetch";

import { fetchLink, type Platform } from "@ecmw/store";

import { hasNetwork, isUnmetered } from "../network";

/** React Native's own `fetch` follows every redirect, and passes bodies as base64. Expo's does neither. */
export const link: Platform["link"] = {
    ...fetchLink(fetch),
    hasNetwork,
    isUnmetered,
};
