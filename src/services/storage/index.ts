import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from './types';

/** SQLite on a device, and IndexedDB in a browser. */
export const storage: KeyValueStore = createAsyncStorage('basketball-referee');
