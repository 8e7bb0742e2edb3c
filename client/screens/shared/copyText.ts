import { setStringAsync } from "expo-clipboard";

import { showToast } from "@/components/Toast";

/** Writes `text` to the clipboard and reports the outcome in a toast. */
export async function copyText(text: string, successMessage: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(
    isCopied
      ? { message: successMessage }
      : { tone: "error", message: "That didn’t copy. Try again." },
  );
}
