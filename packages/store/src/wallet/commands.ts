import type { Message } from "@ecmw/client/conversations";

import { command } from "../shared/command.ts";

/** Runs in the background, where a lock ends it without an error. */
export const recordPaymentClaim = command(({ account }, message: Message) =>
    account.tasks.run(() => account.chatPayments.recordClaim(message)),
);
