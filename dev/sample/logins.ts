import type { SampleHandle } from './members';

export const SAMPLE_PASSWORD = 'fullspin-sample';

/** The members that `npm run dev` lists. Every sample member can sign in. */
export const TEST_LOGINS: Partial<Record<SampleHandle, string>> = {
  crate_digger: 'three years of diary',
  b_sides: 'a typical member',
  locked_groove: 'a private account',
  liner_notes: 'a moderator',
  loudness_war: 'a suspended account',
};

export const getSampleEmail = (handle: string): string =>
  `${handle}@example.com`;
