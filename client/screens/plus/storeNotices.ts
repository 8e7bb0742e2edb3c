import type { NoticeTone } from "@/components/Notice";
import { BillingError, type BillingErrorCode } from "@/services/billing";

export interface StoreNotice {
  tone: NoticeTone;
  message: string;
}

const NOTICE_BY_ERROR_CODE: Record<BillingErrorCode, StoreNotice | null> = {
  canceled: null,
  offline: { tone: "warning", message: "You’re offline, and this needs a connection." },
  notAllowed: {
    tone: "error",
    message: "The store didn’t allow that. Purchases may be turned off, or the payment declined.",
  },
  unavailable: {
    tone: "error",
    message: "The store isn’t offering Plus right now. Try again later.",
  },
  failed: { tone: "error", message: "The store couldn’t finish that. Try again in a moment." },
};

export function getErrorNotice(error: unknown): StoreNotice | null {
  return NOTICE_BY_ERROR_CODE[error instanceof BillingError ? error.code : "failed"];
}
