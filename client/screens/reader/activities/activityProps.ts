import type { Activity } from "@/content/schema";

export interface ActivityProps<Kind extends Activity["kind"] = Activity["kind"]> {
  activity: Extract<Activity, { kind: Kind }>;
  currency: string;
}
