export const indexById = <TRecord extends {id: string}>(
  records: TRecord[],
): Map<string, TRecord> => new Map(records.map(record => [record.id, record]));
