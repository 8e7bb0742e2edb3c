import { GUIDES, LESSONS } from "./catalog";
import type { Content, Example } from "./schema";

const CONTENTS = [...GUIDES, ...LESSONS];

/** Matches an equation inside a sentence, such as "4 × {2} = {8}". */
const EQUATION_PATTERN = /((?:\{?[\d.]+[}%]? [+−×÷] )+\{?[\d.]+\}?) = (\{?\d+(?:\.\d+)?\}?)/g;

/** Parses "{2.50}", "3", "40%" or "12 weeks". */
function parseOperand(operand: string): number {
  const value = parseFloat(operand.replace("{", ""));
  return operand.endsWith("%") ? value / 100 : value;
}

/** Applies the usual operator precedence. Parentheses are not supported. */
function evaluateExpression(expression: string): number {
  const match = /^(.+) ([+−]) (.+)$/.exec(expression) ?? /^(.+) ([×÷]) (.+)$/.exec(expression);
  if (!match) return parseOperand(expression);

  const [, leftExpression, operator, rightExpression] = match;
  const left = evaluateExpression(leftExpression);
  const right = evaluateExpression(rightExpression);
  if (operator === "+") return left + right;
  if (operator === "−") return left - right;
  return operator === "×" ? left * right : left / right;
}

function getExamples({ pages }: Content): Example[] {
  return pages.flatMap((page) => page.example ?? []);
}

const exampleEquations = CONTENTS.flatMap((content) =>
  getExamples(content)
    .flatMap((example) => example.rows)
    .flatMap(({ calculation, value }) => (calculation ? [[content.id, calculation, value]] : [])),
);

const inlineEquations = CONTENTS.flatMap((content) =>
  [...JSON.stringify(content).matchAll(EQUATION_PATTERN)].map(([, expression, value]) => [
    content.id,
    expression,
    value,
  ]),
);

it.each([
  ["{14} − {4} − {5}", 5],
  ["{2} + 3 × {2.50}", 9.5],
  ["50% × {20} ÷ 4", 2.5],
])("evaluates %s as %d", (expression, expectedValue) => {
  expect(evaluateExpression(expression)).toBe(expectedValue);
});

it.each(CONTENTS)("has a worked example with a calculation in $id", (content) => {
  const rows = getExamples(content).flatMap((example) => example.rows);

  expect(rows.some((row) => row.calculation !== undefined)).toBe(true);
});

it.each(exampleEquations)("has a correct example row in %s: %s = %s", (_id, expression, value) => {
  expect(evaluateExpression(expression)).toBeCloseTo(parseOperand(value), 6);
});

it.each(inlineEquations)("has a correct equation in %s: %s = %s", (_id, expression, value) => {
  expect(evaluateExpression(expression)).toBeCloseTo(parseOperand(value), 6);
});
