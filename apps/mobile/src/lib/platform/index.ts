import Constants from "expo-constants";

import { networkLink, type Platform, systemClock } from "@ecmw/store";

import { hasNetwork, isUnmetered } from "../network";
import { backgroundKeystore, biometrics, keystore } from "./keystore";
import { notifier } from "./notifier";
import { primitives } from "./primitives";
import { sqliteDialect } from "./sqliteDialect";

export const platform: Platform = {
    backgroundKeystore,
    biometrics,
    clock: systemClock,
    database: sqliteDialect,
    deviceName: Constants.deviceName ?? "Phone",
    keystore,
    link: { ...networkLink, hasNetwork, isUnmetered },
    notifier,
    primitives,
};
