import { MAX_NOTE_LENGTH } from "@/domain/limits";

import type { SeededRandom } from "./SeededRandom";

const ITEMS = [
  ...["Bus", "Lunch", "Snack", "Bubble tea", "Movie ticket", "Pizza", "Notebook", "Stickers"],
  ...["Ice cream", "Train", "Smoothie", "Comic", "Socks", "Fries", "Café latte", "Swimming"],
];
const LOCATIONS = ["at the mall", "downtown", "at school", "by the station", "near Grandma’s"];
const OCCASIONS = ["with friends", "after practice", "before class", "on the way home", "on sale"];
const NON_LATIN_PHRASES = [
  "放課後に友達とタピオカを買った",
  "Обед в школьной столовой",
  "تذكرة الحافلة إلى المدرسة",
  "친구와 떡볶이를 먹었다",
  "दोस्तों के साथ चाय",
  "Εισιτήριο για το σινεμά",
  "买了一本新的笔记本，很好用",
  "ซื้อขนมหลังเลิกเรียน 🧋",
];

export const TOP_UP_NOTES = ["Dog walking", "Babysitting", "Birthday money", "Sold a game"];

/** Short notes repeat often, and detailed ones rarely. */
export function generateNote(random: SeededRandom): string {
  if (random.generateBoolean(10)) return "";
  return [
    random.pickElement(ITEMS),
    random.generateBoolean(20) && `and ${random.pickElement(ITEMS).toLowerCase()}`,
    random.generateBoolean(35) && random.pickElement(LOCATIONS),
    random.generateBoolean(35) && random.pickElement(OCCASIONS),
    random.generateBoolean(10) && `(receipt ${random.generateInteger(100, 9999)})`,
  ]
    .filter(Boolean)
    .join(" ");
}

/** Returns a note close to `MAX_NOTE_LENGTH`. Such notes almost never repeat. */
export function generateNonLatinNote(random: SeededRandom): string {
  let note = "";
  let phrase = random.pickElement(NON_LATIN_PHRASES);
  while (note.length + phrase.length <= MAX_NOTE_LENGTH) {
    note += phrase;
    phrase = ` ${random.pickElement(NON_LATIN_PHRASES)}`;
  }
  return note;
}
