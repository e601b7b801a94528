import * as library from '@sayem314/react-native-keep-awake';
import {keepAwake} from '.';
import {keepAwake as keepPageAwake} from './index.web';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('a phone stays awake until it is let go', () => {
  keepAwake(true);
  expect(library.activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(library.deactivateKeepAwake).not.toHaveBeenCalled();
  keepAwake(false);
  expect(library.deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('a page asks again when it comes back, and gives every lock up', async () => {
  const release = jest.fn();
  const request = jest.fn(async () => ({release}));
  global.navigator = {wakeLock: {request}};
  global.document = new EventTarget();
  const comeBack = () => document.dispatchEvent(new Event('visibilitychange'));

  keepPageAwake(true);
  comeBack();
  keepPageAwake(false);
  comeBack();
  await new Promise(resolve => setTimeout(resolve));

  expect(request).toHaveBeenCalledTimes(2);
  expect(release).toHaveBeenCalledTimes(2);
});
