import { PALETTE } from "../palette";
import {
  drawCoin,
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
  darkBlue,
  darkBrown,
  darkPurple,
  gold,
  ink,
  lilac,
  purple,
  red,
  sand,
  sky,
  yellow,
} = PALETTE;

export function drawGem(): string {
  return `
    ${drawGroundShadow(26)}
    ${drawRoundedShape("M36 27h48l23 27-47 49-47-49Z", cream, 3)}
    <path d="M36 27 42 54H13ZM84 27l-6 27h29ZM60 27l18 27H42Z" fill="${sky}"/>
    <path d="M13 54h29l18 49Z" fill="${blue}"/>
    <path d="M42 54h36l-18 49Z" fill="${lilac}"/>
    <path d="M78 54h29l-47 49Z" fill="${darkPurple}"/>
    ${drawSparkle(104, 19, 8)}
    ${drawSparkle(18, 88, 5)}
    ${drawSparkle(20, 20, 4)}
  `;
}

export function drawTreasureChest(): string {
  return `
    ${drawGroundShadow(48)}
    <path d="M18 58V36q0-20 20-20h44q20 0 20 20v22Z" fill="${darkBrown}"/>
    <path d="M25 60V42q0-6 6-6h58q6 0 6 6v18Z" fill="${ink}"/>
    <path d="M31 17q4-1 10-1v17H31ZM79 16q6 0 10 1v16H79Z" fill="${yellow}"/>
    ${drawCoin(35, 60, 10)}
    ${drawCoin(85, 60, 10)}
    ${drawCoin(50, 53, 10)}
    ${drawCoin(64, 60, 10)}
    ${drawRoundedShape("M68 43h12l5 6-11 12-11-12Z", sky, 1)}
    <rect x="16" y="64" width="88" height="44" rx="7" fill="${darkBrown}"/>
    ${drawStroke("M20 84h80M20 96h80", brown, 2.5)}
    <path d="M29 68h10v40H29ZM81 68h10v40H81Z" fill="${yellow}"/>
    <rect x="13" y="63" width="94" height="10" rx="4" fill="${yellow}"/>
    <rect x="50" y="68" width="20" height="23" rx="6" fill="${cream}"/>
    <circle cx="60" cy="77" r="3.5" fill="${ink}"/>
    ${drawStroke("M60 78v6", ink, 3)}
    ${drawSparkle(110, 18, 6)}
    ${drawSparkle(9, 42, 4)}
  `;
}

export function drawTrophy(): string {
  return `
    ${drawGroundShadow(32)}
    ${drawStroke("M35 26H17q-1 27 23 30M85 26h18q1 27-23 30", gold, 6)}
    <path d="M54 66h12q0 16 10 22H44q10-6 10-22Z" fill="${gold}"/>
    <path d="M31 17h58v23c0 20-13 32-29 32S31 60 31 40Z" fill="${yellow}"/>
    <rect x="27" y="12" width="66" height="9" rx="4.5" fill="${cream}"/>
    ${drawStarShape(60, 43, 15, red)}
    ${drawHighlight("M38 29v11q0 7 3 12")}
    <rect x="34" y="86" width="52" height="22" rx="6" fill="${ink}"/>
    <rect x="48" y="93" width="24" height="8" rx="3" fill="${cream}"/>
    ${drawSparkle(102, 74, 7)}
    ${drawSparkle(17, 72, 4)}
  `;
}

export function drawDice(): string {
  return `
    ${drawGroundShadow(46)}
    <g transform="rotate(16 82 42)">
      <rect x="59" y="18" width="46" height="46" rx="11" fill="${ink}"/>
      <circle cx="71" cy="30" r="4.5" fill="${cream}"/>
      <circle cx="82" cy="41" r="4.5" fill="${cream}"/>
      <circle cx="93" cy="52" r="4.5" fill="${cream}"/>
    </g>
    <g transform="rotate(-10 44 74)">
      <rect x="14" y="44" width="60" height="60" rx="13" fill="${cream}"/>
      ${drawShade("M74 80v11q0 13-13 13H27q-9 0-12-7h42q15 0 17-17Z")}
      <circle cx="29" cy="59" r="5.5" fill="${ink}"/>
      <circle cx="59" cy="59" r="5.5" fill="${ink}"/>
      <circle cx="44" cy="73" r="5.5" fill="${coral}"/>
      <circle cx="29" cy="87" r="5.5" fill="${ink}"/>
      <circle cx="59" cy="87" r="5.5" fill="${ink}"/>
    </g>
    ${drawSparkle(28, 22, 7)}
    ${drawSparkle(99, 88, 5)}
  `;
}

export function drawKite(): string {
  return `
    ${drawGroundShadow(30)}
    ${drawStroke("M74 44q8 42 34 58", cream, 1.8)}
    ${drawStroke("M51 79q-6 20-19 14t-21 9", ink, 2.5)}
    ${drawRoundedShape("M88 10 101 51 51 79 47 21Z", cream, 2)}
    <path d="M88 10 76 36 47 21Z" fill="${red}"/>
    <path d="M88 10 101 51 76 36Z" fill="${yellow}"/>
    <path d="M76 36l25 15-50 28Z" fill="${darkPurple}"/>
    ${drawStroke("M88 10 76 36 51 79M47 21l54 30", ink, 2.2)}
    ${drawRoundedShape("m38 85 10 13 3-8-17 2Z", yellow, 1.5)}
    ${drawRoundedShape("m18 87 6 15 5-6-16-3Z", red, 1.5)}
    <path d="M13 52a6 6 0 0 1 1-12 9 9 0 0 1 17 1 5.5 5.5 0 0 1 0 11Z" fill="${cream}"/>
    ${drawSparkle(24, 18, 5)}
    ${drawSparkle(107, 72, 5)}
  `;
}

export function drawMusicNote(): string {
  return `
    ${drawGroundShadow(40)}
    ${drawRoundedShape("m42 27 54-13v20L42 47Z", ink, 2)}
    ${drawStroke("M44 32v58M94 20v58", ink, 8)}
    <ellipse cx="31" cy="92" rx="17" ry="13" fill="${ink}"/>
    <ellipse cx="81" cy="80" rx="17" ry="13" fill="${ink}"/>
    ${drawStroke("m52 34 34-8", yellow, 4)}
    ${drawHighlight("M22 90q2-5 8-5M72 78q2-5 8-5")}
    ${drawStroke("M25 46q-5 8-3 17M15 40q-8 13-4 27", cream, 3.5)}
    ${drawSparkle(109, 50, 6)}
    ${drawSparkle(68, 55, 4)}
  `;
}

export function drawCamera(): string {
  return `
    ${drawGroundShadow(46)}
    <rect x="20" y="28" width="16" height="12" rx="4" fill="${red}"/>
    ${drawRoundedShape("m46 38 5-12h22l5 12Z", ink, 4)}
    <rect x="10" y="35" width="100" height="68" rx="13" fill="${cream}"/>
    <rect x="10" y="54" width="100" height="33" fill="${yellow}"/>
    <circle cx="62" cy="70" r="27" fill="${ink}"/>
    <circle cx="62" cy="70" r="19" fill="${darkBlue}"/>
    <circle cx="62" cy="70" r="10" fill="${ink}"/>
    ${drawHighlight("M49 67q2-8 10-10")}
    <rect x="89" y="41" width="14" height="8" rx="3" fill="${blue}"/>
    <circle cx="22" cy="45" r="3.5" fill="${coral}"/>
    ${drawSparkle(101, 19, 8)}
    ${drawSparkle(14, 16, 4)}
  `;
}

export function drawLaptop(): string {
  return `
    ${drawGroundShadow(52)}
    <rect x="17" y="26" width="86" height="66" rx="8" fill="${ink}"/>
    <rect x="23" y="32" width="74" height="52" rx="4" fill="${sky}"/>
    <rect x="29" y="38" width="36" height="28" rx="4" fill="${purple}"/>
    ${drawRoundedShape("m43 46 10 6-10 6Z", cream, 1.5)}
    ${drawStroke("M73 42h17M73 52h17M73 62h10M31 75h58", cream, 4)}
    ${drawStroke("M31 75h24", coral, 4)}
    <path d="M6 91h108v4q0 11-12 11H18Q6 106 6 95Z" fill="${cream}"/>
    <path d="M46 91h28q0 7-6 7H52q-6 0-6-7Z" fill="${sand}"/>
    ${drawSparkle(106, 15, 6)}
    ${drawSparkle(9, 50, 4)}
  `;
}

export function drawBrokenPhone(): string {
  return `
    ${drawGroundShadow(34)}
    <g transform="rotate(-10 58 58)">
      <rect x="30" y="9" width="56" height="96" rx="13" fill="${ink}"/>
      <rect x="35" y="14" width="46" height="86" rx="9" fill="${sky}"/>
      <path d="m64 50 17-13v29ZM64 50 48 62l-13-2V42l14-1Z" fill="${cream}"/>
      <rect x="50" y="18" width="16" height="4.5" rx="2.2" fill="${ink}"/>
      ${drawStroke("m64 50 17-13M64 50l17 16M64 50l-1 18-8 9 4 12-5 11M64 50 48 62l-13-2M64 50l-15-9-14 1M64 50l-3-14 6-9M63 68l11 12M48 62l-5 14", ink, 2.2)}
      <circle cx="64" cy="50" r="4" fill="${ink}"/>
    </g>
    ${drawRoundedShape("m97 96 9 10H93ZM101 80l7-3-2 9Z", sky, 1)}
    ${drawStroke("m92 30 8-8M96 43l12-2M97 55l8 4", yellow, 4)}
    ${drawSparkle(14, 76, 4)}
  `;
}
