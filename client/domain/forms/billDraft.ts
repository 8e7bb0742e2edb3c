import { validateAmount } from "./amountValidation";
import type { BillOccurrence } from "../bills";
import { addYears, getDayOfMonth, type IsoDate } from "../dates";
import { getNameError } from "./fieldValidation";
import { formatPlainAmount } from "../format/moneyFormat";
import { MIN_START_DATE } from "../limits";
import type { Locale } from "../locale";
import type { Bill } from "../schemas/bill";
import type { MoneyList } from "../schemas/list";

export interface BillDraft extends Pick<Bill, "name" | "listId" | "currency" | "repeat"> {
  amountText: string;
  /** The date that the next payment is for. */
  dueDate: IsoDate;
}

export type BillErrors = Record<"name" | "amount" | "dueDate", string | null>;

interface BillContext {
  billId: string;
  /** The stored bill and its payable date. Undefined for a new bill. */
  savedOccurrence: BillOccurrence | undefined;
  today: IsoDate;
  locale: Locale;
}

const MAX_YEARS_AHEAD = 5;

export function createBlankBillDraft(
  list: MoneyList | undefined,
  today: IsoDate,
  locale: Locale,
): BillDraft {
  return {
    name: "",
    amountText: "",
    listId: list?.id ?? null,
    currency: list?.currency ?? locale.currency,
    repeat: "monthly",
    dueDate: today,
  };
}

export function createBillDraft({ bill, dueDate }: BillOccurrence, locale: Locale): BillDraft {
  const { name, listId, currency, repeat, amountMinor } = bill;
  const amountText = formatPlainAmount(amountMinor, currency, locale.decimalSeparator);
  return { name, listId, currency, repeat, dueDate, amountText };
}

/** A changed schedule starts at the draft's date, so it creates no unpaid dates before that. */
function getSchedule(
  { dueDate, repeat }: BillDraft,
  savedOccurrence: BillOccurrence | undefined,
): Pick<Bill, "repeat" | "firstDueDate" | "dueDay"> {
  if (savedOccurrence?.dueDate === dueDate && savedOccurrence.bill.repeat === repeat) {
    // `dueDate` may be clamped: a bill for the 31st shows 28 February.
    const { firstDueDate, dueDay } = savedOccurrence.bill;
    return { repeat, firstDueDate, dueDay };
  }
  return { repeat, firstDueDate: dueDate, dueDay: getDayOfMonth(dueDate) };
}

function getDueDateError(dueDate: IsoDate, today: IsoDate): string | null {
  if (dueDate < MIN_START_DATE) return "Pick a date in 2000 or later.";
  return dueDate > addYears(today, MAX_YEARS_AHEAD)
    ? `Pick a date in the next ${MAX_YEARS_AHEAD} years.`
    : null;
}

/** Returns the bill that `draft` describes. It can be saved only if every error is null. */
export function resolveBillDraft(
  draft: BillDraft,
  { billId, savedOccurrence, today, locale }: BillContext,
): { bill: Bill; errors: BillErrors } {
  const { amountMinor, errorMessage } = validateAmount(draft.amountText, draft.currency, locale);
  return {
    bill: {
      id: billId,
      listId: draft.listId,
      name: draft.name.trim(),
      amountMinor,
      currency: draft.currency,
      active: savedOccurrence?.bill.active ?? true,
      ...getSchedule(draft, savedOccurrence),
    },
    errors: {
      name: getNameError(draft.name),
      amount: errorMessage,
      dueDate: getDueDateError(draft.dueDate, today),
    },
  };
}
