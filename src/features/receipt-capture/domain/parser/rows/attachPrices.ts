import {alignBlock, type Block} from './alignBlock';
import {
  canTakePrice,
  hasDefinitePrice,
  hasPrice,
  isSummaryRow,
  type Row,
} from './row';

const MIN_YEN_SIGN_RATIO = 0.8;

/** Where prices have a yen sign, a bare number inside a block of names is a size or a code. */
function dropStrayNumbers(rows: Row[]): Row[] {
  const priceRows = rows.filter(row => row.kind === 'price');
  const yenSignCount = priceRows.filter(row => row.price?.hasYenSign).length;
  if (yenSignCount < priceRows.length * MIN_YEN_SIGN_RATIO) return rows;
  const isUnpricedName = (row: Row | undefined): boolean =>
    row?.kind === 'text' && !hasDefinitePrice(row);
  return rows.filter((row, index) => {
    if (row.kind !== 'price' || hasDefinitePrice(row)) return true;
    return ![-2, -1, 1, 2].every(offset =>
      isUnpricedName(rows[index + offset]),
    );
  });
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
    collectBlocks(dropStrayNumbers(rows)).map(resolveBareNumbers),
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
