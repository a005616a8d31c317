export const CREATE_CULLING = `
  -- The latest run of each period. Its verdicts are in group_members.
  CREATE TABLE cull_runs (
    id TEXT PRIMARY KEY,
    granularity TEXT NOT NULL,
    period_start TEXT NOT NULL,
    period_end TEXT NOT NULL,
    status TEXT NOT NULL,
    progress REAL NOT NULL,
    -- When the status last changed.
    updated_at INTEGER NOT NULL
  ) WITHOUT ROWID;
`;
