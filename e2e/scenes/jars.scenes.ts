import type { MoneyList } from "@/domain/schemas/list";
import {
  buildId,
  buildList,
  buildPurchase,
  buildThreeJars,
  LIST_ID,
  SPEND_JAR_ID,
} from "@test/builders";

import type { AppDriver } from "../support/AppDriver";
import { defineScene } from "../support/scenes";

const FIVE_JARS = Object.entries({
  Spend: 40,
  "Summer trip to Tokyo with the whole band": 20,
  Give: 10,
  Learn: 10,
  "Rainy day": 20,
}).map(([name, targetPercent], order) => ({
  id: buildId(11 + order),
  listId: LIST_ID,
  name,
  targetPercent,
  order,
}));
const fiveJarJournal = {
  lists: [buildList({ jarPlan: "five", currency: "JPY", allowanceMinor: 1_543_209 })],
  jars: FIVE_JARS,
};

function buildThreeJarJournal(overrides: Partial<MoneyList>) {
  return { lists: [buildList({ jarPlan: "three", ...overrides })], jars: buildThreeJars() };
}

async function openJars(app: AppDriver, ...controlNames: (string | RegExp)[]) {
  await app.navigate("Jars", { listId: LIST_ID });
  await app.press(...controlNames);
}

defineScene("jars-intro", { journal: { lists: [buildList()] } }, openJars);
defineScene("jars-three", { sample: "Typical" }, openJars);
defineScene("jars-five", { journal: fiveJarJournal }, openJars);
defineScene(
  "jars-overspent",
  {
    journal: {
      ...buildThreeJarJournal({ carryOver: false }),
      entries: [buildPurchase({ amountMinor: 2100, date: "2027-01-12", jarId: SPEND_JAR_ID })],
    },
  },
  openJars,
);
defineScene(
  "jars-archived",
  { journal: buildThreeJarJournal({ archived: true, archivedDate: "2027-01-06" }) },
  openJars,
);

defineScene(
  "jar-plan-carry-over",
  { journal: { lists: [buildList({ carryOver: false })] } },
  (app) => openJars(app, /^Three jars/),
);
defineScene("jar-plan-invalid", { sample: "Typical" }, async (app) => {
  await openJars(app, "5 jars");
  await app.fillField("Spend percent", "100");
  await app.fillField("Jar 3 name", "Save");
});
defineScene("jar-plan-closing", { journal: fiveJarJournal }, (app) => openJars(app, "3 jars"));
