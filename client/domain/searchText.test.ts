import { normalizeSearchText } from "./searchText";

it.each([
  ["SNACK", "snack"],
  ["Café", "cafe"],
  ["Cafe\u0301", "cafe"],
  ["Straße", "strasse"],
  ["SMØRREBRØD", "smorrebrod"],
  ["Łódź", "lodz"],
  ["İstanbul kırtasiye", "istanbul kirtasiye"],
  ["Phở đặc biệt", "pho dac biet"],
  ["McDonald’s", "mcdonald's"],
  ["  bubble \u00a0 tea\tshop\n", "bubble tea shop"],
  ["ＢＵＳ", "bus"],
  ["ΚΑΦΈΣ", "καφεσ"],
  ["Ёлка", "елка"],
  ["Café Чай ガム 떡", "cafe чай ガム 떡"],
])("normalizes %j to %j", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it.each(["чай", "ガム", "떡볶이", "奶茶", "किताब", "ข้าว"])("keeps the letters of %s", (text) => {
  expect(normalizeSearchText(text)).toBe(text);
});
