import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { BORDER_WIDTH, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

interface CardProps extends ViewProps {
  isTinted?: boolean;
  /** Set to false for content that reaches the card's edges. */
  isPadded?: boolean;
}

export function Card({
  isTinted = false,
  isPadded = true,
  style,
  ...props
}: CardProps): ReactElement {
  const theme = useTheme();
  const colors = isTinted
    ? { backgroundColor: theme.accentContainer, borderColor: theme.accentContainer }
    : { backgroundColor: theme.surface, borderColor: theme.border };

  return <View style={[styles.card, isPadded && styles.padded, colors, style]} {...props} />;
}

export function Divider(): ReactElement {
  const theme = useTheme();
  return <View style={{ height: BORDER_WIDTH, backgroundColor: theme.border }} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card isPadded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

/** One row of a card in a virtualized list, where rows cannot share a parent. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  return (
    <Card isPadded={false} style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: BORDER_WIDTH, overflow: "hidden" },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
