import {changeEndDate, changeStartDate, getNamedPeriods} from './filterPeriod';

const JANUARY = {startDate: '2027-01-01', endDate: '2027-01-31'};

it('starts a month on monthStartDay', () => {
  expect(getNamedPeriods('2027-01-19', 25).lastMonth).toEqual({
    startDate: '2026-11-25',
    endDate: '2026-12-24',
  });
});

it('uses calendar dates for a year', () => {
  expect(getNamedPeriods('2027-01-19', 25).lastYear).toEqual({
    startDate: '2026-01-01',
    endDate: '2026-12-31',
  });
});

it('allows a period of one day', () => {
  expect(changeStartDate(JANUARY, '2027-01-31').endDate).toBe('2027-01-31');
});

it('drops an end date that precedes the new start date', () => {
  expect(changeStartDate(JANUARY, '2027-02-01').endDate).toBeUndefined();
});

it('drops a start date that follows the new end date', () => {
  expect(changeEndDate(JANUARY, '2026-12-31').startDate).toBeUndefined();
});
