import {
  hasDefinitePrice,
  hasPrice,
  isSummaryRow,
  isValidAmount,
  type Row,
} from '../rows/row';
import {getAmount, replaceAmount, type Item} from './item';
import {findCountForAmount, parseFactors} from './quantity';

/** A name and the rows between it and the next name. */
interface ItemRows {
  nameRow: Row;
  previousRow: Row | undefined;
  detailRows: Row[];
}

function isItemPriceRow(row: Row): boolean {
  return row.kind === 'quantity' || (row.kind === 'text' && hasPrice(row));
}

function endsSection(row: Row): boolean {
  return (
    row.kind === 'subtotal' ||
    row.kind === 'total' ||
    (isSummaryRow(row) && hasPrice(row))
  );
}

function splitIntoSections(rows: Row[]): Row[][] {
  const sections: Row[][] = [[]];
  for (const row of rows) {
    if (endsSection(row)) sections.push([]);
    else sections.at(-1)?.push(row);
  }
  return sections.filter(section => section.some(isItemPriceRow));
}

/** The heading ends at the last metadata row above the first row that is surely an item. */
function dropHeading(rows: Row[]): Row[] {
  const definiteIndex = rows.findIndex(
    row => isItemPriceRow(row) && hasDefinitePrice(row),
  );
  const itemIndex =
    definiteIndex >= 0 ? definiteIndex : rows.findLastIndex(isItemPriceRow);
  const metadataIndex = rows
    .slice(0, itemIndex)
    .findLastIndex(row => row.kind === 'metadata');
  return rows.slice(metadataIndex + 1);
}

function groupByName(rows: Row[]): ItemRows[] {
  const groups: ItemRows[] = [];
  rows.forEach((row, index) => {
    if (row.kind === 'text')
      groups.push({nameRow: row, previousRow: rows[index - 1], detailRows: []});
    else groups.at(-1)?.detailRows.push(row);
  });
  return groups;
}

/** Applies a quantity row below the name that holds the price, or the factors of a missing price. */
function applyPriceBelow(item: Item, nameRow: Row, quantityRow: Row): Item {
  const {count, unitPrice} = parseFactors(quantityRow.label);
  const {price} = quantityRow;
  if (!price) {
    const amount = count * (unitPrice ?? 0);
    return !item.price && isValidAmount(amount)
      ? {...replaceAmount(item, amount), quantity: count}
      : item;
  }

  const quantity = findCountForAmount(quantityRow.label, price.amount) ?? count;
  const marks = price.marks + (item.price?.marks ?? '');
  const nameHasUnitPrice = getAmount(item) * quantity === price.amount;
  if (nameHasUnitPrice) return {...item, price: {...price, marks}, quantity};
  return hasDefinitePrice(nameRow)
    ? item
    : {...item, label: nameRow.text, price, quantity};
}

function getDeduction(row: Row): number {
  if (!row.price) return 0;
  const isUnlabelled = row.kind === 'price' || row.kind === 'quantity';
  const isDeduction =
    row.kind === 'discount' || (isUnlabelled && row.price.amount < 0);
  return isDeduction ? Math.abs(row.price.amount) : 0;
}

function buildItem({nameRow, previousRow, detailRows}: ItemRows): Item {
  const discount = detailRows.reduce((sum, row) => sum + getDeduction(row), 0);
  const item = {
    label: nameRow.label,
    price: nameRow.price,
    quantity: 1,
    discount,
  };
  const rowBelow = detailRows.find(
    row => row.kind === 'quantity' && getDeduction(row) === 0,
  );

  // Registers print the factors either below or above the item, so the product decides.
  for (const row of [rowBelow, previousRow]) {
    if (row?.kind !== 'quantity' || row.price) continue;
    const quantity = findCountForAmount(row.label, getAmount(item));
    if (quantity !== null) return {...item, quantity};
  }
  return rowBelow ? applyPriceBelow(item, nameRow, rowBelow) : item;
}

function buildItems(rows: Row[]): Item[] {
  const items: Item[] = [];
  let previousItem: Item | undefined;
  for (const group of groupByName(rows)) {
    const isPreviousRowUsed =
      previousItem !== undefined &&
      group.previousRow?.kind === 'quantity' &&
      findCountForAmount(group.previousRow.label, getAmount(previousItem)) !==
        null;
    const item = buildItem(
      isPreviousRowUsed ? {...group, previousRow: undefined} : group,
    );

    // Unpriced text above a discount names a promotion or part of a set meal.
    if (previousItem && !item.price && item.discount > 0) {
      previousItem.discount += item.discount;
    } else {
      items.push(item);
    }
    if (item.price) previousItem = item;
  }
  return items;
}

/**
 * Returns the items of each run of rows between summary rows. The purchase is
 * usually the first section; later ones tend to be slips and advertisements.
 */
export function extractItemSections(rows: Row[]): Item[][] {
  return splitIntoSections(rows)
    .map(section => buildItems(dropHeading(section)))
    .filter(items => items.some(item => getAmount(item) > 0));
}
