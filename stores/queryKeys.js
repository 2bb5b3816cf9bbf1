/** Every read of the database. A write invalidates by these prefixes. */
export const QUERY_KEYS = {
  content: ['content'],
  myVehicles: ['myVehicles'],
  checkRecords: ['checkRecords'],
  recentQueries: ['recentQueries'],
  municipality: (ineCode) => ['municipality', ineCode],
  municipalitySearch: (text) => ['municipalitySearch', text],
};
