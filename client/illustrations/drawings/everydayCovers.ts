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
  blue,
  coral,
  cream,
  darkBlue,
  darkGreen,
  darkPurple,
  green,
  ink,
  lilac,
  mint,
  pink,
  purple,
  red,
  rose,
  sand,
  sky,
  tan,
  yellow,
} = PALETTE;

export function drawDrink(): string {
  return `
    ${drawGroundShadow(27)}
    ${drawStroke("M62 50 71 9", purple, 7)}
    <path d="M35 36h50l-6 64q-1 8-9 8H50q-8 0-9-8Z" fill="${cream}"/>
    <path d="M36.5 52q12-5 23.5 0t23.5 0L79 100q-1 8-9 8H50q-8 0-9-8Z" fill="${tan}"/>
    <rect x="30" y="30" width="60" height="9" rx="4.5" fill="${coral}"/>
    <circle cx="49" cy="100" r="3.8" fill="${ink}"/>
    <circle cx="59" cy="101" r="3.8" fill="${ink}"/>
    <circle cx="69" cy="100" r="3.8" fill="${ink}"/>
    <circle cx="53" cy="91" r="3.8" fill="${ink}"/>
    <circle cx="64" cy="92" r="3.8" fill="${ink}"/>
    <circle cx="72" cy="88" r="3.8" fill="${ink}"/>
    <circle cx="48" cy="83" r="3.8" fill="${ink}"/>
    ${drawHighlight("m44 59 1.2 14")}
    ${drawCoin(97, 97, 10)}
    ${drawSparkle(20, 56, 6)}
    ${drawSparkle(101, 44, 4)}
  `;
}

export function drawBus(): string {
  return `
    ${drawGroundShadow(46)}
    <rect x="9" y="40" width="102" height="58" rx="14" fill="${yellow}"/>
    <path d="M9 78h102v6q0 14-14 14H23Q9 98 9 84Z" fill="${coral}"/>
    <rect x="17" y="50" width="18" height="19" rx="5" fill="${cream}"/>
    <rect x="39" y="50" width="18" height="19" rx="5" fill="${cream}"/>
    <rect x="61" y="50" width="18" height="19" rx="5" fill="${cream}"/>
    <rect x="85" y="50" width="18" height="40" rx="5" fill="${cream}"/>
    <circle cx="32" cy="98" r="11" fill="${ink}"/>
    <circle cx="32" cy="98" r="4" fill="${cream}"/>
    <circle cx="72" cy="98" r="11" fill="${ink}"/>
    <circle cx="72" cy="98" r="4" fill="${cream}"/>
    <rect x="40" y="33" width="34" height="8" rx="4" fill="${ink}"/>
    ${drawSparkle(100, 22, 6)}
    ${drawSparkle(20, 24, 4)}
  `;
}

export function drawSeedling(): string {
  return `
    ${drawGroundShadow(27)}
    ${drawStroke("M60 76V36", green, 4.5)}
    <path d="M60 66Q34 68 29 44q27-2 31 22ZM60 58q24 2 31-20-27-3-31 20Z" fill="${green}"/>
    ${drawCoin(60, 24, 15)}
    <path d="M39 82h42l-4 20q-1 6-7 6H50q-6 0-7-6Z" fill="${coral}"/>
    <rect x="34" y="73" width="52" height="12" rx="5" fill="${cream}"/>
    ${drawSparkle(94, 18, 6)}
    ${drawSparkle(22, 76, 4)}
  `;
}

export function drawTags(): string {
  return `
    ${drawGroundShadow(38)}
    <g transform="rotate(-16 42 60)">
      <path d="M42 20 63 40v54q0 7-7 7H28q-7 0-7-7V40Z" fill="${purple}"/>
      <circle cx="42" cy="38" r="4" fill="${cream}"/>
      ${drawStroke("M30 62h20M30 73h13", lilac, 5)}
    </g>
    <g transform="rotate(12 78 60)">
      <path d="M78 22 99 42v54q0 7-7 7H64q-7 0-7-7V42Z" fill="${cream}"/>
      <circle cx="78" cy="40" r="4" fill="${ink}"/>
      <circle cx="78" cy="74" r="14" fill="${green}"/>
      ${drawStroke("m72 74 4.5 4.5L85 70", cream, 3.5)}
    </g>
    ${drawSparkle(106, 20, 6)}
  `;
}

export function drawPizza(): string {
  return `
    ${drawGroundShadow(28)}
    <g transform="rotate(12 60 60)">
      ${drawRoundedShape("M27 31q33-16 66 0l-33 70Z", yellow, 3)}
      ${drawStroke("M78 62v17", yellow, 7)}
      ${drawStroke("M28 34q32-15 64 0", coral, 7)}
      ${drawStroke("M25 26q35-17 70 0", tan, 13)}
      ${drawHighlight("M32 21q9-3.5 18-4")}
      <circle cx="49" cy="45" r="7.5" fill="${red}"/>
      <circle cx="71" cy="51" r="7" fill="${red}"/>
      <circle cx="57" cy="72" r="6.5" fill="${red}"/>
      <circle cx="47" cy="43" r="1.5" fill="${pink}"/>
      <circle cx="73" cy="50" r="1.5" fill="${pink}"/>
      <circle cx="56" cy="74" r="1.5" fill="${pink}"/>
      ${drawStroke("m62 38 4 1M48 59l4-1M68 65l1 4M59 86l2 2", green, 3.5)}
    </g>
    ${drawSparkle(19, 66, 6)}
    ${drawSparkle(101, 78, 4)}
  `;
}

export function drawSneaker(): string {
  return `
    ${drawGroundShadow(48)}
    <path d="M22 44 52 30q6-2 8 4l5 18-30 10Z" fill="${cream}"/>
    <path d="M12 90V45q0-8 7-6 16 14 34 0 10 23 36 30 20 5 20 21Z" fill="${purple}"/>
    <path d="M12 66q19 3 21 24H12Z" fill="${darkPurple}"/>
    <path d="M88 69q21 4 22 22H80q-1-14 8-22Z" fill="${cream}"/>
    ${drawStroke("m51 54 9-5M58 63l8-6M67 70l7-7", cream, 4)}
    ${drawRoundedShape("m43 58-9 13h7l-2 10 11-14h-8Z", yellow, 1)}
    <rect x="8" y="87" width="105" height="18" rx="8" fill="${cream}"/>
    ${drawStroke("M16 96h89", coral, 3)}
    ${drawHighlight("M18 49v9")}
    ${drawSparkle(95, 36, 7)}
    ${drawSparkle(76, 20, 4)}
  `;
}

export function drawBooks(): string {
  return `
    ${drawGroundShadow(46)}
    <rect x="14" y="84" width="92" height="23" rx="6" fill="${darkPurple}"/>
    <path d="M106 89H27a6.5 6.5 0 0 0 0 13h79q-4-6.5 0-13Z" fill="${cream}"/>
    ${drawStroke("M34 95.5h60", sand, 2)}
    <path d="M76 94h11v16l-5.5-4-5.5 4Z" fill="${rose}"/>
    <rect x="22" y="61" width="82" height="23" rx="6" fill="${darkGreen}"/>
    <rect x="32" y="61" width="5" height="23" fill="${yellow}"/>
    <rect x="89" y="61" width="5" height="23" fill="${yellow}"/>
    <rect x="47" y="68" width="32" height="9" rx="3" fill="${mint}"/>
    <g transform="rotate(-5 58 50)">
      <rect x="19" y="36" width="76" height="23" rx="6" fill="${ink}"/>
      <path d="M95 41H32a6.5 6.5 0 0 0 0 13h63q-4-6.5 0-13Z" fill="${cream}"/>
      ${drawStroke("M38 47.5h46", sand, 2)}
      <rect x="31" y="18" width="60" height="18" rx="5" fill="${darkBlue}"/>
      <rect x="39" y="18" width="4" height="18" fill="${cream}"/>
      ${drawStroke("M53 27h26", sky, 4)}
    </g>
    ${drawSparkle(106, 26, 6)}
    ${drawSparkle(11, 66, 4)}
  `;
}

export function drawPhone(): string {
  return `
    ${drawGroundShadow(28)}
    <g transform="rotate(8 60 58)">
      <rect x="32" y="9" width="56" height="96" rx="13" fill="${ink}"/>
      <rect x="37" y="14" width="46" height="86" rx="9" fill="${cream}"/>
      <rect x="52" y="18" width="16" height="4.5" rx="2.2" fill="${ink}"/>
      <rect x="42" y="30" width="16" height="16" rx="5" fill="${coral}"/>
      <rect x="62" y="30" width="16" height="16" rx="5" fill="${blue}"/>
      <rect x="42" y="50" width="16" height="16" rx="5" fill="${green}"/>
      <rect x="62" y="50" width="16" height="16" rx="5" fill="${yellow}"/>
      ${drawHeartShape(50, 38, 4.5, cream)}
      ${drawRoundedShape("m68 35 5 3-5 3Z", cream, 1)}
      <circle cx="50" cy="58" r="3.5" fill="none" stroke="${cream}" stroke-width="2"/>
      ${drawStarShape(70, 58.5, 5, cream)}
      <rect x="42" y="71" width="36" height="15" rx="5" fill="${lilac}"/>
      ${drawStroke("M48 78.5h16", purple, 3)}
      ${drawStroke("M53 94h14", ink, 2.5)}
    </g>
    ${drawSparkle(106, 40, 6)}
    ${drawSparkle(17, 62, 4)}
  `;
}
