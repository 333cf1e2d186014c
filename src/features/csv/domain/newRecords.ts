import type {PaymentMethod} from '@/features/accounts/domain/paymentMethod';
import type {CategoryInput} from '@/features/categories/domain/category';
import type {EmojiName} from '@/theme/emoji';
import {PALETTE_COLORS} from '@/theme/tokens';

import {hashText} from './hashText';
import type {NameMapping} from './nameMapping';
import {indexSpellings, normalizeKeyword} from './parser/keywords';

const ICONS_BY_NAME = indexSpellings<EmojiName>({
  car: ['クルマ', '自動車', '車', 'Car'],
  couch: ['大型出費', '特別な支出'],
  banknote: ['現金・カード', '立替金返済'],
  dog: ['ペット', 'Pets'],
  teddyBear: ['子ども', '子供', '育児', 'Children'],
  airplane: ['旅行', 'Travel'],
  chartIncreasing: ['配当所得', '投資'],
});

export function buildNewCategory({
  group,
  sourceName,
  canonicalSourceName,
}: NameMapping): CategoryInput {
  const defaultIcon = group === 'income' ? 'coin' : 'shoppingBags';
  return {
    name: sourceName,
    isFood: group === 'expense' && canonicalSourceName === 'food',
    icon: ICONS_BY_NAME.get(normalizeKeyword(sourceName)) ?? defaultIcon,
    color:
      PALETTE_COLORS[hashText(sourceName) % PALETTE_COLORS.length] ?? 'slate',
  };
}

export function buildNewPaymentMethod({
  sourceName,
  canonicalSourceName,
}: NameMapping): Pick<
  PaymentMethod,
  'name' | 'defaultKey' | 'defaultAccountId'
> {
  return canonicalSourceName === 'unspecified'
    ? {name: null, defaultKey: 'unspecified', defaultAccountId: null}
    : {name: sourceName, defaultKey: null, defaultAccountId: null};
}
