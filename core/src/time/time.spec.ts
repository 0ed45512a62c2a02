import fc from 'fast-check';
import {
  addAddisDays,
  countDaysBetween,
  formatDay,
  formatEthiopianClock,
  formatPickupTime,
  formatStopwatch,
  fromAddisWallTime,
  getAddisDay,
  toAddisWallTime,
  toDateParts,
  toIsoDay,
} from '.';

describe('Addis wall time', () => {
  it.each([
    ['2027-01-09T19:00', '2027-01-09T16:00:00.000Z'],
    ['2027-01-10T00:30', '2027-01-09T21:30:00.000Z'],
    // This wall time does not exist in New York.
    ['2027-03-14T02:30', '2027-03-13T23:30:00.000Z'],
  ])('converts between %s and %s', (wallTime, timestamp) => {
    expect(fromAddisWallTime(wallTime).toISOString()).toBe(timestamp);
    expect(toAddisWallTime(new Date(timestamp))).toBe(wallTime);
  });

  it('starts a day at 21:00 UTC', () => {
    expect(getAddisDay(new Date('2027-01-09T20:59:59.999Z'))).toBe('2027-01-09');
    expect(getAddisDay(new Date('2027-01-09T21:00:00.000Z'))).toBe('2027-01-10');
  });

  it('counts days across a leap day', () => {
    expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
  });
});

describe('Ethiopian calendar', () => {
  it.each([
    ['2027-09-11', 'Pagume 6, 2019', 'ጳጉሜ 6፣ 2019'],
    ['2027-09-12', 'Meskerem 1, 2020', 'መስከረም 1፣ 2020'],
    ['2026-09-11', 'Meskerem 1, 2019', 'መስከረም 1፣ 2019'],
    ['2027-01-08', 'Tahsas 30, 2019', 'ታኅሣሥ 30፣ 2019'],
  ])('formats %s as %s', (isoDay, english, amharic) => {
    expect(formatDay(isoDay, 'en', { withYear: true, calendar: 'ethiopian' })).toBe(english);
    expect(formatDay(isoDay, 'am', { withYear: true })).toBe(amharic);
  });

  it.each([
    ['Pagume 6 of a common year', { year: 2020, month: 13, day: 6 }, 'ethiopian'],
    ['day 31 of an Ethiopian month', { year: 2020, month: 1, day: 31 }, 'ethiopian'],
    ['29 February of a common year', { year: 2027, month: 2, day: 29 }, 'gregorian'],
    ['a Gregorian month 13', { year: 2027, month: 13, day: 1 }, 'gregorian'],
    ['day 0', { year: 2027, month: 1, day: 0 }, 'gregorian'],
  ] as const)('rejects %s', (_description, parts, calendar) => {
    expect(toIsoDay(parts, calendar)).toBeNull();
  });

  it('round-trips any day of the century', () => {
    fc.assert(
      fc.property(fc.nat(36_500), (dayCount) => {
        const isoDay = addAddisDays('2000-01-01', dayCount);
        expect(toIsoDay(toDateParts(isoDay, 'ethiopian'), 'ethiopian')).toBe(isoDay);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('Ethiopian clock', () => {
  it.each([
    ['00:30', '6:30 at night', 'ሌሊት 6:30'],
    ['05:59', '11:59 at night', 'ሌሊት 11:59'],
    ['06:00', '12:00 morning', 'ጠዋት 12:00'],
    ['07:00', '1:00 morning', 'ጠዋት 1:00'],
    ['12:00', '6:00 afternoon', 'ቀን 6:00'],
    ['18:00', '12:00 evening', 'ምሽት 12:00'],
    ['19:00', '1:00 evening', 'ምሽት 1:00'],
  ])('formats %s as %s', (clock, english, amharic) => {
    const time = fromAddisWallTime(`2027-01-08T${clock}`);
    expect(formatEthiopianClock(time, 'en')).toBe(english);
    expect(formatEthiopianClock(time, 'am')).toBe(amharic);
  });

  it('includes the day and both clocks in a pickup time', () => {
    const time = fromAddisWallTime('2027-01-08T07:00');
    expect(formatPickupTime(time, 'en')).toBe('Fri 8 Jan, 07:00 (1:00 morning, Ethiopian time)');
    expect(formatPickupTime(time, 'am')).toBe('ዓርብ ታኅሣሥ 30፣ ጠዋት 1:00 (07:00)');
  });
});

it.each([
  [-1000, '0:00'],
  [65_900, '1:05'],
  [3_600_000, '60:00'],
])('formatStopwatch formats %d ms as %s', (durationMs, expected) => {
  expect(formatStopwatch(durationMs)).toBe(expected);
});
