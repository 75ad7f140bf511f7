export * from "./groups.ts";
export { parseGroupName } from "./input.ts";
export * from "./views.ts";
