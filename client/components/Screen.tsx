import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/context/ThemeContext";

import { ScreenBody, type ScreenBodyProps } from "./ScreenBody";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { VStack } from "./Stack";

/** A navigator screen: header, scrolling content and optional footer, inside the safe area. */
export function Screen({
  title,
  kind,
  headerActions,
  ...bodyProps
}: ScreenHeaderProps & ScreenBodyProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <VStack fill style={{ backgroundColor: theme.background, paddingTop: insets.top }}>
      <ScreenHeader title={title} kind={kind} headerActions={headerActions} />
      <ScreenBody hasTabBar={kind === "tab"} {...bodyProps} />
    </VStack>
  );
}
