import { z } from 'zod';

export const ACCOUNT_PURGE_DELAY_DAYS = 7;

export const deleteAccountSchema = z.object({ confirmation: z.string() });

export const isDeletionConfirmed = (
  confirmation: string,
  handle: string,
): boolean => confirmation.trim().toLowerCase() === handle;
