import {deleteAccount} from '@/features/accounts/data/accountDeletionRepository';
import {createAccount} from '@/features/accounts/data/accountRepository';
import {adjustBalance} from '@/features/accounts/data/adjustmentRepository';
import * as transferRepository from '@/features/accounts/data/transferRepository';
import * as ruleRepository from '@/features/fixed-costs/data/fixedRuleRepository';
import * as entryRepository from '@/features/ledger/data/entryRepository';

import {buildFixedRule} from '../accountHelpers';
import {buildAccount, buildExpense} from '../factories';
import {
  buildDate,
  getExpectedBalance,
  getToday,
  mergeModelAccounts,
  postModelRules,
} from './balanceModel';

function selectItem(items, index) {
  return items[index % items.length];
}

function buildEntryFields(model, {kind, amount, accountIndex}) {
  const isSpending = kind === 'expense' || kind === 'refund';
  return {
    kind,
    amount,
    categoryId: isSpending ? 'food' : 'salary',
    purpose: isSpending ? 'living' : null,
    accountId: selectItem([...model.accounts, {id: null}], accountIndex).id,
  };
}

function buildEntryInput(model, step) {
  return buildExpense({
    ...buildEntryFields(model, step),
    date: step.date,
    note: step.name,
  });
}

function buildRuleFields(model, step) {
  const {ruleKind, dayOfMonth, intervalMonths} = step;
  return {
    ...buildEntryFields(model, {...step, kind: ruleKind}),
    dayOfMonth,
    intervalMonths,
  };
}

function buildTransferInput(model, {accountIndex, amount, date}) {
  return {
    sourceAccountId: selectItem(model.accounts, accountIndex).id,
    targetAccountId: selectItem(model.accounts, accountIndex + 1).id,
    amount,
    date,
    memo: '',
  };
}

/** Each step has a unique name, so a note and a date identify one entry. */
async function findEntryId(database, {note, date}) {
  const {id} = await database
    .selectFrom('entries')
    .select('id')
    .where('note', '=', note)
    .where('date', '=', date)
    .executeTakeFirstOrThrow();
  return id;
}

async function findRuleId(database, {input}) {
  const rules = await ruleRepository.listFixedRules(database);
  return rules.find(rule => rule.name === input.name).id;
}

/** Each applies one step to both the database and the model, or to neither. */
export const OPERATIONS = {
  async createAccount(database, model, {name, balance}) {
    const {id} = await createAccount(
      database,
      buildAccount({name, openingBalance: balance}),
    );
    model.accounts.push({id, openingBalance: balance});
  },

  async mergeAccount(database, model, {accountIndex, recordIndex}) {
    const source = selectItem(model.accounts, accountIndex);
    const target = selectItem(model.accounts, recordIndex);
    // Two accounts remain, so that a transfer is always possible.
    if (source === target || model.accounts.length === 2) return;
    await deleteAccount(database, source.id, target.id);
    mergeModelAccounts(model, source, target);
  },

  async adjustBalance(database, model, {accountIndex, balance}) {
    const account = selectItem(model.accounts, accountIndex);
    const date = getToday(model);
    await adjustBalance(
      database,
      account.id,
      {countedBalance: balance, memo: ''},
      date,
    );
    const amount = balance - getExpectedBalance(model, account, date);
    model.adjustments.push({accountId: account.id, date, amount});
  },

  async createEntry(database, model, step) {
    const input = buildEntryInput(model, step);
    await entryRepository.createEntry(database, input);
    model.entries.push(input);
  },

  async updateEntry(database, model, step) {
    const entry = selectItem(model.entries, step.recordIndex);
    if (!entry) return;
    const input = buildEntryInput(model, step);
    const entryId = await findEntryId(database, entry);
    await entryRepository.updateEntry(database, entryId, input);
    Object.assign(entry, input);
  },

  async deleteEntry(database, model, {recordIndex, isUndone}) {
    const entry = selectItem(model.entries, recordIndex);
    if (!entry) return;
    const entryId = await findEntryId(database, entry);
    const deletedEntry = await entryRepository.deleteEntry(database, entryId);
    if (isUndone) await entryRepository.insertEntries(database, [deletedEntry]);
    else model.entries = model.entries.filter(other => other !== entry);
  },

  async createTransfer(database, model, step) {
    const input = buildTransferInput(model, step);
    const {id} = await transferRepository.createTransfer(database, input);
    model.transfers.push({...input, id});
  },

  async updateTransfer(database, model, step) {
    const transfer = selectItem(model.transfers, step.recordIndex);
    if (!transfer) return;
    const input = buildTransferInput(model, step);
    await transferRepository.updateTransfer(database, transfer.id, input);
    Object.assign(transfer, input);
  },

  async deleteTransfer(database, model, {recordIndex, isUndone}) {
    const transfer = selectItem(model.transfers, recordIndex);
    if (!transfer) return;
    const deleted = await transferRepository.deleteTransfer(
      database,
      transfer.id,
    );
    if (isUndone) await transferRepository.insertTransfer(database, deleted);
    else model.transfers = model.transfers.filter(other => other !== transfer);
  },

  async createRule(database, model, step) {
    const startMonthIndex = model.monthIndex + step.monthOffset;
    const input = buildFixedRule({
      ...buildRuleFields(model, step),
      name: step.name,
      startMonth: buildDate(startMonthIndex, 1).slice(0, 7),
    });
    await ruleRepository.createFixedRule(database, input, getToday(model));
    model.rules.push({input, startMonthIndex, nextMonthIndex: startMonthIndex});
    postModelRules(model);
  },

  async updateRule(database, model, step) {
    const rule = selectItem(model.rules, step.recordIndex);
    if (!rule) return;
    Object.assign(rule.input, buildRuleFields(model, step), {
      isActive: step.isActive,
    });
    const ruleId = await findRuleId(database, rule);
    await ruleRepository.updateFixedRule(
      database,
      ruleId,
      rule.input,
      getToday(model),
    );
    rule.nextMonthIndex = Math.max(rule.nextMonthIndex, model.monthIndex);
    postModelRules(model);
  },

  async deleteRule(database, model, {recordIndex}) {
    const rule = selectItem(model.rules, recordIndex);
    if (!rule) return;
    await ruleRepository.deleteFixedRule(
      database,
      await findRuleId(database, rule),
    );
    model.rules = model.rules.filter(other => other !== rule);
  },

  async advanceClock(database, model, {monthOffset}) {
    model.monthIndex += Math.abs(monthOffset);
    await ruleRepository.postDueEntries(database, getToday(model));
    postModelRules(model);
  },
};
