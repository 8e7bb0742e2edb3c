import { isHiddenFromAccessibility, render, screen } from "@testing-library/react-native";

import { drawIllustration, ILLUSTRATION_NAMES } from "./catalog";
import { Drawing } from "./Drawing";
import { drawMascot } from "./drawings/mascot";

it("is hidden from screen readers", () => {
  render(<Drawing markup={drawMascot({ fillRatio: 1 })} size={64} />);

  expect(isHiddenFromAccessibility(screen.root)).toBe(true);
});

it("renders every illustration without logging an error", () => {
  // react-native-svg logs an invalid transform instead of throwing.
  const errorSpy = jest.spyOn(console, "error");

  render(<Drawing markup={ILLUSTRATION_NAMES.map(drawIllustration).join("")} size={64} />);

  expect(errorSpy).not.toHaveBeenCalled();
});
