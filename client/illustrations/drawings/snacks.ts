import { PALETTE } from "../palette";
import {
  drawGroundShadow,
  drawHighlight,
  drawRoundedShape,
  drawShade,
  drawSparkle,
  drawStarShape,
  drawStroke,
} from "./primitives";

const {
  blue,
  brown,
  coral,
  cream,
  darkBrown,
  darkPurple,
  gold,
  green,
  ink,
  lightYellow,
  lilac,
  mint,
  pink,
  plum,
  purple,
  red,
  rose,
  sand,
  tan,
  yellow,
} = PALETTE;

export function drawPopcorn(): string {
  return `
    ${drawGroundShadow(32)}
    <rect x="34" y="34" width="52" height="24" rx="8" fill="${gold}"/>
    ${drawKernel(46, 26, lightYellow)}
    ${drawKernel(63, 19, cream)}
    ${drawKernel(77, 29, lightYellow)}
    ${drawKernel(34, 42, cream)}
    ${drawKernel(86, 43, cream)}
    ${drawKernel(68, 43, lightYellow)}
    ${drawKernel(53, 40, cream)}
    <path d="M28 54h64l-8 48q-1 6-7 6H43q-6 0-7-6Z" fill="${cream}"/>
    <path d="M35 54h10l4 54h-8ZM55 54h10l-1 54h-8ZM75 54h10l-6 54h-8Z" fill="${red}"/>
    <rect x="25" y="50" width="70" height="8" rx="4" fill="${red}"/>
    <circle cx="60" cy="81" r="11" fill="${yellow}"/>
    ${drawStarShape(60, 81.5, 7, ink)}
    ${drawKernel(101, 101, cream)}
    ${drawSparkle(104, 20, 6)}
    ${drawSparkle(15, 72, 4)}
  `;
}

function drawKernel(centerX: number, centerY: number, color: string): string {
  return `
    <g transform="translate(${centerX} ${centerY})">
      <circle cx="0" cy="-4" r="7" fill="${color}"/>
      <circle cx="-5" cy="3" r="6.5" fill="${color}"/>
      <circle cx="5" cy="3" r="6.5" fill="${color}"/>
      ${drawStroke("M-2 0q2 3 5 0", gold, 2)}
    </g>
  `;
}

export function drawCupcake(): string {
  return `
    ${drawGroundShadow(30)}
    <path d="M27 70h66l-9 32q-2 6-8 6H44q-6 0-8-6Z" fill="${darkPurple}"/>
    ${drawStroke("m41 82 4 18M54 82l1 18M66 82l-1 18M79 82l-4 18", lilac, 3)}
    <rect x="20" y="55" width="80" height="22" rx="11" fill="${cream}"/>
    <rect x="30" y="40" width="60" height="20" rx="10" fill="${pink}"/>
    <path d="M41 44c-3-13 9-18 19-18s22 5 19 18Z" fill="${cream}"/>
    ${drawStroke("M61 16q1-7 8-9", ink, 2.5)}
    <circle cx="60" cy="21" r="8.5" fill="${red}"/>
    <circle cx="57" cy="18" r="2" fill="${pink}"/>
    ${drawStroke("m32 65 4 2M72 68l4-2", coral, 3)}
    ${drawStroke("m46 69 4-2M86 64l3 3", blue, 3)}
    ${drawStroke("m59 66 4 2", green, 3)}
    ${drawHighlight("M38 50h12")}
    ${drawSparkle(102, 30, 6)}
    ${drawSparkle(17, 38, 4)}
  `;
}

export function drawChocolateBar(): string {
  return `
    ${drawGroundShadow(32)}
    <g transform="rotate(14 60 60)">
      <rect x="34" y="11" width="52" height="80" rx="6" fill="${darkBrown}"/>
      <rect x="39" y="16" width="19" height="15" rx="3" fill="${brown}"/>
      <rect x="62" y="16" width="19" height="15" rx="3" fill="${brown}"/>
      <rect x="39" y="35" width="19" height="15" rx="3" fill="${brown}"/>
      <rect x="62" y="35" width="19" height="15" rx="3" fill="${brown}"/>
      ${drawStroke("M43 20h7M66 20h7M43 39h7M66 39h7", tan, 2.5)}
      <rect x="32" y="58" width="56" height="46" rx="5" fill="${darkPurple}"/>
      ${drawRoundedShape("m30 52 11 5 9-4 10 6 10-6 9 4 11-5-2 12-56 4Z", cream, 1.5)}
      <ellipse cx="60" cy="85" rx="18" ry="10" fill="${yellow}"/>
      ${drawStroke("M51 85h18", darkBrown, 3.5)}
    </g>
    ${drawSparkle(20, 32, 6)}
    ${drawSparkle(103, 76, 4)}
  `;
}

export function drawCrisps(): string {
  return `
    ${drawGroundShadow(42)}
    <path d="M24 20h64q-4 10 0 24 5 19 0 36-4 12 0 20H24q4-8 0-20-5-17 0-36 4-14 0-24Z" fill="${red}"/>
    <rect x="21" y="12" width="70" height="11" rx="3" fill="${cream}"/>
    <rect x="21" y="97" width="70" height="11" rx="3" fill="${cream}"/>
    ${drawStroke("M31 15v5M41 15v5M51 15v5M61 15v5M71 15v5M81 15v5M31 100v5M41 100v5M51 100v5M61 100v5M71 100v5", sand, 2)}
    ${drawStroke("M44 34h24", cream, 5)}
    <circle cx="56" cy="67" r="24" fill="${cream}"/>
    ${drawCrisp(49, 62, -30)}
    ${drawCrisp(62, 74, 20)}
    ${drawHighlight("M31 43q-3 8-3 15")}
    ${drawCrisp(98, 97, -25)}
    ${drawSparkle(105, 36, 6)}
    ${drawSparkle(10, 60, 4)}
  `;
}

function drawCrisp(centerX: number, centerY: number, angleDegrees: number): string {
  return `
    <g transform="translate(${centerX} ${centerY}) rotate(${angleDegrees})">
      <ellipse cx="0" cy="2" rx="14" ry="9.5" fill="${gold}"/>
      <path d="M-15 0q0-10 9-10 5 1 9-1Q15-10 15 0q-2 9-11 7-4 0-8 2Q-14 9-15 0Z" fill="${yellow}"/>
      ${drawStroke("M-7-5q2 4 0 9M0-6q2 4 0 9M7-6q2 4 0 9", gold, 1.8)}
    </g>
  `;
}

export function drawSodaCan(): string {
  return `
    ${drawGroundShadow(28)}
    ${drawStroke("m64 24 4-14 14-3", cream, 4.5)}
    <rect x="38" y="99" width="44" height="9" rx="4" fill="${sand}"/>
    <path d="M39 27h42l6 10v57l-6 9H39l-6-9V37Z" fill="${red}"/>
    <rect x="36" y="21" width="48" height="8" rx="4" fill="${sand}"/>
    <path d="M33 52h54v34H33Z" fill="${cream}"/>
    <circle cx="60" cy="69" r="14" fill="${gold}"/>
    <circle cx="60" cy="69" r="11" fill="${yellow}"/>
    ${drawStroke("M60 59v20M51 64l18 10M69 64 51 74", cream, 1.8)}
    ${drawShade("M78 29h4l5 8v57l-6 9h-3Z")}
    ${drawHighlight("M40 39v7")}
    <circle cx="99" cy="44" r="4.5" fill="none" stroke="${cream}" stroke-width="2.2"/>
    <circle cx="104" cy="28" r="3" fill="none" stroke="${cream}" stroke-width="2"/>
    <circle cx="97" cy="59" r="2.2" fill="${cream}"/>
    ${drawSparkle(18, 52, 6)}
  `;
}

export function drawBirthdayCake(): string {
  return `
    ${drawGroundShadow(46)}
    <rect x="20" y="56" width="80" height="47" rx="8" fill="${darkBrown}"/>
    <rect x="20" y="84" width="80" height="7" fill="${pink}"/>
    <path d="M18 63q0-11 11-11h62q11 0 11 11v7a7 7 0 0 1-14 0 7 6 0 0 0-14 0v3a7 7 0 0 1-14 0v-3a7 6 0 0 0-14 0 7 7 0 0 1-14 0q-2-4-4 2c-2 8-10 5-10-2Z" fill="${cream}"/>
    <rect x="10" y="100" width="100" height="8" rx="4" fill="${cream}"/>
    ${drawCandle(39, 32)}
    ${drawCandle(60, 28)}
    ${drawCandle(81, 32)}
    ${drawStroke("m26 61 3-1M66 62l3 1M91 61l2 2", coral, 2.5)}
    ${drawSparkle(106, 30, 6)}
    ${drawSparkle(14, 36, 4)}
  `;
}

function drawCandle(centerX: number, topY: number): string {
  return `
    <g transform="translate(${centerX} ${topY})">
      <rect x="-4" y="0" width="8" height="26" rx="3" fill="${darkPurple}"/>
      ${drawStroke("m-2.5 8 5-2M-2.5 17l5-2", lilac, 2)}
      <path d="M0-19q6 8 6 11A6 6 0 0 1-6-8q0-3 6-11Z" fill="${lightYellow}"/>
      <ellipse cx="0" cy="-6.5" rx="2.5" ry="3.5" fill="${coral}"/>
    </g>
  `;
}

export function drawVendingMachine(): string {
  return `
    ${drawGroundShadow(38)}
    <rect x="29" y="101" width="12" height="8" rx="3" fill="${ink}"/>
    <rect x="79" y="101" width="12" height="8" rx="3" fill="${ink}"/>
    <rect x="23" y="9" width="74" height="95" rx="9" fill="${ink}"/>
    <rect x="29" y="16" width="45" height="64" rx="5" fill="${cream}"/>
    <rect x="34" y="22" width="9" height="13" rx="2.5" fill="${coral}"/>
    <rect x="47" y="22" width="9" height="13" rx="2.5" fill="${green}"/>
    <rect x="60" y="22" width="9" height="13" rx="2.5" fill="${blue}"/>
    <path d="M37 41h3v3l3 3v8h-9v-8l3-3Z" fill="${purple}"/>
    <path d="M50 41h3v3l3 3v8h-9v-8l3-3Z" fill="${gold}"/>
    <path d="M63 41h3v3l3 3v8h-9v-8l3-3Z" fill="${rose}"/>
    <rect x="34" y="63" width="9" height="12" rx="2" fill="${yellow}"/>
    <rect x="47" y="63" width="9" height="12" rx="2" fill="${blue}"/>
    <rect x="60" y="63" width="9" height="12" rx="2" fill="${coral}"/>
    ${drawStroke("M32 36h39M32 56h39M32 76h39", sand, 2.5)}
    <rect x="79" y="20" width="13" height="9" rx="2" fill="${mint}"/>
    ${drawStroke("M82 37h.1M89 37h.1M82 44h.1M89 44h.1M82 51h.1M89 51h.1", cream, 4)}
    <rect x="80" y="60" width="11" height="16" rx="3" fill="${yellow}"/>
    ${drawStroke("M85.5 64v8", ink, 2.2)}
    <rect x="31" y="86" width="41" height="11" rx="4" fill="${plum}"/>
    <rect x="44" y="89" width="15" height="8" rx="2.5" fill="${coral}"/>
    ${drawSparkle(109, 26, 6)}
    ${drawSparkle(11, 66, 4)}
  `;
}
