export const CREATE_ALBUMS = `
  CREATE TABLE albums (id TEXT PRIMARY KEY, title TEXT NOT NULL, origin TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE album_assets (
    album_id TEXT NOT NULL REFERENCES albums (id) ON DELETE CASCADE,
    asset_id TEXT NOT NULL REFERENCES assets (id) ON DELETE CASCADE,
    PRIMARY KEY (album_id, asset_id)
  ) WITHOUT ROWID;
  CREATE INDEX album_assets_by_asset ON album_assets (asset_id);
`;
