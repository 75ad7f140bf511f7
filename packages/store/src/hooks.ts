import { useDispatch, useSelector } from "react-redux";

import type { AppDispatch } from "./command.ts";
import type { RootState } from "./reducer.ts";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
