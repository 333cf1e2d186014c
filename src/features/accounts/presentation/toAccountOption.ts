import type {Option} from '@/components/ui';

import type {Account} from '../domain/account';

export function toAccountOption({id, name}: Account): Option<string> {
  return {value: id, label: name};
}
