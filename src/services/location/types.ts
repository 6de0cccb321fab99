import type { Point } from '@/rules/model';
import type { Permitted } from '../permission';

export interface Location extends Permitted {
  /** One fresh fix, or null within a few seconds. It never prompts. */
  position(): Promise<Point | null>;
}
