import { PALETTE } from "../palette";
import { drawGroundShadow, drawHighlight, drawSparkle, drawStroke } from "./primitives";

const { coral, cream, darkPurple, gold, ink, lightYellow, red, yellow } = PALETTE;

export function drawMushroomLamp(): string {
  return `
    ${drawGroundShadow(32)}
    <path d="M30 58h60l16 44H14Z" fill="${lightYellow}" opacity="0.45"/>
    <path d="M51 56h18l5 44H46Z" fill="${cream}"/>
    <rect x="38" y="98" width="44" height="10" rx="5" fill="${ink}"/>
    <ellipse cx="60" cy="57" rx="36" ry="7" fill="${yellow}"/>
    ${drawStroke("M85 60v16", ink, 2)}
    <circle cx="85" cy="79" r="3.5" fill="${ink}"/>
    <path d="M17 51Q20 14 60 14t43 37q0 7-7 7H24q-7 0-7-7Z" fill="${red}"/>
    <circle cx="37" cy="42" r="7" fill="${cream}"/>
    <circle cx="59" cy="29" r="7.5" fill="${cream}"/>
    <circle cx="83" cy="41" r="6.5" fill="${cream}"/>
    <circle cx="61" cy="49" r="4" fill="${cream}"/>
    ${drawSparkle(104, 22, 6)}
    ${drawSparkle(15, 24, 4)}
  `;
}

export function drawGoldenLlama(): string {
  return `
    ${drawGroundShadow(36)}
    ${drawStroke("M44 84v20M79 84v20M72 22 70 9", gold, 7)}
    ${drawStroke("M34 84v20M69 84v20M80 22 81 9M27 66l-7-5", yellow, 7)}
    <rect x="24" y="58" width="62" height="32" rx="16" fill="${yellow}"/>
    <rect x="66" y="18" width="20" height="60" rx="10" fill="${yellow}"/>
    <rect x="66" y="18" width="26" height="22" rx="11" fill="${yellow}"/>
    <rect x="84" y="26" width="17" height="14" rx="7" fill="${cream}"/>
    <circle cx="80" cy="27" r="2.2" fill="${ink}"/>
    <circle cx="96" cy="30.5" r="1.6" fill="${ink}"/>
    <ellipse cx="77" cy="34" rx="3" ry="2" fill="${coral}"/>
    ${drawStroke("M89 34q3 3 6 1", ink, 1.5)}
    <path d="M38 57h24v17q0 5-5 5H43q-5 0-5-5Z" fill="${darkPurple}"/>
    ${drawStroke("m42 70 4-4 4 4 4-4 4 4", cream, 2)}
    ${drawHighlight("M80 48v14")}
    ${drawSparkle(36, 32, 7)}
    ${drawSparkle(102, 66, 5)}
  `;
}
