import { FONT_FAMILIES } from "@/constants/typography";

import { getPageFormat } from "./pageFormat";
import type { Story } from "./storyContent";

/** Leaves room for rounding, so that the cover never spills onto a second page. */
const COVER_HEIGHT_RATIO = 0.98;

/**
 * WebKit prints 1.25 CSS pixels per point and Chromium 1.33, so no width is fixed and the cover's
 * height follows from its width.
 */
export function buildStoryStyles({ context, theme, fonts }: Story): string {
  const { serif, serifItalic, sans, sansStrong, mono } = FONT_FAMILIES;
  const { width, height, margin } = getPageFormat(context.locale);
  const coverAspectRatio = (width - 2 * margin) / ((height - 2 * margin) * COVER_HEIGHT_RATIO);
  const fontFaces = Object.entries(fonts).map(
    ([family, base64]) =>
      `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }`,
  );

  return `
    ${fontFaces.join("\n")}
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
    * { box-sizing: border-box; margin: 0; font-weight: normal; font-style: normal; }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
    body { font: 13px/1.45 ${sans}, sans-serif; color: ${theme.textPrimary}; overflow-wrap: anywhere; }
    svg, img { display: block; }
    h1, h2, h3, .figure, .amount { font-family: ${serif}, serif; line-height: 1.1; }
    h1 { font-size: 64px; }
    h2 { font-size: 38px; margin-bottom: 10px; }
    h3 { font-size: 24px; }
    em { font-family: ${serifItalic}, serif; color: ${theme.accent}; }
    strong { font-family: ${sansStrong}, sans-serif; }
    .label { font: 10px/1.5 ${mono}, monospace; letter-spacing: 1.2px; text-transform: uppercase; }
    .label, .secondary { color: ${theme.textSecondary}; }
    .row { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; }
    .new-page { page-break-before: always; }
    .cover, .card, .entry, .unbroken { page-break-inside: avoid; }

    .cover { position: relative; aspect-ratio: ${coverAspectRatio}; border-radius: 28px; overflow: hidden; }
    .cover-layout { position: absolute; inset: 0; display: flex; flex-direction: column; }
    .cover-picture { position: relative; flex: 1; }
    .cover-picture svg { position: absolute; top: 10%; width: 100%; height: 80%; }
    .cover-picture img { position: absolute; width: 100%; height: 100%; object-fit: cover; }
    .cover-text { padding: 36px 44px; background: ${theme.inverseSurface}; color: ${theme.onInverse}; }
    .cover-text .label { font-size: 12px; color: ${theme.onInverseSecondary}; }
    .cover-text h1 { margin: 18px 0 10px; }
    .cover-text em { color: ${theme.headerGradient[2]}; }

    .sentences { margin-bottom: 16px; font-size: 16px; }
    .card { margin-top: 12px; padding: 16px 20px; border: 1px solid ${theme.border}; border-radius: 20px; background: ${theme.surface}; }
    .highlights { display: flex; gap: 12px; }
    .highlights .card { flex: 1; min-width: 0; border: none; background: ${theme.accentContainer}; }
    .highlights .secondary { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; font-size: 11px; }
    .figure { margin: 4px 0; font-size: 30px; }
    .chart { width: 100%; margin-top: 8px; font-family: ${mono}, monospace; fill: ${theme.textSecondary}; }
    .part { margin-top: 10px; }
    .track, .track div { height: 8px; border-radius: 4px; }
    .track { margin-top: 4px; background: ${theme.surfaceVariant}; }
    .remark { padding: 48px; border: none; background: ${theme.accentContainer}; text-align: center; }
    .remark svg { width: 170px; height: 170px; margin: 0 auto 16px; }

    .month { margin-top: 18px; padding: 9px 14px; border-radius: 14px; background: ${theme.background}; }
    .entry { padding: 7px 14px; border-bottom: 1px solid ${theme.border}; }
    .entry .label { flex: none; width: 56px; }
    .entry-text { flex: 1; min-width: 0; }
    .entry-text strong { margin-right: 4px; white-space: pre-wrap; }
    .amount { font-size: 19px; white-space: nowrap; }
    .topup { color: ${theme.success}; }
    .photos { display: flex; gap: 8px; margin: 8px 0 4px 68px; }
    .photos img { min-width: 0; height: 150px; border-radius: 12px; object-fit: cover; }
    footer { display: flex; align-items: center; gap: 12px; margin-top: 20px; font-size: 11px; }
    footer svg { flex: none; width: 40px; height: 40px; border-radius: 10px; }
  `;
}
