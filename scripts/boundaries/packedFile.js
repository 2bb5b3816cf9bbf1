/** Relative to the project's root, where npm and the Supabase command run. */
export const PACKED_BOUNDARIES_FILE = 'supabase/functions/resolve-municipality/boundaries.json';
