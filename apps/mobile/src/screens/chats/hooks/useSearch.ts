import { useState } from "react";

import { useAppDispatch } from "@ecmw/store";
import { type SearchResult, watchSearch } from "@ecmw/store/chats";

import { useDebouncedEffect } from "../../../lib/useDebouncedEffect";

const HITS_PER_PAGE = 40;
const SEARCH_AFTER_MS = 150;

interface Search {
    /** The last query's, until this one's is ready. */
    result: SearchResult | undefined;
    showMore: () => void;
}

export function useSearch(query: string, within: string | undefined): Search {
    const dispatch = useAppDispatch();
    const [result, setResult] = useState<SearchResult>();
    const [asked, setAsked] = useState({ limit: HITS_PER_PAGE, query });
    const limit = asked.query === query ? asked.limit : HITS_PER_PAGE;

    useDebouncedEffect([limit, query, within], SEARCH_AFTER_MS, () =>
        dispatch(watchSearch({ limit, query, within }, setResult)),
    );

    return {
        result,
        showMore() {
            if (result?.hasMore)
                setAsked({ limit: 2 * result.hits.length, query });
        },
    };
}
