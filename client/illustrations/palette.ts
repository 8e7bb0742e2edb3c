/** Fill colors of the drawings. They are the same in every theme. */
export const PALETTE = {
  ink: "#2B1720",
  plum: "#57404C",
  white: "#FFFFFF",
  cream: "#FFF6EA",
  sand: "#EEDCC8",
  yellow: "#FFC94D",
  lightYellow: "#FDE49A",
  gold: "#E9A227",
  coral: "#F2704F",
  red: "#D6453D",
  purple: "#7B55E6",
  darkPurple: "#5A38BD",
  lilac: "#CDBBFA",
  green: "#2E9B73",
  darkGreen: "#1D7356",
  mint: "#A9E3C6",
  blue: "#4C97E0",
  darkBlue: "#2C66B5",
  sky: "#BFE0FA",
  pink: "#F9B4C0",
  rose: "#DB4C84",
  peach: "#FBD3B4",
  tan: "#E8A56E",
  brown: "#A9653C",
  darkBrown: "#6E3D28",
} as const;

export const GRADIENT_NAMES = ["orange", "purple", "green", "blue", "pink", "yellow"] as const;

export type GradientName = (typeof GRADIENT_NAMES)[number];

/** Top-left and bottom-right color of each background gradient. */
export const GRADIENTS: Record<GradientName, readonly [string, string]> = {
  orange: ["#F2704F", "#FBC06F"],
  purple: ["#7B55E6", "#C9A2F5"],
  green: ["#2E9B73", "#A9E3C6"],
  blue: ["#3D83D6", "#9ED7F5"],
  pink: ["#DB4C84", "#F9B4C0"],
  yellow: ["#EFA52B", "#FDE49A"],
};
