export * from "./commands.ts";
export * from "./selectors.ts";
export {
    type Device,
    type HostState,
    MAX_DEVICES,
    type PairingGuest,
    type TransferProgress,
} from "@ecmw/client/devices";
export { StillListedError } from "@ecmw/client/identity";
