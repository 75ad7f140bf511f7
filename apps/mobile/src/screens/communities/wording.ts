import { format } from "date-fns/format";

import type { InviteView } from "@ecmw/store/communities";

export function describeExpiry(expiresAt: null | number): string {
    return expiresAt === null ? "Never" : format(expiresAt, "MMM d, HH:mm");
}

export function describeUses({ maxUses, uses }: InviteView): string {
    return maxUses === null ? `${uses}, no limit` : `${uses} of ${maxUses}`;
}
