import { useState } from "react";

import { useServices } from "@/context/ServicesContext";

/** Returns the id and timestamp of a new record. They are fixed at mount, so a retry saves it once. */
export function useRecordIdentity(): { id: string; createdAt: string } {
  const { clock, generateId } = useServices();
  const [identity] = useState(() => ({
    id: generateId(),
    createdAt: clock.getNow().toISOString(),
  }));
  return identity;
}
