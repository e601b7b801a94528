import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import App from '../App';

// No button listens to these, yet React would walk the tree for each, four times a tap.
const UNHEARD = [
  'pointerover',
  'pointerout',
  'gotpointercapture',
  'lostpointercapture',
];
for (const type of UNHEARD) {
  document.body.addEventListener(
    type,
    event =>
      event.target instanceof HTMLButtonElement && event.stopPropagation(),
    {capture: true},
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(
  createElement(App),
);
