export * from "./chats.ts";
