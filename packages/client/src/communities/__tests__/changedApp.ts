import { parseInviteLink } from "../formats/inviteLink.ts";
import { joinByInvite } from "../invites/joining.ts";
import { MemberRequests } from "../transport/memberRequests.ts";
import { credentialsOf } from "./support.ts";

/** A changed app on this phone, which joins and leaves under a member key of its choice. */
export function changedApp(phone, id, salt) {
    const credentials = credentialsOf(phone, id, salt);
    const { anonymous } = phone.account;
    const store = { membership: {}, updateMembership: () => undefined };
    const requests = new MemberRequests({
        credentials,
        displayName: () => "Churn",
        anonymous,
        store,
    });
    requests.watch = () => Promise.resolve({ state: "unknown" });
    const { accountSecret } = credentials.self;
    const deps = {
        accountSecret,
        clock: phone.clock,
        credentials,
        anonymous,
        requests,
        store,
    };
    return {
        join: (link) =>
            joinByInvite(
                deps,
                parseInviteLink(link, new URL(link).searchParams.get("server"))
                    .secret,
            ),
        leave: () => requests.leaveOrDelete({ dropCard: true }),
        requests,
    };
}
