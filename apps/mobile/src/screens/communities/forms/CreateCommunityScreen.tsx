import type { ReactNode } from "react";

import { useAppDispatch } from "@ecmw/store";
import { createCommunity } from "@ecmw/store/communities";

import { Notice } from "../../../components";
import { haptics } from "../../../lib/haptics";
import { useOpenCommunity } from "../parts/useOpenCommunity";
import { CommunityForm } from "./CommunityForm";

export function CreateCommunityScreen(): ReactNode {
    const dispatch = useAppDispatch();
    const open = useOpenCommunity();
    return (
        <CommunityForm
            onSubmit={async (fields) => {
                open(await dispatch(createCommunity({ name: "", ...fields })));
                haptics.succeeded();
            }}
            submitLabel="Create"
            title="Create community"
        >
            <Notice message="Only people you invite can see it. The server cannot read its name, image or posts." />
        </CommunityForm>
    );
}
