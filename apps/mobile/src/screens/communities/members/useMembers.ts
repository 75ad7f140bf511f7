import { useEffect, useRef, useState } from "react";

import { useAppDispatch } from "@ecmw/store";
import {
    type MemberList,
    type MemberWatch,
    watchMembers,
} from "@ecmw/store/communities";

const TYPING_PAUSE_MS = 150;

interface Members {
    /** The last search's, until this one's is ready. */
    list: MemberList | undefined;
    showMore: () => void;
}

export function useMembers(
    communityId: string,
    pageSize: number,
    search = "",
): Members {
    const dispatch = useAppDispatch();
    const [list, setList] = useState<MemberList>();
    const watch = useRef<MemberWatch>(undefined);

    useEffect(() => {
        const wanted = { communityId, pageSize, search };
        const timer = setTimeout(
            () => (watch.current = dispatch(watchMembers(wanted, setList))),
            search ? TYPING_PAUSE_MS : 0,
        );
        return () => {
            clearTimeout(timer);
            watch.current?.stop();
        };
    }, [communityId, dispatch, pageSize, search]);

    return { list, showMore: () => watch.current?.more() };
}
