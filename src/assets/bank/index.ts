import type {Edition} from 'core/rules/editions';
import type {Wording} from 'core/study/article';
import type {Chapter} from 'core/study/catalogue';
import chapters2024 from './2024.json';
import chapters2026 from './2026.json';

export {articleFiles} from './articles';

export const chapters = {
  '2024': chapters2024,
  '2026': chapters2026,
} as Record<Edition, Chapter[]>;

// With no ending, so that a publisher's file is taken where there is one.
export const wordings: Record<Edition, () => Promise<{default: Wording}>> = {
  '2024': () => import('../wording/2024'),
  '2026': () => import('../wording/2026'),
};
