import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { VStack } from "@/components/Stack";

import type { ActivityProps } from "./activities/activityProps";
import { HabitCostActivity } from "./activities/HabitCostActivity";
import { HourlyPayActivity } from "./activities/HourlyPayActivity";
import { SortItemsActivity } from "./activities/SortItemsActivity";
import { SplitPlanActivity } from "./activities/SplitPlanActivity";
import { UnitPriceActivity } from "./activities/UnitPriceActivity";
import { WeeksToGoalActivity } from "./activities/WeeksToGoalActivity";
import { StepHeading } from "./StepHeading";

function ActivityBody({ activity, currency }: ActivityProps): ReactElement {
  switch (activity.kind) {
    case "habitCost":
      return <HabitCostActivity activity={activity} currency={currency} />;
    case "unitPrice":
      return <UnitPriceActivity activity={activity} currency={currency} />;
    case "weeksToGoal":
      return <WeeksToGoalActivity activity={activity} currency={currency} />;
    case "hourlyPay":
      return <HourlyPayActivity activity={activity} currency={currency} />;
    case "splitPlan":
      return <SplitPlanActivity activity={activity} currency={currency} />;
    case "sortItems":
      return <SortItemsActivity activity={activity} />;
  }
}

export function ActivityStep({ activity, currency }: ActivityProps): ReactElement {
  return (
    <>
      <VStack gap="xs">
        <AppText variant="label" color="accent">
          Your turn
        </AppText>
        <StepHeading text={activity.heading} />
        <AppText color="textSecondary">{activity.prompt}</AppText>
      </VStack>
      <ActivityBody activity={activity} currency={currency} />
    </>
  );
}
