import {getRuleKey} from './ruleIndex';
import type {ShelfLifeRule} from './shelfLifeRule';

/** Matches `卵`, `た` and `エ`. */
const JAPANESE_CHARACTER_PATTERN = /[ぁ-ヿ一-鿿]/;

interface Spelling {
  keyword: string;
  lookupKey: string;
}

/** A built-in food with all its spellings, or one rule that the user added. */
export interface Food {
  /** The rule of the first spelling. */
  rule: ShelfLifeRule;
  spellings: Spelling[];
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The user's own foods come first, then the table in its order. */
export function listFoods(rules: ShelfLifeRule[]): Food[] {
  const userFoods: Food[] = [];
  const builtInFoodsById = new Map<string, Food>();
  for (const rule of rules) {
    const spelling = {keyword: rule.keyword, lookupKey: getRuleKey(rule)};
    if (rule.builtIn) {
      const food = builtInFoodsById.get(rule.foodId) ?? {rule, spellings: []};
      food.spellings.push(spelling);
      builtInFoodsById.set(rule.foodId, food);
    } else {
      userFoods.push({rule, spellings: [spelling]});
    }
  }
  return [...userFoods, ...builtInFoodsById.values()];
}

export function getFoodName({rule, spellings}: Food, language: string): string {
  if (language === 'ja' || !rule.builtIn) return rule.keyword;
  const englishSpelling = spellings.find(
    ({keyword}) => !JAPANESE_CHARACTER_PATTERN.test(keyword),
  );
  return capitalizeText(englishSpelling?.keyword ?? rule.keyword);
}
