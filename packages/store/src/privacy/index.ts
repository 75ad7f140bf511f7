export * from "./commands.ts";
export type {
    DeletionProgress,
    Reading,
    StoredCell,
    StoredTable,
} from "@ecmw/client/privacy";
