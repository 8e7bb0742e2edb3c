import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { HStack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { useIsCompact } from "@/hooks/useIsCompact";
import type { BillingProduct } from "@/services/billing";

interface PlanPickerProps {
  products: readonly BillingProduct[];
  selectedProductId: string;
  onChange: (productId: string) => void;
}

const TEXT_BY_PERIOD = {
  yearly: { name: "Yearly", frequency: "a year" },
  monthly: { name: "Monthly", frequency: "a month" },
};

/** Returns "$9.99 a year". */
export function formatPlanPrice({ displayPrice, period }: BillingProduct): string {
  return `${displayPrice} ${TEXT_BY_PERIOD[period].frequency}`;
}

export function PlanPicker({
  products,
  selectedProductId,
  onChange,
}: PlanPickerProps): ReactElement {
  const theme = useTheme();
  const isCompact = useIsCompact();

  return (
    <HStack role="radiogroup" aria-label="Plan" wrap gap="md" align="stretch">
      {products.map((product) => {
        const { id, period, displayPrice } = product;
        const { name, frequency } = TEXT_BY_PERIOD[period];
        const isSelected = id === selectedProductId;
        const color = isSelected ? "accent" : "textSecondary";
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${formatPlanPrice(product)}`}
            onPress={() => onChange(id)}
            style={[
              styles.plan,
              isCompact && styles.fullWidth,
              {
                backgroundColor: theme.surface,
                borderColor: isSelected ? theme.accent : theme.border,
              },
            ]}
          >
            <HStack justify="space-between">
              <AppText variant="label" color={color}>
                {name}
              </AppText>
              <Icon name={isSelected ? "check-circle" : "circle"} size={16} color={color} />
            </HStack>
            <HStack wrap align="baseline" style={styles.price}>
              <AppText variant="title">{displayPrice}</AppText>
              <AppText variant="caption" color="textSecondary">
                {frequency}
              </AppText>
            </HStack>
          </Touchable>
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  plan: {
    flexGrow: 1,
    flexBasis: "40%",
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  price: { columnGap: SPACING.xs },
  fullWidth: { flexBasis: "100%" },
});
