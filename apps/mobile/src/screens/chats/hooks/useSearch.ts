import { useState } from "react";

import { useAppDispatch } from "@ecmw/store";
import { type SearchResult, watchSearch } from "@ecmw/store/chats";

import { useDebouncedEffect } from "../../../lib/useDebouncedEffect";

const HITS_PER_PAGE = 40;
const SEARCH_AFTER_MS = 150;

interface SearchState {
    /** The previous query's result stays until the new one is ready. */
    result: SearchResult | undefined;
    showMore: () => void;
}

export function useSearch(
    query: string,
    within: string | undefined,
): SearchState {
    const dispatch = useAppDispatch();
    const [result, setResult] = useState<SearchResult>();
    const [paging, setPaging] = useState({ limit: HITS_PER_PAGE, query });
    const limit = paging.query === query ? paging.limit : HITS_PER_PAGE;

    useDebouncedEffect([limit, query, within], SEARCH_AFTER_MS, () =>
        dispatch(watchSearch({ limit, query, within }, setResult)),
    );

    return {
        result,
        showMore() {
            if (result?.hasMore)
                setPaging({ limit: 2 * result.hits.length, query });
        },
    };
}
