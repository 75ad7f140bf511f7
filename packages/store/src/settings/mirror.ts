import type { Mirror } from "../shared/command.ts";

import { settingsSlice } from "./slice.ts";

export const mirrorSettings: Mirror = (
    { enrolment, self, settings },
    dispatch,
) => {
    function publish(): void {
        dispatch(
            settingsSlice.actions.changed({
                ...settings.values,
                chatKey: self.chatKey,
                enrolment: enrolment.state,
                isWaitingForRoom: enrolment.isWaitingForRoom,
            }),
        );
    }
    const unsubscribe = settings.watch(publish);
    enrolment.on("change", publish);
    publish();
    return () => {
        unsubscribe();
        enrolment.off("change", publish);
    };
};
