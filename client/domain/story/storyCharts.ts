import { getFillRatio } from "../arithmetic";
import { html, type Markup } from "./html";
import type { Story } from "./storyContent";
import { formatAmount } from "../format/moneyFormat";
import { formatShare, getTrend } from "../format/reportText";
import { getChartGeometry } from "../reports/chartGeometry";

const CHART_SIZE = { width: 640, height: 250, fontSize: 10.5 };

export function buildTrendCard({ report, context, theme }: Story): Markup {
  const { list, locale } = context;
  const { title, points, reference, summary } = getTrend(report, context);
  const geometry = getChartGeometry({
    points,
    reference,
    currency: list.currency,
    locale,
    ...CHART_SIZE,
  });
  const { plot, valueTicks, axisLabels, coordinates, isDense } = geometry;
  const { width, height, fontSize } = CHART_SIZE;

  const valueAxis = valueTicks.map(
    ({ y, label }) => html`
      <path d="M${plot.left} ${y}H${plot.right}" stroke="${theme.border}" />
      <text y="${y}" dy="0.35em">${label}</text>
    `,
  );
  const timeAxis = axisLabels.map(
    ({ x, label }) => html`<text x="${x}" y="${height - 4}" text-anchor="middle">${label}</text>`,
  );
  const referenceLine =
    reference &&
    html`
      <path
        d="M${plot.left} ${geometry.referenceY}H${plot.right}"
        stroke="${theme.textSecondary}"
        stroke-dasharray="4 4"
      />
      <text x="${plot.right}" y="${fontSize}" text-anchor="end">- - ${reference.label}</text>
    `;
  const dots = coordinates.map(
    ({ x, y }) => html`<circle cx="${x}" cy="${y}" r="4.5" fill="${theme.accent}" />`,
  );

  return html`
    <div class="card">
      <p class="label">${title}</p>
      <svg
        class="chart"
        viewBox="0 0 ${width} ${height}"
        font-size="${fontSize}"
        role="img"
        aria-label="${summary}"
      >
        ${valueAxis} ${timeAxis} ${referenceLine}
        <path d="${geometry.areaPath}" fill="${theme.accent}" fill-opacity="0.13" />
        <path
          d="${geometry.linePath}"
          fill="none"
          stroke="${theme.accent}"
          stroke-width="2"
          stroke-linejoin="round"
        />
        ${!isDense && dots}
      </svg>
    </div>
  `;
}

export function buildPartsCard({ report, context, theme }: Story): Markup {
  const bars = report.parts.map(({ label, colorIndex, spentMinor }) => {
    const amount = formatAmount(spentMinor, context.list.currency, context.locale);
    const widthPercent = getFillRatio(spentMinor, report.spentMinor) * 100;
    return html`
      <div class="part row">
        <strong>${label}</strong>
        <span class="secondary">${amount} · ${formatShare(spentMinor, report.spentMinor)}</span>
      </div>
      <div class="track">
        <div style="width: ${widthPercent}%; background: ${theme.chart[colorIndex]}"></div>
      </div>
    `;
  });

  return html`
    <div class="card">
      <p class="label">Where it went</p>
      ${bars}
    </div>
  `;
}
