import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Every clock at one instant, in milliseconds. */
type Clocks = {
  /** Since boot, counting sleep. */
  mono: number;
  /** Since boot, leaving sleep out: the clock that stamps touches. */
  uptime: number;
  wall: number;
  /** Android's count of boots. iOS has none. */
  boot?: number;
};

export interface Spec extends TurboModule {
  read(): Clocks;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeTime');
