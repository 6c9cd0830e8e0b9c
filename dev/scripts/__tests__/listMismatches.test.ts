import { listMismatches } from '../listMismatches';

describe('listMismatches', () => {
  it.each([
    ['distanceM', 1000, 1000.9],
    ['minEleM', 500, 500.05],
    ['gainM', 100, 104],
    ['gainM', 1000, 1010],
  ])('accepts for %s of %d the value %d', (key, expectedValue, value) => {
    expect(listMismatches({ [key]: expectedValue }, { [key]: value })).toEqual([]);
  });

  it.each([
    ['pointCount', 1000, 1001],
    ['distanceM', 1000, 1001.1],
    ['gainM', 1000, 1011],
    ['durationS', null, 0],
  ])('reports for %s of %s the value %d', (key, expectedValue, value) => {
    expect(listMismatches({ [key]: expectedValue }, { [key]: value })).toEqual([
      `${key} is ${value}, expected ${expectedValue}`,
    ]);
  });

  it('reports an unexpected error once', () => {
    expect(listMismatches({ pointCount: 1, gainM: 0 }, { error: 'File is too large' })).toEqual([
      'unexpected error "File is too large"',
    ]);
  });
});
