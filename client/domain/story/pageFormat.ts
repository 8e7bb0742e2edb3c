import type { Locale } from "../locale";

/** In points, at 72 per inch. */
export interface PageFormat {
  width: number;
  height: number;
  margin: number;
}

const LETTER: PageFormat = { width: 612, height: 792, margin: 40 };
const A4: PageFormat = { width: 595, height: 842, margin: 40 };
const LETTER_REGIONS = "US CA MX BZ CL CO CR GT NI PA PH PR SV VE".split(" ");

export function getPageFormat({ languageTag }: Locale): PageFormat {
  return languageTag.split("-").some((subtag) => LETTER_REGIONS.includes(subtag)) ? LETTER : A4;
}
