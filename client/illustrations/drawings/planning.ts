import { PALETTE } from "../palette";
import {
  drawCoin,
  drawGroundShadow,
  drawHeartShape,
  drawHighlight,
  drawRoundedShape,
  drawSparkle,
  drawStarShape,
  drawStroke,
} from "./primitives";

const {
  coral,
  cream,
  darkBrown,
  darkGreen,
  darkPurple,
  gold,
  green,
  ink,
  lilac,
  mint,
  pink,
  purple,
  red,
  sky,
  tan,
  yellow,
} = PALETTE;

export function drawHourglass(): string {
  return `
    ${drawGroundShadow(32)}
    <path d="M37 20h46q0 28-18 40 18 12 18 40H37q0-28 18-40-18-12-18-40Z" fill="${cream}"/>
    <path d="M44 38h32q-5 14-16 20-11-6-16-20ZM41 100q5-16 19-20 14 4 19 20Z" fill="${yellow}"/>
    ${drawStroke("M60 62v1M60 68v1M60 74v1", gold, 2.5)}
    <rect x="29" y="12" width="62" height="10" rx="5" fill="${purple}"/>
    <rect x="29" y="98" width="62" height="10" rx="5" fill="${purple}"/>
    ${drawSparkle(100, 52, 7)}
    ${drawSparkle(20, 70, 4)}
  `;
}

export function drawNotebook(): string {
  return `
    ${drawGroundShadow(42)}
    <rect x="24" y="17" width="66" height="91" rx="8" fill="${cream}"/>
    <rect x="19" y="12" width="66" height="90" rx="8" fill="${darkPurple}"/>
    <rect x="36" y="28" width="38" height="24" rx="5" fill="${cream}"/>
    ${drawStroke("M43 36h24M43 44h15", lilac, 3)}
    ${drawStroke("M14 26h12M14 42h12M14 58h12M14 74h12M14 90h12", yellow, 4.5)}
    ${drawCoin(55, 76, 11)}
    <g transform="rotate(12 100 70)">
      <rect x="94" y="32" width="12" height="14" rx="4" fill="${pink}"/>
      <rect x="94" y="42" width="12" height="48" fill="${yellow}"/>
      <rect x="94" y="41" width="12" height="4" fill="${ink}"/>
      <path d="M94 90h12l-6 15Z" fill="${cream}"/>
      <path d="M97.5 99h5l-2.5 7Z" fill="${ink}"/>
      ${drawStroke("M100 49v37", gold, 2)}
    </g>
    ${drawSparkle(103, 15, 6)}
  `;
}

export function drawCalendar(): string {
  return `
    ${drawGroundShadow(42)}
    <rect x="15" y="21" width="90" height="86" rx="12" fill="${cream}"/>
    <path d="M15 33q0-12 12-12h66q12 0 12 12v13H15Z" fill="${red}"/>
    ${drawStroke("M38 14v15M82 14v15", ink, 7)}
    ${[26, 45, 64, 83].map(drawCalendarColumn).join("")}
    <circle cx="69.5" cy="76" r="11" fill="${green}"/>
    ${drawStroke("m64.5 76 3.5 4 7-8", cream, 3)}
    ${drawSparkle(111, 13, 5)}
    ${drawSparkle(7, 60, 4)}
  `;
}

function drawCalendarColumn(leftX: number): string {
  return `
    <rect x="${leftX}" y="55" width="11" height="10" rx="3" fill="${lilac}"/>
    <rect x="${leftX}" y="71" width="11" height="10" rx="3" fill="${lilac}"/>
    <rect x="${leftX}" y="87" width="11" height="10" rx="3" fill="${lilac}"/>
  `;
}

export function drawAlarmClock(): string {
  return `
    ${drawGroundShadow(36)}
    ${drawStroke("m38 95-7 11M82 95l7 11M60 30V19M54 18h12M38 38l-6-8M82 38l6-8", ink, 6)}
    ${drawRoundedShape("M17 39a16 16 0 0 1 26-19ZM103 39a16 16 0 0 0-26-19Z", yellow, 2)}
    <circle cx="60" cy="66" r="38" fill="${ink}"/>
    <circle cx="60" cy="66" r="30" fill="${cream}"/>
    ${drawStroke("M60 41v3M60 88v3M35 66h3M82 66h3", tan, 3)}
    ${drawStroke("M60 50v16l12 8", ink, 4.5)}
    <circle cx="60" cy="66" r="4.5" fill="${coral}"/>
    ${drawStroke("M11 52q-3 7-2 14M109 52q3 7 2 14", cream, 3)}
    ${drawSparkle(108, 92, 5)}
  `;
}

export function drawStopwatch(): string {
  return `
    ${drawGroundShadow(32)}
    ${drawStroke("M64 30V17M90 41l6-6", ink, 8)}
    <rect x="51" y="9" width="26" height="11" rx="5" fill="${yellow}"/>
    ${drawStroke("m94 30 7 7", red, 7)}
    <circle cx="64" cy="67" r="39" fill="${ink}"/>
    <circle cx="64" cy="67" r="32" fill="${cream}"/>
    <path d="M64 67V40a27 27 0 0 1 23.4 40.5Z" fill="${yellow}"/>
    ${drawStroke("M64 90v3M38 67h3M45 48l2 2M45 86l2-2M81 84l2 2", tan, 3)}
    ${drawStroke("m64 67 21 12", red, 4)}
    <circle cx="64" cy="67" r="5" fill="${ink}"/>
    ${drawStroke("M9 54h10M5 67h13M9 80h10", cream, 4)}
    ${drawSparkle(24, 24, 6)}
  `;
}

export function drawScales(): string {
  return `
    ${drawGroundShadow(34)}
    ${drawStroke("M60 30v72M25 37l70-12", ink, 6)}
    <path d="M37 108q0-12 14-12h18q14 0 14 12Z" fill="${ink}"/>
    ${drawStroke("M25 38 9 76M25 38l16 38M95 26 79 62M95 26l16 36", cream, 2.2)}
    ${drawCoin(25, 67, 10)}
    ${drawHeartShape(95, 54, 9, red)}
    <path d="M5 75h40q-2 14-20 14T5 75ZM75 61h40q-2 14-20 14T75 61Z" fill="${cream}"/>
    <circle cx="60" cy="31" r="7.5" fill="${yellow}"/>
    <circle cx="60" cy="31" r="2.5" fill="${ink}"/>
    ${drawSparkle(26, 16, 6)}
    ${drawSparkle(100, 92, 4)}
  `;
}

export function drawPieChart(): string {
  return `
    ${drawGroundShadow(36)}
    <path d="M57 65V24a41 41 0 0 0-29 70Z" fill="${cream}"/>
    <path d="M57 65 28 94a41 41 0 0 0 70-29Z" fill="${ink}"/>
    ${drawRoundedShape("M63 59V18a41 41 0 0 1 41 41Z", yellow, 1.5)}
    <circle cx="80" cy="42" r="7" fill="none" stroke="${gold}" stroke-width="3"/>
    ${drawHeartShape(37, 58, 9, coral)}
    ${drawStarShape(65, 86, 9, mint)}
    ${drawSparkle(18, 22, 6)}
    ${drawSparkle(108, 90, 4)}
  `;
}

export function drawMagnifier(): string {
  return `
    ${drawGroundShadow(40)}
    ${drawStroke("m74 73 10 10", cream, 8)}
    ${drawStroke("m85 84 16 16", darkBrown, 14)}
    <circle cx="50" cy="48" r="38" fill="${ink}"/>
    <circle cx="50" cy="48" r="30" fill="${sky}"/>
    ${drawCoin(52, 49, 17)}
    ${drawHighlight("M26 45q1-14 14-20")}
    ${drawSparkle(104, 24, 7)}
    ${drawSparkle(18, 94, 4)}
  `;
}

export function drawCalculator(): string {
  return `
    ${drawGroundShadow(36)}
    <rect x="24" y="10" width="72" height="98" rx="12" fill="${ink}"/>
    <rect x="32" y="19" width="56" height="23" rx="5" fill="${mint}"/>
    ${drawStroke("M53 25v11M60 25h7v5.5h-7V36h7M74 25h7v11h-7Z", darkGreen, 2.8)}
    <rect x="32" y="49" width="16" height="14" rx="4" fill="${cream}"/>
    <rect x="52" y="49" width="16" height="14" rx="4" fill="${cream}"/>
    <rect x="72" y="49" width="16" height="14" rx="4" fill="${coral}"/>
    <rect x="32" y="67" width="16" height="14" rx="4" fill="${cream}"/>
    <rect x="52" y="67" width="16" height="14" rx="4" fill="${cream}"/>
    <rect x="32" y="85" width="36" height="14" rx="4" fill="${lilac}"/>
    <rect x="72" y="67" width="16" height="32" rx="4" fill="${yellow}"/>
    ${drawStroke("M36.5 56h7M40 52.5v7M56.5 56h7M37 71l6 6M43 71l-6 6M62 71l-4 6M76.5 80.5h7M76.5 85.5h7", ink, 2.2)}
    ${drawSparkle(108, 26, 6)}
    ${drawSparkle(12, 70, 4)}
  `;
}

export function drawChecklist(): string {
  return `
    ${drawGroundShadow(38)}
    <rect x="21" y="15" width="78" height="93" rx="10" fill="${darkBrown}"/>
    <rect x="27" y="23" width="66" height="78" rx="5" fill="${cream}"/>
    <circle cx="60" cy="14" r="7" fill="${yellow}"/>
    <rect x="43" y="14" width="34" height="13" rx="5" fill="${yellow}"/>
    <circle cx="60" cy="14" r="2.5" fill="${darkBrown}"/>
    ${drawStroke("m35 43 4 4 8-9M35 63l4 4 8-9", green, 4)}
    <circle cx="41" cy="84" r="5.5" fill="none" stroke="${coral}" stroke-width="3"/>
    ${drawStroke("M56 44h28M56 64h21M56 84h25", lilac, 5)}
    ${drawSparkle(110, 30, 6)}
    ${drawSparkle(10, 72, 4)}
  `;
}
