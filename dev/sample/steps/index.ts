import type { SampleStep } from '../types';
import { addDiaries } from './diaries';
import { addFollows } from './follows';
import { addLists } from './lists';
import { addReviews } from './reviews';

export const SAMPLE_STEPS: SampleStep[] = [
  addDiaries,
  addReviews,
  addFollows,
  addLists,
];
