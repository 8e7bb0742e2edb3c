import type { WidgetPlatform } from "@/services/widgetPublisher";

interface WidgetInstructions {
  steps: string[];
  changeList: string;
  addEntries: string;
}

export const WIDGET_INSTRUCTIONS: Record<WidgetPlatform, WidgetInstructions> = {
  android: {
    steps: [
      "Touch and hold an empty spot on your home screen.",
      "Tap Widgets, then find Tuckjar.",
      "Drag Money list or Daily quote into place.",
      "For Money list, choose which list it shows.",
    ],
    changeList:
      "Touch and hold the widget, then tap the pencil or Settings. Don’t see either? Add a new widget.",
    addEntries: "Stretch the widget wide to get your daily amount and a + button.",
  },
  ios: {
    steps: [
      "Touch and hold an empty spot on your Home Screen. You need iOS 17 or later.",
      "Tap Edit, then Add Widget, or tap +. Search for Tuckjar.",
      "Swipe to Money list or Daily quote, then tap Add Widget.",
      "Touch and hold a Money list widget, tap Edit Widget and choose its list.",
    ],
    changeList: "Touch and hold the widget, then tap Edit Widget.",
    addEntries: "Pick the wide size to get your daily amount and a + button.",
  },
};
