import type { Services } from '../index';
import type { RoutingConfig } from '../routing/types';

/** A release has no sample town. `npm start` makes the bundler take `services.sample.ts` in place of this file. */
export const sampleServices: (routing: RoutingConfig) => Partial<Services> = () => ({});
