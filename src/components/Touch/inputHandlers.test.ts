import {Platform} from 'react-native';
import {inputHandlers} from './inputHandlers';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

function control(os: 'android' | 'ios', instant: boolean) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'select').mockImplementation((all: any) => all[os]);
  const onAct = jest.fn();
  const handlers: any = inputHandlers({current: {onAct, instant}}, () => {});
  return {onAct, ...handlers};
}

const OWN = 7;
const finger = (identifier: number, pageX: number, target = OWN) => ({
  identifier,
  pageX,
  pageY: 0,
  target,
});
const touch = (changedTouches: object[], touches = changedTouches) => ({
  nativeEvent: {changedTouches, touches, target: OWN, timestamp: 500},
  stopPropagation() {},
  preventDefault() {},
});

test("on Android, a second finger elsewhere does not press the first one's control again", () => {
  const startStop = control('android', true);
  const [thumb, other] = [finger(0, 10), finger(1, 200)];
  startStop.onPointerDown({nativeEvent: {isPrimary: true}});
  startStop.onTouchStart(touch([thumb]));
  startStop.onTouchStart(touch([other], [thumb, other]));
  startStop.onTouchEnd(touch([thumb]));
  startStop.onClick({nativeEvent: {pointerType: 'touch'}});
  expect(startStop.onAct.mock.calls).toEqual([[500]]);
});

test('on Android, a second finger presses the instant control under it', () => {
  const reset = control('android', true);
  reset.onPointerDown({nativeEvent: {isPrimary: false, timestamp: 640}});
  expect(reset.onAct.mock.calls).toEqual([[640]]);
});

test('on iOS, a control follows its own finger among those that land together', () => {
  const tile = control('ios', false);
  const [other, own] = [finger(1, 200, 9), finger(2, 10)];
  tile.onTouchStart(touch([other, own]));
  tile.onTouchEnd(touch([other]));
  expect(tile.onAct).not.toHaveBeenCalled();
  tile.onTouchEnd(touch([own]));
  expect(tile.onAct).toHaveBeenCalledTimes(1);
});

test('a finger that slides away does nothing', () => {
  const tile = control('ios', false);
  tile.onTouchStart(touch([finger(1, 10)]));
  tile.onTouchEnd(touch([finger(1, 60)]));
  expect(tile.onAct).not.toHaveBeenCalled();
});

test('VoiceOver and TalkBack press an instant control', () => {
  const [iPhone, android] = [control('ios', true), control('android', true)];
  iPhone.onAccessibilityTap();
  android.onAccessibilityAction();
  expect([iPhone.onAct.mock.calls, android.onAct.mock.calls]).toEqual([
    [[]],
    [[]],
  ]);
});
