import { Accent } from "@/components/Headline";
import { Mascot } from "@/components/Mascot";
import { Drawing } from "@/illustrations/Drawing";
import { drawThreeJars } from "@/illustrations/drawings/jars";
import { drawNotebook } from "@/illustrations/drawings/planning";

import type { OnboardingContent } from "./OnboardingPage";

export const ONBOARDING_PAGES: readonly OnboardingContent[] = [
  {
    label: "Welcome to Tuckjar",
    headline: (
      <>
        Pocket money that <Accent>lasts the week</Accent>.
      </>
    ),
    message:
      "Write down what you spend and see what’s left for each day. No account, no bank, no ads.",
    renderFigure: (size) => <Mascot size={size} hasCoinAbove isAnimated />,
  },
  {
    label: "Yours alone",
    headline: (
      <>
        Some for now,{"\n"}
        <Accent>some for later</Accent>.
      </>
    ),
    message:
      "Check a price before you pay, share your money between jars and save toward a goal. It all stays on this phone.",
    renderFigure: (size) => <Drawing markup={drawThreeJars()} size={size} />,
  },
  {
    label: "Before you start",
    headline: (
      <>
        It’s a notebook,{"\n"}
        <Accent>not a bank</Accent>.
      </>
    ),
    message:
      "Tuckjar never holds or moves real money. Its lessons and ideas are general education, not personal advice.",
    renderFigure: (size) => <Drawing markup={drawNotebook()} size={size} />,
  },
];
