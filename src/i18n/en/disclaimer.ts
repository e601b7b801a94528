export const disclaimerText = {
  unofficial:
    'This app is unofficial. It is not affiliated with or endorsed by FIBA or any other basketball federation.',
  study: 'Its study material does not replace the official rules or training.',
  bank: 'The questions are model-written and model-checked. Those for 2024 were checked against a translation of the rules, and those for 2026 against a text that was probably version 1.0.',
};
