import { getCover } from "@/illustrations/covers";
import { drawMascot } from "@/illustrations/drawings/mascot";
import { GRADIENTS } from "@/illustrations/palette";
import { buildSvgDocument, buildTileSvg } from "@/illustrations/svgDocument";

import type { DateRange } from "../dates";
import { html, type Markup } from "./html";
import { buildPartsCard, buildTrendCard } from "./storyCharts";
import { getStorySentences, type Story } from "./storyContent";
import { buildEntriesSection, buildPhoto } from "./storyEntries";
import { buildStoryStyles } from "./storyStyles";
import { formatDate } from "../format/dateFormat";
import { getHighlights, getReportHeadline } from "../format/reportText";
import { describeDuration } from "../reports/reportRange";

const DATE_PATTERN = "d MMM yyyy";

function formatFullRange({ startDate, endDate }: DateRange): string {
  return [...new Set([startDate, endDate])]
    .map((date) => formatDate(date, DATE_PATTERN))
    .join(" to ");
}

function buildCover(story: Story): Markup {
  const { report, context } = story;
  const { name, coverRef } = context.list;
  const { gradientName, draw } = getCover(coverRef);
  const gradient = `linear-gradient(135deg, ${GRADIENTS[gradientName].join(", ")})`;
  // A PDF is read later, when "this week" would no longer be true.
  const { prefix, accent, suffix } = getReportHeadline(
    report,
    context,
    describeDuration(report.range, context.today),
  );

  return html`
    <section class="cover">
      <div class="cover-layout">
        <div class="cover-picture" style="background: ${gradient}">
          ${buildPhoto(coverRef, story) ?? { markup: buildSvgDocument(draw()) }}
        </div>
        <div class="cover-text">
          <p class="label row">
            <span>Money Story</span><span>${formatFullRange(report.range)}</span>
          </p>
          <h1>${name}</h1>
          <p class="figure">${prefix}<em>${accent}</em>${suffix}</p>
        </div>
      </div>
    </section>
  `;
}

function buildFigures(story: Story): Markup {
  const highlights = getHighlights(story.report, story.context).map(
    ({ label, value, description }) => html`
      <div class="card">
        <p class="label">${label}</p>
        <p class="figure">${value}</p>
        <p class="secondary">${description}</p>
      </div>
    `,
  );
  return html`
    <div class="highlights">${highlights}</div>
    ${buildTrendCard(story)} ${buildPartsCard(story)}
  `;
}

function buildNoSpendingRemark(): Markup {
  return html`
    <div class="card remark">
      ${{ markup: buildSvgDocument(drawMascot({ fillRatio: 0.8, isAsleep: true })) }}
      <p class="figure">A quiet stretch.</p>
      <p>With no spending, there’s nothing to chart.</p>
    </div>
  `;
}

/** Returns a self-contained HTML document for printing. It refers to no file and no address. */
export function buildStoryHtml(story: Story): string {
  const { report, context } = story;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Money Story: ${context.list.name}</title>
        ${{ markup: `<style>${buildStoryStyles(story)}</style>` }}
      </head>
      <body>
        ${buildCover(story)}
        <section class="new-page">
          <h2>How it <em>went</em>.</h2>
          <p class="sentences">${getStorySentences(report, context).join(" ")}</p>
          ${report.spentMinor > 0 ? buildFigures(story) : buildNoSpendingRemark()}
        </section>
        ${report.entries.length > 0 && buildEntriesSection(story)}
        <footer class="secondary unbroken">
          ${{ markup: buildTileSvg(drawMascot({ fillRatio: 0.6 }), "purple") }}
          <p>
            Made with Tuckjar on ${formatDate(context.today, DATE_PATTERN)}. It shows what was
            written down and isn’t a bank statement.
          </p>
        </footer>
      </body>
    </html>`.markup;
}
