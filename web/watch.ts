import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import {WatchApp} from '../watch/App';
import {services} from '../watch/services';
import {createWatchStore, launchWatch} from '../watch/store';
import {setupReceived} from '../watch/store/slices';

const address = new URLSearchParams(location.search);
const store = createWatchStore(services);

/** `?paid=1` stands for a phone that has unlocked the watch, whatever the phone's page says. */
function stayUnlocked(): void {
  if (!store.getState().setup.paid) {
    store.dispatch(setupReceived({paid: true}));
  }
}

const launched = launchWatch(store).then(outcome => {
  if (address.get('paid') === '1') {
    store.subscribe(stayUnlocked);
    stayUnlocked();
  }
  return outcome;
});

createRoot(document.getElementById('root') as HTMLElement).render(
  createElement(WatchApp, {
    store,
    launched,
    maxDiameter: address.get('size') === '192' ? 192 : 227,
  }),
);
