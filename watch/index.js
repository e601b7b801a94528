import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import {WatchApp} from './App';
import {services} from './services';
import {createWatchStore, launchWatch} from './store';

const store = createWatchStore(services);
const launched = launchWatch(store);

AppRegistry.registerComponent(
  name,
  () => () => createElement(WatchApp, {store, launched}),
);
