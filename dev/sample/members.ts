import type { Genre } from '@fullspin/contract/genres';
import type { Profile } from '@fullspin/contract/profiles';

export type SampleHandle =
  | 'crate_digger'
  | 'b_sides'
  | 'liner_notes'
  | 'locked_groove'
  | 'loudness_war'
  | 'modal_hours'
  | 'break_beats'
  | 'tape_hiss'
  | 'power_chords'
  | 'front_porch'
  | 'middle_eight'
  | 'dub_plate';

export interface SampleMember extends Partial<
  Pick<Profile, 'isPrivate' | 'role' | 'status'>
> {
  handle: SampleHandle;
  displayName: string;
  bio: string;
  favouriteGenres: Genre[];
  /** The diary has `logCount` generated logs within the last `diaryDays` days. */
  logCount: number;
  diaryDays: number;
}

/** Model-written members. None stands for a real person. */
export const SAMPLE_MEMBERS: SampleMember[] = [
  {
    handle: 'crate_digger',
    displayName: 'Crate Digger',
    bio: 'One record most nights, both sides, no skipping.',
    favouriteGenres: ['jazz', 'soul', 'rock', 'hip-hop', 'electronic'],
    logCount: 420,
    diaryDays: 1095,
  },
  {
    handle: 'b_sides',
    displayName: 'B-Sides',
    bio: 'The best song is always track nine.',
    favouriteGenres: ['indie', 'rock', 'pop'],
    logCount: 45,
    diaryDays: 300,
  },
  {
    handle: 'liner_notes',
    displayName: 'Liner Notes',
    bio: 'Reads the credits first. Also reads the reports.',
    favouriteGenres: ['soul', 'folk', 'classical'],
    role: 'moderator',
    logCount: 35,
    diaryDays: 240,
  },
  {
    handle: 'locked_groove',
    displayName: 'Locked Groove',
    bio: 'A diary for friends.',
    favouriteGenres: ['experimental', 'electronic', 'indie'],
    isPrivate: true,
    logCount: 30,
    diaryDays: 200,
  },
  {
    handle: 'loudness_war',
    displayName: 'Loudness War',
    bio: 'The original pressing was better.',
    favouriteGenres: ['rock', 'metal'],
    status: 'suspended',
    logCount: 12,
    diaryDays: 400,
  },
  {
    handle: 'modal_hours',
    displayName: 'Modal Hours',
    bio: '1955 to 1975, mostly after midnight.',
    favouriteGenres: ['jazz', 'blues', 'latin'],
    logCount: 40,
    diaryDays: 220,
  },
  {
    handle: 'break_beats',
    displayName: 'Break Beats',
    bio: 'Working backwards from the samples.',
    favouriteGenres: ['hip-hop', 'soul'],
    logCount: 40,
    diaryDays: 180,
  },
  {
    handle: 'tape_hiss',
    displayName: 'Tape Hiss',
    bio: 'Headphones, night buses, long fades.',
    favouriteGenres: ['ambient', 'electronic', 'soundtrack'],
    logCount: 35,
    diaryDays: 200,
  },
  {
    handle: 'power_chords',
    displayName: 'Power Chords',
    bio: 'Under 35 minutes or over 70. Nothing between.',
    favouriteGenres: ['metal', 'punk', 'rock'],
    logCount: 35,
    diaryDays: 160,
  },
  {
    handle: 'front_porch',
    displayName: 'Front Porch',
    bio: 'Here for the words.',
    favouriteGenres: ['folk', 'country', 'blues'],
    logCount: 30,
    diaryDays: 220,
  },
  {
    handle: 'middle_eight',
    displayName: 'Middle Eight',
    bio: 'No guilty pleasures, only key changes.',
    favouriteGenres: ['pop', 'soul', 'electronic'],
    logCount: 35,
    diaryDays: 150,
  },
  {
    handle: 'dub_plate',
    displayName: 'Dub Plate',
    bio: 'Bass first. Everything else is decoration.',
    favouriteGenres: ['reggae', 'world', 'latin'],
    logCount: 25,
    diaryDays: 180,
  },
];
