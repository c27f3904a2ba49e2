import pg from 'pg';

/** Converts `2025-03-01 09:30:00.12+00` to `2025-03-01T09:30:00.120Z`. The session's time zone must be UTC. */
const parseTimestamp = (text: string): string => {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
};

export const TYPE_PARSERS = new pg.TypeOverrides();
// pg's default parser converts a date to local midnight, which shifts it across time zones.
TYPE_PARSERS.setTypeParser(pg.types.builtins.DATE, (text: string) => text);
TYPE_PARSERS.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);
