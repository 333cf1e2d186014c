import {getNextDate, listDueDates, previewSchedule} from './schedule';

function buildSchedule(overrides = {}) {
  return {
    dayOfMonth: 10,
    intervalMonths: 1,
    startMonth: '2027-01',
    lastPostedMonth: null,
    isActive: true,
    ...overrides,
  };
}

describe('listDueDates', () => {
  it('clamps day 31 to the last day of each month', () => {
    expect(listDueDates(buildSchedule({dayOfMonth: 31}), '2027-04-30')).toEqual(
      ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'],
    );
  });

  it('clamps day 31 to February 29 in a leap year', () => {
    const schedule = buildSchedule({dayOfMonth: 31, startMonth: '2028-02'});

    expect(listDueDates(schedule, '2028-02-29')).toEqual(['2028-02-29']);
  });

  it('waits for the day of the current month', () => {
    expect(listDueDates(buildSchedule(), '2027-02-09')).toEqual(['2027-01-10']);
  });

  it('starts after the last posted month', () => {
    const schedule = buildSchedule({lastPostedMonth: '2027-02'});

    expect(listDueDates(schedule, '2027-03-10')).toEqual(['2027-03-10']);
  });

  it('counts the interval from the start month', () => {
    const schedule = buildSchedule({startMonth: '2026-11', intervalMonths: 3});

    expect(listDueDates(schedule, '2027-07-31')).toEqual([
      '2026-11-10',
      '2027-02-10',
      '2027-05-10',
    ]);
  });

  it('is empty while paused', () => {
    expect(
      listDueDates(buildSchedule({isActive: false}), '2027-06-30'),
    ).toEqual([]);
  });

  it('is empty after the clock is set back', () => {
    const schedule = buildSchedule({lastPostedMonth: '2027-06'});

    expect(listDueDates(schedule, '2027-03-31')).toEqual([]);
  });
});

describe('getNextDate', () => {
  it('keeps the cycle when the last posted month is between two scheduled months', () => {
    const schedule = buildSchedule({
      intervalMonths: 6,
      lastPostedMonth: '2027-03',
    });

    expect(getNextDate(schedule)).toBe('2027-07-10');
  });
});

describe('previewSchedule', () => {
  const TODAY = '2027-09-15';

  function previewEdit(savedOverrides, changes) {
    const savedSchedule = buildSchedule(savedOverrides);
    return previewSchedule(
      savedSchedule,
      {...savedSchedule, ...changes},
      TODAY,
    );
  }

  it('posts the past months of a new rule', () => {
    expect(
      previewSchedule(null, buildSchedule({startMonth: '2027-08'}), TODAY),
    ).toEqual({dueDates: ['2027-08-10', '2027-09-10'], nextDate: '2027-10-10'});
  });

  it('does not post a month twice when its day moves later', () => {
    expect(previewEdit({lastPostedMonth: '2027-09'}, {dayOfMonth: 25})).toEqual(
      {dueDates: [], nextDate: '2027-10-25'},
    );
  });

  it('posts the current month when its day moves into the past', () => {
    expect(
      previewEdit(
        {dayOfMonth: 25, lastPostedMonth: '2027-08'},
        {dayOfMonth: 5},
      ),
    ).toEqual({dueDates: ['2027-09-05'], nextDate: '2027-10-05'});
  });

  it('does not fill past months when the interval shortens', () => {
    expect(
      previewEdit(
        {intervalMonths: 12, lastPostedMonth: '2027-01'},
        {intervalMonths: 1},
      ),
    ).toEqual({dueDates: ['2027-09-10'], nextDate: '2027-10-10'});
  });

  it('does not fill past months when a posted rule starts earlier', () => {
    expect(
      previewEdit({lastPostedMonth: '2027-09'}, {startMonth: '2026-01'}),
    ).toEqual({dueDates: [], nextDate: '2027-10-10'});
  });

  it('waits for a start month that moves into the future', () => {
    expect(
      previewEdit({lastPostedMonth: '2027-09'}, {startMonth: '2028-01'}),
    ).toEqual({dueDates: [], nextDate: '2028-01-10'});
  });

  it('fills past months when a rule that never posted starts earlier', () => {
    expect(
      previewEdit({startMonth: '2027-10'}, {startMonth: '2027-08'}),
    ).toEqual({dueDates: ['2027-08-10', '2027-09-10'], nextDate: '2027-10-10'});
  });

  it('posts a date that was due before pausing', () => {
    expect(
      previewEdit({lastPostedMonth: '2027-08'}, {isActive: false}),
    ).toEqual({dueDates: ['2027-09-10'], nextDate: null});
  });

  it('skips the paused months of a rule that never posted', () => {
    expect(previewEdit({isActive: false}, {isActive: true})).toEqual({
      dueDates: ['2027-09-10'],
      nextDate: '2027-10-10',
    });
  });
});
