import { observable } from "./observable";

/** The target of the last notification that was tapped. It waits here through the lock screen. */
export const tappedTarget = observable<string | undefined>(undefined);
