import type { WidgetSnapshot } from "@/widgets/snapshotSchema";

export type WidgetPlatform = "android" | "ios";

export interface WidgetPublisher {
  getPlatform(): WidgetPlatform;
  /** Stores `snapshot` where the widgets read it, and redraws them. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
