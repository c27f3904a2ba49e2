import type { SampleStep } from '../types';
import { addChats } from './chats';
import { addDiaries } from './diaries';
import { changeFavouriteGenres } from './discover';
import { addFollows } from './follows';
import { addListenLater } from './listenLater';
import { addLists } from './lists';
import { addReports } from './reports';
import { addReviews } from './reviews';

export const SAMPLE_STEPS: SampleStep[] = [
  addDiaries,
  addReviews,
  addChats,
  addFollows,
  changeFavouriteGenres,
  addLists,
  addListenLater,
  addReports,
];
