import { useNavigation } from "@react-navigation/native";

import type { RootNavigation } from "./types";

export function useAppNavigation(): RootNavigation {
    return useNavigation<RootNavigation>();
}
