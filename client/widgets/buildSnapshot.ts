import { weakMapMemoize } from "@reduxjs/toolkit";

import { resolveThemeName, THEMES } from "@/constants/theme";
import { formatShortAttribution, getDailyQuote } from "@/content/quotes";
import { addDays, listDates, type DateRange, type IsoDate } from "@/domain/dates";
import { getBalanceParts } from "@/domain/format/moneyFormat";
import { getSummaryText } from "@/domain/format/summaryText";
import { getListSummary, getRemainingRatio } from "@/domain/ledger";
import type { Locale } from "@/domain/locale";
import type { Entry } from "@/domain/schemas/entry";
import type { MoneyList } from "@/domain/schemas/list";
import type { ThemeName } from "@/domain/schemas/settings";
import type { RootState } from "@/store/rootReducer";
import { selectActiveLists, selectArchivedLists, selectListEntries } from "@/store/selectors";

import { aggregateEntries } from "./aggregateEntries";
import {
  widgetSnapshotSchema,
  type ListDay,
  type QuoteDay,
  type WidgetColors,
  type WidgetSnapshot,
} from "./snapshotSchema";
import { getListImageName } from "./widgetImages";

const LIST_DAY_COUNT = 62;
const QUOTE_DAY_COUNT = 367;
/** Keeps the snapshot under 1 MB. With more than 50 active lists, each gets fewer days. */
const MAX_TOTAL_LIST_DAY_COUNT = 50 * LIST_DAY_COUNT;

/** Starts yesterday, because flying west can move the local date back. */
function getSnapshotRange(today: IsoDate, dayCount: number): DateRange {
  const startDate = addDays(today, -1);
  return { startDate, endDate: addDays(startDate, dayCount - 1) };
}

function buildListDay(list: MoneyList, entries: Entry[], date: IsoDate, locale: Locale): ListDay {
  const summary = getListSummary(list, entries, date);
  const { balance: spokenText, ...captions } = getSummaryText(summary, list.currency, date, locale);
  if (spokenText === null) return { date, balance: null, ...captions };

  const { prefix, whole, ...parts } = getBalanceParts(
    summary.remainingMinor,
    list.currency,
    locale,
  );
  const fillRatio = Number(getRemainingRatio(summary).toFixed(3));
  return { date, balance: { whole: prefix + whole, ...parts, spokenText, fillRatio }, ...captions };
}

const buildListDays = weakMapMemoize(
  (
    list: MoneyList,
    entries: readonly Entry[],
    locale: Locale,
    today: IsoDate,
    dayCount: number,
  ) => {
    const range = getSnapshotRange(today, dayCount);
    const totals = aggregateEntries(list, entries, range);
    return listDates(range).map((date) => buildListDay(list, totals, date, locale));
  },
);

export function buildQuoteDay(date: IsoDate): QuoteDay {
  const quote = getDailyQuote(date);
  return { date, text: `“${quote.text}”`, attribution: formatShortAttribution(quote) };
}

const buildQuoteDays = weakMapMemoize((today: IsoDate) =>
  listDates(getSnapshotRange(today, QUOTE_DAY_COUNT)).map(buildQuoteDay),
);

export function getWidgetColors(themeName: ThemeName): WidgetColors {
  return widgetSnapshotSchema.shape.lightColors.parse(THEMES[themeName]);
}

/** Recomputes only the lists whose settings or entries changed since an earlier call. */
export function buildWidgetSnapshot(
  state: RootState,
  today: IsoDate,
  locale: Locale,
): WidgetSnapshot {
  const { settings } = state;
  const activeLists = selectActiveLists(state);
  const dayCount = Math.min(
    LIST_DAY_COUNT,
    Math.floor(MAX_TOTAL_LIST_DAY_COUNT / activeLists.length),
  );

  return {
    isLocked: settings.lockEnabled,
    lightColors: getWidgetColors(resolveThemeName(settings, false)),
    darkColors: getWidgetColors(resolveThemeName(settings, true)),
    lists: [...activeLists, ...selectArchivedLists(state)].map((list) => ({
      id: list.id,
      name: list.name,
      imageName: getListImageName(list),
      isArchived: list.archived,
      days:
        settings.lockEnabled || list.archived
          ? []
          : buildListDays(list, selectListEntries(state, list.id), locale, today, dayCount),
    })),
    quotes: buildQuoteDays(today),
  };
}
