export * from "./api/input.ts";
export * from "./api/views.ts";
export * from "./communities.ts";
export * from "./formats/inviteLink.ts";
