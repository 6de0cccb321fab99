import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { EMPTY_DATA, type Collection } from '@/rules/model';
import type { Clock } from '../device/types';
import { decode, encode, keyOf } from './format';
import type { Storage } from './types';

export type StorageLibrary = Pick<AsyncStorageStatic, 'getItem' | 'setItem'>;

export const createStorage = (library: StorageLibrary, clock: Clock): Storage => {
  const texts = new Map<Collection, { text: string; bytes?: number }>();
  return {
    // Key by key: on Android one oversized key would fail a `multiGet` of all.
    load: async (name) => {
      try {
        const text = await library.getItem(keyOf(name));
        if (text === null) return { kind: 'loaded', value: EMPTY_DATA[name], damaged: false };
        const decoded = decode(name, text);
        if (decoded === 'newer') return { kind: 'newer' };
        if (decoded.damaged) await library.setItem(`${keyOf(name)}.damaged.${clock.now()}`, text);
        texts.set(name, { text });
        return { kind: 'loaded', ...decoded };
      } catch {
        return { kind: 'failed' };
      }
    },
    save: (name, value) => {
      const text = encode(value);
      texts.set(name, { text });
      return library.setItem(keyOf(name), text);
    },
    bytesOf: (name) => {
      const last = texts.get(name);
      return last ? (last.bytes ??= new TextEncoder().encode(last.text).length) : 0;
    },
  };
};
