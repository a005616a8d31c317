type TriggerRow = 'NEW' | 'OLD';

/** `rows` selects the album id and the day of each count that a NEW row raises or an OLD row lowers. */
function changeDayCounts(row: TriggerRow, rows: string): string {
  return `INSERT INTO album_day_counts SELECT *, ${row === 'NEW' ? 1 : -1} FROM (${rows}) WHERE true
    ON CONFLICT DO UPDATE SET asset_count = asset_count + excluded.asset_count;`;
}

/** Selects nothing while a deleted album or asset cascades to its members. */
function countMember(row: TriggerRow): string {
  return changeDayCounts(
    row,
    `SELECT albums.id, day FROM albums, assets
    WHERE albums.id = ${row}.album_id AND assets.id = ${row}.asset_id AND is_accessible`,
  );
}

function countAsset(row: TriggerRow): string {
  return changeDayCounts(
    row,
    `SELECT album_id, ${row}.day FROM album_assets
    WHERE asset_id = ${row}.id AND ${row}.is_accessible`,
  );
}

export const CREATE_ALBUMS = `
  CREATE TABLE albums (id TEXT PRIMARY KEY, title TEXT NOT NULL, origin TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE album_assets (
    album_id TEXT NOT NULL REFERENCES albums (id) ON DELETE CASCADE,
    asset_id TEXT NOT NULL REFERENCES assets (id) ON DELETE CASCADE,
    PRIMARY KEY (album_id, asset_id)
  ) WITHOUT ROWID;
  CREATE INDEX album_assets_by_asset ON album_assets (asset_id);

  -- Members that have no row in assets yet, so that the two syncs may run in either order.
  CREATE TABLE unindexed_album_assets (
    album_id TEXT NOT NULL REFERENCES albums (id) ON DELETE CASCADE,
    asset_id TEXT NOT NULL,
    PRIMARY KEY (album_id, asset_id)
  ) WITHOUT ROWID;
  CREATE INDEX unindexed_album_assets_by_asset ON unindexed_album_assets (asset_id);

  CREATE TRIGGER albums_after_asset_insert AFTER INSERT ON assets
    WHEN EXISTS (SELECT 1 FROM unindexed_album_assets WHERE asset_id = NEW.id) BEGIN
    INSERT INTO album_assets SELECT album_id, asset_id FROM unindexed_album_assets WHERE asset_id = NEW.id;
    DELETE FROM unindexed_album_assets WHERE asset_id = NEW.id;
  END;

  -- Accessible members per day, kept by triggers so that no screen counts an album's members.
  -- A row stays behind with asset_count = 0 when its last member goes.
  CREATE TABLE album_day_counts (
    album_id TEXT NOT NULL REFERENCES albums (id) ON DELETE CASCADE,
    day TEXT NOT NULL,
    asset_count INTEGER NOT NULL,
    PRIMARY KEY (album_id, day)
  ) WITHOUT ROWID;

  CREATE TRIGGER album_counts_after_member_insert AFTER INSERT ON album_assets
    BEGIN ${countMember('NEW')} END;
  CREATE TRIGGER album_counts_after_member_delete AFTER DELETE ON album_assets
    BEGIN ${countMember('OLD')} END;
  CREATE TRIGGER album_counts_before_asset_delete BEFORE DELETE ON assets
    BEGIN ${countAsset('OLD')} END;
  CREATE TRIGGER album_counts_after_asset_update AFTER UPDATE OF is_accessible, day ON assets
    WHEN (NEW.is_accessible, NEW.day) <> (OLD.is_accessible, OLD.day)
    BEGIN ${countAsset('OLD')} ${countAsset('NEW')} END;
`;
