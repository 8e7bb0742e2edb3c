import { PALETTE } from "../palette";
import { drawCoinJar } from "./jarParts";
import { drawCoin, drawGroundShadow, drawSparkle, drawStroke } from "./primitives";

const { ink, pink, white } = PALETTE;

interface MascotOptions {
  /** Coin level from 0 to 1. At 0 the jar is empty and one coin lies beside it. */
  fillRatio: number;
  isAsleep?: boolean;
  hasCoinAbove?: boolean;
}

export function drawMascot({
  fillRatio,
  isAsleep = false,
  hasCoinAbove = false,
}: MascotOptions): string {
  return `
    ${drawGroundShadow(34)}
    ${hasCoinAbove ? drawCoin(60, 9, 8) : ""}
    ${drawCoinJar(fillRatio, ink)}
    <ellipse cx="38" cy="62" rx="5" ry="3" fill="${pink}"/>
    <ellipse cx="82" cy="62" rx="5" ry="3" fill="${pink}"/>
    ${isAsleep ? drawClosedEyes() : drawOpenEyes()}
    ${drawStroke("M55 61q5 5.5 10 0", ink, 2.6)}
    ${fillRatio > 0 ? "" : drawCoin(103, 99, 9)}
    ${drawSparkle(104, 26, 6)}
    ${drawSparkle(14, 40, 4)}
  `;
}

function drawOpenEyes(): string {
  return `
    <ellipse cx="46" cy="54" rx="3.8" ry="4.8" fill="${ink}"/>
    <ellipse cx="74" cy="54" rx="3.8" ry="4.8" fill="${ink}"/>
    <circle cx="47.2" cy="52.2" r="1.4" fill="${white}"/>
    <circle cx="75.2" cy="52.2" r="1.4" fill="${white}"/>
  `;
}

function drawClosedEyes(): string {
  return drawStroke("M41 55q5 5 10 0M69 55q5 5 10 0", ink, 2.6);
}
