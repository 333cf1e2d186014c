import {removeWhitespace} from '../normalizeLines';
import {isContactText} from '../rows/metadata';
import {isSummaryRow, type Row} from '../rows/row';
import {findChainName, findMisreadChainName} from './findChainName';

const MAX_HEADING_ROW_COUNT = 15;
const MIN_LETTER_RATIO = 0.7;

/** Matches `株式会社` and `(有)`. */
const COMPANY_PATTERN = /(?:株式|有限|合同)会社|\([株有]\)/;
/** Matches `大賀薬局` and `スーパーさくら`. */
const BUSINESS_TYPE_PATTERN =
  /^(?:スーパー|ホテル|カフェ|ベーカリー|居酒屋|喫茶).{2}|.(?:薬局|食堂|[商書酒茶肉貨]店|ストアー?|マート|市場|珈琲|医院|病院|クリニック|タクシー|交通|郵便局)$/;
/** Matches `銀座店`. */
const BRANCH_PATTERN = /(?:店|営業所|SS)$/;
/** Matches ` 銀座店` in `さくら屋 銀座店`. */
const BRANCH_SUFFIX_PATTERN = /(?<=\S{2}) \S+(?<![商書酒茶肉貨])店$/;
/** Matches ` TEL03-1234-5678` after a name. */
const PHONE_SUFFIX_PATTERN = /\(?(?:(?<![A-Z])TEL|電話|☎|0\d{1,4}-\d).*$/i;
/** Matches `** ` and ` **` in `** さくら屋 **`, and `発行者:`. */
const DECORATION_PATTERN =
  /^(?:発行者|加盟店名?|店名|事業者名?)[ :]*|^[^\dA-Za-zぁ-ヺ一-鿿]+|[^\dA-Za-zÀ-ÿぁ-ヺー一-鿿]+$/g;
/** Matches `毎日をもっと楽しく` and `手打ちそばの店`. */
const SLOGAN_PATTERN =
  /[を、。!]|毎度|ようこそ|^(?:since|welcome|thank)|アプリ|会員|(?:のお?店|専門店|屋さん|様)$/i;
/** Matches `マート`, the second line of a logo. */
const NAME_ENDING_PATTERN =
  /^(?:マート|ストアー?|薬局|食堂|商店|MART|STORE|COFFEE|CAFE)$/i;
/** Matches `さ`. */
const JAPANESE_LETTER_PATTERN = /[ぁ-ヺ一-鿿]/;
/** Matches `A`, `あ` and `店`. */
const LETTER_PATTERN = /[A-Za-zÀ-ÿぁ-ヿ一-鿿々]/g;

function cleanName(text: string): string {
  return text
    .replace(PHONE_SUFFIX_PATTERN, '')
    .replace(COMPANY_PATTERN, '')
    .replace(DECORATION_PATTERN, '');
}

function isNameLike(name: string): boolean {
  const letterCount = name.match(LETTER_PATTERN)?.length ?? 0;
  return (
    letterCount >= 2 &&
    letterCount >= removeWhitespace(name).length * MIN_LETTER_RATIO &&
    !isContactText(name)
  );
}

function listNames(rows: Row[]): string[] {
  return rows
    .filter(row => row.kind === 'text' || isContactText(row.text))
    .filter(row => !SLOGAN_PATTERN.test(row.text))
    .map(row => cleanName(row.text))
    .filter(isNameLike);
}

function countHeadingRows(rows: Row[]): number {
  const priceIndex = rows.findIndex(
    row => row.price !== null && (!row.price.isBareNumber || isSummaryRow(row)),
  );
  return Math.min(
    priceIndex === -1 ? rows.length : priceIndex,
    MAX_HEADING_ROW_COUNT,
  );
}

/** Taglines and mall names come above the name, and its romanized form below it. */
function chooseName(names: string[]): string | undefined {
  const endingIndex = names.findIndex(name => NAME_ENDING_PATTERN.test(name));
  if (endingIndex > 0) return `${names[endingIndex - 1]} ${names[endingIndex]}`;
  const namesWithoutBranch = names.filter(name => !BRANCH_PATTERN.test(name));
  return (
    names.find(name => BUSINESS_TYPE_PATTERN.test(name)) ??
    namesWithoutBranch.findLast(name => JAPANESE_LETTER_PATTERN.test(name)) ??
    namesWithoutBranch.at(-1)
  );
}

/** Searches the rows above the branch, address or date. */
function findHeadingName(headingRows: Row[]): string | undefined {
  const firstNameIndex = headingRows.findIndex(
    row => listNames([row]).length > 0,
  );
  const detailIndex = headingRows.findIndex(
    (row, index) =>
      index > firstNameIndex &&
      (row.kind === 'metadata' || COMPANY_PATTERN.test(row.text)),
  );
  const names = listNames(
    detailIndex === -1 ? headingRows : headingRows.slice(0, detailIndex),
  );
  const branchIndex = names.findIndex(name => BRANCH_PATTERN.test(name));
  const storeNames =
    branchIndex === -1 ? names : names.slice(0, branchIndex + 1);
  return chooseName(
    storeNames.map(name => name.replace(BRANCH_SUFFIX_PATTERN, '')),
  );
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
  rows: Row[],
  itemLabels: string[],
): string | null {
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
    null
  );
}
