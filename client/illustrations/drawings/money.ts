import { PALETTE } from "../palette";
import {
  drawCoin,
  drawGroundShadow,
  drawHeartShape,
  drawHighlight,
  drawRoundedShape,
  drawShade,
  drawSparkle,
  drawStarShape,
  drawStroke,
} from "./primitives";

const {
  brown,
  coral,
  cream,
  darkBrown,
  darkGreen,
  gold,
  green,
  ink,
  lightYellow,
  lilac,
  mint,
  pink,
  plum,
  red,
  rose,
  sand,
  tan,
  white,
  yellow,
} = PALETTE;

export function drawPiggyBank(): string {
  return `
    ${drawGroundShadow(40)}
    ${drawCoin(57, 18, 11)}
    ${drawStroke("M19 66q-12 1-11-8 2-6 6-1", rose, 3.5)}
    <rect x="31" y="88" width="15" height="20" rx="6" fill="${rose}"/>
    <rect x="68" y="88" width="15" height="20" rx="6" fill="${rose}"/>
    <ellipse cx="58" cy="67" rx="42" ry="33" fill="${pink}"/>
    ${drawShade("M19 79q39 22 78 0c-13 28-65 28-78 0Z")}
    ${drawRoundedShape("m74 41 13-11 2 18Z", rose, 3)}
    <rect x="92" y="59" width="19" height="22" rx="8" fill="${rose}"/>
    ${drawStroke("M100 68v4M106 68v4", ink, 2.5)}
    <circle cx="84" cy="60" r="3.8" fill="${ink}"/>
    <circle cx="85" cy="58.7" r="1.3" fill="${white}"/>
    ${drawStroke("M46 43q10-3 20-1", ink, 4.5)}
    ${drawHighlight("M26 62q2-9 10-14")}
    ${drawSparkle(102, 20, 6)}
    ${drawSparkle(20, 28, 4)}
  `;
}

export function drawEnvelope(): string {
  return `
    ${drawGroundShadow(44)}
    ${drawRoundedShape("m19 56 41-40 41 40v44H19Z", sand, 4)}
    <g transform="translate(60 57) rotate(-8) scale(0.76)">
      ${drawBanknoteShape()}
    </g>
    <path d="m15 55 45 28 45-28v45q0 8-8 8H23q-8 0-8-8Z" fill="${cream}"/>
    ${drawStroke("m21 102 28-22M99 102 71 80", sand, 2.5)}
    <circle cx="60" cy="84" r="9" fill="${coral}"/>
    ${drawHeartShape(60, 84.5, 5, cream)}
    ${drawSparkle(107, 20, 6)}
    ${drawSparkle(12, 30, 4)}
  `;
}

export function drawLargeCoin(): string {
  return `
    ${drawGroundShadow(32)}
    <circle cx="60" cy="64" r="42" fill="${gold}"/>
    <circle cx="60" cy="59" r="42" fill="${yellow}"/>
    <circle cx="60" cy="59" r="31" fill="${gold}"/>
    <circle cx="60" cy="59" r="26.5" fill="${lightYellow}"/>
    ${drawStarShape(60, 60, 19, gold)}
    ${drawHighlight("M24 52q3-16 16-24")}
    ${drawSparkle(107, 19, 7)}
    ${drawSparkle(11, 92, 4)}
  `;
}

export function drawCoinStack(): string {
  return `
    ${drawGroundShadow(48)}
    ${drawCoinColumn(62, 7)}
    ${drawCoinColumn(31, 3)}
    ${drawCoin(91, 88, 18)}
    ${drawSparkle(101, 32, 7)}
    ${drawSparkle(20, 44, 5)}
  `;
}

function drawCoinColumn(centerX: number, coinCount: number): string {
  return `
    ${Array.from({ length: coinCount }, (_, index) => drawFlatCoin(centerX + (index % 2) * 3, 92 - index * 11)).join("")}
  `;
}

function drawFlatCoin(centerX: number, centerY: number): string {
  return `
    <g transform="translate(${centerX} ${centerY})">
      <path d="M-22 0h44v8a22 8 0 0 1-44 0Z" fill="${gold}"/>
      ${drawStroke("M-15 8v3M-5 10v3M5 10v3M15 8v3", brown, 1.5)}
      <ellipse cx="0" cy="0" rx="22" ry="8" fill="${yellow}"/>
      <ellipse cx="0" cy="0" rx="14" ry="4.2" fill="${lightYellow}"/>
    </g>
  `;
}

export function drawBanknote(): string {
  return `
    ${drawGroundShadow(44)}
    <g transform="rotate(6 60 70)">
      <rect x="12" y="42" width="96" height="54" rx="6" fill="${darkGreen}"/>
    </g>
    <g transform="translate(60 60) rotate(-10)">
      ${drawBanknoteShape()}
    </g>
    ${drawSparkle(22, 20, 6)}
    ${drawSparkle(100, 13, 4)}
  `;
}

function drawBanknoteShape(): string {
  return `
    <rect x="-49" y="-28" width="98" height="56" rx="6" fill="${mint}"/>
    <rect x="-44" y="-23" width="88" height="46" rx="4" fill="${darkGreen}"/>
    <path d="M-33-20h66q0 8 8 8v24q-8 0-8 8h-66q0-8-8-8v-24q8 0 8-8Z" fill="${green}"/>
    <circle cx="0" cy="0" r="16" fill="${cream}"/>
    ${drawStarShape(0, 0.5, 10, green)}
    <circle cx="-29" cy="0" r="4.5" fill="${mint}"/>
    <circle cx="29" cy="0" r="4.5" fill="${mint}"/>
  `;
}

export function drawWallet(): string {
  return `
    ${drawGroundShadow(44)}
    <g transform="translate(52 40) rotate(-14) scale(0.66)">
      ${drawBanknoteShape()}
    </g>
    ${drawCoin(87, 37, 12)}
    <rect x="13" y="42" width="90" height="65" rx="12" fill="${darkBrown}"/>
    ${drawStroke("M23 50h5M34 50h5M45 50h5M56 50h5M67 50h5M78 50h5M89 50h4M23 99h5M34 99h5M45 99h5M56 99h5M67 99h5M78 99h5M89 99h4", tan, 2)}
    <rect x="73" y="62" width="36" height="25" rx="10" fill="${brown}"/>
    <circle cx="86" cy="74.5" r="6" fill="${yellow}"/>
    <circle cx="84.5" cy="73" r="1.8" fill="${cream}"/>
    ${drawSparkle(107, 18, 6)}
    ${drawSparkle(10, 22, 4)}
  `;
}

export function drawEmptyWallet(): string {
  return `
    ${drawGroundShadow(48)}
    ${drawRoundedShape("m14 54 46 7 46-7v20H14Z", brown, 4)}
    ${drawRoundedShape("m17 59 43 7 43-7v18H17Z", ink, 2)}
    ${drawRoundedShape("m13 73 47 6 47-6v25l-47 5-47-5Z", darkBrown, 5)}
    ${drawStroke("M60 77v28", ink, 2)}
    ${drawStroke("m20 82 30 4M20 92l30 4M70 86l30-4M70 96l14-2", tan, 2.5)}
    <circle cx="98" cy="93" r="4" fill="${yellow}"/>
    ${drawStroke("M48 52q-3-2-3-5M46 40l3-3M56 35l4-1", cream, 2.2)}
    <g transform="translate(77 26) rotate(24)">
      <path d="M0 0C-8-19-26-10-16 2-21 14-6 17 0 5 6 17 21 14 16 2 26-10 8-19 0 0Z" fill="${cream}"/>
      <circle cx="-11" cy="-4" r="2.8" fill="${tan}"/>
      <circle cx="11" cy="-4" r="2.8" fill="${tan}"/>
      ${drawStroke("M0-4V8", ink, 4.5)}
      ${drawStroke("M0-5q-1-6-4-8M0-5q1-6 4-8", ink, 1.5)}
    </g>
    ${drawSparkle(20, 32, 5)}
  `;
}

export function drawBankCard(): string {
  return `
    ${drawGroundShadow(44)}
    <g transform="rotate(-10 60 62)">
      <rect x="11" y="31" width="98" height="63" rx="10" fill="${ink}"/>
      <path d="M109 48v36q0 10-10 10H58q10-40 51-46Z" fill="${plum}"/>
      <rect x="21" y="48" width="20" height="16" rx="4" fill="${yellow}"/>
      ${drawStroke("M22 56h18M28 49v14M34 49v14", gold, 1.5)}
      ${drawStroke("M49 52q2 4 0 8M55 49q4 7 0 14", cream, 2.5)}
      ${drawStroke("M23 74h12M43 74h12M63 74h12M83 74h12", cream, 4)}
      ${drawStroke("M22 84h26", lilac, 3)}
      ${drawStarShape(95, 43, 6, yellow)}
    </g>
    ${drawSparkle(20, 19, 6)}
    ${drawSparkle(108, 100, 4)}
  `;
}

export function drawGiftCard(): string {
  return `
    ${drawGroundShadow(44)}
    <g transform="rotate(8 60 64)">
      <rect x="11" y="34" width="98" height="62" rx="10" fill="${cream}"/>
      <rect x="33" y="34" width="10" height="62" fill="${coral}"/>
      <rect x="11" y="54" width="98" height="9" fill="${coral}"/>
      ${drawStroke("M38 58C30 37 14 46 22 55q4 4 16 3ZM38 58c8-21 24-12 16-3q-4 4-16 3ZM38 58 27 75M38 58l11 17", red, 5)}
      <circle cx="38" cy="58" r="5.5" fill="${yellow}"/>
      ${drawCoin(93, 78, 9)}
      ${drawStroke("M60 76h16M60 85h10", lilac, 4)}
      ${drawHeartShape(95, 44.5, 5, rose)}
    </g>
    ${drawSparkle(100, 20, 6)}
    ${drawSparkle(46, 16, 4)}
  `;
}
