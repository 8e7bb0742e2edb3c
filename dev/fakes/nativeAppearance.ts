import type { NativeAppearance } from "@/services/nativeAppearance";

export interface FakeNativeAppearance extends NativeAppearance {
  colorScheme: string;
}

export function createFakeNativeAppearance(): FakeNativeAppearance {
  return {
    colorScheme: "unspecified",
    setColorScheme(colorScheme) {
      this.colorScheme = colorScheme;
    },
  };
}
