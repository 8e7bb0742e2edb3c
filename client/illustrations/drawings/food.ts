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
  darkBlue,
  darkBrown,
  darkGreen,
  darkPurple,
  gold,
  green,
  ink,
  lightYellow,
  purple,
  red,
  rose,
  sand,
  sky,
  tan,
  yellow,
} = PALETTE;

export function drawLunchbox(): string {
  return `
    ${drawGroundShadow(48)}
    ${drawStroke("M46 24v-5q0-6 6-6h16q6 0 6 6v5", ink, 5)}
    <rect x="15" y="22" width="90" height="54" rx="11" fill="${darkBlue}"/>
    <rect x="21" y="28" width="78" height="44" rx="7" fill="${sky}"/>
    ${drawRoundedShape("M24 74 45 41l21 33Z", tan, 4)}
    ${drawRoundedShape("M28 74 45 46l17 28Z", cream, 2)}
    ${drawStroke("M53 43q6 1 5 7 6 1 5 7 6 2 4 9", green, 4.5)}
    ${drawStroke("M83 52v-8", darkBrown, 3)}
    <path d="M84 47q2-10 12-8-2 10-12 8Z" fill="${green}"/>
    <path d="M83 51c16-7 21 23 0 25-21-2-16-32 0-25Z" fill="${red}"/>
    ${drawHighlight("M75 61q0-4 3-5")}
    <path d="M13 72h94v23q0 13-13 13H26q-13 0-13-13Z" fill="${yellow}"/>
    <rect x="10" y="68" width="100" height="10" rx="5" fill="${cream}"/>
    <rect x="52" y="72" width="16" height="16" rx="5" fill="${ink}"/>
    ${drawStroke("M26 97h68", gold, 3.5)}
    ${drawSparkle(108, 14, 6)}
    ${drawSparkle(7, 46, 4)}
  `;
}

export function drawBurger(): string {
  return `
    ${drawGroundShadow(44)}
    <path d="M18 89h84v4q0 14-15 14H33q-15 0-15-14Z" fill="${tan}"/>
    <rect x="13" y="74" width="94" height="18" rx="9" fill="${darkBrown}"/>
    ${drawRoundedShape("M20 73h80L82 85 62 76 42 87Z", yellow, 2)}
    <rect x="17" y="58" width="86" height="16" rx="5" fill="${red}"/>
    ${drawStroke("M16 61q6 7 13 2t13 0 12 0 13 0 12 0 13 0 12-2", darkGreen, 8)}
    <path d="M16 54c0-23 20-34 44-34s44 11 44 34q0 6-7 6H23q-7 0-7-6Z" fill="${tan}"/>
    ${drawStroke("m50 32 3-1M66 30l3 1M80 37l3 2M59 43h3M43 46l3-1M73 48l3 1M89 49l2 2", cream, 3)}
    ${drawHighlight("M25 47q3-10 13-15")}
    ${drawSparkle(105, 19, 6)}
    ${drawSparkle(13, 26, 4)}
  `;
}

export function drawFries(): string {
  return `
    ${drawGroundShadow(30)}
    ${drawStroke("M41 66 36 24M55 66 53 14M69 66l4-46M80 66l9-32", gold, 8)}
    ${drawStroke("M37 68 29 35M48 70 45 21M61 70l2-57M74 70l7-44", lightYellow, 8)}
    ${drawStroke("M55 74 54 34M67 74l3-36M43 72l-4-28M78 72l5-26", yellow, 8)}
    <path d="M25 57q-1-6 5-5 5 1 8 6 22 17 44 0 3-5 8-6 6-1 5 5l-8 44q-1 7-9 7H42q-8 0-9-7Z" fill="${red}"/>
    <circle cx="60" cy="86" r="12" fill="${cream}"/>
    ${drawStarShape(60, 86.5, 8, gold)}
    ${drawHighlight("m33 66 3 17")}
    ${drawSparkle(105, 22, 6)}
    ${drawSparkle(14, 72, 4)}
  `;
}

export function drawSandwich(): string {
  return `
    ${drawGroundShadow(48)}
    <path d="M16 48h88v32H16Z" fill="${cream}"/>
    ${drawRoundedShape("m61 10 16 5-16 6Z", red, 1)}
    ${drawRoundedShape("M15 78h90v6L60 102 15 84Z", tan, 5)}
    ${drawRoundedShape("M14 75h92L60 94Z", cream, 3)}
    ${drawStroke("m15 71 45 18 45-18", rose, 8)}
    ${drawRoundedShape("M14 64h92L88 74l-5 12-10-6-13 5-14-6-10 5-4-11Z", yellow, 2)}
    ${drawStroke("m20 63 29 12M71 75l29-12", red, 8)}
    ${drawStroke("M12 56q3 8 12 5 3 8 12 5 3 8 12 5 12 10 24 0 9 3 12-5 9 3 12-5 9 3 12-5", darkGreen, 7)}
    ${drawRoundedShape("m15 43 45-14 45 14v6L60 66 15 49Z", tan, 5)}
    ${drawRoundedShape("m18 42 42-13 42 13-42 15Z", cream, 3)}
    ${drawStroke("M42 41h2M56 48h2M74 43h2M68 36h1", sand, 3)}
    ${drawStroke("M60 40V9", ink, 2.5)}
    ${drawSparkle(104, 18, 6)}
    ${drawSparkle(16, 22, 4)}
  `;
}

export function drawApple(): string {
  return `
    ${drawGroundShadow(32)}
    ${drawStroke("M60 38q0-14-7-22", darkBrown, 5)}
    <path d="M62 28q3-20 28-17-3 21-28 17Z" fill="${darkGreen}"/>
    <path d="M60 37c20-12 42-1 42 26 0 22-15 44-29 44-6 0-8-3-13-3s-7 3-13 3c-14 0-29-22-29-44 0-27 22-38 42-26Z" fill="${red}"/>
    ${drawShade("M92 39q10 8 10 24c0 22-15 44-29 44q-4 0-8-2c22-12 33-42 27-66Z")}
    ${drawHighlight("M28 63q0-15 12-19M30 73v1")}
    ${drawSparkle(106, 30, 6)}
    ${drawSparkle(14, 32, 4)}
  `;
}

export function drawCerealBox(): string {
  return `
    ${drawGroundShadow(46)}
    ${drawRoundedShape("m76 18 12-6v88l-12 6Z", gold, 2)}
    ${drawRoundedShape("m18 18 12-6h58l-12 6Z", lightYellow, 2)}
    <rect x="15" y="17" width="63" height="91" rx="4" fill="${yellow}"/>
    <rect x="23" y="26" width="47" height="17" rx="8.5" fill="${darkPurple}"/>
    ${drawStroke("M32 34.5h29", cream, 4)}
    <circle cx="34" cy="66" r="4.5" fill="none" stroke="${red}" stroke-width="4"/>
    <circle cx="59" cy="66" r="4.5" fill="none" stroke="${green}" stroke-width="4"/>
    <circle cx="47" cy="66" r="4.5" fill="none" stroke="${brown}" stroke-width="4"/>
    <circle cx="44" cy="54" r="4" fill="none" stroke="${purple}" stroke-width="3.5"/>
    ${drawStroke("m64 70 7-17", ink, 3.5)}
    <path d="M22 70h49q0 20-16 24v4H38v-4q-16-4-16-24Z" fill="${cream}"/>
    ${drawStroke("M29 78h35", blue, 3.5)}
    <circle cx="99" cy="102" r="4.5" fill="none" stroke="${red}" stroke-width="4"/>
    <circle cx="108" cy="91" r="3.5" fill="none" stroke="${cream}" stroke-width="3.5"/>
    ${drawSparkle(105, 32, 6)}
    ${drawSparkle(102, 62, 4)}
  `;
}

export function drawPicnicBasket(): string {
  return `
    ${drawGroundShadow(44)}
    ${drawStroke("M29 60V47a31 31 0 0 1 62 0v13", darkBrown, 6)}
    ${drawStroke("M44 60 54 34", lightYellow, 15)}
    ${drawStroke("m50 36 6 3M46 45l6 3", tan, 2.5)}
    <circle cx="73" cy="52" r="11" fill="${red}"/>
    <path d="M73 42q1-9 10-8-1 9-10 8Z" fill="${darkGreen}"/>
    <path d="M15 62h90l-7 37q-2 9-11 9H33q-9 0-11-9Z" fill="${brown}"/>
    ${drawStroke("M24 76h10M86 76h10M26 87h16M78 87h16M31 98h12M53 100h14M77 98h12", tan, 4)}
    <rect x="10" y="56" width="100" height="11" rx="5.5" fill="${darkBrown}"/>
    ${drawRoundedShape("M32 57h56v7L60 91 32 64Z", cream, 2)}
    <path d="m42 57 9 9-9 9-9-9ZM60 57l9 9-9 9-9-9ZM78 57l9 9-9 9-9-9ZM60 75l9 9-9 9-9-9Z" fill="${coral}"/>
    ${drawSparkle(106, 24, 6)}
    ${drawSparkle(13, 34, 4)}
  `;
}

export function drawWaterBottle(): string {
  return `
    ${drawGroundShadow(26)}
    ${drawStroke("M68 21q20-12 20 0 0 7-16 6", ink, 4.5)}
    <rect x="54" y="8" width="12" height="12" rx="4" fill="${yellow}"/>
    <path d="M48 30h24q11 5 11 19v48q0 11-11 11H48q-11 0-11-11V49q0-14 11-19Z" fill="${cream}"/>
    <path d="M42 58q9-5 18 0t18 0v38q0 7-7 7H49q-7 0-7-7Z" fill="${blue}"/>
    <rect x="44" y="18" width="32" height="14" rx="5" fill="${ink}"/>
    <path d="M60 68q9 11 9 16a9 9 0 0 1-18 0q0-5 9-16Z" fill="${cream}"/>
    ${drawStroke("M69 42h6M69 49h8", sand, 2.5)}
    <path d="M99 72q7 9 7 13a7 7 0 0 1-14 0q0-4 7-13Z" fill="${sky}"/>
    ${drawSparkle(21, 46, 6)}
    ${drawSparkle(101, 48, 4)}
  `;
}
