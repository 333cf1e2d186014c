import type {
  CategoryKind,
  DefaultCategoryKey,
  DefaultPaymentMethodKey,
} from '@/database/enums';

import {EATING_OUT_SUBCATEGORIES} from './parser/formats/subcategories';
import {indexSpellings, normalizeKeyword} from './parser/keywords';

export type NameGroup = CategoryKind | 'paymentMethod';

/** The names that Zaim and Money Forward ME have for Okatte's default records. */
const DEFAULT_KEYS_BY_ALIAS: Record<NameGroup, Map<string, string>> = {
  expense: indexSpellings<DefaultCategoryKey>({
    eatingOut: EATING_OUT_SUBCATEGORIES,
    household: ['日用雑貨'],
    transport: ['交通'],
    housing: ['住宅'],
    utilities: ['水道・光熱'],
    phone: ['通信'],
    health: ['医療・保険', '健康・医療'],
    leisure: ['エンタメ'],
    clothing: ['美容・衣服'],
    education: ['教育・教養', '教養・教育'],
    taxAndInsurance: ['税金', '税・社会保障', '保険'],
    other: ['', '未分類'],
  }),
  income: indexSpellings<DefaultCategoryKey>({
    salary: ['給与所得'],
    sales: ['事業所得', '事業・副業'],
    otherIncome: ['', 'Other', 'その他', 'その他入金', '不明な入金', '未分類'],
  }),
  paymentMethod: indexSpellings<DefaultPaymentMethodKey>({
    cash: ['お財布', '財布'],
    card: ['クレジットカード'],
    bankTransfer: ['銀行'],
  }),
};

export function findAliasedDefaultKey(
  group: NameGroup,
  name: string,
): string | undefined {
  return DEFAULT_KEYS_BY_ALIAS[group].get(normalizeKeyword(name));
}
