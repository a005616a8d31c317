export const CREATE_ANALYSIS = `
  CREATE TABLE asset_analyses (
    asset_id TEXT PRIMARY KEY REFERENCES assets (id) ON DELETE CASCADE,
    -- 'hashed' after the pixel pass, 'done' after recognition, 'failed' or 'cloudOnly' when skipped.
    status TEXT NOT NULL,
    version INTEGER NOT NULL,
    analyzed_at INTEGER NOT NULL,
    d_hash TEXT,
    is_uniform INTEGER,
    signature BLOB,
    sharpness REAL,
    exposure REAL,
    exposure_fault TEXT,
    composition REAL,
    aesthetics REAL,
    eyes_closed INTEGER,
    -- JSON arrays, NULL until status is 'done'.
    faces TEXT,
    labels TEXT,
    text_blocks TEXT
  );

  CREATE TRIGGER analysis_after_asset_edit AFTER UPDATE OF modified_at ON assets
    WHEN NEW.modified_at > OLD.modified_at
    BEGIN DELETE FROM asset_analyses WHERE asset_id = NEW.id; END;
`;
