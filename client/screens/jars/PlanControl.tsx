import type { ReactElement } from "react";

import { SegmentedControl } from "@/components/SegmentedControl";
import type { ActiveJarPlan } from "@/domain/jarPlans";

interface PlanControlProps {
  value: ActiveJarPlan;
  onChange: (plan: ActiveJarPlan) => void;
}

const PLAN_OPTIONS = [
  { value: "three", label: "3 jars" },
  { value: "five", label: "5 jars" },
] as const;

export function PlanControl(props: PlanControlProps): ReactElement {
  return <SegmentedControl accessibilityLabel="Jar plan" options={PLAN_OPTIONS} {...props} />;
}
