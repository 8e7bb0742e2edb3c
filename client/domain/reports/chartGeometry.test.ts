import { US_LOCALE } from "@test/builders";

import { findNearestIndex, getChartGeometry, getValueTicks } from "./chartGeometry";

const AXIS_LABEL_WIDTH = 36;

function buildGeometry(valuesMinor: number[], referenceMinor?: number) {
  return getChartGeometry({
    points: valuesMinor.map((valueMinor) => ({ valueMinor, axisLabel: "28 Dec" })),
    reference: referenceMinor ? { valueMinor: referenceMinor, label: "Allowance" } : undefined,
    currency: "USD",
    locale: US_LOCALE,
    width: 256,
    height: 145,
    fontSize: 10,
  });
}

describe("getValueTicks", () => {
  it.each([
    [
      [960, 1950],
      [0, 500, 1000, 1500, 2000],
    ],
    [[2001], [0, 1000, 2000, 3000]],
    [
      [-740, 1840],
      [-1000, 0, 1000, 2000],
    ],
    [[-150], [-200, -100, 0]],
    [[0], [0, 100]],
    [[1], [0, 100]],
  ])("encloses %j with round amounts", (valuesMinor, expected) => {
    expect(getValueTicks(valuesMinor, "USD")).toEqual(expected);
  });

  it("rounds in a currency without a fraction", () => {
    expect(getValueTicks([1_234_567], "JPY")).toEqual([0, 500_000, 1_000_000, 1_500_000]);
  });
});

describe("getChartGeometry", () => {
  it("spaces points evenly and scales them to the ticks", () => {
    expect(buildGeometry([0, 2000, 500]).coordinates).toEqual([
      { x: 42, y: 120 },
      { x: 142, y: 20 },
      { x: 242, y: 95 },
    ]);
  });

  it("centers a single point", () => {
    expect(buildGeometry([2000]).coordinates).toEqual([{ x: 142, y: 20 }]);
  });

  it("raises the zero line above negative values", () => {
    expect(buildGeometry([-1000, 1000]).zeroY).toBe(70);
  });

  it("keeps a reference above every point within the plot", () => {
    expect(buildGeometry([100], 2000).referenceY).toBe(20);
  });

  it.each([2, 5, 7, 12, 52, 260])("separates the axis labels of %i points", (pointCount) => {
    const { axisLabels } = buildGeometry(new Array(pointCount).fill(2000));

    const distances = axisLabels.slice(1).map(({ x }, index) => x - axisLabels[index].x);

    expect(distances).not.toHaveLength(0);
    expect(Math.min(...distances)).toBeGreaterThan(AXIS_LABEL_WIDTH);
  });
});

it.each([
  [-20, 0],
  [100, 1],
  [999, 2],
])("findNearestIndex maps x = %i to point %i", (x, expected) => {
  expect(findNearestIndex(buildGeometry([0, 2000, 500]).coordinates, x)).toBe(expected);
});
