import { allocateByBalance } from "./allocations";
import type { JarBalances } from "./jars";
import type { Entry } from "./schemas/entry";

export type WalletAdjustment = Pick<Entry, "type" | "amountMinor" | "allocations" | "isAdjustment">;

/** Returns the entry fields that bring `remainingMinor` to `walletMinor`, or null if they are equal. */
export function getWalletAdjustment(
  walletMinor: number,
  remainingMinor: number,
  jarBalances: JarBalances,
): WalletAdjustment | null {
  if (walletMinor === remainingMinor) return null;
  const amountMinor = Math.abs(walletMinor - remainingMinor);
  return walletMinor > remainingMinor
    ? { type: "topup", amountMinor, allocations: null, isAdjustment: true }
    : {
        type: "purchase",
        amountMinor,
        allocations: allocateByBalance(amountMinor, jarBalances),
        isAdjustment: true,
      };
}
