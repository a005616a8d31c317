export const CREATE_SEARCH = `
  CREATE TABLE search_terms (
    term TEXT NOT NULL,
    asset_row_id INTEGER NOT NULL REFERENCES assets (row_id) ON DELETE CASCADE,
    PRIMARY KEY (term, asset_row_id)
  ) WITHOUT ROWID;
  CREATE INDEX search_terms_by_asset ON search_terms (asset_row_id);
`;
