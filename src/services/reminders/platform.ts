import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Clock } from '../device/types';
import { createReminders } from './device';
import type { Reminders } from './types';

export const platformReminders: (clock: Clock) => Reminders = () =>
  createReminders(Notifications, Platform.OS === 'ios' ? 'ios' : 'android');
