import { until } from "@ecmw/testkit";
import { inviteLink } from "@ecmw/testkit/communities";

import { detailOf, eventually } from "./support.ts";

export const approvalLink = (owner, id, terms = {}) =>
    inviteLink(owner, id, { ...terms, needsApproval: true });

export const untilStatus = (phone, id, status) =>
    eventually(() => detailOf(phone, id)?.status, status);

/** A new person who has asked to join. */
export async function asker({ world }, link, name = "Cem", note = "") {
    const phone = await world.newPerson({ name });
    await phone.account.communities.join(link, note);
    return phone;
}

export function requestOf(staff, id, name = "Cem") {
    return until(async () =>
        (await staff.account.joinRequests.list(id)).find(
            ({ member }) => member.name === name,
        ),
    );
}

export async function decide(staff, id, decision, name) {
    const { member } = await requestOf(staff, id, name);
    await staff.account.joinRequests[decision](id, member.key);
}
