import type {DefaultPaymentMethodKey} from '@/database/enums';
import type {PaymentMethodRow} from '@/database/tables';
import type {EmojiName} from '@/theme/emoji';
import type {PaletteColor} from '@/theme/tokens';

export type PaymentMethod = PaymentMethodRow;

export type PaymentMethodInput = Pick<
  PaymentMethod,
  'name' | 'defaultAccountId'
>;

interface Appearance {
  icon: EmojiName;
  color: PaletteColor;
}

const APPEARANCES: Record<DefaultPaymentMethodKey, Appearance> = {
  cash: {icon: 'banknote', color: 'green'},
  card: {icon: 'creditCard', color: 'yellow'},
  eMoney: {icon: 'phone', color: 'violet'},
  bankTransfer: {icon: 'bank', color: 'indigo'},
  unspecified: {icon: 'coin', color: 'slate'},
};

export function getPaymentMethodAppearance({
  defaultKey,
}: Pick<PaymentMethod, 'defaultKey'>): Appearance {
  return APPEARANCES[defaultKey ?? 'unspecified'];
}
