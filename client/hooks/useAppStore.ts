import { useDispatch, useSelector, useStore } from "react-redux";

import type { AppDispatch, JournalStore } from "@/store/journalStore";
import type { RootState } from "@/store/rootReducer";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<JournalStore>();
