import type { Mirror } from "../shared/command.ts";

import { devicesSlice } from "./slice.ts";

export const mirrorDevices: Mirror = (
    { devices, historyCopies, sync },
    dispatch,
) => {
    function publish(): void {
        dispatch(
            devicesSlice.actions.changed({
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
    devices.on("change", publish);
    publish();
    return () => void devices.off("change", publish);
};
