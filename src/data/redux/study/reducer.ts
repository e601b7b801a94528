import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import type {Edition} from 'core/rules/editions';
import {progressSchema, type Progress} from 'core/study/progress';
import type {Vault} from 'services/storage/vault';
import type * as z from 'zod';
import {persisted} from '../persisted';
import {attemptsSchema, attemptsSlice, mockSchema, mockSlice} from './mock';
import {progressSlice} from './progress';

export interface StudyState {
  progress: Record<Edition, Progress>;
  mock: z.infer<typeof mockSchema>;
  attempts: z.infer<typeof attemptsSchema>;
}

/** Four keys, so that an answer rewrites only what it changed. */
export function studyReducer(vault: Vault): Reducer<StudyState> {
  return combineReducers({
    progress: combineReducers({
      '2024': persisted(vault, progressSlice('2024'), progressSchema),
      '2026': persisted(vault, progressSlice('2026'), progressSchema),
    }),
    mock: persisted(vault, mockSlice, mockSchema),
    attempts: persisted(vault, attemptsSlice, attemptsSchema),
  });
}
