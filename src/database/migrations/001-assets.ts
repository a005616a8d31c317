const ADD_TO_TOTALS = `
  INSERT INTO day_counts SELECT NEW.day, 1 WHERE NEW.is_accessible
    ON CONFLICT DO UPDATE SET asset_count = asset_count + 1;
  INSERT INTO month_totals
    SELECT substr(NEW.day, 1, 7), NEW.kind, 1, ifnull(NEW.file_size, 0), NEW.file_size IS NULL, NEW.is_reviewed
    WHERE NEW.is_accessible
    ON CONFLICT DO UPDATE SET
      asset_count = asset_count + 1,
      byte_count = byte_count + excluded.byte_count,
      unsized_count = unsized_count + excluded.unsized_count,
      reviewed_count = reviewed_count + excluded.reviewed_count;
`;

const SUBTRACT_FROM_TOTALS = `
  UPDATE day_counts SET asset_count = asset_count - 1 WHERE day = OLD.day AND OLD.is_accessible;
  UPDATE month_totals SET
      asset_count = asset_count - 1,
      byte_count = byte_count - ifnull(OLD.file_size, 0),
      unsized_count = unsized_count - (OLD.file_size IS NULL),
      reviewed_count = reviewed_count - OLD.is_reviewed
    WHERE month = substr(OLD.day, 1, 7) AND kind = OLD.kind AND OLD.is_accessible;
`;

export const CREATE_ASSETS = `
  CREATE TABLE assets (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    filename TEXT NOT NULL,
    media_type TEXT NOT NULL,
    is_screenshot INTEGER NOT NULL,
    kind TEXT NOT NULL AS (iif(is_screenshot AND media_type <> 'video', 'screenshot', media_type)),
    created_at INTEGER NOT NULL,
    has_capture_time INTEGER NOT NULL,
    modified_at INTEGER NOT NULL,
    day TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    duration REAL,
    is_favorite INTEGER NOT NULL,
    is_accessible INTEGER NOT NULL DEFAULT 1,
    is_reviewed INTEGER NOT NULL DEFAULT 0,
    -- The columns below are filled in after the listing.
    has_details INTEGER NOT NULL DEFAULT 0,
    file_size INTEGER,
    lat REAL,
    lon REAL,
    geo_key TEXT
  );
  CREATE INDEX assets_by_day ON assets (day, created_at) WHERE is_accessible;
  CREATE INDEX assets_by_kind ON assets (kind, day, created_at) WHERE is_accessible;
  CREATE INDEX favorite_assets_by_day ON assets (day, created_at) WHERE is_accessible AND is_favorite;
  CREATE INDEX assets_by_size ON assets (file_size) WHERE is_accessible AND file_size IS NOT NULL;
  CREATE INDEX assets_by_geo_key ON assets (geo_key, day, created_at) WHERE is_accessible AND geo_key IS NOT NULL;
  CREATE INDEX assets_without_details ON assets (created_at) WHERE is_accessible AND NOT has_details;

  -- Totals of accessible assets, kept by triggers so that no screen counts the whole library.
  -- A row stays behind with asset_count = 0 when its last asset goes.
  CREATE TABLE day_counts (day TEXT PRIMARY KEY, asset_count INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE month_totals (
    month TEXT NOT NULL,
    kind TEXT NOT NULL,
    asset_count INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    unsized_count INTEGER NOT NULL,
    reviewed_count INTEGER NOT NULL,
    PRIMARY KEY (month, kind)
  ) WITHOUT ROWID;

  CREATE TRIGGER totals_after_asset_insert AFTER INSERT ON assets BEGIN ${ADD_TO_TOTALS} END;
  CREATE TRIGGER totals_after_asset_delete AFTER DELETE ON assets BEGIN ${SUBTRACT_FROM_TOTALS} END;
  CREATE TRIGGER totals_after_asset_update
    AFTER UPDATE OF day, media_type, is_screenshot, file_size, is_accessible, is_reviewed ON assets
    BEGIN ${SUBTRACT_FROM_TOTALS} ${ADD_TO_TOTALS} END;

  -- Android reuses row ids, for example after a restore: the id may now name another photo.
  CREATE TRIGGER drop_pending_after_asset_replaced
    AFTER UPDATE OF created_at ON assets WHEN NEW.created_at <> OLD.created_at
    BEGIN DELETE FROM pending_items WHERE asset_id = NEW.id; END;
`;
