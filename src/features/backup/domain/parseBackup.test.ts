import {readFixtureBackup} from '@test/fixtures/backupFixture';

import {parseBackup} from './parseBackup';

const FIXTURE_JSON = JSON.stringify(readFixtureBackup());

function getRejection(text) {
  try {
    parseBackup(text);
    return null;
  } catch ({reason, detail}) {
    return {reason, detail};
  }
}

function buildJson(overrides) {
  return JSON.stringify({...readFixtureBackup(), ...overrides});
}

function buildJsonWithEdit(table, index, changes) {
  const backup = readFixtureBackup();
  Object.assign(backup[table][index], changes);
  return JSON.stringify(backup);
}

describe('the file as a whole', () => {
  it('keeps every field of the version 1 fixture', () => {
    expect(parseBackup(FIXTURE_JSON)).toMatchObject(readFixtureBackup());
  });

  it('accepts a byte order mark', () => {
    expect(getRejection(`\uFEFF${FIXTURE_JSON}`)).toBeNull();
  });

  it.each([
    ['truncated JSON', 'damaged', FIXTURE_JSON.slice(0, 500)],
    ['an empty file', 'damaged', ''],
    ['a CSV file', 'notBackup', 'date,amount\n2027-01-05,1200'],
    ["another app's JSON", 'notBackup', '{"schemaVersion": 7}'],
    ['null', 'notBackup', 'null'],
    [
      'a newer version with other fields',
      'newerVersion',
      '{"format": "okatte-backup", "schemaVersion": 999}',
    ],
    ['version 0', 'invalidValue', buildJson({schemaVersion: 0})],
    ['a missing table', 'invalidValue', buildJson({staples: undefined})],
    [
      'an invalid setting',
      'invalidValue',
      buildJson({settings: {monthStartDay: 31}}),
    ],
    ['no payment method', 'noPaymentMethod', buildJson({paymentMethods: []})],
    [
      'no income category',
      'noCategory',
      buildJsonWithEdit('categories', 2, {kind: 'expense'}),
    ],
  ])('rejects %s as %s', (_description, reason, text) => {
    expect(getRejection(text)).toMatchObject({reason});
  });

  it.each(['2027-01-05T12:00:00+09:00', '2027-01-05 03:00:00.000Z'])(
    'normalizes the timestamp %s',
    createdAt => {
      const backup = parseBackup(buildJson({createdAt}));

      expect(backup.createdAt).toBe('2027-01-05T03:00:00.000Z');
    },
  );

  it('ignores a lock setting', () => {
    const {settings} = parseBackup(buildJson({settings: {lockEnabled: false}}));

    expect(settings).not.toHaveProperty('lockEnabled');
  });
});

describe('fields', () => {
  it.each([
    ['entries', 'amount', '1580'],
    ['entries', 'amount', 0],
    ['entries', 'amount', 1.5],
    ['entries', 'date', '2027-02-30'],
    ['entries', 'purpose', null],
    ['entries', 'note', undefined],
    ['categories', 'isFood', 1],
    ['categories', 'icon', 'unicorn'],
    ['budgets', 'startMonth', '2027-13'],
    ['fixedRules', 'intervalMonths', 5],
    ['fixedRules', 'kind', 'refund'],
    ['receipts', 'lines', '[]'],
    ['accountMoves', 'transferId', 'atm'],
    ['fridgeItems', 'closedOn', '2027-01-05'],
  ])('rejects %s[0].%s with the value %p', (table, field, value) => {
    expect(getRejection(buildJsonWithEdit(table, 0, {[field]: value}))).toEqual(
      {
        reason: 'invalidValue',
        detail: `${table}[0].${field}`,
      },
    );
  });

  it.each([
    ['an entry dated decades ahead', 'entries', 2, {date: '2099-01-01'}],
    ['a note beyond the form limit', 'entries', 2, {note: 'a'.repeat(5_000)}],
    [
      'a merged opening balance',
      'accounts',
      0,
      {openingBalance: -1_999_999_998},
    ],
    ['a large adjustment', 'accountMoves', 5, {amount: 1_999_999_998}],
    ['a fridge item priced at zero', 'fridgeItems', 0, {price: 0}],
    [
      'a file name that starts with a hyphen',
      'receipts',
      0,
      {imageFileName: '-a_1.jpg'},
    ],
  ])('accepts %s', (_description, table, index, changes) => {
    expect(getRejection(buildJsonWithEdit(table, index, changes))).toBeNull();
  });

  it.each(['../okatte.sqlite', '/a.jpg', 'a\\b.jpg', '..', ''])(
    'rejects the image file name %p',
    imageFileName => {
      expect(
        getRejection(buildJsonWithEdit('receipts', 0, {imageFileName})),
      ).toEqual({reason: 'unsafePath', detail: imageFileName});
    },
  );
});

describe('relations', () => {
  it.each([
    ['entries[1].id', 'entries', 1, {id: 'groceries'}],
    ['categories[1].defaultKey', 'categories', 1, {defaultKey: 'food'}],
    ['budgets[1].categoryId+startMonth', 'budgets', 1, {startMonth: '2026-11'}],
    [
      'entries[2].fixedRuleId+fixedMonth',
      'entries',
      2,
      {fixedRuleId: 'rent', fixedMonth: '2026-11'},
    ],
    ['accountMoves[5].entryId', 'accountMoves', 5, {entryId: 'groceries'}],
  ])('rejects the duplicate %s', (detail, table, index, changes) => {
    expect(getRejection(buildJsonWithEdit(table, index, changes))).toEqual({
      reason: 'duplicateRecord',
      detail,
    });
  });

  it.each([
    ['entries', 1, 'categoryId'],
    ['entries', 1, 'fixedRuleId'],
    ['presets', 0, 'paymentMethodId'],
    ['fixedRules', 0, 'accountId'],
    ['paymentMethods', 0, 'defaultAccountId'],
    ['accountMoves', 0, 'entryId'],
    ['fridgeItems', 0, 'receiptId'],
  ])('rejects a dangling %s[%d].%s', (table, index, field) => {
    expect(
      getRejection(buildJsonWithEdit(table, index, {[field]: 'unknown'})),
    ).toEqual({
      reason: 'danglingReference',
      detail: `${table}[${index}].${field}`,
    });
  });

  it.each([
    ['has the opposite sign', 'accountMoves', {amount: 1_580}],
    ['has another date', 'accountMoves', {date: '2027-01-01'}],
    ['is in another account', 'accountMoves', {accountId: 'bank'}],
    ['is missing', 'accountMoves', {entryId: null}],
    ['exists although the entry has no account', 'entries', {accountId: null}],
  ])('rejects an entry whose move %s', (_description, table, changes) => {
    expect(getRejection(buildJsonWithEdit(table, 0, changes))).toEqual({
      reason: 'entryMoveMismatch',
      detail: 'entries[0]',
    });
  });

  it.each([
    ['one move', 4, {transferId: null}],
    ['three moves', 5, {transferId: 'atm'}],
    ['unequal amounts', 4, {amount: 19_000}],
    ['two dates', 4, {date: '2027-01-03'}],
    ['one account', 4, {accountId: 'bank'}],
  ])('rejects a transfer with %s', (_description, index, changes) => {
    expect(
      getRejection(buildJsonWithEdit('accountMoves', index, changes)),
    ).toEqual({reason: 'transferMismatch', detail: 'accountMoves[3]'});
  });
});
