import {alignBlock, type Block} from './alignBlock';
import {hasPrice, isSummaryRow, type Row, type RowKind} from './row';

const KINDS_WITHOUT_LABEL: RowKind[] = [
  'price',
  'quantity',
  'metadata',
  'note',
];

/** The number that ends `ハム 180` is part of the name if a price is left over for it. */
function canTakePrice(row: Row): boolean {
  if (KINDS_WITHOUT_LABEL.includes(row.kind)) return false;
  return row.price === null || (row.kind === 'text' && row.price.isBareNumber);
}

function collectBlocks(rows: Row[]): Block[] {
  let block: Block = {labels: [], prices: []};
  let hasSummaryLabel = false;
  const blocks = [block];
  for (const row of rows) {
    // Text above metadata is the heading, unless the metadata is in the footer.
    const endsHeading = row.kind === 'metadata' && !hasSummaryLabel;
    const followsPrices = canTakePrice(row) && block.prices.length > 0;
    if (endsHeading || followsPrices) {
      block = {labels: [], prices: []};
      hasSummaryLabel = false;
      blocks.push(block);
    }

    if (canTakePrice(row)) {
      block.labels.push(row);
      hasSummaryLabel ||= isSummaryRow(row) && row.kind !== 'payment';
    } else if (row.kind === 'price' && hasPrice(row)) {
      block.prices.push(row);
    } else if (
      row.kind === 'quantity' &&
      hasPrice(row) &&
      block.prices.length === 0
    ) {
      // This row already holds the price of the label above it.
      block.labels.pop();
    }
  }
  return blocks;
}

/** Decides whether each bare number is a price, or else a code or part of a name. */
function resolveBareNumbers({labels, prices}: Block): Block {
  const unpricedLabels = labels.filter(label => !hasPrice(label));
  if (prices.length <= unpricedLabels.length)
    return {labels: unpricedLabels, prices};
  const definitePrices = prices.filter(row => !row.price.isBareNumber);
  return {
    labels,
    prices: definitePrices.length >= labels.length ? definitePrices : prices,
  };
}

/** Merges the blocks of an interleaved reading such as `A, B, ¥1, C, ¥2, ¥3`. */
function mergeComplementaryBlocks(blocks: Block[]): Block[] {
  const mergedBlocks: Block[] = [];
  for (const block of blocks) {
    const previous = mergedBlocks.at(-1);
    const surplus = block.prices.length - block.labels.length;
    if (
      previous &&
      previous.prices.length > 0 &&
      surplus > 0 &&
      previous.labels.length - previous.prices.length === surplus
    ) {
      mergedBlocks[mergedBlocks.length - 1] = {
        labels: [...previous.labels, ...block.labels],
        prices: [...previous.prices, ...block.prices],
      };
    } else {
      mergedBlocks.push(block);
    }
  }
  return mergedBlocks;
}

/**
 * Moves each price that was read as a line of its own onto its label's row.
 * The price may follow its label directly, or a block of prices may follow a
 * block of labels.
 */
export function attachPrices(rows: Row[]): Row[] {
  const blocks = mergeComplementaryBlocks(
    collectBlocks(rows).map(resolveBareNumbers),
  );
  const priceRowByLabelRow = new Map(blocks.flatMap(alignBlock));
  const attachedRows = new Set<Row>(priceRowByLabelRow.values());
  return rows
    .filter(row => !attachedRows.has(row))
    .map(row => {
      const price = priceRowByLabelRow.get(row)?.price;
      if (!price) return row;
      const kind =
        row.kind === 'text' && price.amount < 0 ? 'discount' : row.kind;
      return {kind, text: row.text, label: row.text, price};
    });
}
