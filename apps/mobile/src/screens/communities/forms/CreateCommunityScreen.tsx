import type { ReactNode } from "react";

import { useAccount } from "@ecmw/store";

import { Notice } from "../../../components";
import { haptics } from "../../../lib/haptics";
import { useOpenCommunity } from "../parts/useOpenCommunity";
import { CommunityForm } from "./CommunityForm";

export function CreateCommunityScreen(): ReactNode {
    const { communities } = useAccount();
    const open = useOpenCommunity();
    return (
        <CommunityForm
            onSubmit={async (fields) => {
                const { id } = await communities.create({
                    name: "",
                    ...fields,
                });
                open(id);
                haptics.succeeded();
            }}
            submitLabel="Create"
            title="Create community"
        >
            <Notice message="Only people you invite can see it. The server cannot read its name, image or posts." />
        </CommunityForm>
    );
}
