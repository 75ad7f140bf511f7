export * from "./commands.ts";
export * from "./selectors.ts";
export {
    type BackupOutcome,
    type BackupProgress,
    type Device,
    type FileReader,
    type FileWriter,
    type HistoryCopy,
    type HostState,
    MAX_DEVICES,
    type PairingGuest,
} from "@ecmw/client/devices";
export { StillListedError } from "@ecmw/client/identity";
