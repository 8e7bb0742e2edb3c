import { render, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import type { ReactElement } from "react";

import { DeviceSettingsProvider } from "@/context/DeviceSettingsContext";
import { IsLockedContext } from "@/context/LockContext";
import { OverlayProvider } from "@/context/OverlayContext";
import { ServicesContext } from "@/context/ServicesContext";
import { ThemeProvider } from "@/context/ThemeContext";

import { flushUpdates } from "./interactions";
import { MockStorage } from "./MockStorage";
import { DevOptions } from "../dev/DevOptions";
import { createFakeServices } from "../dev/fakes";

/** Renders `element` in the Midnight theme, without a store or a navigator. */
export async function renderComponent(element: ReactElement) {
  const services = createFakeServices(new DevOptions(), {
    storage: new MockStorage(),
    generateId: randomUUID,
  });

  function buildTree(isLocked: boolean) {
    return (
      <ServicesContext value={services}>
        <DeviceSettingsProvider>
          <ThemeProvider preferences={{ theme: "midnight", followsSystemTheme: false }}>
            <IsLockedContext value={isLocked}>
              <OverlayProvider>{element}</OverlayProvider>
            </IsLockedContext>
          </ThemeProvider>
        </DeviceSettingsProvider>
      </ServicesContext>
    );
  }

  render(buildTree(false));
  await flushUpdates();
  return { lockApp: () => screen.rerender(buildTree(true)) };
}
