/** Adds, refreshes or removes the `group_candidates` row of one asset. */
function refreshCandidate(assetId: string): string {
  return `
    DELETE FROM group_candidates WHERE asset_id = ${assetId}
      AND NOT EXISTS (SELECT 1 FROM groupable_photos WHERE id = ${assetId});
    INSERT INTO group_candidates
      SELECT id, created_at, d_hash, file_size, 1 FROM groupable_photos WHERE id = ${assetId}
      ON CONFLICT DO UPDATE SET created_at = excluded.created_at, d_hash = excluded.d_hash,
        file_size = excluded.file_size, is_dirty = 1;`;
}

function markDirty(assetId: string): string {
  return `UPDATE group_candidates SET is_dirty = 1 WHERE asset_id = ${assetId};`;
}

function markCopyDirty(assetId: string): string {
  return markDirty(
    `(SELECT asset_id FROM group_members WHERE asset_id = ${assetId} AND collection = 'duplicate')`,
  );
}

export const CREATE_GROUPS = `
  -- The user's decisions. They depend on the asset alone, so they outlive analyses and groups.
  CREATE TABLE photo_decisions (
    asset_id TEXT PRIMARY KEY REFERENCES assets (id) ON DELETE CASCADE,
    override TEXT,
    picked_at INTEGER
  ) WITHOUT ROWID;

  -- Another time and another filename mean that the id was reused. Another time alone is probably
  -- a corrected date, and only the decisions that protect the photo survive that doubt.
  CREATE TRIGGER decisions_after_asset_replaced AFTER UPDATE OF created_at ON assets
    WHEN NEW.created_at <> OLD.created_at BEGIN
    DELETE FROM photo_decisions WHERE asset_id = NEW.id
      AND (NEW.filename <> OLD.filename OR override <> 'keep');
  END;

  CREATE VIEW groupable_photos AS
    SELECT id, created_at, d_hash, file_size FROM assets JOIN asset_analyses ON asset_id = id
    WHERE is_accessible AND kind IN ('photo', 'live') AND status IN ('hashed', 'done');

  -- groupable_photos with indexes, kept by triggers. is_dirty marks the rows to regroup.
  CREATE TABLE group_candidates (
    asset_id TEXT PRIMARY KEY REFERENCES assets (id) ON DELETE CASCADE,
    created_at INTEGER NOT NULL,
    d_hash TEXT,
    file_size INTEGER,
    is_dirty INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX group_candidates_by_time ON group_candidates (created_at);
  CREATE INDEX group_candidates_by_content ON group_candidates (d_hash, file_size);
  CREATE INDEX dirty_group_candidates ON group_candidates (created_at) WHERE is_dirty;

  -- A photo that resembles no other has a group of kind 'lone' in the 'similar' collection.
  CREATE TABLE photo_groups (
    id TEXT PRIMARY KEY,
    collection TEXT NOT NULL,
    kind TEXT NOT NULL,
    day TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    redundant_count INTEGER NOT NULL,
    redundant_bytes INTEGER NOT NULL,
    is_resolved INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX photo_groups_for_review
    ON photo_groups (collection, is_resolved, created_at DESC, id, redundant_count, redundant_bytes, kind)
    WHERE kind <> 'lone';

  CREATE TABLE group_members (
    asset_id TEXT NOT NULL REFERENCES group_candidates (asset_id) ON DELETE CASCADE,
    collection TEXT NOT NULL,
    group_id TEXT NOT NULL,
    -- 0 for the best member.
    rank INTEGER NOT NULL,
    verdict TEXT NOT NULL,
    -- JSON array of reason codes.
    reasons TEXT NOT NULL,
    is_suggested INTEGER NOT NULL,
    is_redundant INTEGER NOT NULL,
    PRIMARY KEY (asset_id, collection)
  ) WITHOUT ROWID;
  CREATE INDEX group_members_by_group ON group_members (group_id, rank);
  CREATE INDEX redundant_group_members ON group_members (collection) WHERE is_redundant;

  CREATE TRIGGER groups_after_member_delete AFTER DELETE ON group_members BEGIN
    DELETE FROM photo_groups WHERE id = OLD.group_id
      AND NOT EXISTS (SELECT 1 FROM group_members WHERE group_id = OLD.group_id);
  END;
  CREATE TRIGGER groups_before_candidate_delete BEFORE DELETE ON group_candidates BEGIN
    UPDATE group_candidates SET is_dirty = 1 WHERE NOT is_dirty AND asset_id IN (
      SELECT other.asset_id FROM group_members own JOIN group_members other USING (group_id)
      WHERE own.asset_id = OLD.asset_id AND other.asset_id <> OLD.asset_id);
  END;

  CREATE TRIGGER groups_after_analysis_insert AFTER INSERT ON asset_analyses
    BEGIN ${refreshCandidate('NEW.asset_id')} END;
  CREATE TRIGGER groups_after_analysis_update AFTER UPDATE ON asset_analyses
    BEGIN ${refreshCandidate('NEW.asset_id')} END;
  CREATE TRIGGER groups_after_analysis_delete AFTER DELETE ON asset_analyses
    BEGIN DELETE FROM group_candidates WHERE asset_id = OLD.asset_id; END;
  CREATE TRIGGER groups_after_asset_update
    AFTER UPDATE OF filename, media_type, is_screenshot, created_at, has_capture_time, day, width,
      height, is_favorite, is_accessible, file_size ON assets
    WHEN EXISTS (SELECT 1 FROM asset_analyses WHERE asset_id = NEW.id)
      AND (NEW.filename, NEW.kind, NEW.created_at, NEW.has_capture_time, NEW.day, NEW.width,
        NEW.height, NEW.is_favorite, NEW.is_accessible, NEW.file_size)
      IS NOT (OLD.filename, OLD.kind, OLD.created_at, OLD.has_capture_time, OLD.day, OLD.width,
        OLD.height, OLD.is_favorite, OLD.is_accessible, OLD.file_size)
    BEGIN ${refreshCandidate('NEW.id')} END;

  -- A pending photo stops being offered at once, because regrouping thousands takes a while.
  CREATE TRIGGER groups_after_pending_insert AFTER INSERT ON pending_items BEGIN
    UPDATE photo_groups SET redundant_count = redundant_count - 1, is_resolved = redundant_count = 1,
        redundant_bytes = redundant_bytes - (SELECT total(file_size) FROM assets WHERE id = NEW.asset_id)
      WHERE id IN (SELECT group_id FROM group_members WHERE asset_id = NEW.asset_id AND is_redundant);
    UPDATE group_members SET is_suggested = 0, is_redundant = 0 WHERE asset_id = NEW.asset_id;
    ${markDirty('NEW.asset_id')}
  END;
  CREATE TRIGGER groups_after_pending_delete AFTER DELETE ON pending_items
    BEGIN ${markDirty('OLD.asset_id')} END;
  CREATE TRIGGER groups_after_decision_insert AFTER INSERT ON photo_decisions
    BEGIN ${markDirty('NEW.asset_id')} END;
  CREATE TRIGGER groups_after_album_insert AFTER INSERT ON album_assets
    BEGIN ${markCopyDirty('NEW.asset_id')} END;
  CREATE TRIGGER groups_after_album_delete AFTER DELETE ON album_assets
    BEGIN ${markCopyDirty('OLD.asset_id')} END;
`;
