import * as entertainment from "./drawings/entertainment";
import * as everydayCovers from "./drawings/everydayCovers";
import * as food from "./drawings/food";
import * as household from "./drawings/household";
import * as jars from "./drawings/jars";
import * as leisureCovers from "./drawings/leisureCovers";
import { drawMascot } from "./drawings/mascot";
import * as money from "./drawings/money";
import * as novelties from "./drawings/novelties";
import * as people from "./drawings/people";
import * as places from "./drawings/places";
import * as planning from "./drawings/planning";
import * as safety from "./drawings/safety";
import * as shopping from "./drawings/shopping";
import * as snacks from "./drawings/snacks";
import * as symbols from "./drawings/symbols";

const ILLUSTRATIONS = {
  gem: entertainment.drawGem,
  treasureChest: entertainment.drawTreasureChest,
  trophy: entertainment.drawTrophy,
  dice: entertainment.drawDice,
  kite: entertainment.drawKite,
  musicNote: entertainment.drawMusicNote,
  camera: entertainment.drawCamera,
  laptop: entertainment.drawLaptop,
  brokenPhone: entertainment.drawBrokenPhone,
  drink: everydayCovers.drawDrink,
  bus: everydayCovers.drawBus,
  seedling: everydayCovers.drawSeedling,
  tags: everydayCovers.drawTags,
  pizza: everydayCovers.drawPizza,
  sneaker: everydayCovers.drawSneaker,
  books: everydayCovers.drawBooks,
  phone: everydayCovers.drawPhone,
  lunchbox: food.drawLunchbox,
  burger: food.drawBurger,
  fries: food.drawFries,
  sandwich: food.drawSandwich,
  apple: food.drawApple,
  cerealBox: food.drawCerealBox,
  picnicBasket: food.drawPicnicBasket,
  waterBottle: food.drawWaterBottle,
  lawnMower: household.drawLawnMower,
  wrench: household.drawWrench,
  bucket: household.drawBucket,
  toothbrush: household.drawToothbrush,
  lightbulb: household.drawLightbulb,
  jar: jars.drawJar,
  emptyJar: jars.drawEmptyJar,
  threeJars: jars.drawThreeJars,
  gamepad: leisureCovers.drawGamepad,
  headphones: leisureCovers.drawHeadphones,
  ticket: leisureCovers.drawTicket,
  bike: leisureCovers.drawBike,
  gift: leisureCovers.drawGift,
  suitcase: leisureCovers.drawSuitcase,
  football: leisureCovers.drawFootball,
  dog: leisureCovers.drawDog,
  piggyBank: money.drawPiggyBank,
  envelope: money.drawEnvelope,
  coin: money.drawLargeCoin,
  coinStack: money.drawCoinStack,
  banknote: money.drawBanknote,
  wallet: money.drawWallet,
  emptyWallet: money.drawEmptyWallet,
  bankCard: money.drawBankCard,
  giftCard: money.drawGiftCard,
  mushroomLamp: novelties.drawMushroomLamp,
  goldenLlama: novelties.drawGoldenLlama,
  person: people.drawPerson,
  classmate: people.drawClassmate,
  friends: people.drawFriends,
  handshake: people.drawHandshake,
  marketStall: places.drawMarketStall,
  shop: places.drawShop,
  house: places.drawHouse,
  school: places.drawSchool,
  mountainFlag: places.drawMountainFlag,
  hourglass: planning.drawHourglass,
  notebook: planning.drawNotebook,
  calendar: planning.drawCalendar,
  alarmClock: planning.drawAlarmClock,
  stopwatch: planning.drawStopwatch,
  scales: planning.drawScales,
  pieChart: planning.drawPieChart,
  magnifier: planning.drawMagnifier,
  calculator: planning.drawCalculator,
  checklist: planning.drawChecklist,
  shield: safety.drawShield,
  umbrella: safety.drawUmbrella,
  fishHook: safety.drawFishHook,
  warningSign: safety.drawWarningSign,
  padlock: safety.drawPadlock,
  bell: safety.drawBell,
  saleSign: shopping.drawSaleSign,
  parcel: shopping.drawParcel,
  hoodie: shopping.drawHoodie,
  tshirt: shopping.drawTshirt,
  receipt: shopping.drawReceipt,
  shoppingCart: shopping.drawShoppingCart,
  shoppingBag: shopping.drawShoppingBag,
  backpack: shopping.drawBackpack,
  scooter: shopping.drawScooter,
  popcorn: snacks.drawPopcorn,
  cupcake: snacks.drawCupcake,
  chocolateBar: snacks.drawChocolateBar,
  crisps: snacks.drawCrisps,
  sodaCan: snacks.drawSodaCan,
  birthdayCake: snacks.drawBirthdayCake,
  vendingMachine: snacks.drawVendingMachine,
  speechBubbles: symbols.drawSpeechBubbles,
  moon: symbols.drawMoon,
  sun: symbols.drawSun,
  rainCloud: symbols.drawRainCloud,
  heart: symbols.drawHeart,
  star: symbols.drawStar,
  questionMark: symbols.drawQuestionMark,
  checkMark: symbols.drawCheckMark,
  crossMark: symbols.drawCrossMark,
  repeatArrows: symbols.drawRepeatArrows,
  mascot: () => drawMascot({ fillRatio: 1, hasCoinAbove: true }),
  mascotAsleep: () => drawMascot({ fillRatio: 1, isAsleep: true }),
  mascotEmpty: () => drawMascot({ fillRatio: 0 }),
} satisfies Record<string, () => string>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export const ILLUSTRATION_NAMES = Object.keys(ILLUSTRATIONS) as readonly IllustrationName[];

/** Returns the SVG markup of the illustration `name`, for a 120 × 120 view box. */
export function drawIllustration(name: IllustrationName): string {
  return ILLUSTRATIONS[name]();
}
