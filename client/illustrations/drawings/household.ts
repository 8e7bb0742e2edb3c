import { PALETTE } from "../palette";
import {
  drawGroundShadow,
  drawHighlight,
  drawRoundedShape,
  drawShade,
  drawSparkle,
  drawStroke,
} from "./primitives";

const {
  cream,
  darkBlue,
  darkBrown,
  darkGreen,
  darkPurple,
  gold,
  ink,
  lightYellow,
  mint,
  plum,
  red,
  sky,
  yellow,
} = PALETTE;

export function drawLawnMower(): string {
  return `
    ${drawGroundShadow(50)}
    ${drawStroke("M46 76 22 28H10", ink, 5)}
    ${drawStroke("M9 28h11", red, 7)}
    ${drawRoundedShape("m17 66 23 4v17H23Z", cream, 4)}
    <rect x="57" y="52" width="34" height="22" rx="7" fill="${ink}"/>
    <rect x="63" y="46" width="22" height="8" rx="4" fill="${cream}"/>
    ${drawStroke("M66 60v5M74 60v5M82 60v5", cream, 2.2)}
    <path d="M35 78q0-9 9-9h44q18 0 20 20v7H35Z" fill="${red}"/>
    ${drawHighlight("M66 77h20")}
    <circle cx="46" cy="95" r="13" fill="${ink}"/>
    <circle cx="94" cy="98" r="10" fill="${ink}"/>
    <circle cx="46" cy="95" r="5" fill="${yellow}"/>
    <circle cx="94" cy="98" r="4" fill="${yellow}"/>
    ${drawRoundedShape("m7 108-2-13 7 8 3-12 4 12 7-7-1 12ZM64 108l1-8 4 5 4-6 2 6 4-4-1 7ZM107 108l2-14 3 8 4-6-1 12Z", darkGreen, 1)}
    ${drawStroke("m103 62 3-5M110 72l4-2", darkGreen, 3)}
    ${drawSparkle(96, 28, 7)}
    ${drawSparkle(54, 28, 4)}
  `;
}

export function drawWrench(): string {
  return `
    ${drawGroundShadow(38)}
    <g transform="rotate(42 60 60)">
      <path d="M50 5v19l10 6 10-6V5c19 9 19 34 0 43v54a10 10 0 0 1-20 0V48C31 39 31 14 50 5Z" fill="${cream}"/>
      ${drawShade("M79 12c9 12 5 29-9 36v10h-6V44q19-10 15-32Z")}
      <rect x="48" y="58" width="24" height="56" rx="12" fill="${ink}"/>
      ${drawStroke("M60 69v22", yellow, 5)}
      <circle cx="60" cy="103" r="4" fill="${cream}"/>
    </g>
    ${drawRoundedShape("m88 84 13 0 6 11-6 11H88l-6-11Z", yellow, 2)}
    <circle cx="94.5" cy="95" r="5.5" fill="${darkBrown}"/>
    ${drawSparkle(26, 28, 7)}
    ${drawSparkle(108, 68, 4)}
  `;
}

export function drawBucket(): string {
  return `
    ${drawGroundShadow(42)}
    <circle cx="35" cy="45" r="12" fill="${cream}"/>
    <circle cx="51" cy="35" r="14" fill="${cream}"/>
    <circle cx="66" cy="44" r="12" fill="${cream}"/>
    <g transform="rotate(24 80 38)">
      <rect x="67" y="17" width="28" height="38" rx="7" fill="${yellow}"/>
      <circle cx="76" cy="26" r="2.8" fill="${gold}"/>
      <circle cx="87" cy="31" r="2.2" fill="${gold}"/>
      <circle cx="79" cy="39" r="3.2" fill="${gold}"/>
    </g>
    <path d="M24 55h72l-8 45q-1 8-10 8H42q-9 0-10-8Z" fill="${darkBlue}"/>
    <rect x="19" y="50" width="82" height="10" rx="5" fill="${sky}"/>
    ${drawStroke("M23 59c0 40 74 40 74 0", ink, 4)}
    ${drawStroke("M52 89h16", yellow, 7)}
    <path d="M34 48h26v8a5 5 0 0 1-10 1v8a5 5 0 0 1-10 0v-7q-6-1-6-10Z" fill="${cream}"/>
    <circle cx="22" cy="23" r="6" fill="none" stroke="${cream}" stroke-width="2.2"/>
    <circle cx="40" cy="11" r="3.5" fill="none" stroke="${cream}" stroke-width="2"/>
    <circle cx="107" cy="84" r="4.5" fill="none" stroke="${cream}" stroke-width="2"/>
    ${drawSparkle(108, 18, 5)}
  `;
}

export function drawToothbrush(): string {
  return `
    ${drawGroundShadow(44)}
    <g transform="rotate(-24 60 66)">
      <rect x="73" y="48" width="35" height="20" rx="3" fill="${cream}"/>
      ${drawStroke("M80 54v12M87 54v12M94 54v12M101 54v12", sky, 2.2)}
      <path d="M12 64h35q10 0 18 3h42a5 5 0 0 1 0 10H65q-8 4-18 4H12a8.5 8.5 0 0 1 0-17Z" fill="${darkPurple}"/>
      ${drawStroke("M18 72.5h26", yellow, 6)}
      <path d="M76 50c-10 0-9-14 1-15 10-1 19 3 27-6q11 21-5 21Z" fill="${mint}"/>
      ${drawStroke("M76 43q14 2 26-3", darkGreen, 2.8)}
    </g>
    <circle cx="30" cy="38" r="7" fill="none" stroke="${cream}" stroke-width="2.4"/>
    <circle cx="46" cy="24" r="4" fill="none" stroke="${cream}" stroke-width="2"/>
    ${drawSparkle(98, 84, 7)}
    ${drawSparkle(14, 58, 4)}
  `;
}

export function drawLightbulb(): string {
  return `
    ${drawGroundShadow(22)}
    <path d="M60 20a30 30 0 0 1 20 52q-5 5-5 14H45q0-9-5-14a30 30 0 0 1 20-52Z" fill="${lightYellow}"/>
    ${drawStroke("M55 85V68L49 55l7 4 4-6 4 6 7-4-6 13v17", gold, 3)}
    ${drawHighlight("M38 48q1-13 13-18")}
    <rect x="52" y="98" width="16" height="10" rx="5" fill="${plum}"/>
    <rect x="43" y="83" width="34" height="19" rx="6" fill="${ink}"/>
    ${drawStroke("M49 90h22M49 96h22", cream, 2.2)}
    ${drawStroke("M60 6v6M27 17l5 5M93 17l-5 5M13 48h8M99 48h8M22 78l6-4M98 78l-6-4", cream, 4.5)}
  `;
}
