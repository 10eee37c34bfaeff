/** The stored records of `table`, by id. */
export function getStoredRecords(table) {
  const storedRecords = {};
  table.forEach((storedRecord, id) => {
    storedRecords[id] = storedRecord;
  });
  return storedRecords;
}
