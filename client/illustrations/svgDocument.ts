import { type GradientName, GRADIENTS } from "./palette";

/** Wraps the `markup` of a drawing in a root element with a 120 × 120 view box. */
export function buildSvgDocument(markup: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120">${markup}</svg>`;
}

/** Returns an SVG document with `markup` centered on a square filled with `gradientName`. */
export function buildTileSvg(markup: string, gradientName: GradientName): string {
  const [startColor, endColor] = GRADIENTS[gradientName];
  // Tiles that are inlined in one HTML document share an ID namespace.
  const gradientId = `tile-${gradientName}`;

  return buildSvgDocument(`
    <defs>
      <linearGradient id="${gradientId}" x1="0" y1="0" x2="1" y2="1">
        <stop offset="0" stop-color="${startColor}"/>
        <stop offset="1" stop-color="${endColor}"/>
      </linearGradient>
    </defs>
    <rect width="120" height="120" fill="url(#${gradientId})"/>
    <g transform="translate(9.6 9.6) scale(0.84)">${markup}</g>
  `);
}
