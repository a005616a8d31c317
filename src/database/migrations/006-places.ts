const NEW_IS_LOCATED = 'NEW.is_accessible AND NEW.geo_key IS NOT NULL';
const OLD_IS_LOCATED = 'OLD.is_accessible AND OLD.geo_key IS NOT NULL';

const ADD_TO_TOTALS = `
  INSERT INTO geo_totals VALUES (NEW.geo_key, 1, NEW.lat, NEW.lon)
    ON CONFLICT DO UPDATE SET
      asset_count = asset_count + 1, lat_sum = lat_sum + NEW.lat, lon_sum = lon_sum + NEW.lon;
  INSERT INTO geo_day_totals VALUES (NEW.day, NEW.geo_key, 1)
    ON CONFLICT DO UPDATE SET asset_count = asset_count + 1;
`;

const SUBTRACT_FROM_TOTALS = `
  UPDATE geo_totals
    SET asset_count = asset_count - 1, lat_sum = lat_sum - OLD.lat, lon_sum = lon_sum - OLD.lon
    WHERE geo_key = OLD.geo_key;
  DELETE FROM geo_totals WHERE geo_key = OLD.geo_key AND asset_count = 0;
  UPDATE geo_day_totals SET asset_count = asset_count - 1
    WHERE day = OLD.day AND geo_key = OLD.geo_key;
  DELETE FROM geo_day_totals WHERE day = OLD.day AND geo_key = OLD.geo_key AND asset_count = 0;
`;

const AFTER_UPDATE = `AFTER UPDATE OF day, lat, lon, geo_key, is_accessible ON assets
  WHEN (NEW.day, NEW.lat, NEW.lon, NEW.geo_key, NEW.is_accessible)
    IS NOT (OLD.day, OLD.lat, OLD.lon, OLD.geo_key, OLD.is_accessible)`;

export const CREATE_PLACES = `
  CREATE TABLE place_cache (
    geo_key TEXT PRIMARY KEY,
    city TEXT NOT NULL,
    country TEXT NOT NULL,
    country_code TEXT NOT NULL,
    fetched_at INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX places_by_city ON place_cache (country_code, city);

  -- Totals of accessible, located assets, kept by triggers so that Footprints never scans assets.
  CREATE TABLE geo_totals (
    geo_key TEXT PRIMARY KEY,
    asset_count INTEGER NOT NULL,
    -- Sums of the exact coordinates, whose mean positions the pin.
    lat_sum REAL,
    lon_sum REAL,
    key_lat REAL AS (CAST(geo_key AS REAL)) STORED,
    key_lon REAL AS (CAST(substr(geo_key, instr(geo_key, ',') + 1) AS REAL)) STORED
  ) WITHOUT ROWID;
  CREATE INDEX geo_totals_by_position ON geo_totals (key_lat, key_lon);

  CREATE TABLE geo_day_totals (
    day TEXT NOT NULL,
    geo_key TEXT NOT NULL,
    asset_count INTEGER NOT NULL,
    PRIMARY KEY (day, geo_key)
  ) WITHOUT ROWID;

  CREATE TRIGGER geo_totals_after_asset_insert AFTER INSERT ON assets
    WHEN ${NEW_IS_LOCATED} BEGIN ${ADD_TO_TOTALS} END;
  CREATE TRIGGER geo_totals_after_asset_delete AFTER DELETE ON assets
    WHEN ${OLD_IS_LOCATED} BEGIN ${SUBTRACT_FROM_TOTALS} END;
  -- The two update triggers commute, so their firing order does not matter.
  CREATE TRIGGER geo_totals_add_after_asset_update ${AFTER_UPDATE}
    AND ${NEW_IS_LOCATED} BEGIN ${ADD_TO_TOTALS} END;
  CREATE TRIGGER geo_totals_subtract_after_asset_update ${AFTER_UPDATE}
    AND ${OLD_IS_LOCATED} BEGIN ${SUBTRACT_FROM_TOTALS} END;
`;
