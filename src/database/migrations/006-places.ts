export const CREATE_PLACES = `
  CREATE TABLE place_cache (
    geo_key TEXT PRIMARY KEY,
    city TEXT NOT NULL,
    country TEXT NOT NULL,
    country_code TEXT NOT NULL,
    fetched_at INTEGER NOT NULL
  ) WITHOUT ROWID;
`;
