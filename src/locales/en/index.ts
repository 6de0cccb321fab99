import { common } from './common';
import { reminders } from './reminders';
import { screens } from './screens';
import { tasks } from './tasks';
import { trips } from './trips';

export const en = { ...common, ...reminders, ...screens, ...tasks, ...trips } as const;
