import { PALETTE } from "../palette";

const { cream, gold, ink, white, yellow } = PALETTE;

/** Draws `pathData` as an unfilled line with round caps and joins. */
export function drawStroke(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" ${buildStrokeAttributes(color, width)}/>`;
}

/** Fills `pathData` and rounds its corners, which expands the shape by `cornerRadius`. */
export function drawRoundedShape(pathData: string, color: string, cornerRadius: number): string {
  return `<path d="${pathData}" fill="${color}" ${buildStrokeAttributes(color, cornerRadius * 2)}/>`;
}

/** Draws `pathData` as a translucent white line. */
export function drawHighlight(pathData: string): string {
  return `<path d="${pathData}" fill="none" ${buildStrokeAttributes(white, 3.5)} opacity="0.65"/>`;
}

/** Darkens the area inside `pathData`. */
export function drawShade(pathData: string): string {
  return `<path d="${pathData}" fill="${ink}" opacity="0.08"/>`;
}

export function drawGroundShadow(radiusX: number): string {
  return `<ellipse cx="60" cy="109" rx="${radiusX}" ry="4" fill="${ink}" opacity="0.14"/>`;
}

export function drawCoin(centerX: number, centerY: number, radius: number): string {
  return `
    <g transform="${buildTransform(centerX, centerY, radius)}">
      <circle cy="0.7" r="10.6" fill="${gold}"/>
      <circle r="10" fill="${yellow}"/>
      <circle r="6" fill="none" stroke="${gold}" stroke-width="1.6"/>
    </g>
  `;
}

export function drawSparkle(centerX: number, centerY: number, radius: number): string {
  const transform = buildTransform(centerX, centerY, radius);
  return `<path d="M0-10Q0 0 10 0Q0 0 0 10Q0 0-10 0Q0 0 0-10Z" fill="${cream}" transform="${transform}"/>`;
}

export function drawStarShape(
  centerX: number,
  centerY: number,
  radius: number,
  color: string,
): string {
  return `
    <g transform="${buildTransform(centerX, centerY, radius)}">
      ${drawRoundedShape("M0-9 2.7-3.7 8.6-2.8 4.4 1.4 5.3 7.3 0 4.6-5.3 7.3-4.4 1.4-8.6-2.8-2.7-3.7Z", color, 1)}
    </g>
  `;
}

export function drawHeartShape(
  centerX: number,
  centerY: number,
  radius: number,
  color: string,
): string {
  return `
    <g transform="${buildTransform(centerX, centerY, radius)}">
      <path d="M0-5.5C3-11 10-9 10-3 10 2 4 6.5 1 8.6Q0 9.3-1 8.6C-4 6.5-10 2-10-3-10-9-3-11 0-5.5Z" fill="${color}"/>
    </g>
  `;
}

function buildStrokeAttributes(color: string, width: number): string {
  return `stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`;
}

/** Maps a shape of radius 10, centered on the origin, to the given center and `radius`. */
function buildTransform(centerX: number, centerY: number, radius: number): string {
  return `translate(${centerX} ${centerY}) scale(${radius / 10})`;
}
