/** The first key of each PostgreSQL advisory lock. A killed process gives its locks up by itself. */
export const LOCKS = {
  migration: 7101,
  import: 7102,
  /** Shared by the servers that answer from a region. The second key is the region's id. */
  regionInUse: 7103,
} as const;
