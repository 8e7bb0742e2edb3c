import type { AppDriver } from "./AppDriver";

/** Leaves the app for the widgets. `listIds` configure the list widgets with ids 1 to 3, in order. */
export async function showLauncher(app: AppDriver, listIds: string[] = []) {
  await app.page.evaluate(async (ids) => {
    for (const [index, id] of ids.entries()) await window.devController.bindWidget(index + 1, id);
    window.devController.showLauncher();
  }, listIds);
  await app.expectText("TODAY’S QUOTE");
}

export function getWidget(app: AppDriver, widgetId: number) {
  return app.page.getByTestId(`widget-${widgetId}`);
}

export async function openWidgetConfiguration(app: AppDriver, widgetId: number) {
  await getWidget(app, widgetId).hover();
  await app.page.mouse.down();
  await app.expectText("Tuckjar widget");
  await app.page.mouse.up();
}
