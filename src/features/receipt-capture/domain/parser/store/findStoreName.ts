import {isContactText} from '../rows/metadata';
import {isSummaryRow, type Row} from '../rows/row';
import {findChainName, findMisreadChainName} from './findChainName';
import {
  BRANCH_PATTERN,
  BUSINESS_TYPE_PATTERN,
  findHeadingName,
  removeBranch,
} from './findHeadingName';
import {
  COMPANY_PATTERN,
  findFirstNameIndex,
  isNameLike,
  listNames,
} from './listNames';

const MAX_HEADING_ROW_COUNT = 15;

/** Matches `イオン本町店内`, `ルミネ立川 8F` and `ローソン銀行`. */
const OTHER_BUSINESS_PATTERN = /(?:店内|館内|構内|\d[F階])\)?$|銀行/;

function countHeadingRows(rows: Row[]): number {
  const priceIndex = rows.findIndex(
    row => row.price !== null && (!row.price.isBareNumber || isSummaryRow(row)),
  );
  return Math.min(
    priceIndex === -1 ? rows.length : priceIndex,
    MAX_HEADING_ROW_COUNT,
  );
}

/** Below its own name, a tenant prints that of the store or mall around it. */
function removeOtherBusinesses(rows: Row[]): Row[] {
  const firstNameIndex = findFirstNameIndex(rows);
  return rows.filter(
    (row, index) =>
      index <= firstNameIndex || !OTHER_BUSINESS_PATTERN.test(row.text),
  );
}

/** A formal receipt names its issuer at the bottom, above the address. */
function findNameAboveContact(rows: Row[]): string | undefined {
  const nameRow = rows.find((_row, index) =>
    isContactText(rows[index + 1]?.text ?? ''),
  );
  return listNames(nameRow ? [nameRow] : []).map(removeBranch)[0];
}

/** A card slip or an advertisement often repeats the branch with the store's name before it. */
function findNameBeforeBranch(
  rows: Row[],
  branchName: string | undefined,
): string | undefined {
  if (branchName === undefined) return undefined;
  return listNames(rows.filter(row => row.text.includes(branchName)))
    .map(name => name.slice(0, name.indexOf(branchName)).trim())
    .find(isNameLike);
}

/** Prefers a known chain, then the name in the heading, then the issuing company, then the branch. */
export function findStoreName(
  receiptRows: Row[],
  itemLabels: string[],
): string | null {
  const rows = removeOtherBusinesses(receiptRows);
  const itemLabelSet = new Set(itemLabels);
  const isAboutStore = (row: Row): boolean =>
    !itemLabelSet.has(row.label) && !isSummaryRow(row);
  const storeRows = rows.filter(isAboutStore);
  const headingRows = rows
    .slice(0, countHeadingRows(rows))
    .filter(isAboutStore);
  const companyRows = storeRows.filter(
    row =>
      COMPANY_PATTERN.test(row.text) || BUSINESS_TYPE_PATTERN.test(row.text),
  );
  const contactRows = storeRows.filter(
    row => row.kind === 'metadata' && isContactText(row.text),
  );
  const branchName = listNames(headingRows).find(name =>
    BRANCH_PATTERN.test(name),
  );
  const headingName = findHeadingName(headingRows);

  const receiptText = storeRows.map(row => row.text).join('\n');
  const findChainIn = (searchedRows: Row[]): string | undefined =>
    findChainName(
      searchedRows.map(row => row.text),
      receiptText,
    );
  // A chain's logo is often unreadable, but its footer advertises its own app or card.
  const mayBeChain = branchName !== undefined || headingName === undefined;
  return (
    findChainIn(headingRows) ??
    findChainIn([...companyRows, ...contactRows]) ??
    findMisreadChainName(headingRows.map(row => row.text)) ??
    findChainIn(mayBeChain ? storeRows : []) ??
    headingName ??
    findNameBeforeBranch(storeRows, branchName) ??
    listNames(companyRows)[0] ??
    branchName ??
    findNameAboveContact(storeRows) ??
    null
  );
}
