import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TripFormParams } from '@/hooks/useTripForm';
import type { Day } from '@/rules/time';

export type TabRoutes = Record<'Today' | 'Tray' | 'Places' | 'Settings', undefined>;

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: undefined;
  TripForm: TripFormParams;
  TripDetail: { id: string };
  TaskForm: { id?: string };
  TaskDetail: { id: string; day: Day | null };
  PlaceForm: { id?: string };
  UsualStart: undefined;
  CalendarSources: undefined;
  Upgrade: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // React Navigation types `useNavigation` by merging into this interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
