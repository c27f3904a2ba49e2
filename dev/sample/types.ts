import type { AppContext } from '@fullspin/backend/services/context';
import type { Album } from '@fullspin/contract/albums';

import type { SampleHandle } from './members';

export interface SampleEvent {
  daysAgo: number;
  action(date: Date): Promise<unknown>;
}

export interface Sample {
  context: AppContext;
  userIds: Record<SampleHandle, string>;
  albums: Album[];
  /** Throws if the sample catalogue has no such album. */
  getAlbum(artistName: string, title: string): Album;
  /**
   * Queues `action`. The actions of all steps run oldest first, and the
   * timestamps that each one writes are moved `daysAgo` days back.
   */
  scheduleEvent(daysAgo: number, action: SampleEvent['action']): void;
}

export type SampleStep = (sample: Sample) => void | Promise<void>;
