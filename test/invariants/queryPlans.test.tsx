import {createFridgeItems} from '@/features/fridge/data/fridgeRepository';
import {createEntry} from '@/features/ledger/data/entryRepository';
import {buildExpense, buildFridgeItem} from '@test/factories';
import {createFakeServices} from '@test/fakes/createFakeServices';
import {openTab, pressButton, pressByRole} from '@test/interactions';
import {addExpense} from '@test/ledgerInteractions';
import {renderApp} from '@test/renderApp';

/** Matches `SCAN entries`: a plan step that reads a table which grows every month. */
const GROWING_TABLE_PATTERN =
  /^(SCAN|SEARCH) (entries|accountMoves|receipts|fridgeItems)\b/;
/** Matches `(date>? AND date<?)`: a closed date range, one day or one key. */
const BOUNDED_READ_PATTERN =
  /date>\? AND date<\?|closedOn>\? AND closedOn<\?|\((date|id|entryId|receiptId)=\?\)/;

const IN_STOCK_READ =
  'SEARCH fridgeItems USING INDEX fridgeItemsByStatus (status=?)';

async function seedRecords(database) {
  await createEntry(database, buildExpense());
  await createFridgeItems(database, [buildFridgeItem()]);
}

/** Launches the app and collects the plan steps of each statement that reads a growing table. */
async function renderRecordingApp() {
  const services = createFakeServices();
  const connection = await services.sqlEngine.openConnection();
  const planSteps = new Set();

  async function execute(sql, parameters) {
    if (!sql.startsWith('PRAGMA')) {
      const plan = await connection.execute(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters,
      );
      for (const {detail} of plan.rows) {
        if (GROWING_TABLE_PATTERN.test(detail)) planSteps.add(detail);
      }
    }
    return connection.execute(sql, parameters);
  }

  const sqlEngine = {openConnection: async () => ({...connection, execute})};
  await renderApp({
    services: {...services, sqlEngine},
    seed: async database => {
      await seedRecords(database);
      planSteps.clear();
    },
  });
  return planSteps;
}

function listUnboundedReads(planSteps) {
  if (planSteps.size === 0) throw new Error('planSteps must not be empty');
  return [...planSteps].filter(step => !BOUNDED_READ_PATTERN.test(step)).sort();
}

it('reads beyond the month at launch only for the receipt cleanup and the fridge badge', async () => {
  const planSteps = await renderRecordingApp();

  expect(listUnboundedReads(planSteps)).toEqual([
    'SCAN receipts',
    IN_STOCK_READ,
  ]);
});

it.each(['Previous month', 'Calendar', 'Summary', 'Budgets'])(
  'reads only date ranges for %s',
  async buttonName => {
    const planSteps = await renderRecordingApp();
    planSteps.clear();

    await pressButton(buttonName);

    expect(listUnboundedReads(planSteps)).toEqual([]);
  },
);

it('reads only date ranges for the food loss', async () => {
  const planSteps = await renderRecordingApp();
  await pressButton('Summary');
  planSteps.clear();

  await pressButton(/No food went to waste/);

  expect(listUnboundedReads(planSteps)).toEqual([]);
});

it('reads only date ranges for the business year', async () => {
  const planSteps = await renderRecordingApp();
  await pressButton('Summary');
  await pressByRole('radio', 'Business');
  planSteps.clear();

  await pressButton(/Profit from January to December/);

  expect(listUnboundedReads(planSteps)).toEqual([]);
});

it('reads only the month and the items in stock after a save', async () => {
  const planSteps = await renderRecordingApp();
  await openTab('Settings');
  await openTab('Ledger');
  planSteps.clear();

  await addExpense('8', 'Food');

  expect(listUnboundedReads(planSteps)).toEqual([IN_STOCK_READ]);
});
