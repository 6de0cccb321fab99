import * as ExpoCalendar from 'expo-calendar';
import { Platform } from 'react-native';
import { createCalendar } from './device';
import type { Calendar } from './types';

export const platformCalendar = (): Calendar => createCalendar(ExpoCalendar, Platform.OS === 'ios' ? 'ios' : 'android');
