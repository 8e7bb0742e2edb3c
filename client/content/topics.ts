/** Topic ids in the order of the filter chips. */
export const TOPICS = ["habits", "food", "shopping", "games", "goingOut", "earning"] as const;

export type Topic = (typeof TOPICS)[number];

export const TOPIC_LABELS: Record<Topic, string> = {
  habits: "Habits",
  food: "Food",
  shopping: "Shopping",
  games: "Games and apps",
  goingOut: "Going out",
  earning: "Earning",
};
