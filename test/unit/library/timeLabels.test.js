import {
  formatDayHeading,
  formatRelativeDay,
  formatShortTime,
} from '../../../src/domain/timeLabels';

// These times have no offset, so they are local in any time zone. The day is a Friday.
const NOW_MS = Date.parse('2026-03-20T09:00');

test.each([
  ['2026-03-20T00:01', 'today'],
  ['2026-03-19T23:59', 'yesterday'],
  ['2026-03-17T23:00', '3 days ago'],
  ['2026-01-18T12:00', '2 months ago'],
  ['2023-03-01T12:00', '3 years ago'],
  ['2030-01-01T12:00', 'today'],
])('formatRelativeDay formats %s as %j', (time, expectedLabel) => {
  expect(formatRelativeDay(Date.parse(time), NOW_MS)).toBe(expectedLabel);
});

test.each([
  ['2026-03-20T08:59:30', 'now'],
  ['2026-03-20T08:48', '12 min'],
  ['2026-03-20T06:30', '2 h'],
  ['2026-03-17T12:00', 'Tue'],
  ['2026-03-13T12:00', '13 Mar'],
  ['2025-12-12T12:00', '12 Dec 2025'],
  ['2030-01-01T12:00', 'now'],
])('formatShortTime formats %s as %j', (time, expectedLabel) => {
  expect(formatShortTime(Date.parse(time), NOW_MS)).toBe(expectedLabel);
});

test.each([
  ['2026-03-20T00:01', 'Today'],
  ['2026-03-19T23:59', 'Yesterday'],
  ['2026-03-17T12:00', 'Tuesday'],
  ['2026-03-13T12:00', '13 Mar'],
])('formatDayHeading formats %s as %j', (time, expectedLabel) => {
  expect(formatDayHeading(Date.parse(time), NOW_MS)).toBe(expectedLabel);
});
