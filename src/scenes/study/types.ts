import type {Routes, SceneProps} from 'features/navigation/routes';
import type {Bank} from 'features/study/bank';

export type StudyProps<Name extends keyof Routes> = SceneProps<Name> & {
  bank: Bank;
};
