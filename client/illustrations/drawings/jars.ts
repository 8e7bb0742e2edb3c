import { PALETTE } from "../palette";
import { drawCoinJar } from "./jarParts";
import {
  drawCoin,
  drawGroundShadow,
  drawHeartShape,
  drawRoundedShape,
  drawSparkle,
  drawStarShape,
  drawStroke,
} from "./primitives";

const { darkGreen, darkPurple, green, red, sand, sky } = PALETTE;

export function drawJar(): string {
  return `
    ${drawGroundShadow(34)}
    ${drawCoinJar(1, darkPurple)}
    ${drawCoin(45, 67, 8.5)}
    ${drawCoin(75, 67, 8.5)}
    ${drawCoin(60, 68, 8.5)}
    ${drawCoin(52, 57, 8.5)}
    ${drawCoin(68, 56, 8.5)}
    ${drawSparkle(104, 26, 6)}
    ${drawSparkle(14, 40, 4)}
  `;
}

export function drawEmptyJar(): string {
  return `
    ${drawGroundShadow(34)}
    ${drawCoinJar(0, darkPurple)}
    <ellipse cx="60" cy="98" rx="25" ry="5" fill="${sand}"/>
    ${drawStroke("m47 68 17-17M54 76l20-20", sky, 4)}
    ${drawSparkle(104, 26, 6)}
    ${drawSparkle(14, 40, 4)}
  `;
}

export function drawThreeJars(): string {
  return `
    ${drawGroundShadow(57)}
    <g transform="translate(-8.5 55.5) scale(0.49)">
      ${drawCoinJar(0.65, red)}
    </g>
    <g transform="translate(30.6 55.5) scale(0.49)">
      ${drawCoinJar(1, darkPurple)}
    </g>
    <g transform="translate(69.7 55.5) scale(0.49)">
      ${drawCoinJar(0.3, darkGreen)}
    </g>
    ${drawHeartShape(21, 81, 7, red)}
    ${drawStarShape(60, 80.5, 8, darkPurple)}
    ${drawRoundedShape("m99 75 6 6-6 6-6-6Z", green, 1.5)}
    ${drawCoin(22, 46, 10)}
    ${drawCoin(60, 33, 13)}
    ${drawCoin(98, 46, 10)}
    ${drawSparkle(90, 17, 6)}
    ${drawSparkle(29, 19, 4)}
  `;
}
