/** Videos and screenshots are never grouped, so they bypass the hash pass. */
function buildInitialState(kind: string): string {
  return `iif(${kind} IN ('video', 'screenshot'), 'hashed', 'unhashed')`;
}

/** Recomputes one asset's backlog row. `assetId` is an SQL expression. */
function buildBacklogRefresh(assetId: string): string {
  return `
    DELETE FROM analysis_backlog WHERE asset_row_id = (SELECT row_id FROM assets WHERE id = ${assetId});
    INSERT INTO analysis_backlog (asset_row_id, state, created_at)
      SELECT row_id, ifnull(status, ${buildInitialState('kind')}), created_at
      FROM assets LEFT JOIN asset_analyses ON asset_id = id
      WHERE id = ${assetId} AND is_accessible AND status IS NOT 'done';
  `;
}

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
    text_blocks TEXT,
    -- A later modification time of the asset that is known to have left its pixels unchanged.
    retained_modified_at INTEGER
  );

  CREATE INDEX asset_analyses_by_version ON asset_analyses (version);

  -- An id that was reused for another asset can have any modification time.
  CREATE TRIGGER analysis_after_asset_edit AFTER UPDATE OF modified_at, created_at ON assets
    WHEN NEW.modified_at <> OLD.modified_at OR NEW.created_at <> OLD.created_at BEGIN
    DELETE FROM asset_analyses WHERE asset_id = NEW.id
      AND (retained_modified_at IS NOT NEW.modified_at OR NEW.created_at <> OLD.created_at);
    ${buildBacklogRefresh('NEW.id')}
  END;

  -- The accessible assets that are not done, kept by triggers so that the queue never scans the library.
  CREATE TABLE analysis_backlog (
    asset_row_id INTEGER PRIMARY KEY REFERENCES assets (row_id) ON DELETE CASCADE,
    -- 'unhashed' awaits the hash pass and 'hashed' awaits recognition; 'failed' and 'cloudOnly' are skipped.
    state TEXT NOT NULL,
    is_prioritized INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL
  );
  CREATE INDEX analysis_backlog_in_order ON analysis_backlog (state, is_prioritized, created_at);

  CREATE TRIGGER backlog_after_asset_insert AFTER INSERT ON assets WHEN NEW.is_accessible BEGIN
    INSERT INTO analysis_backlog (asset_row_id, state, created_at)
      VALUES (NEW.row_id, ${buildInitialState('NEW.kind')}, NEW.created_at);
  END;
  -- A failure may have been caused by the loss of access, so a change of access clears it.
  CREATE TRIGGER backlog_after_access_change AFTER UPDATE OF is_accessible ON assets
    WHEN NEW.is_accessible <> OLD.is_accessible BEGIN
    DELETE FROM asset_analyses WHERE asset_id = NEW.id AND status = 'failed';
    ${buildBacklogRefresh('NEW.id')}
  END;
  CREATE TRIGGER backlog_after_analysis_insert AFTER INSERT ON asset_analyses
    BEGIN ${buildBacklogRefresh('NEW.asset_id')} END;
  CREATE TRIGGER backlog_after_analysis_update AFTER UPDATE OF status ON asset_analyses
    BEGIN ${buildBacklogRefresh('NEW.asset_id')} END;
  CREATE TRIGGER backlog_after_analysis_delete AFTER DELETE ON asset_analyses
    BEGIN ${buildBacklogRefresh('OLD.asset_id')} END;

  CREATE TABLE analysis_backlog_counts (state TEXT PRIMARY KEY, asset_count INTEGER NOT NULL) WITHOUT ROWID;
  INSERT INTO analysis_backlog_counts VALUES ('unhashed', 0), ('hashed', 0), ('failed', 0), ('cloudOnly', 0);
  CREATE TRIGGER counts_after_backlog_insert AFTER INSERT ON analysis_backlog
    BEGIN UPDATE analysis_backlog_counts SET asset_count = asset_count + 1 WHERE state = NEW.state; END;
  CREATE TRIGGER counts_after_backlog_delete AFTER DELETE ON analysis_backlog
    BEGIN UPDATE analysis_backlog_counts SET asset_count = asset_count - 1 WHERE state = OLD.state; END;
`;
