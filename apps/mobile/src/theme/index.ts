export * from "./colors";
export * from "./libraries";
export * from "./metrics";
export * from "./typography";
