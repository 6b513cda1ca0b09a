import { buildEvent } from '../../../../test/support/buildEvent';
import { filterDosesByName, findDoseByName, listLastDoses } from '../lastDoses';

const lastDoses = listLastDoses([
  buildEvent({ type: 'medication', startAt: 1, medicineName: 'vitamin d', dose: '2 drops' }),
  buildEvent({ type: 'medication', startAt: 2, medicineName: 'Iron' }),
  buildEvent({ type: 'medication', startAt: 3, medicineName: 'Vitamin D', dose: '1 drop' }),
  buildEvent({ type: 'diaper', startAt: 4 }),
]);

test('lists the latest dose of each medicine, newest first', () => {
  expect(lastDoses.map(({ startAt }) => startAt)).toEqual([3, 2]);
});

test.each(['VITAMIN D', ' vitamin   d ', 'VitaminD', 'Ｖitamin D'])(
  '"%s" matches Vitamin D',
  (name) => {
    expect(findDoseByName(lastDoses, name)?.dose).toBe('1 drop');
  },
);

test('part of a name is not a match', () => {
  expect(findDoseByName(lastDoses, 'Vitamin')).toBeUndefined();
});

test('part of a name narrows the suggestions', () => {
  expect(filterDosesByName(lastDoses, 'vit').map(({ medicineName }) => medicineName)).toEqual([
    'Vitamin D',
  ]);
});
