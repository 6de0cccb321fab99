import type { StorageLibrary } from '@/services/storage/device';
import type { Platform } from './permission';
import type { AppProcess } from './process';

const ANDROID_KEY_BYTES = 2 * 1024 * 1024;
const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;

export class FakeStorage {
  readonly items = new Map<string, string>();
  failsRead: (key: string) => boolean = () => false;
  failsWrite: (key: string) => boolean = () => false;
  reads = 0;
  writes = 0;
  private sizes = new Map<string, number>();

  constructor(private platform: Platform) {}

  link(app: AppProcess): StorageLibrary {
    const android = this.platform === 'android';
    return {
      getItem: app.reads((key: string) => {
        this.reads += 1;
        const text = this.items.get(key) ?? null;
        if (this.failsRead(key) || (android && Buffer.byteLength(text ?? '') > ANDROID_KEY_BYTES))
          throw new Error('Read failed');
        return text;
      }),
      setItem: app.changes((key: string, text: string) => {
        this.writes += 1;
        const sizes = new Map(this.sizes).set(key, Buffer.byteLength(text));
        const total = [...sizes.values()].reduce((sum, size) => sum + size);
        if (this.failsWrite(key) || (android && total > ANDROID_TOTAL_BYTES))
          throw new Error('Database or disk is full');
        this.sizes = sizes;
        this.items.set(key, text);
      }),
    };
  }
}
