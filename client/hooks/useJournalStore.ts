import { useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import type { JournalStore } from "@/store/journalStore";
import { getJournalStore, retryJournalLoad } from "@/store/storeRegistry";

/** Opens the journal. `store` is null until the load has succeeded or failed. */
export function useJournalStore(): { store: JournalStore | null; retryLoad: () => Promise<void> } {
  const { storage } = useServices();
  const [store, setStore] = useState<JournalStore | null>(null);

  useEffect(() => {
    void getJournalStore(storage).then(setStore);
  }, [storage]);

  return { store, retryLoad: async () => setStore(await retryJournalLoad(storage)) };
}
