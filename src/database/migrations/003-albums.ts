function markSummariesStale(albumCondition: string): string {
  return `UPDATE album_summaries SET is_stale = 1 WHERE ${albumCondition} AND NOT is_stale;`;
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

  -- Recomputed in the background when stale, so that no screen counts an album's members.
  CREATE TABLE album_summaries (
    album_id TEXT PRIMARY KEY REFERENCES albums (id) ON DELETE CASCADE,
    asset_count INTEGER NOT NULL DEFAULT 0,
    cover_asset_id TEXT,
    is_stale INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;

  CREATE TRIGGER summaries_after_album_insert AFTER INSERT ON albums
    BEGIN INSERT INTO album_summaries (album_id) VALUES (NEW.id); END;
  CREATE TRIGGER summaries_after_member_insert AFTER INSERT ON album_assets
    BEGIN ${markSummariesStale('album_id = NEW.album_id')} END;
  CREATE TRIGGER summaries_after_member_delete AFTER DELETE ON album_assets
    BEGIN ${markSummariesStale('album_id = OLD.album_id')} END;
  CREATE TRIGGER summaries_after_asset_update AFTER UPDATE OF is_accessible, created_at ON assets
    WHEN (NEW.is_accessible, NEW.created_at) <> (OLD.is_accessible, OLD.created_at)
    BEGIN ${markSummariesStale('album_id IN (SELECT album_id FROM album_assets WHERE asset_id = NEW.id)')} END;
`;
