export * from "./directory.ts";
export * from "./enrolment.ts";
export * from "./prekeys.ts";
export * from "./self.ts";
