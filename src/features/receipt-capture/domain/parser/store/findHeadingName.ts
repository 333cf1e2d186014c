import type {Row} from '../rows/row';
import {COMPANY_PATTERN, findFirstNameIndex, listNames} from './listNames';

/** Matches `大賀薬局` and `スーパーさくら`. */
export const BUSINESS_TYPE_PATTERN =
  /^(?:スーパー|ホテル|カフェ|ベーカリー|パティスリー|ビストロ|レストラン|居酒屋|喫茶|麺屋|道の駅).{2}|.(?:薬局|薬品|食堂|[商書酒茶肉貨魚果]店|ストアー?|マート|マルシェ|ドラッグ|市場|珈琲|医院|病院|歯科|クリニック|タクシー|交通|郵便局)$/;
/** Matches `銀座店`. */
export const BRANCH_PATTERN = /(?:店|営業所|SS)$/;
/** Matches ` 銀座店` in `さくら屋 銀座店`. */
const BRANCH_SUFFIX_PATTERN = /(?<=\S{2}) \S+(?<![商書酒茶肉貨魚果])店$/;
/** Matches `スーパーマーケット`, a type of business without a name. */
const BARE_BUSINESS_TYPE_PATTERN =
  /^(?:スーパーマーケット|(?:食品|生鮮)(?:スーパー|市場|館)|(?:ドラッグ|ディスカウント|コンビニエンス)ストアー?|ホームセンター|(?:保険|調剤)+薬局|(?:農産物)?直売所|100円ショップ|SUPER ?MARKET|DRUG ?STORE)$/i;
/** Matches `国産和牛・自家製コロッケ` and `野菜 果物`, which describe the goods. */
const GOODS_DESCRIPTION_PATTERN =
  /新鮮|安心|国産|産直|直送|厳選|自家製|自家焙煎|手[作づ]|焼き?たて|創業|オーガニック|specialty|・.+・|[ァ-ー] ?& ?[ァ-ー]|^(?:(?:野菜|果物|青果|鮮魚|精肉|惣菜|弁当|食料?品|酒|米|たばこ|医薬品|化粧品|日用品|雑貨)[ ・]?)+$/i;
/** Matches `マート`, the second line of a logo. */
const NAME_ENDING_PATTERN =
  /^(?:マート|ストアー?|薬局|食堂|商店|MART|STORE|COFFEE|CAFE)$/i;
/** Matches `さ`. */
const JAPANESE_LETTER_PATTERN = /[ぁ-ヺ一-鿿]/;

export function removeBranch(name: string): string {
  return name.replace(BRANCH_SUFFIX_PATTERN, '');
}

/** Keeps the descriptions when only a branch would remain, because a name can resemble one. */
function removeDescriptions(names: string[]): string[] {
  const remainingNames = names.filter(
    name =>
      !BARE_BUSINESS_TYPE_PATTERN.test(name) &&
      !GOODS_DESCRIPTION_PATTERN.test(name),
  );
  return remainingNames.every(name => BRANCH_PATTERN.test(name))
    ? names
    : remainingNames;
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
export function findHeadingName(headingRows: Row[]): string | undefined {
  const firstNameIndex = findFirstNameIndex(headingRows);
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
  return chooseName(removeDescriptions(storeNames.map(removeBranch)));
}
