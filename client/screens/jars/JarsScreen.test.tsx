import { screen } from "@testing-library/react-native";

import type { MoneyList } from "@/domain/schemas/list";
import { buildList, buildThreeJars, LIST_ID, SAVE_JAR_ID } from "@test/builders";
import {
  expectNoText,
  expectText,
  fillField,
  getControl,
  press,
  typeAmount,
} from "@test/interactions";
import { renderApp } from "@test/renderApp";

function openJars(overrides: Partial<MoneyList> = {}) {
  const list = buildList({ startDate: "2027-01-11", jarPlan: "three", ...overrides });
  return renderApp({
    journal: { lists: [list], jars: list.jarPlan === "none" ? [] : buildThreeJars() },
    route: ["Jars", { listId: LIST_ID }],
  });
}

function expectJar(label: string) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

it("starts a five-jar plan from the introduction", async () => {
  await openJars({ jarPlan: "none" });

  await press(/^Five jars/, "Save jars");

  expectText("The same $20.00, in 5 jars.");
  expectJar("Rainy day jar, $4.00");
});

it("says by how much the percentages miss 100", async () => {
  await openJars();
  await press("Edit jars");

  await fillField("Spend percent", "55");

  expectText("That adds up to 105%. Take off 5%.");
  expect(getControl("Save jars")).toBeDisabled();
});

it("saves a new name with the previewed balance", async () => {
  await openJars();
  await press("Edit jars");
  await fillField("Spend percent", "35");
  await fillField("Save percent", "45");
  await fillField("Jar 2 name", " Bike ");
  expectText("Will have $9.00");

  await press("Save jars");

  expectJar("Bike jar, $9.00");
});

it("stores the closing transfers to the chosen jar", async () => {
  const app = await openJars();
  await press("5 jars", "Save jars");
  await app.setToday("2027-01-19");

  await press("3 jars", "Save takes over", "Save jars");

  expect((await app.readJournal()).entries).toMatchObject([
    { type: "transfer", amountMinor: 200, toJarId: SAVE_JAR_ID },
    { type: "transfer", amountMinor: 400, toJarId: SAVE_JAR_ID },
  ]);
  expectText("The same $40.00, in 3 jars.");
});

it("enables carry-over together with a plan", async () => {
  const app = await openJars({ jarPlan: "none", carryOver: false });

  await press(/^Three jars/, /^Keep what’s left over/, "Save jars");

  expect((await app.readJournal()).lists).toMatchObject([{ jarPlan: "three", carryOver: true }]);
});

it("returns to the introduction when the plan is turned off", async () => {
  await openJars();

  await press("Edit jars", "Turn jars off", "Turn off");

  expectText("Give your money a few jobs.");
});

it("counts a shared top-up once", async () => {
  await openJars();

  await press("Share a top-up", "5", "Save top-up");

  expectText("The same $25.00, in 3 jars.");
  expectText("$2.50 · $1.50 · $1.00");
});

it("refuses a transfer larger than its jar", async () => {
  const app = await openJars();
  await press("Move money");
  await typeAmount("11");

  await press("Save transfer");

  expectText("Spend only holds $10.00.");
  expect((await app.readJournal()).entries).toEqual([]);
});

it("shows an archived list without controls", async () => {
  await openJars({ archived: true, archivedDate: "2027-01-12" });

  expectJar("Spend jar, $10.00");
  expectNoText(/Move money|5 jars|Change names/);
  expect(screen.queryByLabelText("Edit jars")).toBeNull();
});
