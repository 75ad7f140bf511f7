export * from "./commands.ts";
export * from "./selectors.ts";
export {
    type Device,
    type HistoryCopy,
    type HostState,
    MAX_DEVICES,
    type PairingGuest,
} from "@ecmw/client/devices";
export { StillListedError } from "@ecmw/client/identity";
