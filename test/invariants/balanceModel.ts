// A reference model of the balances in plain arrays. It shares no code with the app.

const ENTRY_SIGNS = {expense: -1, refund: 1, income: 1, businessIncome: 1};

/** `monthIndex` 0 is January 2027. `day` is clamped to the month's last day. */
export function buildDate(monthIndex, day) {
  const lastDay = new Date(Date.UTC(2027, monthIndex + 1, 0)).getUTCDate();
  const date = new Date(Date.UTC(2027, monthIndex, Math.min(day, lastDay)));
  return date.toISOString().slice(0, 10);
}

export function createModel() {
  return {
    monthIndex: 0,
    accounts: [],
    entries: [],
    transfers: [],
    adjustments: [],
    rules: [],
  };
}

export function getToday(model) {
  return buildDate(model.monthIndex, 15);
}

export function getExpectedBalance(model, account, asOfDate = '9999-12-31') {
  const moves = [
    ...model.adjustments,
    ...model.entries.map(entry => ({
      ...entry,
      amount: ENTRY_SIGNS[entry.kind] * entry.amount,
    })),
    ...model.transfers.flatMap(
      ({sourceAccountId, targetAccountId, date, amount}) => [
        {accountId: sourceAccountId, date, amount: -amount},
        {accountId: targetAccountId, date, amount},
      ],
    ),
  ];
  return moves
    .filter(move => move.accountId === account.id && move.date <= asOfDate)
    .reduce((balance, move) => balance + move.amount, account.openingBalance);
}

/** `rule.nextMonthIndex` is the first month that can still be posted. */
export function postModelRules(model) {
  for (const rule of model.rules.filter(({input}) => input.isActive)) {
    const {name, kind, amount, accountId, dayOfMonth, intervalMonths} =
      rule.input;
    for (
      let index = rule.nextMonthIndex;
      index <= model.monthIndex;
      index += 1
    ) {
      const date = buildDate(index, dayOfMonth);
      const isScheduled = (index - rule.startMonthIndex) % intervalMonths === 0;
      if (isScheduled && date <= getToday(model)) {
        model.entries.push({note: name, kind, amount, accountId, date});
        rule.nextMonthIndex = index + 1;
      }
    }
  }
}

export function mergeModelAccounts(model, source, target) {
  const ruleInputs = model.rules.map(rule => rule.input);
  for (const record of [
    ...model.entries,
    ...model.transfers,
    ...model.adjustments,
    ...ruleInputs,
  ]) {
    for (const key of ['accountId', 'sourceAccountId', 'targetAccountId']) {
      if (record[key] === source.id) record[key] = target.id;
    }
  }
  target.openingBalance += source.openingBalance;
  model.accounts = model.accounts.filter(account => account !== source);
  model.transfers = model.transfers.filter(
    transfer => transfer.sourceAccountId !== transfer.targetAccountId,
  );
}
