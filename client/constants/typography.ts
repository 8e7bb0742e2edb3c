import type { TextStyle } from "react-native";

import { sumValues } from "@/domain/arithmetic";

/** React Native does not synthesize weights or italics for custom fonts, so each face is a family. */
export const FONT_FAMILIES = {
  serif: "InstrumentSerif_400Regular",
  serifItalic: "InstrumentSerif_400Regular_Italic",
  sans: "Inter_400Regular",
  sansStrong: "Inter_600SemiBold",
  mono: "JetBrainsMono_500Medium",
} as const;

interface VariantDefinition extends TextStyle {
  fontSize: number;
  lineHeight: number;
  /** Caps the user's text size setting. Large variants scale less, as in both platforms' type ramps. */
  maxScale: number;
}

const { serif, serifItalic, sans, sansStrong, mono } = FONT_FAMILIES;

const VARIANTS = {
  display: { fontFamily: serif, fontSize: 68, lineHeight: 80, maxScale: 1 },
  hero: { fontFamily: serif, fontSize: 44, lineHeight: 48, maxScale: 1.1 },
  headline: { fontFamily: serif, fontSize: 34, lineHeight: 38, maxScale: 1.3 },
  subheadline: { fontFamily: serif, fontSize: 28, lineHeight: 32, maxScale: 1.4 },
  title: { fontFamily: serif, fontSize: 24, lineHeight: 28, maxScale: 1.5 },
  titleItalic: { fontFamily: serifItalic, fontSize: 22, lineHeight: 28, maxScale: 1.5 },
  reading: { fontFamily: sans, fontSize: 17, lineHeight: 26, maxScale: 2 },
  body: { fontFamily: sans, fontSize: 15, lineHeight: 22, maxScale: 2 },
  bodyStrong: { fontFamily: sansStrong, fontSize: 15, lineHeight: 22, maxScale: 2 },
  caption: { fontFamily: sans, fontSize: 13, lineHeight: 18, maxScale: 2 },
  captionStrong: { fontFamily: sansStrong, fontSize: 13, lineHeight: 18, maxScale: 2 },
  label: {
    fontFamily: mono,
    fontSize: 11,
    lineHeight: 16,
    maxScale: 1.6,
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
} satisfies Record<string, VariantDefinition>;

export type TextVariant = keyof typeof VARIANTS;

export function getTextStyle(
  variant: TextVariant,
  fontScale: number,
): Omit<VariantDefinition, "maxScale"> {
  const { maxScale, fontSize, lineHeight, ...style } = VARIANTS[variant];
  const scale = Math.min(fontScale, maxScale);
  return { ...style, fontSize: fontSize * scale, lineHeight: Math.round(lineHeight * scale) };
}

function estimateCharacterWidth(character: string): number {
  if (/[\d$a-z]/.test(character)) return 0.48;
  return /[\s.,]/.test(character) ? 0.25 : 0.85;
}

/** Returns an upper bound of the width of `text` in the serif face, in em. */
export function estimateSerifWidth(text: string): number {
  return sumValues([...text].map(estimateCharacterWidth));
}
