import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Spinner } from "@/components/Spinner";
import { HStack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";

interface TextLinkProps {
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

function TextLink({ label, isBusy, onPress }: TextLinkProps): ReactElement {
  return (
    <Touchable aria-busy={isBusy} onPress={onPress} style={styles.link}>
      {isBusy && <Spinner color="textSecondary" />}
      <AppText variant="caption" color="textSecondary" maxScale={1.4} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface PaywallLinksProps {
  isRestoring: boolean;
  onRestore: () => void;
}

export function PaywallLinks({ isRestoring, onRestore }: PaywallLinksProps): ReactElement {
  const navigation = useNavigation();

  return (
    <HStack wrap justify="center" style={styles.row}>
      <TextLink label="Restore purchase" isBusy={isRestoring} onPress={onRestore} />
      <TextLink label="Terms" onPress={() => navigation.navigate("PlusTerms")} />
      <TextLink label="Privacy" onPress={() => navigation.navigate("About")} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACING.sm },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
  },
  label: { textDecorationLine: "underline" },
});
