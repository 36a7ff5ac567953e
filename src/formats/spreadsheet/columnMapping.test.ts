import { assignColumn } from './columnMapping';

test('takes a column away from the field that had it', () => {
  expect(assignColumn({ date: 0, note: 1 }, 'watch', 1)).toEqual({ date: 0, watch: 1 });
});

test('unmaps the offset when the watch time is mapped', () => {
  expect(assignColumn({ date: 0, offset: 1 }, 'watchTime', 2)).toEqual({ date: 0, watchTime: 2 });
});

test('keeps the offset when the watch time is unmapped', () => {
  expect(assignColumn({ offset: 1 }, 'watchTime', undefined)).toEqual({ offset: 1 });
});
