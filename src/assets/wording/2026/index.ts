import type {Wording} from 'core/study/article';

// `npm run wording` writes ../2026.json, which bundlers take before this folder.
export default {} as Wording;
