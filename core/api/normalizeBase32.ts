/** Cleans typed Crockford base 32: ignores case, spaces and dashes, and reads O as 0 and I or L as 1. */
export const normalizeBase32 = (text: string): string =>
  text
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
