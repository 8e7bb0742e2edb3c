import askingForARaise from "./guides/asking-for-a-raise.json";
import cantDoSaturday from "./guides/cant-do-saturday.json";
import farewellToAHoodie from "./guides/farewell-to-a-hoodie.json";
import fiveStarSaturday from "./guides/five-star-saturday.json";
import makeItAMeal from "./guides/make-it-a-meal.json";
import movieNightInReverse from "./guides/movie-night-in-reverse.json";
import nameYourPrice from "./guides/name-your-price.json";
import passOrSingleTicket from "./guides/pass-or-single-ticket.json";
import richOnMonday from "./guides/rich-on-monday.json";
import saveBeforeYouSpend from "./guides/save-before-you-spend.json";
import seasonPassNowHiring from "./guides/season-pass-now-hiring.json";
import secondhandMission from "./guides/secondhand-mission.json";
import sleepOnItFirst from "./guides/sleep-on-it-first.json";
import soldOutAndBroke from "./guides/sold-out-and-broke.json";
import theAfterSchoolDrink from "./guides/the-after-school-drink.json";
import theFourMinuteLunch from "./guides/the-four-minute-lunch.json";
import theFreeShippingTrick from "./guides/the-free-shipping-trick.json";
import theFreeTrialThatLived from "./guides/the-free-trial-that-lived.json";
import theMissingMoney from "./guides/the-missing-money.json";
import theMuseumOfYourRoom from "./guides/the-museum-of-your-room.json";
import theMysteryBoxExperiment from "./guides/the-mystery-box-experiment.json";
import theSaleSignOnTrial from "./guides/the-sale-sign-on-trial.json";
import theShopThatChargesHours from "./guides/the-shop-that-charges-hours.json";
import theUnplayedGames from "./guides/the-unplayed-games.json";
import theVendingMachineTalks from "./guides/the-vending-machine-talks.json";
import theZeroDayDare from "./guides/the-zero-day-dare.json";
import trackYourPizza from "./guides/track-your-pizza.json";
import whatGemsReallyCost from "./guides/what-gems-really-cost.json";
import youOnlyHadFries from "./guides/you-only-had-fries.json";
import yourFriendOwesYou from "./guides/your-friend-owes-you.json";
import aSpendingPlan from "./lessons/a-spending-plan.json";
import comparingBeforeBuying from "./lessons/comparing-before-buying.json";
import needsAndWants from "./lessons/needs-and-wants.json";
import savingForAGoal from "./lessons/saving-for-a-goal.json";
import surprisesAndScams from "./lessons/surprises-and-scams.json";
import trackingYourSpending from "./lessons/tracking-your-spending.json";
import type { Content } from "./schema";
import sourceTitles from "./sourceTitles.json";

// TypeScript widens the string literals in JSON modules, so both arrays need a type assertion.
// schema.test.ts validates every item.

/** In display order. Topics alternate so that the unfiltered grid is varied. */
export const GUIDES = [
  sleepOnItFirst,
  theAfterSchoolDrink,
  whatGemsReallyCost,
  cantDoSaturday,
  theMissingMoney,
  soldOutAndBroke,
  theFreeTrialThatLived,
  theSaleSignOnTrial,
  theVendingMachineTalks,
  saveBeforeYouSpend,
  nameYourPrice,
  passOrSingleTicket,
  farewellToAHoodie,
  richOnMonday,
  theMysteryBoxExperiment,
  makeItAMeal,
  youOnlyHadFries,
  theShopThatChargesHours,
  yourFriendOwesYou,
  theFreeShippingTrick,
  trackYourPizza,
  seasonPassNowHiring,
  theMuseumOfYourRoom,
  movieNightInReverse,
  theZeroDayDare,
  theFourMinuteLunch,
  secondhandMission,
  theUnplayedGames,
  fiveStarSaturday,
  askingForARaise,
] as readonly Content[];

/** In display order. */
export const LESSONS = [
  needsAndWants,
  aSpendingPlan,
  trackingYourSpending,
  savingForAGoal,
  comparingBeforeBuying,
  surprisesAndScams,
] as readonly Content[];

/** The display title of each URL in a lesson's `sourceLinks`. */
export const SOURCE_TITLES: Readonly<Record<string, string>> = sourceTitles;

export function getContent(contentId: string): Content {
  const content = [...GUIDES, ...LESSONS].find(({ id }) => id === contentId);
  if (!content) throw new Error(`contentId must be a guide or lesson id, received ${contentId}`);
  return content;
}
