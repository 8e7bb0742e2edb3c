import { getMonth } from "../dates";
import { formatDate } from "../format/dateFormat";
import { formatEntryAmount, getEntryDetails, getEntryTitle } from "../format/entryText";
import { formatAmount } from "../format/moneyFormat";
import { formatCount } from "../format/text";
import type { Entry } from "../schemas/entry";
import { groupSpending } from "../spending";
import { html, type Markup } from "./html";
import {
  getListedEntries,
  getListedPhotoRefs,
  MAX_STORY_ENTRIES,
  type Story,
} from "./storyContent";

/** Returns null if the story does not include the photo. */
export function buildPhoto(photoRef: string, { photos }: Story): Markup | null {
  const base64 = photos.get(photoRef);
  return base64 ? html`<img alt="Photo" src="data:image/jpeg;base64,${base64}" />` : null;
}

function buildEntryRow(entry: Entry, story: Story): Markup {
  const { list, locale } = story.context;
  const photos = entry.photoRefs.map((photoRef) => buildPhoto(photoRef, story));

  return html`
    <div class="entry">
      <div class="row">
        <span class="label">${formatDate(entry.date, "EEE d")}</span>
        <span class="entry-text">
          <strong dir="auto">${getEntryTitle(entry)}</strong>
          <span class="secondary">${getEntryDetails(entry, story.jars)}</span>
        </span>
        <span class="amount ${entry.type}">${formatEntryAmount(entry, list.currency, locale)}</span>
      </div>
      ${photos.some(Boolean) && html`<div class="photos">${photos}</div>`}
    </div>
  `;
}

function describeContents({ report, photos }: Story): string {
  const entryCount = formatCount(report.entries.length, "entry", "entries");
  const omittedPhotoCount = getListedPhotoRefs(report).filter(
    (photoRef) => !photos.has(photoRef),
  ).length;
  const sentences = [
    report.entries.length > MAX_STORY_ENTRIES
      ? `${entryCount}. This lists the latest ${formatCount(MAX_STORY_ENTRIES, "entry", "entries")}, and the totals and charts count them all.`
      : `${entryCount}.`,
    omittedPhotoCount > 0 &&
      `${formatCount(omittedPhotoCount, "photo")} didn’t fit or couldn’t be found. The newest photos go in first.`,
  ];
  return sentences.filter(Boolean).join(" ");
}

export function buildEntriesSection(story: Story): Markup {
  const { list, locale } = story.context;
  const spentMinorByMonth = groupSpending(story.report.entries, (entry) => getMonth(entry.date));

  const rows = getListedEntries(story.report).map((entry, index, entries) => {
    const month = getMonth(entry.date);
    const row = buildEntryRow(entry, story);
    if (index > 0 && getMonth(entries[index - 1].date) === month) return row;

    const spent = formatAmount(spentMinorByMonth.get(month) ?? 0, list.currency, locale);
    // WebKit ignores `break-after: avoid`, so a heading shares a block with its first row.
    return html`
      <div class="unbroken">
        <div class="month row">
          <h3>${formatDate(entry.date, "MMMM yyyy")}</h3>
          <span class="label">${spent} spent</span>
        </div>
        ${row}
      </div>
    `;
  });

  return html`
    <section class="new-page">
      <h2>Entry by <em>entry</em>.</h2>
      <p class="secondary">${describeContents(story)}</p>
      ${rows}
    </section>
  `;
}
