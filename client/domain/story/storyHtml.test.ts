import { THEMES } from "@/constants/theme";
import {
  buildList,
  buildPurchase,
  buildThreeJars,
  GERMAN_LOCALE,
  SPEND_JAR_ID,
  US_LOCALE,
} from "@test/builders";
import { buildReport } from "@test/reports";

import type { Story } from "./storyContent";
import { buildStoryHtml } from "./storyHtml";
import type { ReportContext } from "../reports/reportRange";

function buildHtml(context: Partial<ReportContext>, overrides: Partial<Story> = {}) {
  return buildStoryHtml({
    ...buildReport(context),
    jars: [],
    theme: THEMES.peach,
    fonts: {},
    photos: new Map(),
    ...overrides,
  });
}

describe("users' text", () => {
  const text = `<b>1 & "2"</b>`;

  it.each([
    ["a note", { entries: [buildPurchase({ note: text })] }, []],
    ["a list name", { list: buildList({ name: text }) }, []],
    [
      "a jar name",
      { entries: [buildPurchase({ jarId: SPEND_JAR_ID })] },
      [{ ...buildThreeJars()[0], name: text }],
    ],
  ])("is escaped in %s", (_description, context, jars) => {
    const html = buildHtml(context, { jars });

    expect(html).toContain("&lt;b&gt;1 &amp; &quot;2&quot;&lt;/b&gt;");
    expect(html).not.toContain("<b>");
  });
});

it("has neither charts nor an entry list for an empty range", () => {
  const html = buildHtml({});

  expect(html).toContain("<em>Nothing</em> spent in 11 days.");
  expect(html).not.toMatch(/Where it went|Entry by/);
});

it("inlines the fonts", () => {
  expect(buildHtml({}, { fonts: { Inter_400Regular: "AAEC" } })).toContain(
    "font-family: Inter_400Regular; src: url(data:font/ttf;base64,AAEC)",
  );
});

it("inlines the available photos and counts the others", () => {
  const entries = [buildPurchase({ photoRefs: ["a.jpg", "missing.jpg"] })];

  const html = buildHtml({ entries }, { photos: new Map([["a.jpg", "/9j/"]]) });

  expect(html.match(/<img[^>]*>/g)).toEqual([
    '<img alt="Photo" src="data:image/jpeg;base64,/9j/" />',
  ]);
  expect(html).toContain("1 photo didn’t fit or couldn’t be found.");
});

it("lists the latest 1500 entries, says so, and totals all of them", () => {
  const html = buildHtml({ entries: Array.from({ length: 1501 }, () => buildPurchase()) });

  expect(html.match(/class="entry"/g)).toHaveLength(1500);
  expect(html).toContain("1,501 entries. This lists the latest 1,500 entries");
  expect(html).toContain("You spent $1,501.00");
});

it.each([
  [US_LOCALE, "size: 612pt 792pt"],
  [GERMAN_LOCALE, "size: 595pt 842pt"],
])("uses the region's paper size, case %#", (locale, expected) => {
  expect(buildHtml({ locale })).toContain(expected);
});
