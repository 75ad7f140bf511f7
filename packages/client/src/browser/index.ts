export { parseWebAddress } from "./address.ts";
export type { SiteRequest } from "./approvals.ts";
export { Browser } from "./browser.ts";
export type { SummaryRow } from "./decode/summary.ts";
export type { PageBridge } from "./pageBridge.ts";
export { readPageMessage } from "./pageMessage.ts";
export * from "./providerScript.ts";
export { type Bookmark, type SitePermission } from "./records.ts";
