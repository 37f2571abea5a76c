import { isDueSoon, isOverdue, listBilledVehicles } from './billFilters';

const CACHED_BILL = { status: 'unpaid', dueSoonDate: '2026-08-01', dueDate: '2026-08-15' };

it.each([
  ['2026-07-31', { isDueSoon: false, isOverdue: false }],
  ['2026-08-01', { isDueSoon: true, isOverdue: false }],
  ['2026-08-15', { isDueSoon: true, isOverdue: false }],
  ['2026-08-16', { isDueSoon: false, isOverdue: true }],
])('classifies a cached bill on %s as %o', (today, expectedResult) => {
  expect({ isDueSoon: isDueSoon(CACHED_BILL, today), isOverdue: isOverdue(CACHED_BILL, today) }).toEqual(
    expectedResult,
  );
});

it('lists a plate once when only some of its tickets have a kind', () => {
  const tickets = [
    { plate: 'ABC-1234', kind: 'car' },
    { plate: 'ABC-1234', kind: null },
    { plate: null, kind: null },
  ];

  expect(listBilledVehicles(tickets)).toEqual([{ plate: 'ABC-1234', kind: 'car', billCount: 2 }]);
});
