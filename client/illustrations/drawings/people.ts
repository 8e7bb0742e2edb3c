import { PALETTE } from "../palette";
import {
  drawGroundShadow,
  drawRoundedShape,
  drawSparkle,
  drawStarShape,
  drawStroke,
} from "./primitives";

const { brown, coral, cream, darkBrown, darkPurple, gold, ink, peach, purple, red, tan, yellow } =
  PALETTE;

export function drawPerson(): string {
  return `
    ${drawGroundShadow(38)}
    <circle cx="60" cy="34" r="25" fill="${ink}"/>
    <circle cx="40" cy="28" r="10" fill="${ink}"/>
    <circle cx="52" cy="17" r="10" fill="${ink}"/>
    <circle cx="68" cy="17" r="10" fill="${ink}"/>
    <circle cx="80" cy="28" r="10" fill="${ink}"/>
    <path d="M24 103q0-30 26-30h20q26 0 26 30 0 5-5 5H29q-5 0-5-5Z" fill="${yellow}"/>
    <ellipse cx="60" cy="76" rx="21" ry="10" fill="${gold}"/>
    <rect x="52" y="62" width="16" height="18" rx="8" fill="${darkBrown}"/>
    <g transform="translate(60 47) scale(1.35)">
      ${drawFace(brown)}
    </g>
    <path d="M38 42q-2-22 22-22t22 22q-7-2-9-9-6 6-13 1-7 5-13-1-2 7-9 9Z" fill="${ink}"/>
    ${drawStroke("M53 85v13M67 85v10", cream, 3)}
    ${drawSparkle(104, 46, 6)}
    ${drawSparkle(16, 58, 4)}
  `;
}

export function drawClassmate(): string {
  return `
    ${drawGroundShadow(38)}
    <circle cx="39" cy="23" r="11" fill="${darkBrown}"/>
    <circle cx="81" cy="23" r="11" fill="${darkBrown}"/>
    <path d="M24 103q0-30 26-30h20q26 0 26 30 0 5-5 5H29q-5 0-5-5Z" fill="${cream}"/>
    ${drawStroke("M33 89h54M29 100h62", purple, 4.5)}
    <rect x="52" y="62" width="16" height="18" rx="8" fill="${tan}"/>
    <g transform="translate(60 47) scale(1.35)">
      ${drawFace(tan)}
      <path d="M-17-2q0-17 17-17T17-2Q6-4 2-11-4-3-17-2Z" fill="${darkBrown}"/>
    </g>
    ${drawSparkle(104, 52, 6)}
    ${drawSparkle(16, 58, 4)}
  `;
}

export function drawFriends(): string {
  return `
    ${drawGroundShadow(54)}
    <circle cx="46" cy="18" r="8" fill="${darkBrown}"/>
    <circle cx="76" cy="18" r="8" fill="${darkBrown}"/>
    <path d="M37 108V72q0-18 18-18h12q18 0 18 18v36Z" fill="${cream}"/>
    ${drawStroke("M42 75h36M42 85h36M42 95h36", purple, 3.5)}
    <rect x="56" y="46" width="10" height="14" rx="5" fill="${tan}"/>
    <g transform="translate(61 35)">
      ${drawFace(tan)}
      <path d="M-17-2q0-17 17-17T17-2Q6-4 2-11-4-3-17-2Z" fill="${darkBrown}"/>
    </g>
    <circle cx="28" cy="55" r="20" fill="${ink}"/>
    <path d="M5 104q0-25 18-25h10q18 0 18 25 0 4-4 4H9q-4 0-4-4Z" fill="${yellow}"/>
    <rect x="23" y="73" width="10" height="12" rx="5" fill="${brown}"/>
    <g transform="translate(28 62)">
      ${drawFace(brown)}
      <path d="M-17-5q2-14 17-14T17-5Q0-14-17-5Z" fill="${ink}"/>
    </g>
    <path d="M69 104q0-25 18-25h10q18 0 18 25 0 4-4 4H73q-4 0-4-4Z" fill="${ink}"/>
    <rect x="87" y="73" width="10" height="12" rx="5" fill="${peach}"/>
    <g transform="translate(92 62)">
      ${drawFace(peach)}
      <path d="M-17-6a17 16 0 0 1 34 0Z" fill="${red}"/>
      ${drawStroke("M-14-7h36", red, 4.5)}
    </g>
    ${drawStarShape(92, 97, 6, yellow)}
    ${drawStroke("M24 89v8M32 89v8", cream, 2.5)}
    ${drawSparkle(101, 20, 6)}
    ${drawSparkle(18, 18, 4)}
  `;
}

function drawFace(skinColor: string): string {
  return `
    <circle cx="-16" cy="2" r="3.5" fill="${skinColor}"/>
    <circle cx="16" cy="2" r="3.5" fill="${skinColor}"/>
    <circle cx="0" cy="0" r="16" fill="${skinColor}"/>
    <ellipse cx="-6" cy="1" rx="1.9" ry="2.5" fill="${ink}"/>
    <ellipse cx="6" cy="1" rx="1.9" ry="2.5" fill="${ink}"/>
    <ellipse cx="-10" cy="6" rx="2.8" ry="1.8" fill="${coral}"/>
    <ellipse cx="10" cy="6" rx="2.8" ry="1.8" fill="${coral}"/>
    ${drawStroke("M-4 7q4 4.5 8 0", ink, 1.8)}
  `;
}

export function drawHandshake(): string {
  return `
    ${drawGroundShadow(44)}
    ${drawRoundedShape("m24 44 24-3 42 27-29 24-17-5-26-19Z", peach, 3)}
    ${drawStroke("m70 62 17 14M63 70l16 13M57 77l13 12M52 85l9 8", peach, 9)}
    ${drawStroke("m71 69 12 10M64 77l11 9M57 83l9 8", tan, 1.6)}
    <path d="M98 42 84 44 68 37q-5-2-10 1L41 51c-5 6 2 13 9 9l12-6 28 21 13-8Z" fill="${brown}"/>
    ${drawStroke("m30 78 6-7M37 85l7-8M45 90l6-7M53 95l4-5", brown, 8.5)}
    <g transform="rotate(16 16 54)">
      <rect x="5" y="33" width="16" height="40" rx="4" fill="${darkPurple}"/>
      <rect x="18" y="34" width="8" height="38" rx="3" fill="${cream}"/>
    </g>
    <g transform="rotate(-16 104 54)">
      <rect x="99" y="33" width="16" height="40" rx="4" fill="${ink}"/>
      <rect x="94" y="34" width="8" height="38" rx="3" fill="${yellow}"/>
    </g>
    ${drawStroke("M60 14v10M42 19l4 8M78 19l-4 8", cream, 4)}
    ${drawSparkle(103, 94, 5)}
  `;
}
