import {
    pollClosingKind,
    pollKind,
    questionOf,
    tallyPoll,
} from "@ecmw/store/chats";

import type { KindView } from "../kindView";

import { copyAction } from "../copyAction";
import { PollBody } from "../polls/PollBody";
import { PollForm } from "../polls/PollForm";
import { PollVoters } from "../polls/PollVoters";

export const pollView: KindView = {
    name: pollKind.name,
    channelOnly: true,
    message: {
        Body: PollBody,
        Caption: null,
        Viewer: PollVoters,
        isWide: () => true,
        menuActions: ({ actions, message, own }) => [
            copyAction(message),
            own &&
                tallyPoll(message)?.state === "open" && {
                    icon: "lock-closed-outline",
                    label: "Close poll",
                    onPress: () =>
                        actions.annotate(message, pollClosingKind, {}),
                },
        ],
        preview: (body) => `Poll: ${questionOf(body)}`,
    },
    attach: [{ Form: PollForm, icon: "stats-chart-outline", label: "Poll" }],
};
