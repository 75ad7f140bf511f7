import type { KindView } from "../kindView";

import { addressRequestView } from "./addressRequest";
import { addressSharedView } from "./addressShared";
import { fileView } from "./file";
import { paymentView } from "./payment";
import { paymentRequestView } from "./paymentRequest";
import { pollView } from "./poll";
import { reactionView } from "./reaction";
import { retractedView } from "./retracted";
import { textView } from "./text";

/** Every kind that the app can draw, in chats and channels alike. Menus list their entries in this order. */
export const KINDS: KindView[] = [
    textView,
    fileView,
    pollView,
    retractedView,
    addressRequestView,
    addressSharedView,
    paymentView,
    paymentRequestView,
    reactionView,
];
