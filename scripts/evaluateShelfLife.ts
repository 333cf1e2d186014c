import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {z} from 'zod';
import {BUILT_IN_SHELF_LIFE_RULES} from '../src/features/shelf-life/domain/builtInRules';
import {findShelfLifeRule} from '../src/features/shelf-life/domain/findShelfLifeRule';
import {getRuleIndex} from '../src/features/shelf-life/domain/ruleIndex';
import type {ShelfLifeRule} from '../src/features/shelf-life/domain/shelfLifeRule';

const CASE_FILE_SUFFIX = 'names.json';

const caseSchema = z.discriminatedUnion('isFood', [
  z.object({
    name: z.string(),
    isFood: z.literal(true),
    minDays: z.number(),
    maxDays: z.number(),
  }),
  z.object({name: z.string(), isFood: z.literal(false)}),
]);
type EvaluationCase = z.infer<typeof caseSchema>;

interface Result {
  expected: EvaluationCase;
  rule: ShelfLifeRule | null;
}

function readCases(directory: string): EvaluationCase[] {
  const cases = readdirSync(directory)
    .filter(fileName => fileName.endsWith(CASE_FILE_SUFFIX))
    .map(fileName => readFileSync(join(directory, fileName), 'utf8'))
    .flatMap(json => z.array(caseSchema).parse(JSON.parse(json)));
  if (cases.length === 0) {
    throw new Error(`No *${CASE_FILE_SUFFIX} cases in directory ${directory}`);
  }
  return cases;
}

function isMarkedFood({rule}: Result): boolean {
  return rule?.isFood === true;
}

function isCorrect({expected, rule}: Result): boolean {
  if (!rule?.isFood) return !expected.isFood;
  return (
    expected.isFood &&
    rule.days >= expected.minDays &&
    rule.days <= expected.maxDays
  );
}

function formatFailure({expected, rule}: Result): string {
  const expectedText = expected.isFood
    ? `${expected.minDays}-${expected.maxDays} days`
    : 'non-food';
  const actualText = rule
    ? `${rule.foodGroup}/${rule.foodId}, ${rule.days} days`
    : 'no rule';
  return `${expected.name}: expected ${expectedText}, received ${actualText}`;
}

function printRate(
  label: string,
  results: Result[],
  predicate: (result: Result) => boolean,
): void {
  if (results.length === 0) return;
  const count = results.filter(predicate).length;
  const percentage = ((100 * count) / results.length).toFixed(1);
  console.log(`${label}: ${count}/${results.length} (${percentage}%)`);
}

function evaluateDirectory(directory: string): void {
  const cases = readCases(directory);

  const indexStartTime = performance.now();
  getRuleIndex(BUILT_IN_SHELF_LIFE_RULES);
  const lookupStartTime = performance.now();
  const results = cases.map(expected => ({
    expected,
    rule: findShelfLifeRule(expected.name, BUILT_IN_SHELF_LIFE_RULES),
  }));
  const lookupDuration = (performance.now() - lookupStartTime) / cases.length;
  const indexDuration = lookupStartTime - indexStartTime;

  for (const result of results) {
    if (!isCorrect(result)) console.log(formatFailure(result));
  }
  const foods = results.filter(({expected}) => expected.isFood);
  const nonFoods = results.filter(({expected}) => !expected.isFood);
  printRate('Foods recognized', foods, isMarkedFood);
  printRate('Foods within the plausible range', foods, isCorrect);
  printRate('Non-foods marked food', nonFoods, isMarkedFood);
  console.log(`Index build: ${indexDuration.toFixed(1)} ms`);
  console.log(`Mean lookup: ${lookupDuration.toFixed(3)} ms`);
}

const [caseDirectory] = process.argv.slice(2);
if (caseDirectory) {
  evaluateDirectory(caseDirectory);
} else {
  console.error('Usage: npm run evaluate:shelf-life -- CASE_DIRECTORY');
  process.exitCode = 1;
}
