import type { Task, TrayItem } from './model';
import { sameText } from './text';
import type { Instant } from './time';

export const trayItemOf = ({ title, repeat, repeatDays }: Task, taskTemplateId: string, now: Instant): TrayItem => ({
  taskTemplateId,
  title,
  repeat,
  repeatDays,
  lastPlantedAt: now,
});

/** Typing a task again uses its entry rather than adding a twin. */
export const entryLike = (tray: TrayItem[], task: Task): TrayItem | undefined =>
  tray.find(
    ({ title, repeat, repeatDays }) =>
      repeat === task.repeat && sameText(title, task.title) && repeatDays.join() === task.repeatDays.join(),
  );

/** The most recently planted entry comes first. */
export const withEntry = (tray: TrayItem[], entry: TrayItem): TrayItem[] => [
  entry,
  ...tray.filter(({ taskTemplateId }) => taskTemplateId !== entry.taskTemplateId),
];

export const plantingsOf = (tasks: Task[], taskTemplateId: string): Task[] =>
  tasks.filter((task) => task.taskTemplateId === taskTemplateId && task.state !== 'unrooted');

export const isSeriesRunning = (tasks: Task[], taskTemplateId: string): boolean =>
  plantingsOf(tasks, taskTemplateId).some(({ series }) => series !== null);

/** Puts back entries that were lost when the app died between writing the tray and the tasks. */
export const repairedTray = (tray: TrayItem[], tasks: Task[], now: Instant): TrayItem[] => {
  const known = new Set(tray.map(({ taskTemplateId }) => taskTemplateId));
  return tasks.reduce((repaired, task) => {
    if (task.taskTemplateId === null || task.state === 'unrooted' || known.has(task.taskTemplateId)) return repaired;
    known.add(task.taskTemplateId);
    return withEntry(repaired, trayItemOf(task, task.taskTemplateId, now));
  }, tray);
};
