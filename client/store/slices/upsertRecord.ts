/** Replaces the element of `records` that has the id of `record`, or appends `record`. */
export function upsertRecord<T extends { id: string }>(records: T[], record: T): void {
  const index = records.findIndex(({ id }) => id === record.id);
  if (index === -1) records.push(record);
  else records[index] = record;
}
