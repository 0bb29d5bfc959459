import { expect, test } from 'vitest';
import { commonErrors } from './core/problem';
import { moduleContracts } from './moduleContracts';

const listDuplicates = values => values.filter((value, index) => values.indexOf(value) !== index);

test('no two modules declare the same route name', () => {
  const names = moduleContracts.flatMap(contract => Object.keys(contract.routes));
  expect(listDuplicates(names)).toEqual([]);
});

test('no two modules declare the same error code', () => {
  const codes = [{ errors: commonErrors }, ...moduleContracts].flatMap(contract =>
    Object.keys(contract.errors ?? {}),
  );
  expect(listDuplicates(codes)).toEqual([]);
});
