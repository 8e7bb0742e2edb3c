import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Row, type RowProps } from "@/components/Row";
import { useTheme } from "@/context/ThemeContext";

/** A `Row` that shows a spinner while its task is running. */
export function TaskRow({ isBusy, ...rowProps }: RowProps & { isBusy: boolean }): ReactElement {
  const theme = useTheme();
  const spinner = <ActivityIndicator color={theme.accent} aria-hidden />;
  return <Row {...rowProps} trailing={isBusy ? spinner : undefined} />;
}
