import pg from 'pg';

import type { SampleEvent } from './types';

const DAY_MS = 86_400_000;

interface TimestampColumn {
  table_name: string;
  column_name: string;
}

export const getDateDaysAgo = (daysAgo: number): Date =>
  new Date(Date.now() - daysAgo * DAY_MS);

/** Runs `events` oldest first. Services write the current time, so each event's timestamps are then backdated. */
export const runTimeline = async (
  pool: pg.Pool,
  events: SampleEvent[],
): Promise<void> => {
  const { rows: columns } = await pool.query<TimestampColumn>(`
    select quote_ident(table_name) as table_name, quote_ident(column_name) as column_name
    from information_schema.columns
    where table_schema = 'public' and data_type = 'timestamp with time zone'
  `);
  const startedAt = pg.escapeLiteral(new Date().toISOString());

  for (const event of events.toSorted((a, b) => b.daysAgo - a.daysAgo)) {
    const date = getDateDaysAgo(event.daysAgo);
    await event.action(date);
    const occurredAt = pg.escapeLiteral(date.toISOString());
    const updates = columns.map(
      ({ table_name, column_name }) =>
        `update ${table_name} set ${column_name} = ${occurredAt} where ${column_name} >= ${startedAt}`,
    );
    await pool.query(updates.join(';'));
  }
};
