import {AccountDetailScreen} from './screens/AccountDetailScreen';
import {AccountFormScreen} from './screens/AccountFormScreen';
import {AccountsScreen} from './screens/AccountsScreen';
import {PaymentMethodsScreen} from './screens/PaymentMethodsScreen';
import {TransferFormScreen} from './screens/TransferFormScreen';

export const ACCOUNT_ROUTES = {
  Accounts: AccountsScreen,
  AccountDetail: AccountDetailScreen,
  AccountForm: AccountFormScreen,
  TransferForm: TransferFormScreen,
  PaymentMethods: PaymentMethodsScreen,
};
