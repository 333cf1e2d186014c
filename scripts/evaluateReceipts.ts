// Prints the scores of parseReceipt on a directory of labelled JSON cases.
// docs/receipt-reading.md describes the case format and the method.
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {parseReceipt} from '../src/features/receipt-capture/domain/parseReceipt';
import type {RecognizedText} from '../src/services/textReader';
import {groupBy, sumBy} from '../src/utils/collections';
import {toIsoDate} from '../src/utils/dates';
import {
  METRICS,
  scoreReceipt,
  type ExpectedReceipt,
  type ReceiptScores,
  type Score,
} from './receiptEvaluation/scoreReceipt';

interface ReceiptCase {
  ocrEngine?: string;
  input: RecognizedText;
  expected: ExpectedReceipt;
}

interface CaseResult {
  fileName: string;
  ocrEngine: string;
  isTotalConfident: boolean;
  scores: ReceiptScores;
}

function listCasePaths(directory: string | undefined): string[] {
  if (directory === undefined || !existsSync(directory)) return [];
  return readdirSync(directory, {encoding: 'utf8', recursive: true})
    .filter(fileName => fileName.endsWith('.json'))
    .sort()
    .map(fileName => path.join(directory, fileName));
}

function evaluateCase(casePath: string): CaseResult {
  const {
    ocrEngine = 'unknown',
    input,
    expected,
  } = JSON.parse(readFileSync(casePath, 'utf8')) as ReceiptCase;
  const receipt = parseReceipt(input, toIsoDate(new Date()));
  return {
    fileName: path.basename(casePath),
    ocrEngine,
    isTotalConfident: receipt.isTotalConfident,
    scores: scoreReceipt(receipt, expected),
  };
}

function formatScores(scores: Score[]): string {
  const correctCount = sumBy(scores, score => score.correctCount);
  const scoredCount = sumBy(scores, score => score.scoredCount);
  if (scoredCount === 0) return 'not scored';
  return `${((100 * correctCount) / scoredCount).toFixed(1)}% (${correctCount}/${scoredCount})`;
}

function summarizeResults(results: CaseResult[]): Record<string, string> {
  return Object.fromEntries(
    METRICS.map(metric => [
      metric,
      formatScores(results.map(result => result.scores[metric])),
    ]),
  );
}

function printReport(results: CaseResult[]): void {
  const groups = groupBy(results, result => result.ocrEngine).set(
    'all',
    results,
  );
  console.table(
    Object.fromEntries(
      [...groups].map(([name, group]) => [name, summarizeResults(group)]),
    ),
  );

  const confidentTotals = results
    .filter(result => result.isTotalConfident)
    .map(result => result.scores.total);
  console.log(
    `Correct among confident totals: ${formatScores(confidentTotals)}`,
  );

  for (const {fileName, scores} of results) {
    const failedMetrics = METRICS.filter(
      metric => scores[metric].correctCount < scores[metric].scoredCount,
    );
    if (failedMetrics.length > 0)
      console.log(`${fileName} has errors in: ${failedMetrics.join(', ')}`);
  }
}

const casePaths = listCasePaths(process.argv[2]);
if (casePaths.length === 0) {
  console.error(
    'Usage: npm run evaluate:receipts -- DIRECTORY\nDIRECTORY must contain at least one .json case.',
  );
  process.exitCode = 1;
} else {
  printReport(casePaths.map(evaluateCase));
}
