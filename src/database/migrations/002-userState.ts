export const CREATE_USER_STATE = `
  CREATE TABLE pending_items (
    asset_id TEXT PRIMARY KEY REFERENCES assets (id) ON DELETE CASCADE,
    -- Detects an id that the system has since given to another asset.
    asset_created_at INTEGER NOT NULL,
    added_at INTEGER NOT NULL,
    source TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE stored_values (key TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID;
`;
