import { getNameError } from "./fieldValidation";
import { DEFAULT_JAR_NAMES, DEFAULT_PERCENTS, type ActiveJarPlan } from "../jarPlans";
import { getPlanJars } from "../jars";
import type { Jar } from "../schemas/jar";
import type { MoneyList } from "../schemas/list";

/** The values of the plan editor that affect balances. */
export interface JarPlanDraft {
  plan: ActiveJarPlan;
  percentTexts: string[];
  settlementJarIndex: number;
  enablesCarryOver: boolean;
}

/** Returns the stored percentages if `plan` is the list's current plan, otherwise its defaults. */
export function getInitialPercentTexts(
  list: MoneyList,
  jars: readonly Jar[],
  plan: ActiveJarPlan,
): string[] {
  const percents =
    plan === list.jarPlan
      ? getPlanJars(plan, jars).map((jar) => jar.targetPercent)
      : DEFAULT_PERCENTS[plan];
  return percents.map(String);
}

/** Returns five names whatever the plan, so that switching plans loses no typed name. */
export function getInitialJarNames(sortedJars: readonly Jar[]): string[] {
  return DEFAULT_JAR_NAMES.map((defaultName, index) => sortedJars.at(index)?.name ?? defaultName);
}

export function getJarNameErrors(names: readonly string[]): (string | null)[] {
  const comparableNames = names.map((name) => name.trim().toLowerCase());
  return names.map((name, index) => {
    const isDuplicate = comparableNames.indexOf(comparableNames[index]) < index;
    return getNameError(name) ?? (isDuplicate ? "Another jar has that name." : null);
  });
}

/** Jars beyond the end of `names` keep their name. */
export function renameJars(sortedJars: readonly Jar[], names: readonly string[]): Jar[] {
  return sortedJars.map((jar, index) => ({ ...jar, name: names.at(index)?.trim() ?? jar.name }));
}
