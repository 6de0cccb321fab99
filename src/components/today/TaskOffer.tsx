import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { t } from '@/locales';
import type { Task } from '@/rules/model';
import type { Occurrence } from '@/rules/tasks';
import type { Instant } from '@/rules/time';
import { Button } from '../base/Button';

export const offerOf = ({ task, done, dueAt }: Occurrence, now: Instant): Task['offer'] =>
  done || dueAt <= now ? null : task.offer;

/** Turns a calendar task into a trip, once the user has said where it is. */
export const TaskOffer: FC<{ taskId: string; offer: NonNullable<Task['offer']> }> = ({ taskId, offer }) => {
  const navigation = useNavigation();
  return (
    <Button
      small
      icon="location-outline"
      label={t(`task.offer.${offer}`)}
      onPress={() => navigation.navigate('TripForm', { taskId })}
    />
  );
};
