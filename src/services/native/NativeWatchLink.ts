import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** The Wearable Data Layer, as services/watchLink/types.ts describes it. */
export interface Spec extends TurboModule {
  list(): Promise<string[]>;
  get(path: string): Promise<string | null>;
  put(path: string, text: string): Promise<void>;
  remove(path: string): Promise<void>;
  readonly onChanged: CodegenTypes.EventEmitter<void>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('NativeWatchLink');
