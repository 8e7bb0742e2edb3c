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

const { blue, coral, cream, darkBrown, gold, green, ink, lilac, red, rose, tan, white, yellow } =
  PALETTE;

export function drawGamepad(): string {
  return `
    ${drawGroundShadow(40)}
    ${drawStroke("M60 44V34q0-10 12-10t12-10", ink, 3.5)}
    <path d="M34 42h52q16 0 20 18l5 26q2 14-10 15-7 0-12-7l-6-8H37l-6 8q-5 7-12 7Q7 100 9 86l5-26q4-18 20-18Z" fill="${cream}"/>
    ${drawStroke("M36 55v18M27 64h18", ink, 6.5)}
    <circle cx="85" cy="56" r="4.5" fill="${coral}"/>
    <circle cx="93" cy="64" r="4.5" fill="${green}"/>
    <circle cx="77" cy="64" r="4.5" fill="${blue}"/>
    <circle cx="85" cy="72" r="4.5" fill="${yellow}"/>
    ${drawCoin(24, 22, 9)}
    ${drawSparkle(104, 28, 5)}
  `;
}

export function drawHeadphones(): string {
  return `
    ${drawGroundShadow(36)}
    ${drawStroke("M25 72V58a35 35 0 0 1 70 0v14", ink, 9)}
    ${drawStroke("M42 28a35 35 0 0 1 36 0", cream, 12)}
    <rect x="13" y="64" width="20" height="34" rx="10" fill="${coral}"/>
    <rect x="27" y="59" width="15" height="44" rx="7.5" fill="${cream}"/>
    <rect x="87" y="64" width="20" height="34" rx="10" fill="${coral}"/>
    <rect x="78" y="59" width="15" height="44" rx="7.5" fill="${cream}"/>
    ${drawStroke("M52 76v10M60 69v24M68 74v14", yellow, 4.5)}
    ${drawSparkle(106, 24, 6)}
  `;
}

export function drawTicket(): string {
  return `
    ${drawGroundShadow(40)}
    <g transform="rotate(-22 58 50)">
      <path d="M20 26h76q6 0 6 6v10a7 7 0 0 0 0 14v10q0 6-6 6H20q-6 0-6-6V56a7 7 0 0 0 0-14V32q0-6 6-6Z" fill="${cream}"/>
      ${drawStroke("M80 31v4M80 41v4M80 51v4", coral, 2.5)}
      ${drawStroke("M30 37h36", lilac, 4)}
    </g>
    <g transform="rotate(6 60 74)">
      <path d="M20 50h80q6 0 6 6v11a7 7 0 0 0 0 14v11q0 6-6 6H20q-6 0-6-6V81a7 7 0 0 0 0-14V56q0-6 6-6Z" fill="${yellow}"/>
      <rect x="28" y="58" width="47" height="32" rx="5" fill="${ink}"/>
      ${drawStarShape(51.5, 75, 12, cream)}
      ${drawStroke("M84 56v4M84 67v4M84 77v4M84 88v4", ink, 2.5)}
    </g>
    ${drawSparkle(20, 20, 6)}
    ${drawSparkle(109, 38, 4)}
  `;
}

export function drawBike(): string {
  return `
    ${drawGroundShadow(50)}
    <circle cx="28" cy="85" r="20" fill="none" stroke="${ink}" stroke-width="5.5"/>
    <circle cx="92" cy="85" r="20" fill="none" stroke="${ink}" stroke-width="5.5"/>
    ${drawStroke("M28 69v32M12 85h32M17 74l22 22M39 74 17 96M92 69v32M76 85h32M81 74l22 22M103 74 81 96", cream, 1.2)}
    ${drawStroke("M46 55 42 41M82 53l-4-20h-9", ink, 4)}
    ${drawStroke("M28 85 46 54h36L58 85ZM46 54l12 31M81 49l11 36", yellow, 5.5)}
    ${drawStroke("M35 40h15", ink, 7)}
    ${drawStroke("M66 33h7", coral, 6)}
    ${drawRoundedShape("M88 39h19l-3 14H91Z", cream, 2)}
    ${drawStroke("M91 44h13M93 49h9", tan, 1.8)}
    <circle cx="58" cy="85" r="6.5" fill="${cream}"/>
    ${drawStroke("m58 85 4 11M58 97h9", ink, 3.5)}
    <circle cx="28" cy="85" r="3.5" fill="${cream}"/>
    <circle cx="92" cy="85" r="3.5" fill="${cream}"/>
    ${drawSparkle(18, 30, 6)}
    ${drawSparkle(96, 20, 4)}
  `;
}

export function drawGift(): string {
  return `
    ${drawGroundShadow(40)}
    ${drawStroke("M59 40C50 14 28 17 34 31q4 9 25 9ZM61 40c9-26 31-23 25-9q-4 9-25 9Z", coral, 7)}
    <rect x="24" y="54" width="72" height="54" rx="8" fill="${cream}"/>
    <rect x="18" y="41" width="84" height="20" rx="6" fill="${yellow}"/>
    <rect x="52" y="41" width="16" height="67" fill="${coral}"/>
    ${drawShade("M24 61h72v6H24Z")}
    <rect x="52" y="32" width="16" height="13" rx="6" fill="${red}"/>
    <circle cx="35" cy="78" r="3" fill="${lilac}"/>
    <circle cx="43" cy="95" r="3" fill="${lilac}"/>
    <circle cx="78" cy="80" r="3" fill="${lilac}"/>
    <circle cx="86" cy="97" r="3" fill="${lilac}"/>
    ${drawHighlight("M25 48h14")}
    ${drawSparkle(106, 24, 6)}
    ${drawSparkle(12, 78, 4)}
  `;
}

export function drawSuitcase(): string {
  return `
    ${drawGroundShadow(34)}
    ${drawStroke("M48 36V13M72 36V13", cream, 4)}
    <rect x="42" y="8" width="36" height="8" rx="4" fill="${ink}"/>
    <circle cx="41" cy="103" r="6" fill="${ink}"/>
    <circle cx="79" cy="103" r="6" fill="${ink}"/>
    <rect x="27" y="33" width="66" height="68" rx="12" fill="${yellow}"/>
    ${drawStroke("M44 45v44M60 45v44M76 45v44", gold, 3.5)}
    <circle cx="76" cy="56" r="10" fill="${cream}"/>
    ${drawHeartShape(76, 56.5, 6, coral)}
    <g transform="rotate(-14 47 80)">
      <rect x="35" y="73" width="25" height="15" rx="4" fill="${green}"/>
      ${drawStroke("M41 80.5h13", cream, 3)}
    </g>
    ${drawHighlight("M34 56V46q0-5 4-6")}
    ${drawSparkle(104, 28, 6)}
    ${drawSparkle(14, 66, 4)}
  `;
}

export function drawFootball(): string {
  return `
    ${drawGroundShadow(32)}
    <circle cx="60" cy="63" r="43" fill="${cream}"/>
    ${drawRoundedShape("m60 48 14 10-5 17H51l-5-17Z", ink, 1.5)}
    ${drawStroke("M60 48V33M74 58l15-5M69 75l9 12M51 75l-9 12M46 58l-15-5", ink, 2.2)}
    ${[0, 72, 144, 216, 288].map(drawFootballPanel).join("")}
    ${drawShade("M94 36.7A43 43 0 0 1 33.7 97Q92 95 94 36.7Z")}
    ${drawSparkle(106, 20, 6)}
    ${drawSparkle(11, 34, 4)}
  `;
}

function drawFootballPanel(angleDegrees: number): string {
  return `
    <g transform="rotate(${angleDegrees} 60 63)">
      <path d="M48 21.7a43 43 0 0 1 24 0l1 4-13 9-13-9Z" fill="${ink}"/>
    </g>
  `;
}

export function drawDog(): string {
  return `
    ${drawGroundShadow(34)}
    ${drawStroke("M82 98q17-3 17-21", tan, 8)}
    <path d="M40 66h40l7 32q1 10-9 10H42q-10 0-9-10Z" fill="${tan}"/>
    <ellipse cx="60" cy="93" rx="11" ry="15" fill="${cream}"/>
    <ellipse cx="45" cy="104" rx="9" ry="5" fill="${cream}"/>
    <ellipse cx="75" cy="104" rx="9" ry="5" fill="${cream}"/>
    ${drawStroke("M41 74q19 11 38 0", red, 7)}
    <rect x="30" y="16" width="60" height="59" rx="27" fill="${tan}"/>
    <path d="M56 16h8q0 22 9 30H47q9-8 9-30Z" fill="${cream}"/>
    <ellipse cx="60" cy="58" rx="19" ry="16" fill="${cream}"/>
    <path d="M41 18C23 13 11 42 16 56c4 9 15 5 17-5ZM79 18c18-5 30 24 25 38-4 9-15 5-17-5Z" fill="${darkBrown}"/>
    <ellipse cx="46" cy="42" rx="3.6" ry="4.4" fill="${ink}"/>
    <ellipse cx="74" cy="42" rx="3.6" ry="4.4" fill="${ink}"/>
    <circle cx="47" cy="40.5" r="1.3" fill="${white}"/>
    <circle cx="75" cy="40.5" r="1.3" fill="${white}"/>
    <path d="M55 62h10v5a5 5 0 0 1-10 0Z" fill="${rose}"/>
    <ellipse cx="60" cy="52" rx="6.5" ry="4.5" fill="${ink}"/>
    ${drawStroke("M60 54v4q-5 8-11 1M60 58q5 8 11 1", ink, 2.4)}
    ${drawCoin(60, 85, 5.5)}
    ${drawSparkle(107, 16, 6)}
    ${drawSparkle(16, 82, 4)}
  `;
}
