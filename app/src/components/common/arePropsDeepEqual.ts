import { replaceEqualDeep } from '@tanstack/react-query';

/** For `memo`, where a screen builds arrays of plain data at each render. Props must hold no element. */
export function arePropsDeepEqual(previous: object, next: object): boolean {
  return replaceEqualDeep(previous, next) === previous;
}
