import {screen} from '@testing-library/react-native';

import {createFixedRule} from '@/features/fixed-costs/data/fixedRuleRepository';

import {buildFixedRule, listEntryValues} from '../accountHelpers';
import {emitLifecycleStates} from '../interactions';
import {renderApp} from '../renderApp';

const EXPECTED_DATES = ['2027-02-28', '2027-03-31', '2027-04-30'];

/** The rule is saved on February 1, and the next launch is on April 30. */
function launchAfterTwoMonths({hasWriteFailure = false} = {}) {
  return renderApp({
    seed: async (database, services) => {
      await createFixedRule(
        database,
        buildFixedRule({amount: 8_000, dayOfMonth: 31, startMonth: '2027-02'}),
        '2027-02-01',
      );
      services.clock.setNow(new Date('2027-04-30T12:00:00'));
      if (hasWriteFailure)
        services.sqlEngine.failNextStatement(/update "fixedRules"/);
    },
  });
}

it('posts one entry for each missed month', async () => {
  const {database} = await launchAfterTwoMonths();

  expect(await listEntryValues(database, 'date')).toEqual(EXPECTED_DATES);
});

it('says what was added', async () => {
  await launchAfterTwoMonths();

  expect(await screen.findByText('Recorded 3 entries: Rent')).toBeOnTheScreen();
});

it('adds none on reopening', async () => {
  const {database, relaunchApp} = await launchAfterTwoMonths();

  await relaunchApp();

  expect(await listEntryValues(database, 'date')).toEqual(EXPECTED_DATES);
});

it('posts the next month on foreground', async () => {
  const {database, services} = await launchAfterTwoMonths();

  services.clock.setNow(new Date('2027-05-31T07:00:00'));
  await emitLifecycleStates(services, 'background', 'active');

  expect(await listEntryValues(database, 'date')).toEqual([
    ...EXPECTED_DATES,
    '2027-05-31',
  ]);
});

it('adds an entry posted on foreground to the month total', async () => {
  const {services} = await launchAfterTwoMonths();

  services.clock.setNow(new Date('2027-05-31T07:00:00'));
  await emitLifecycleStates(services, 'background', 'active');

  expect(
    await screen.findByLabelText('Spent this month: ¥8,000'),
  ).toBeOnTheScreen();
});

it('posts nothing when a write fails', async () => {
  const {database} = await launchAfterTwoMonths({hasWriteFailure: true});

  expect(await listEntryValues(database, 'date')).toEqual([]);
});

it('retries a failed posting on foreground', async () => {
  const {database, services} = await launchAfterTwoMonths({
    hasWriteFailure: true,
  });

  await emitLifecycleStates(services, 'background', 'active');

  expect(await listEntryValues(database, 'date')).toEqual(EXPECTED_DATES);
});
