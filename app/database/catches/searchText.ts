/** Splits text into lower-case words without accents, so that "senuelo" finds "Señuelo". */
export const getSearchWords = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\u2019/g, "'")
    .toLowerCase()
    .split(/\s+/)
    .filter(word => word !== '');
