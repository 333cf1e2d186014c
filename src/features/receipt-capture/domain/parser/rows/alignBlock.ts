import {isSummaryRow, type PricedRow, type Row} from './row';

/** How many item names or prices of one block may be missing or spurious. */
const MAX_COUNT_DIFFERENCE = 4;

/** Consecutive labels and the consecutive prices that were read after them. */
export interface Block {
  labels: Row[];
  prices: PricedRow[];
}

type LabelPricePair = [labelRow: Row, priceRow: PricedRow];

function pairFromStart({labels, prices}: Block): LabelPricePair[] {
  return labels.flatMap((label, index): LabelPricePair[] => {
    const price = prices[index];
    return price ? [[label, price]] : [];
  });
}

/**
 * Leaves the first labels unpaired, since headings precede items. When labels
 * are scarce, a deduction whose own label was not read takes none.
 */
function pairFromEnd({labels, prices}: Block): LabelPricePair[] {
  const pairs: LabelPricePair[] = [];
  const remainingLabels = [...labels];
  for (const priceRow of [...prices].reverse()) {
    const isDeduction = priceRow.price.amount < 0;
    if (
      isDeduction &&
      remainingLabels.length < prices.length - pairs.length &&
      remainingLabels.at(-1)?.kind !== 'discount'
    )
      continue;
    const label = remainingLabels.pop();
    if (label) pairs.push([label, priceRow]);
  }
  return pairs;
}

function pairNearest(block: Block): LabelPricePair[] {
  const chargeCount = block.prices.filter(row => row.price.amount >= 0).length;
  return chargeCount > block.labels.length
    ? pairFromStart(block)
    : pairFromEnd(block);
}

/** Drops the labels that match `isDoubtful` when there are more labels than prices. */
function dropSurplusLabels(
  block: Block,
  isDoubtful: (label: Row) => boolean,
): Block {
  if (block.labels.length <= block.prices.length) return block;
  return {...block, labels: block.labels.filter(label => !isDoubtful(label))};
}

function dropFooterLabels(block: Block): Block {
  const withoutText = dropSurplusLabels(block, label => label.kind === 'text');
  return dropSurplusLabels(withoutText, label => label.kind === 'reference');
}

/** The subtotal is the price nearest to `expectedIndex` that covers all the prices before it. */
function findSubtotalIndex(prices: PricedRow[], expectedIndex: number): number {
  let best = {index: expectedIndex, distance: MAX_COUNT_DIFFERENCE + 1};
  let sum = 0;
  prices.forEach(({price}, index) => {
    const distance = Math.abs(index - expectedIndex);
    if (price.amount >= sum && distance < best.distance)
      best = {index, distance};
    sum += price.amount;
  });
  return best.index;
}

/** Decides which price belongs to which label, also when their counts differ. */
export function alignBlock(block: Block): LabelPricePair[] {
  const {labels, prices} = block;
  if (labels.length === prices.length) return pairFromStart(block);

  const summaryIndex = labels.findIndex(isSummaryRow);
  if (summaryIndex === -1) return pairNearest(block);
  if (summaryIndex === 0) return pairNearest(dropFooterLabels(block));

  const subtotalIndex = findSubtotalIndex(prices, summaryIndex);
  const itemBlock = {
    labels: labels.slice(0, summaryIndex),
    prices: prices.slice(0, subtotalIndex),
  };
  const summaryBlock = {
    labels: labels.slice(summaryIndex),
    prices: prices.slice(subtotalIndex),
  };
  return [
    ...pairFromEnd(itemBlock),
    ...pairFromStart(dropFooterLabels(summaryBlock)),
  ];
}
