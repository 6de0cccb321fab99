import type { Mode, Repeat } from '@/rules/model';
import type { FakeEvent } from '../phone/calendar';
import type { Platform } from '../phone/permission';
import type { Address, Traffic } from '../phone/servers';

export type UserStep =
  | { do: 'open' | 'look' }
  | { do: 'addPlace'; name: string }
  | {
      do: 'addTrip';
      title: string;
      to: string;
      arrive: string;
      from?: string;
      mode?: Mode;
      lead?: number;
      alarm?: boolean;
      manual?: number;
    }
  | { do: 'editTrip'; title: string; arrive: string }
  | { do: 'addTask'; title: string; due: string; repeat?: Repeat; days?: number[] }
  | { do: 'plantTask'; title: string; due: string }
  | { do: 'skipTrip' | 'deleteTrip' | 'markArrived'; title: string }
  | { do: 'unrootTask' | 'deleteTask'; title: string }
  | { do: 'tapHere' | 'completeTask' | 'hideBanner'; title: string };

export type WorldStep =
  | { do: 'kill' | 'forceStop' | 'reboot' | 'lapse' }
  | { do: 'traffic'; value: Traffic }
  | { do: 'zone' | 'moveTo'; value: string }
  | { do: 'notifications'; value: boolean }
  | { do: 'calendar'; value: FakeEvent[] | 'error' };

export type Step = (UserStep | WorldStep) & { at: string };

export interface Scenario {
  zone: string;
  steps: Step[];
  until?: string;
  pro?: boolean;
  platforms?: Platform[];
  traffic?: Traffic;
  points?: Record<string, [number, number]>;
  addresses?: Address[];
}
