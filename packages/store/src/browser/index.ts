export * from "./commands.ts";
export type { Visit } from "./slice.ts";
export {
    CLEARABLE_PATH,
    deliveryScript,
    FORGET_PATH,
    type PageBridge,
    PING,
    PROVIDER_SCRIPT,
    readPageMessage,
    type SiteRequest,
    type SummaryRow,
} from "@ecmw/client/browser";
