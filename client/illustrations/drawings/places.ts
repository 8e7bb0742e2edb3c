import { PALETTE } from "../palette";
import {
  drawGroundShadow,
  drawHeartShape,
  drawHighlight,
  drawRoundedShape,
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
  darkGreen,
  darkPurple,
  ink,
  lightYellow,
  pink,
  red,
  sky,
  tan,
  yellow,
} = PALETTE;

export function drawMarketStall(): string {
  return `
    ${drawGroundShadow(48)}
    ${drawStroke("M21 40v66M99 40v66", darkBrown, 5)}
    <circle cx="41" cy="60" r="6.5" fill="${coral}"/>
    <circle cx="34" cy="70" r="6.5" fill="${red}"/>
    <circle cx="48" cy="70" r="6.5" fill="${red}"/>
    <path d="M41 55q1-6 8-5-1 6-8 5Z" fill="${darkGreen}"/>
    <circle cx="69" cy="63" r="7" fill="${cream}"/>
    <circle cx="85" cy="63" r="7" fill="${pink}"/>
    <path d="M62 65h14l-2 11H64ZM78 65h14l-2 11H80Z" fill="${darkPurple}"/>
    <circle cx="69" cy="55" r="2.5" fill="${red}"/>
    <circle cx="85" cy="55" r="2.5" fill="${red}"/>
    <rect x="17" y="79" width="86" height="25" rx="3" fill="${brown}"/>
    ${drawStroke("M21 92h78", darkBrown, 1.8)}
    <rect x="12" y="75" width="96" height="8" rx="4" fill="${yellow}"/>
    <rect x="45" y="86" width="30" height="15" rx="4" fill="${cream}"/>
    ${drawHeartShape(60, 93.5, 5, red)}
    ${drawAwning(14, red)}
    ${drawSparkle(111, 60, 5)}
    ${drawSparkle(8, 14, 4)}
  `;
}

export function drawShop(): string {
  return `
    ${drawGroundShadow(50)}
    <rect x="16" y="24" width="88" height="84" rx="4" fill="${cream}"/>
    <rect x="30" y="9" width="60" height="19" rx="6" fill="${ink}"/>
    ${drawStroke("M43 18.5h34", yellow, 4.5)}
    <rect x="23" y="69" width="41" height="27" rx="4" fill="${sky}"/>
    ${drawRoundedShape("M31 83h12l1 11H30Z", coral, 1.5)}
    ${drawStroke("M34 83v-3a3 3 0 0 1 6 0v3", ink, 1.8)}
    ${drawHighlight("m51 82 6-7")}
    <path d="M71 73q0-4 4-4h18q4 0 4 4v35H71Z" fill="${ink}"/>
    <rect x="76" y="74" width="16" height="14" rx="2" fill="${sky}"/>
    <circle cx="77" cy="95" r="2.2" fill="${yellow}"/>
    <rect x="20" y="96" width="47" height="4" rx="2" fill="${tan}"/>
    ${drawAwning(30, darkGreen)}
    ${drawSparkle(107, 14, 6)}
    ${drawSparkle(7, 82, 4)}
  `;
}

function drawAwning(topY: number, stripeColor: string): string {
  return `
    <g transform="translate(10 ${topY})">
      <path d="M12 0h76q3 0 4 3l8 20a10 10 0 0 1-20 0H60a10 10 0 0 1-20 0H20a10 10 0 0 1-20 0L8 3q1-3 4-3Z" fill="${stripeColor}"/>
      <path d="M26 0h17l-3 23a10 10 0 0 1-20 0ZM57 0h17l6 23a10 10 0 0 1-20 0Z" fill="${lightYellow}"/>
    </g>
  `;
}

export function drawHouse(): string {
  return `
    ${drawGroundShadow(46)}
    <rect x="80" y="19" width="13" height="26" rx="3" fill="${red}"/>
    <path d="M23 56 60 23l37 33v47q0 5-5 5H28q-5 0-5-5Z" fill="${cream}"/>
    ${drawStroke("M14 60 60 19l46 41", ink, 11)}
    <circle cx="60" cy="48" r="7" fill="${yellow}"/>
    <path d="M33 108V81a11 11 0 0 1 22 0v27Z" fill="${red}"/>
    <circle cx="50" cy="91" r="2" fill="${yellow}"/>
    <rect x="65" y="69" width="23" height="22" rx="4" fill="${blue}"/>
    ${drawStroke("M76.5 69v22M65 80h23", cream, 2.2)}
    <path d="M83 108a8 8 0 0 1 5-13 9 9 0 0 1 17 0 8 8 0 0 1 4 13Z" fill="${darkGreen}"/>
    ${drawSparkle(22, 22, 6)}
    ${drawSparkle(107, 30, 4)}
  `;
}

export function drawSchool(): string {
  return `
    ${drawGroundShadow(54)}
    ${drawStroke("M60 26V6", ink, 2.5)}
    ${drawRoundedShape("M62 6h15l-4 4.5 4 4.5H62Z", yellow, 1)}
    <rect x="9" y="62" width="102" height="46" rx="4" fill="${red}"/>
    <rect x="5" y="56" width="110" height="9" rx="4" fill="${ink}"/>
    <path d="m39 44 21-18 21 18v64H39Z" fill="${cream}"/>
    ${drawStroke("m35 46 25-21 25 21", ink, 7)}
    <circle cx="60" cy="55" r="12" fill="${yellow}"/>
    ${drawStroke("M60 48v7l5 3", ink, 2.5)}
    <path d="M48 108V88a12 12 0 0 1 24 0v20Z" fill="${darkBrown}"/>
    ${drawStroke("M60 76v31", cream, 1.8)}
    <rect x="16" y="71" width="16" height="12" rx="2.5" fill="${sky}"/>
    <rect x="16" y="89" width="16" height="12" rx="2.5" fill="${sky}"/>
    <rect x="88" y="71" width="16" height="12" rx="2.5" fill="${sky}"/>
    <rect x="88" y="89" width="16" height="12" rx="2.5" fill="${sky}"/>
    ${drawStroke("M24 70v32M96 70v32", red, 1.8)}
    ${drawSparkle(103, 32, 6)}
    ${drawSparkle(17, 36, 4)}
  `;
}

export function drawMountainFlag(): string {
  return `
    ${drawGroundShadow(52)}
    ${drawRoundedShape("m62 105 27-48 23 48Z", darkPurple, 3)}
    ${drawRoundedShape("m89 57 6.7 14-6.7-2-7.9 2Z", cream, 3.2)}
    ${drawStroke("M52 42V9", ink, 3.5)}
    ${drawRoundedShape("M55 10h28l-7 8 7 8H55Z", red, 1.5)}
    ${drawStarShape(65, 18.5, 6, cream)}
    ${drawRoundedShape("M9 105 52 41l43 64Z", ink, 3)}
    ${drawRoundedShape("m52 41 15 22-8-3-7 8-7-8-8 3Z", cream, 3)}
    ${drawStroke("M36 104q38-7 24-13t-12-9q1-2 6-4", yellow, 3)}
    ${drawSparkle(20, 34, 6)}
    ${drawSparkle(102, 34, 4)}
  `;
}
