import { PALETTE } from "../palette";
import {
  drawCoin,
  drawGroundShadow,
  drawHighlight,
  drawRoundedShape,
  drawSparkle,
  drawStroke,
} from "./primitives";

const { blue, cream, darkBlue, gold, ink, sky, yellow } = PALETTE;

export function drawShield(): string {
  return `
    ${drawGroundShadow(28)}
    ${drawRoundedShape("M60 13q18 12 39 13v30q0 34-39 49Q21 90 21 56V26q21-1 39-13Z", cream, 3)}
    <path d="M60 21q15 9 32 11v24q0 28-32 41Q28 84 28 56V32q17-2 32-11Z" fill="${blue}"/>
    <path d="M60 21q15 9 32 11v24q0 28-32 41Z" fill="${darkBlue}"/>
    ${drawCoin(60, 56, 18)}
    ${drawHighlight("M35 38v13")}
    ${drawSparkle(108, 88, 6)}
    ${drawSparkle(11, 18, 4)}
  `;
}

export function drawUmbrella(): string {
  return `
    ${drawGroundShadow(32)}
    ${drawStroke("M60 14v83a9 9 0 0 1-18 0", ink, 5)}
    <path d="M10 64c2-28 24-44 50-44s48 16 50 44q-14-11-29 0-21-12-42 0-15-11-29 0Z" fill="${yellow}"/>
    <path d="M60 20q21 14 21 44-21-12-42 0 0-30 21-44Z" fill="${cream}"/>
    ${drawHighlight("M22 47q5-11 15-16")}
    <path d="M16 12q5 7 5 10a5 5 0 0 1-10 0q0-3 5-10ZM104 12q5 7 5 10a5 5 0 0 1-10 0q0-3 5-10ZM86 4q4 6 4 8a4 4 0 0 1-8 0q0-2 4-8Z" fill="${sky}"/>
    ${drawCoin(82, 96, 10)}
    ${drawSparkle(22, 82, 5)}
  `;
}

export function drawFishHook(): string {
  return `
    ${drawGroundShadow(28)}
    ${drawStroke("M80 3v12", cream, 2.2)}
    <circle cx="80" cy="20" r="6" fill="none" stroke="${ink}" stroke-width="4.5"/>
    ${drawStroke("M80 27v38a25 25 0 0 1-50 0V48", ink, 6.5)}
    ${drawRoundedShape("M28.3 34 42 55l-13.7-3Z", ink, 1.5)}
    ${drawCoin(54, 87, 17)}
    ${drawStroke("M77 77q-6 11-19 12", ink, 6.5)}
    <circle cx="100" cy="60" r="5" fill="none" stroke="${cream}" stroke-width="2.2"/>
    <circle cx="106" cy="43" r="3" fill="none" stroke="${cream}" stroke-width="2"/>
    <circle cx="98" cy="77" r="2.2" fill="${cream}"/>
    ${drawSparkle(52, 24, 6)}
    ${drawSparkle(15, 84, 4)}
  `;
}

export function drawWarningSign(): string {
  return `
    ${drawGroundShadow(46)}
    ${drawRoundedShape("M60 22 102 96H18Z", ink, 10)}
    ${drawRoundedShape("M60 23 101 95.5H19Z", yellow, 5)}
    ${drawStroke("M60 48v22", ink, 9)}
    <circle cx="60" cy="86" r="5.5" fill="${ink}"/>
    ${drawHighlight("M45 52 36 68")}
    ${drawStroke("m27 30-7-6M19 46l-9-2M93 30l7-6M101 46l9-2", cream, 4)}
  `;
}

export function drawPadlock(): string {
  return `
    ${drawGroundShadow(36)}
    ${drawStroke("M39 54V37a21 21 0 0 1 42 0v17", ink, 11)}
    <rect x="22" y="50" width="76" height="58" rx="14" fill="${yellow}"/>
    <path d="M88 50.5q10 3 10 13.5v30q0 14-14 14H70q22-10 18-57.5Z" fill="${gold}"/>
    <circle cx="60" cy="73" r="8.5" fill="${ink}"/>
    ${drawRoundedShape("M58 76h4l3 16H55Z", ink, 1.5)}
    ${drawHighlight("M30 74v-9q0-6 6-7")}
    ${drawSparkle(105, 28, 6)}
    ${drawSparkle(11, 62, 4)}
  `;
}

export function drawBell(): string {
  return `
    ${drawGroundShadow(32)}
    <circle cx="60" cy="17" r="6" fill="none" stroke="${ink}" stroke-width="4"/>
    <circle cx="60" cy="94" r="11" fill="${ink}"/>
    <path d="M60 21c19 0 29 14 29 33q0 18 10 28H21q10-10 10-28c0-19 10-33 29-33Z" fill="${yellow}"/>
    <path d="M74 24q15 8 15 30 0 18 10 28H82q-4-10-3-28 0-20-5-30Z" fill="${gold}"/>
    <rect x="16" y="79" width="88" height="12" rx="6" fill="${cream}"/>
    ${drawHighlight("M40 53q0-15 10-21")}
    ${drawStroke("M21 28q-8 10-8 23M99 28q8 10 8 23", cream, 4)}
    ${drawSparkle(104, 12, 5)}
  `;
}
