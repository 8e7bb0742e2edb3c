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
  coral,
  cream,
  darkBlue,
  darkPurple,
  gold,
  green,
  ink,
  lightYellow,
  lilac,
  pink,
  red,
  yellow,
} = PALETTE;

export function drawSpeechBubbles(): string {
  return `
    ${drawGroundShadow(40)}
    <path d="M26 15h40q16 0 16 16v15q0 16-16 16H36L19 75l2-14q-11-3-11-15V31q0-16 16-16Z" fill="${cream}"/>
    ${drawStroke("M25 31h42M25 44h24", lilac, 5)}
    <path d="M65 52h30q15 0 15 15v10q0 11-10 14l2 13-17-12H65q-15 0-15-15V67q0-15 15-15Z" fill="${ink}"/>
    <circle cx="66" cy="72" r="4.5" fill="${yellow}"/>
    <circle cx="80" cy="72" r="4.5" fill="${yellow}"/>
    <circle cx="94" cy="72" r="4.5" fill="${yellow}"/>
    ${drawSparkle(101, 28, 7)}
    ${drawSparkle(28, 92, 4)}
  `;
}

export function drawMoon(): string {
  return `
    ${drawGroundShadow(30)}
    <path d="M54 16a44 44 0 1 0 48 58A38 38 0 0 1 54 16Z" fill="${lightYellow}"/>
    ${drawStroke("M25 63q3 5 9 3M43 72q3 5 9 3M31 77q2 5 8 4", ink, 2.4)}
    <ellipse cx="24" cy="72" rx="3.8" ry="2.8" fill="${pink}"/>
    <ellipse cx="48" cy="84" rx="3.8" ry="2.8" fill="${pink}"/>
    <circle cx="32" cy="39" r="3.5" fill="${yellow}"/>
    <circle cx="68" cy="92" r="4.5" fill="${yellow}"/>
    <circle cx="81" cy="86" r="2.5" fill="${yellow}"/>
    ${drawStarShape(84, 40, 12, cream)}
    ${drawSparkle(104, 18, 6)}
    ${drawSparkle(108, 56, 4)}
  `;
}

export function drawSun(): string {
  return `
    ${drawGroundShadow(26)}
    ${drawStroke("M60 10v9M60 93v8M14 56h9M97 56h9M27 23l7 7M93 23l-7 7M27 89l7-7M93 89l-7-7", cream, 6.5)}
    <circle cx="60" cy="58" r="29.5" fill="${gold}"/>
    <circle cx="60" cy="56" r="29" fill="${yellow}"/>
    <ellipse cx="50" cy="53" rx="3" ry="4" fill="${ink}"/>
    <ellipse cx="70" cy="53" rx="3" ry="4" fill="${ink}"/>
    <ellipse cx="43" cy="62" rx="4.5" ry="3" fill="${coral}"/>
    <ellipse cx="77" cy="62" rx="4.5" ry="3" fill="${coral}"/>
    ${drawStroke("M53 63q7 8 14 0", ink, 2.6)}
    ${drawHighlight("M39 46q3-8 11-11")}
  `;
}

export function drawRainCloud(): string {
  return `
    ${drawGroundShadow(36)}
    <path d="M66 50V28a14 14 0 0 1 27-2 12 12 0 0 1 7 24Z" fill="${lilac}"/>
    <path d="M31 72a19 19 0 0 1-3-38 26 26 0 0 1 50 0q8-1 12 5a16.5 16.5 0 0 1 0 33Z" fill="${cream}"/>
    ${drawShade("M14 61q42 10 91 0-4 11-15 11H31q-12 0-17-11Z")}
    ${drawHighlight("M37 34q2-11 12-14")}
    ${drawRaindrop(32, 78)}
    ${drawRaindrop(51, 86)}
    ${drawRaindrop(70, 78)}
    ${drawRaindrop(89, 85)}
    ${drawSparkle(16, 20, 5)}
  `;
}

function drawRaindrop(centerX: number, topY: number): string {
  return `
    <path d="M${centerX} ${topY}q6 8 6 12a6 6 0 0 1-12 0q0-4 6-12Z" fill="${darkBlue}"/>
  `;
}

export function drawHeart(): string {
  return `
    ${drawGroundShadow(28)}
    ${drawHeartShape(60, 61, 49, cream)}
    ${drawHeartShape(60, 61, 42, red)}
    ${drawHighlight("M27 48q0-11 11-13")}
    ${drawSparkle(106, 94, 6)}
    ${drawSparkle(12, 88, 4)}
  `;
}

export function drawStar(): string {
  return `
    ${drawGroundShadow(36)}
    ${drawStarShape(60, 67, 50, gold)}
    ${drawStarShape(60, 62, 50, yellow)}
    <ellipse cx="51" cy="60" rx="3" ry="4" fill="${ink}"/>
    <ellipse cx="69" cy="60" rx="3" ry="4" fill="${ink}"/>
    <ellipse cx="44" cy="69" rx="4.5" ry="3" fill="${coral}"/>
    <ellipse cx="76" cy="69" rx="4.5" ry="3" fill="${coral}"/>
    ${drawStroke("M54 69q6 7 12 0", ink, 2.6)}
    ${drawHighlight("m53 37 6-12")}
    ${drawSparkle(98, 20, 7)}
    ${drawSparkle(19, 24, 4)}
  `;
}

export function drawQuestionMark(): string {
  return `
    ${drawBadge(darkPurple)}
    ${drawStroke("M47 49c0-17 27-17 27-1 0 10-14 9-14 20", cream, 9)}
    <circle cx="60" cy="83" r="5.5" fill="${yellow}"/>
  `;
}

export function drawCheckMark(): string {
  return `
    ${drawBadge(green)}
    ${drawStroke("m42 62 13 13 24-27", cream, 10)}
  `;
}

export function drawCrossMark(): string {
  return `
    ${drawBadge(red)}
    ${drawStroke("m46 47 28 28M74 47 46 75", cream, 10)}
  `;
}

function drawBadge(color: string): string {
  return `
    ${drawGroundShadow(32)}
    <circle cx="60" cy="61" r="44" fill="${cream}"/>
    <circle cx="60" cy="61" r="37" fill="${color}"/>
    ${drawHighlight("M30 54q2-8 7-14")}
    ${drawSparkle(107, 18, 6)}
    ${drawSparkle(11, 94, 4)}
  `;
}

export function drawRepeatArrows(): string {
  return `
    ${drawGroundShadow(32)}
    ${drawStroke("M24 54a37 37 0 0 1 64-18", cream, 11)}
    ${drawRoundedShape("m101 24 1 27-26-5Z", cream, 2.5)}
    ${drawStroke("M96 66a37 37 0 0 1-64 18", ink, 11)}
    ${drawRoundedShape("m19 96-1-27 26 5Z", ink, 2.5)}
    ${drawCoin(60, 59, 16)}
    ${drawSparkle(16, 20, 6)}
    ${drawSparkle(106, 98, 4)}
  `;
}
