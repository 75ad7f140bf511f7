import { useRef, useState } from "react";

import { useAppDispatch } from "@ecmw/store";
import {
    type MemberList,
    type MemberWatch,
    watchMembers,
} from "@ecmw/store/communities";

import { useDebouncedEffect } from "../../../lib/useDebouncedEffect";

const TYPING_PAUSE_MS = 150;

interface MembersState {
    /** The previous search's list stays until the new one is ready. */
    list: MemberList | undefined;
    showMore: () => void;
}

export function useMembers(
    communityId: string,
    pageSize: number,
    search = "",
): MembersState {
    const dispatch = useAppDispatch();
    const [list, setList] = useState<MemberList>();
    const watch = useRef<MemberWatch>(undefined);

    useDebouncedEffect(
        [communityId, pageSize, search],
        search ? TYPING_PAUSE_MS : 0,
        () => {
            watch.current = dispatch(
                watchMembers({ communityId, pageSize, search }, setList),
            );
            return watch.current.stop;
        },
    );

    return { list, showMore: () => watch.current?.more() };
}
