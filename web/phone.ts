import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import App from '../App';

const root = document.getElementById('root') as HTMLElement;

// React listens here for every kind of event. No view takes pointer events in a
// browser, yet each tap raises six, and React would walk the tree twice for each.
const listen = root.addEventListener.bind(root);
root.addEventListener = (...args: Parameters<typeof listen>) => {
  if (!args[0].includes('pointer')) {
    listen(...args);
  }
};

createRoot(root).render(createElement(App));
