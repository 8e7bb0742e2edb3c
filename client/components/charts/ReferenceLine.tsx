import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/context/ThemeContext";

export function ReferenceLine({ path }: { path: string }): ReactElement {
  const theme = useTheme();
  return <Path d={path} stroke={theme.textSecondary} strokeDasharray="4 4" />;
}

/** The reference line's symbol in a legend. */
export function ReferenceSymbol(): ReactElement {
  return (
    <Svg width={22} height={3}>
      <ReferenceLine path="M0 1.5H20" />
    </Svg>
  );
}
