import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { SpringPressable } from "@/components/SpringPressable";
import { HStack } from "@/components/Stack";
import { BUTTON_HEIGHT, RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import type { MoneyList } from "@/domain/schemas/list";

import { useListActions } from "../shared/useListActions";

interface ActionButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function ActionButton({
  icon,
  label,
  accessibilityLabel = label,
  isPrimary,
  onPress,
}: ActionButtonProps): ReactElement {
  const theme = useTheme();

  return (
    <SpringPressable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <View
        style={[styles.disc, { backgroundColor: isPrimary ? theme.accent : theme.surfaceVariant }]}
      >
        <Icon name={icon} size={22} color={isPrimary ? "onAccent" : "textPrimary"} />
      </View>
      <AppText variant="captionStrong" align="center" maxScale={1.3}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

export function ListActions({ list }: { list: MoneyList }): ReactElement {
  const navigation = useNavigation();
  const { saveUnarchivedList, confirmDelete } = useListActions(list);
  const params = { listId: list.id };

  return (
    <HStack align="flex-start">
      {list.archived ? (
        <ActionButton icon="rotate-ccw" label="Unarchive" isPrimary onPress={saveUnarchivedList} />
      ) : (
        <>
          <ActionButton
            icon="plus"
            label="Add entry"
            isPrimary
            onPress={() => navigation.navigate("EntryEditor", params)}
          />
          <ActionButton
            icon="help-circle"
            label="Check"
            accessibilityLabel="Check purchase"
            onPress={() => navigation.navigate("CheckPurchase", params)}
          />
        </>
      )}
      {(!list.archived || list.jarPlan !== "none") && (
        <ActionButton
          icon="archive"
          label="Jars"
          onPress={() => navigation.navigate("Jars", params)}
        />
      )}
      <ActionButton
        icon="search"
        label="History"
        onPress={() => navigation.navigate("History", params)}
      />
      {list.archived && (
        <ActionButton
          icon="trash-2"
          label="Delete"
          accessibilityLabel="Delete list"
          onPress={confirmDelete}
        />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, gap: 6 },
  disc: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
