import type { Mirror } from "../shared/command.ts";

import { devicesSlice } from "./slice.ts";

export const mirrorDevices: Mirror = (
    { backups, devices, historyCopies, sync },
    dispatch,
) => {
    function publish(): void {
        dispatch(
            devicesSlice.actions.changed({
                backup: backups.state,
                copies: historyCopies.all,
                list: devices.list,
                newcomers: devices.newcomers,
                pairing:
                    devices.pairing?.state ??
                    devicesSlice.getInitialState().pairing,
                syncProblem: sync.problem,
            }),
        );
    }
    backups.on("change", publish);
    devices.on("change", publish);
    publish();
    return () => {
        backups.off("change", publish);
        devices.off("change", publish);
    };
};
