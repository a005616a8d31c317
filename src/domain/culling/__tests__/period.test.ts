import { getPeriod } from '../period';
import { buildCalendarSections, buildDayRows, buildMonthRows } from '../periodCalendar';

const DAY_COUNTS = [
  { day: '2026-05-20', count: 2 },
  { day: '2026-05-01', count: 3 },
  { day: '2024-02-29', count: 1 },
];
const MAY = { key: '2026-05', rowCount: 5, dayCounts: DAY_COUNTS.slice(0, 2) };

describe('getPeriod', () => {
  it.each([
    [0, '2025-12-28', '2026-01-03'],
    [1, '2025-12-29', '2026-01-04'],
  ] as const)('starts a week on weekday %d, across a year', (weekStartsOn, fromDay, toDay) => {
    expect(getPeriod('week', '2026-01-01', weekStartsOn)).toMatchObject({ fromDay, toDay });
  });

  it('ends February of a leap year on the 29th', () => {
    expect(getPeriod('month', '2024-02-10', 0).toDay).toBe('2024-02-29');
  });
});

describe('the period calendar', () => {
  it('lists only the months that have photos', () => {
    const sections = buildCalendarSections(DAY_COUNTS, 'day', 0);

    expect(sections.map(({ key, rowCount }) => [key, rowCount])).toEqual([
      ['2026-05', 6],
      ['2024-02', 5],
    ]);
  });

  it('lists years newest first', () => {
    const sections = buildCalendarSections(DAY_COUNTS, 'month', 0);

    expect(sections.map(({ key }) => key)).toEqual(['2026', '2024']);
  });

  it('puts a Friday in the fifth column when weeks start on Monday', () => {
    const [firstWeek] = buildDayRows(MAY, 1);

    expect(firstWeek?.map((cell) => cell && cell.photoCount)).toEqual([
      null,
      null,
      null,
      null,
      3,
      0,
      0,
    ]);
  });

  it('sums the days of a month', () => {
    const cells = buildMonthRows({ ...MAY, key: '2026' }).flat();

    expect(cells[4]).toEqual({ day: '2026-05-01', photoCount: 5, newestDay: '2026-05-20' });
  });
});
