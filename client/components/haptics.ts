import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function playLightHaptic(): void {
  // Haptics are optional feedback: a device without them must not report an error.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
