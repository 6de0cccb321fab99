import type { Collection, Data } from '@/rules/model';

export type Loaded<Name extends Collection> =
  /** `damaged`: part of it could not be parsed, and the whole text was first copied to another key. */
  | { kind: 'loaded'; value: Data[Name]; damaged: boolean }
  /** The key holds something that this version cannot read, and must not be written. */
  | { kind: 'failed' | 'newer' };

export interface Storage {
  load<Name extends Collection>(name: Name): Promise<Loaded<Name>>;
  /** Rejects on failure. */
  save<Name extends Collection>(name: Name, value: Data[Name]): Promise<void>;
  /** The size of the key as last read or written. */
  bytesOf(name: Collection): number;
}
