/** The index terms that name something in the library, as opposed to the words (`w:`) of a text. */
const IS_COUNTED_TERM = `value NOT GLOB 'w:*'`;

const ADD_POSTINGS = `
  INSERT INTO search_postings SELECT value, NEW.day, NEW.asset_row_id FROM json_each(NEW.terms);
  INSERT INTO search_term_counts SELECT value, 1 FROM json_each(NEW.terms) WHERE ${IS_COUNTED_TERM}
    ON CONFLICT DO UPDATE SET asset_count = asset_count + 1;
`;

const REMOVE_POSTINGS = `
  DELETE FROM search_postings WHERE term IN (SELECT value FROM json_each(OLD.terms))
    AND day = OLD.day AND asset_row_id = OLD.asset_row_id;
  UPDATE search_term_counts SET asset_count = asset_count - 1
    WHERE term IN (SELECT value FROM json_each(OLD.terms) WHERE ${IS_COUNTED_TERM});
`;

/** An upsert, because the conflict policy of the outer statement would override `OR IGNORE`. */
function markDirty(assetCondition: string): string {
  return `INSERT INTO search_dirty_assets SELECT row_id FROM assets
    WHERE is_accessible AND ${assetCondition} ON CONFLICT DO NOTHING;`;
}

export const CREATE_SEARCH = `
  -- The index terms of one accessible asset, as a JSON array. Its triggers keep the next two tables.
  CREATE TABLE search_documents (
    asset_row_id INTEGER PRIMARY KEY REFERENCES assets (row_id) ON DELETE CASCADE,
    day TEXT NOT NULL,
    terms TEXT NOT NULL
  );
  -- With the day in the key, matches are counted per day and paged without reading assets.
  CREATE TABLE search_postings (
    term TEXT NOT NULL,
    day TEXT NOT NULL,
    asset_row_id INTEGER NOT NULL,
    PRIMARY KEY (term, day, asset_row_id)
  ) WITHOUT ROWID;
  CREATE TABLE search_term_counts (term TEXT PRIMARY KEY, asset_count INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE search_dirty_assets (asset_row_id INTEGER PRIMARY KEY);

  CREATE TRIGGER search_after_document_insert AFTER INSERT ON search_documents
    BEGIN ${ADD_POSTINGS} END;
  CREATE TRIGGER search_after_document_update AFTER UPDATE ON search_documents
    BEGIN ${REMOVE_POSTINGS} ${ADD_POSTINGS} END;
  CREATE TRIGGER search_after_document_delete AFTER DELETE ON search_documents
    BEGIN ${REMOVE_POSTINGS} END;

  CREATE TRIGGER search_after_day_update AFTER UPDATE OF day ON assets WHEN NEW.day <> OLD.day
    BEGIN UPDATE search_documents SET day = NEW.day WHERE asset_row_id = NEW.row_id; END;
  CREATE TRIGGER search_after_access_update AFTER UPDATE OF is_accessible ON assets
    WHEN NEW.is_accessible <> OLD.is_accessible
    BEGIN
      DELETE FROM search_documents WHERE asset_row_id = NEW.row_id;
      ${markDirty('row_id = NEW.row_id')}
    END;
  CREATE TRIGGER search_after_location_update AFTER UPDATE OF geo_key ON assets
    WHEN NEW.geo_key IS NOT OLD.geo_key
      AND EXISTS (SELECT 1 FROM place_cache WHERE geo_key IN (NEW.geo_key, OLD.geo_key))
    BEGIN ${markDirty('row_id = NEW.row_id')} END;
  CREATE TRIGGER search_after_located_asset_insert AFTER INSERT ON assets
    WHEN NEW.geo_key IS NOT NULL AND EXISTS (SELECT 1 FROM place_cache WHERE geo_key = NEW.geo_key)
    BEGIN ${markDirty('row_id = NEW.row_id')} END;

  CREATE TRIGGER search_after_analysis_insert AFTER INSERT ON asset_analyses WHEN NEW.labels IS NOT NULL
    BEGIN ${markDirty('id = NEW.asset_id')} END;
  CREATE TRIGGER search_after_analysis_update AFTER UPDATE OF labels, text_blocks ON asset_analyses
    WHEN NEW.labels IS NOT OLD.labels OR NEW.text_blocks IS NOT OLD.text_blocks
    BEGIN ${markDirty('id = NEW.asset_id')} END;
  CREATE TRIGGER search_after_analysis_delete AFTER DELETE ON asset_analyses WHEN OLD.labels IS NOT NULL
    BEGIN ${markDirty('id = OLD.asset_id')} END;

  CREATE TRIGGER search_after_place_insert AFTER INSERT ON place_cache
    BEGIN ${markDirty('geo_key = NEW.geo_key')} END;
  CREATE TRIGGER search_after_place_update AFTER UPDATE OF city, country, country_code ON place_cache
    BEGIN ${markDirty('geo_key = NEW.geo_key')} END;
  CREATE TRIGGER search_after_place_delete AFTER DELETE ON place_cache
    BEGIN ${markDirty('geo_key = OLD.geo_key')} END;

  CREATE TRIGGER search_after_album_asset_insert AFTER INSERT ON album_assets
    BEGIN ${markDirty('id = NEW.asset_id')} END;
  CREATE TRIGGER search_after_album_asset_delete AFTER DELETE ON album_assets
    BEGIN ${markDirty('id = OLD.asset_id')} END;
  CREATE TRIGGER search_after_album_rename AFTER UPDATE OF title ON albums WHEN NEW.title <> OLD.title
    BEGIN ${markDirty('id IN (SELECT asset_id FROM album_assets WHERE album_id = NEW.id)')} END;
`;
