import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { useTheme } from "@/context/ThemeContext";
import { sumValues } from "@/domain/arithmetic";

const BAR_HEIGHT = 8;
const GAP_PERCENT = 0.6;

/** One bar divided in proportion to `values`, in the chart colors. Decorative, like `ProgressBar`. */
export function SplitBar({ values }: { values: readonly number[] }): ReactElement {
  const theme = useTheme();
  const total = sumValues(values);
  const toPercent = (value: number): number => (value / total) * (100 + GAP_PERCENT);

  return (
    <View aria-hidden>
      <Svg width="100%" height={BAR_HEIGHT}>
        {total === 0 ? (
          <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={theme.surfaceVariant} />
        ) : (
          values.map((value, index) => (
            <Rect
              key={index}
              x={`${toPercent(sumValues(values.slice(0, index)))}%`}
              width={`${Math.max(toPercent(value) - GAP_PERCENT, 0)}%`}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={theme.chart[index]}
            />
          ))
        )}
      </Svg>
    </View>
  );
}
