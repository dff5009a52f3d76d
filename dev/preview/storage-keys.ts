/** The preview's entries in localStorage. */
export const STORAGE_KEYS = { database: 'database', simulation: 'simulation' } as const;
