import { drawCamera } from "@/illustrations/drawings/entertainment";
import { drawMountainFlag } from "@/illustrations/drawings/places";
import { drawCalendar, drawNotebook } from "@/illustrations/drawings/planning";
import { drawReceipt } from "@/illustrations/drawings/shopping";
import type { GradientName } from "@/illustrations/palette";

export type PlusFeature = "bills" | "forecast" | "yearInView" | "moneyStory" | "photos";

interface PlusFeatureDetails {
  name: string;
  /** One line under `name`. */
  summary: string;
  headline: [prefix: string, accent: string];
  description: string;
  /** Replaces `description` for a former subscriber. */
  endedDescription: string;
  gradientName: GradientName;
  drawFigure: () => string;
}

export const PLUS_FEATURES: Record<PlusFeature, PlusFeatureDetails> = {
  bills: {
    name: "Bill Planner",
    summary: "What’s due, and when",
    headline: ["Know what’s ", "due next"],
    description:
      "Bill Planner keeps track of costs that come back, like phone credit or a game pass.",
    endedDescription:
      "Bill Planner comes back with Plus. Your lists and entries are all still here.",
    gradientName: "orange",
    drawFigure: drawReceipt,
  },
  forecast: {
    name: "Forecast",
    summary: "7, 30 or 90 days ahead",
    headline: ["See where your money is ", "heading"],
    description:
      "Forecast looks 7, 30 or 90 days ahead, using your allowance, your bills and what you usually spend.",
    endedDescription: "Forecasts come back with Plus. Your lists and entries are all still here.",
    gradientName: "blue",
    drawFigure: drawMountainFlag,
  },
  yearInView: {
    name: "Year in View",
    summary: "12 months at a glance",
    headline: ["Your whole year, ", "at a glance"],
    description: "Year in View lays out twelve months of spending, so the big ones stand out.",
    endedDescription: "Year in View comes back with Plus. Every month is still in your Calendar.",
    gradientName: "green",
    drawFigure: drawCalendar,
  },
  moneyStory: {
    name: "Money Story",
    summary: "A PDF to keep",
    headline: ["Turn a list into ", "a story"],
    description: "Money Story makes a PDF with your charts, entries and photos, to keep or share.",
    endedDescription:
      "New Money Stories come back with Plus. The PDFs you saved are yours to keep.",
    gradientName: "pink",
    drawFigure: drawNotebook,
  },
  photos: {
    name: "Photos",
    summary: "On entries and list covers",
    headline: ["Remember it with ", "a photo"],
    description:
      "Add up to three photos to a purchase or top-up, and use your own as a list’s cover.",
    endedDescription: "The photos you added are still here. Adding new ones comes back with Plus.",
    gradientName: "yellow",
    drawFigure: drawCamera,
  },
};
