import { t } from '@/locales';
import { withDeletion } from '@/rules/calendar/events';
import { taskForm } from '@/rules/forms';
import { isPro, LIMITS, type Refusal } from '@/rules/limits';
import { filterKeeping, mapKeeping, upsert } from '@/rules/lists';
import type { Task } from '@/rules/model';
import { editedTask, newTask, withDone, type TaskDraft } from '@/rules/tasks';
import { oneLine } from '@/rules/text';
import type { Day, Instant } from '@/rules/time';
import { entryLike, isSeriesRunning, plantingsOf, trayItemOf, withEntry } from '@/rules/tray';
import type { Core } from './core';

export interface TaskActions {
  /** Creates a task, or with an id edits one. */
  saveTask(draft: TaskDraft, id?: string): Refusal | null;
  plantTask(taskTemplateId: string, dueAt: Instant): Refusal | null;
  setTaskDone(id: string, day: Day | null, done: boolean): void;
  unrootTask(id: string): void;
  deleteTask(id: string): void;
  removeFromTray(taskTemplateId: string): void;
}

export const createTaskActions = ({ services, get, set, now, newId, commit, blocked, full }: Core): TaskActions => {
  const refusalOfNew = (draft: TaskDraft): Refusal | null => {
    const { entitlement, tasks } = get();
    if (!isPro(entitlement, now())) return blocked('entitlement') ?? 'needsPro';
    if (!taskForm(now).isValidSync(draft)) return 'invalid';
    const planted = tasks.filter(
      ({ state, series, dueAt }) => state === 'planted' && (series !== null || dueAt > now()),
    );
    return full('tasks', 'tray') ?? (planted.length >= LIMITS.plantedTasks ? 'tooManyTasks' : null);
  };

  const put = (task: Task): null => {
    const { tasks, tray } = get();
    const { taskTemplateId } = task;
    const entry = taskTemplateId === null ? null : trayItemOf(task, taskTemplateId, now());
    // One extra occurrence of a running series must not turn its entry into a one-off.
    const others = tasks.filter(({ id }) => id !== task.id);
    const seriesEntry = tray.find(
      (item) => item.taskTemplateId === taskTemplateId && isSeriesRunning(others, taskTemplateId),
    );
    commit({
      tasks: upsert(tasks, task),
      tray: entry ? withEntry(tray, { ...(seriesEntry ?? entry), lastPlantedAt: now() }) : tray,
    });
    return null;
  };

  const change = (id: string, edit: (task: Task) => Task): void =>
    commit({ tasks: mapKeeping(get().tasks, (task) => (task.id === id ? edit(task) : task)) });

  const setTaskDone: TaskActions['setTaskDone'] = (id, day, done) => {
    const before = get().tasks;
    change(id, (task) => withDone(task, day, done));
    if (!done || get().tasks === before) return;
    services.device.feel('success');
    set({ announcement: { body: t('toast.completed'), undo: () => setTaskDone(id, day, false) } });
  };

  return {
    saveTask: (typed, id) => {
      const draft = { ...typed, title: oneLine(typed.title) };
      if (id === undefined) {
        const task = newTask(newId(), draft);
        return (
          refusalOfNew(draft) ??
          put({ ...task, taskTemplateId: entryLike(get().tray, task)?.taskTemplateId ?? task.id })
        );
      }
      const old = get().tasks.find((task) => task.id === id);
      if (!old) return 'gone';
      return taskForm(now).isValidSync(draft) ? put(editedTask(old, draft, newId(), now())) : 'invalid';
    },
    plantTask: (taskTemplateId, dueAt) => {
      const entry = get().tray.find((item) => item.taskTemplateId === taskTemplateId);
      if (!entry) return 'gone';
      const draft = {
        ...entry,
        dueAt,
        repeat: isSeriesRunning(get().tasks, taskTemplateId) ? 'none' : entry.repeat,
      } as const;
      return refusalOfNew(draft) ?? put({ ...newTask(newId(), draft), taskTemplateId });
    },
    setTaskDone,
    unrootTask: (id) => {
      change(id, (task) => ({ ...task, state: 'unrooted' }));
      set({ announcement: { body: t('task.unrooted') } });
    },
    deleteTask: (id) => {
      const { tray, deletedEvents } = get();
      const task = get().tasks.find((other) => other.id === id);
      if (!task) return;
      const tasks = get().tasks.filter((other) => other !== task);
      commit({
        tasks,
        tray: filterKeeping(
          tray,
          ({ taskTemplateId }) =>
            taskTemplateId !== task.taskTemplateId || plantingsOf(tasks, taskTemplateId).length > 0,
        ),
        deletedEvents: withDeletion(deletedEvents, task),
      });
    },
    removeFromTray: (taskTemplateId) =>
      commit({
        tray: get().tray.filter((item) => item.taskTemplateId !== taskTemplateId),
        tasks: mapKeeping(get().tasks, (task) =>
          task.taskTemplateId === taskTemplateId ? { ...task, taskTemplateId: null } : task,
        ),
      }),
  };
};
