import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Accent } from "@/components/Headline";
import { Screen } from "@/components/Screen";
import type { ScreenHeaderProps } from "@/components/ScreenHeader";
import type { TabParamList } from "@/navigation/routes";

interface MissingRecordScreenProps extends Pick<ScreenHeaderProps, "title" | "kind"> {
  recordName: string;
  /** The tab that the button opens. Without it, the button returns to the previous screen. */
  returnTabName?: keyof TabParamList;
}

/** Replaces a screen whose record was deleted while it was open. */
export function MissingRecordScreen({
  recordName,
  returnTabName,
  ...headerProps
}: MissingRecordScreenProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen {...headerProps}>
      <EmptyState
        title={
          <>
            This {recordName} <Accent>is gone</Accent>.
          </>
        }
        message="It was deleted, or replaced by a backup."
      >
        {returnTabName ? (
          <Button
            label={`Back to ${returnTabName}`}
            onPress={() =>
              navigation.dispatch(StackActions.popTo("Tabs", { screen: returnTabName }))
            }
          />
        ) : (
          <Button label="Go back" onPress={() => navigation.goBack()} />
        )}
      </EmptyState>
    </Screen>
  );
}
