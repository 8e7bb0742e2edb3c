import { PALETTE } from "../palette";
import {
  drawCoin,
  drawGroundShadow,
  drawHeartShape,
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
  ink,
  lilac,
  peach,
  purple,
  red,
  sand,
  sky,
  tan,
  yellow,
} = PALETTE;

export function drawSaleSign(): string {
  return `
    ${drawGroundShadow(26)}
    <rect x="55" y="70" width="10" height="39" rx="4" fill="${darkBrown}"/>
    <g transform="rotate(-7 60 48)">
      <rect x="14" y="13" width="92" height="69" rx="13" fill="${cream}"/>
      <rect x="20" y="19" width="80" height="57" rx="8" fill="${red}"/>
      <circle cx="45" cy="37" r="7" fill="none" stroke="${cream}" stroke-width="5.5"/>
      <circle cx="75" cy="58" r="7" fill="none" stroke="${cream}" stroke-width="5.5"/>
      ${drawStroke("M73 30 47 65", yellow, 6.5)}
    </g>
    ${drawSparkle(103, 92, 6)}
    ${drawSparkle(17, 98, 4)}
  `;
}

export function drawParcel(): string {
  return `
    ${drawGroundShadow(44)}
    ${drawRoundedShape("m60 52 42-17v52l-42 19Z", brown, 2)}
    ${drawRoundedShape("M18 35 59 52v54L18 87Z", tan, 2)}
    ${drawRoundedShape("m18 34 42-17 42 17-42 17Z", peach, 2)}
    <path d="m34 25.5 11-4.5 43 19v20l-11 5V45Z" fill="${darkBrown}"/>
    ${drawRoundedShape("m26 61 24 10v19L26 80Z", cream, 1.5)}
    ${drawStroke("M30 68v9M34 70v9M40 72v9M46 75v9", ink, 2)}
    ${drawStroke("M91 84V73l-4 6M91 73l4 2", cream, 2.5)}
    ${drawSparkle(106, 16, 6)}
    ${drawSparkle(12, 18, 4)}
  `;
}

export function drawHoodie(): string {
  return `
    ${drawGroundShadow(42)}
    <path d="M38 35q-15 3-19 20L10 92l15 4 11-32h48l11 32 15-4-9-37q-4-17-19-20Z" fill="${gold}"/>
    <path d="M38 34h44l6 22v44H32V56Z" fill="${yellow}"/>
    ${drawStroke("m13 95 9 2M107 95l-9 2", ink, 7)}
    <rect x="31" y="98" width="58" height="9" rx="4" fill="${ink}"/>
    <path d="M60 9c19 0 28 17 25 27Q78 48 60 50 42 48 35 36C32 26 41 9 60 9Z" fill="${yellow}"/>
    ${drawShade("M35 36q8 11 25 13 17-2 25-13-3 17-25 18-22-1-25-18Z")}
    <path d="M60 18c11 0 17 8 16 14q-5 9-16 13-11-4-16-13c-1-6 5-14 16-14Z" fill="${ink}"/>
    ${drawStroke("M53 47v18M67 47v14", cream, 3)}
    ${drawRoundedShape("M48 76h24l7 15H41Z", gold, 2)}
    ${drawSparkle(104, 20, 6)}
    ${drawSparkle(15, 28, 4)}
  `;
}

export function drawTshirt(): string {
  return `
    ${drawGroundShadow(36)}
    ${drawRoundedShape("M43 22h34l18 8 14 24-16 9-7-10v50H34V53l-7 10-16-9 14-24Z", cream, 4)}
    <path d="M45 18h30q-2 15-15 15T45 18Z" fill="${sand}"/>
    ${drawStroke("M44 20q3 14 16 14t16-14M9 57l17 9M111 57l-17 9", ink, 4.5)}
    <path d="M43 71a17 17 0 0 1 34 0Z" fill="${coral}"/>
    <path d="M51 71a9 9 0 0 1 18 0Z" fill="${yellow}"/>
    ${drawStroke("M43 77h34M50 84h20", blue, 3.5)}
    ${drawShade("M82 53h4l4 6v44q0 4-4 4h-8q6-24 4-54Z")}
    ${drawSparkle(107, 17, 6)}
    ${drawSparkle(15, 88, 4)}
  `;
}

export function drawReceipt(): string {
  return `
    ${drawGroundShadow(34)}
    <g transform="rotate(-5 60 60)">
      <path d="M78 10h14q10 0 10 11v11H78Z" fill="${sand}"/>
      <path d="M36 10h56q-7 2-7 11v85l-7.5-6-7.5 6-7.5-6-7.5 6-7.5-6-7.5 6-7.5-6-7.5 6V21q0-11 11-11Z" fill="${cream}"/>
      ${drawStroke("M44 24h22", ink, 5)}
      ${drawStroke("M35 40h22M35 51h16M35 62h25", lilac, 4)}
      ${drawStroke("M69 40h6M69 51h6M69 62h6", purple, 4)}
      ${drawStroke("M34 73h4M43 73h5M53 73h4M62 73h5M72 73h4", ink, 1.8)}
      ${drawStroke("M35 86h13", ink, 5)}
      ${drawStroke("M63 86h12", coral, 6)}
    </g>
    ${drawCoin(99, 96, 10)}
    ${drawSparkle(12, 44, 6)}
    ${drawSparkle(104, 54, 4)}
  `;
}

export function drawShoppingCart(): string {
  return `
    ${drawGroundShadow(42)}
    <g transform="rotate(-10 52 38)">
      <rect x="40" y="18" width="23" height="36" rx="4" fill="${yellow}"/>
      <circle cx="51.5" cy="30" r="5" fill="${coral}"/>
    </g>
    ${drawRoundedShape("M68 21h13l4 8v22H64V29Z", sky, 1)}
    <rect x="67" y="16" width="15" height="6" rx="2" fill="${darkBlue}"/>
    <rect x="63" y="32" width="23" height="6" fill="${darkBlue}"/>
    <circle cx="95" cy="38" r="10" fill="${red}"/>
    <path d="M95 29q1-8 9-7-1 8-9 7Z" fill="${darkGreen}"/>
    ${drawRoundedShape("M31 46h75l-9 31H39Z", cream, 3)}
    ${drawStroke("m48 52 3 19M62 52l1 19M76 52l-1 19M90 52l-4 19", sand, 3)}
    ${drawStroke("M12 27h11l15 58q1 5 7 5h51", ink, 5)}
    ${drawStroke("M10 27h9", red, 7)}
    <circle cx="48" cy="101" r="8" fill="${ink}"/>
    <circle cx="88" cy="101" r="8" fill="${ink}"/>
    <circle cx="48" cy="101" r="3" fill="${cream}"/>
    <circle cx="88" cy="101" r="3" fill="${cream}"/>
    ${drawSparkle(24, 12, 5)}
    ${drawSparkle(15, 70, 4)}
  `;
}

export function drawShoppingBag(): string {
  return `
    ${drawGroundShadow(44)}
    ${drawStroke("M74 50V40a10 10 0 0 1 20 0v10", ink, 4)}
    ${drawRoundedShape("M66 50h35l5 55H66Z", yellow, 3)}
    ${drawRoundedShape("M23 41h53l5 63H18Z", cream, 4)}
    ${drawShade("M72 37h4q4 0 4 4l5 63q0 4-4 4h-7Z")}
    ${drawStroke("M35 50V29a14 14 0 0 1 28 0v21", ink, 4.5)}
    <circle cx="35" cy="50" r="4" fill="${ink}"/>
    <circle cx="63" cy="50" r="4" fill="${ink}"/>
    ${drawHeartShape(48, 79, 15, coral)}
    ${drawSparkle(104, 18, 6)}
    ${drawSparkle(12, 28, 4)}
  `;
}

export function drawBackpack(): string {
  return `
    ${drawGroundShadow(38)}
    ${drawStroke("M49 22v-3q0-8 11-8t11 8v3", ink, 5)}
    <rect x="15" y="64" width="18" height="36" rx="7" fill="${ink}"/>
    <rect x="87" y="64" width="18" height="36" rx="7" fill="${ink}"/>
    <path d="M25 52c0-21 14-32 35-32s35 11 35 32v44q0 12-12 12H37q-12 0-12-12Z" fill="${yellow}"/>
    ${drawStroke("M34 58v-6c0-15 10-23 26-23s26 8 26 23v6", gold, 2.5)}
    ${drawStarShape(60, 49, 10, coral)}
    <rect x="36" y="67" width="48" height="33" rx="8" fill="${darkPurple}"/>
    ${drawStroke("M43 77h34M71 77v7", cream, 2.5)}
    <circle cx="71" cy="87" r="3" fill="${cream}"/>
    ${drawSparkle(105, 24, 6)}
    ${drawSparkle(13, 40, 4)}
  `;
}

export function drawScooter(): string {
  return `
    ${drawGroundShadow(50)}
    <rect x="12" y="24" width="38" height="35" rx="6" fill="${darkGreen}"/>
    <rect x="10" y="22" width="42" height="8" rx="4" fill="${yellow}"/>
    <path d="M21 48a10 10 0 0 1 20 0Z" fill="${cream}"/>
    ${drawStroke("M19 51h24M31 36v1", cream, 2.5)}
    <circle cx="31" cy="95" r="13" fill="${ink}"/>
    <circle cx="97" cy="95" r="13" fill="${ink}"/>
    <circle cx="31" cy="95" r="5" fill="${cream}"/>
    <circle cx="97" cy="95" r="5" fill="${cream}"/>
    ${drawStroke("M87 42 83 29H72", ink, 4.5)}
    <path d="M11 88q0-24 23-24h23v13q0 7 8 7h7q12-5 10-42h11l5 34q-15 5-19 18H17q-6 0-6-6Z" fill="${cream}"/>
    <rect x="14" y="58" width="49" height="9" rx="4.5" fill="${ink}"/>
    <path d="M80 93a17 17 0 0 1 33-7Z" fill="${red}"/>
    ${drawStroke("M23 78h20M21 86h22", red, 4)}
    <rect x="82" y="32" width="15" height="13" rx="6" fill="${red}"/>
    <ellipse cx="98" cy="38.5" rx="3.5" ry="6" fill="${yellow}"/>
    ${drawSparkle(106, 16, 6)}
    ${drawSparkle(60, 16, 4)}
  `;
}
