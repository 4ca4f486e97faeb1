import {customAlphabet} from 'nanoid/non-secure';

/** Lowercase only: ids name directories, and some file systems ignore case. */
export const createId: () => string = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  16,
);
