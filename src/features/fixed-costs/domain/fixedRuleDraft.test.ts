import {buildFixedRule} from '@test/accountHelpers';
import {TODAY} from '@test/factories';

import {createFixedRuleSchema} from './fixedRuleDraft';

it.each([
  [{name: ' '}, 'validation.nameRequired'],
  [{amount: '0'}, 'validation.amountTooSmall'],
  [{categoryId: null}, 'validation.categoryRequired'],
  [{startMonth: '1969-12'}, 'validation.dateInvalid'],
  [{startMonth: '2028-02'}, 'fixedCosts.startMonthTooLate'],
])('rejects %j', (overrides, expectedMessage) => {
  const draft = buildFixedRule({amount: '8000', ...overrides});

  const {error} = createFixedRuleSchema(TODAY).safeParse(draft);

  expect(error.issues).toMatchObject([{message: expectedMessage}]);
});
