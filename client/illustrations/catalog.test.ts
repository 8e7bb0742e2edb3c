import { parse } from "react-native-svg";

import { drawIllustration, ILLUSTRATION_NAMES } from "./catalog";
import { COVER_NAMES, getCover } from "./covers";
import { drawMascot } from "./drawings/mascot";
import { PALETTE } from "./palette";
import { buildSvgDocument, buildTileSvg } from "./svgDocument";

/** Elements that both react-native-svg and AndroidSVG render, and that need no ID. */
const SUPPORTED_ELEMENTS = ["path", "rect", "circle", "ellipse", "g"];

function getUnsupportedElements(markup: string): string[] {
  const elementNames = [...markup.matchAll(/<(\w+)/g)].map((match) => match[1]);
  return elementNames.filter((name) => !SUPPORTED_ELEMENTS.includes(name));
}

function countMascotCoins(fillRatio: number): number {
  return drawMascot({ fillRatio }).split(`fill="${PALETTE.yellow}"`).length - 1;
}

describe("drawIllustration", () => {
  it.each(ILLUSTRATION_NAMES)("returns markup that react-native-svg parses for %s", (name) => {
    const root = parse(buildSvgDocument(drawIllustration(name)));

    expect(root?.children.length).toBeGreaterThan(0);
  });

  it("uses only supported elements", () => {
    const markup = ILLUSTRATION_NAMES.map(drawIllustration).join("");

    expect(getUnsupportedElements(markup)).toEqual([]);
  });

  it("returns distinct markup for every name", () => {
    const distinctMarkups = new Set(ILLUSTRATION_NAMES.map(drawIllustration));

    expect(distinctMarkups.size).toBe(ILLUSTRATION_NAMES.length);
  });
});

describe("getCover", () => {
  it("draws each cover as the illustration of the same name", () => {
    const markups = COVER_NAMES.map((name) => getCover(name).draw());

    expect(markups).toEqual(COVER_NAMES.map(drawIllustration));
  });

  it.each(["", "unknown", "constructor"])("returns the first cover for %j", (coverRef) => {
    expect(getCover(coverRef).label).toBe("Bubble tea");
  });
});

describe("drawMascot", () => {
  it("adds coins as fillRatio increases", () => {
    expect([0.01, 0.25, 0.5, 1].map(countMascotCoins)).toEqual([1, 4, 7, 13]);
  });

  it("clamps a negative fillRatio to 0", () => {
    expect(drawMascot({ fillRatio: -0.5 })).toBe(drawMascot({ fillRatio: 0 }));
  });

  it("clamps a fillRatio above 1 to 1", () => {
    expect(drawMascot({ fillRatio: 3 })).toBe(drawMascot({ fillRatio: 1 }));
  });
});

describe("buildTileSvg", () => {
  it("fills the tile with the colors of gradientName", () => {
    expect(buildTileSvg("", "blue").match(/#[0-9A-F]{6}/g)).toEqual(["#3D83D6", "#9ED7F5"]);
  });
});
