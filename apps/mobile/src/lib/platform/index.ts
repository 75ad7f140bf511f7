import Constants from "expo-constants";

import { type Platform, systemClock } from "@ecmw/store";

import { backgroundKeystore, biometrics, keystore } from "./keystore";
import { link } from "./link";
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
    link,
    notifier,
    primitives,
};
