import { setImmediate as nextTurn } from 'node:timers/promises';
import type { NotificationResponse } from 'expo-notifications';
import { EMPTY_DATA, type Collection, type Data, type Spot } from '@/rules/model';
import type { Instant } from '@/rules/time';
import type { Services } from '@/services';
import { createLocalBilling } from '@/services/billing/local';
import { createCalendar } from '@/services/calendar/device';
import type { Device, Feel, Locale } from '@/services/device/types';
import { createLocation } from '@/services/location/device';
import { createNetwork } from '@/services/network/device';
import { createReminders } from '@/services/reminders/device';
import { createRouteService } from '@/services/routing/client';
import { createStorage } from '@/services/storage/device';
import { encode, keyOf } from '@/services/storage/format';
import { createPlanner, type Planner } from '@/store/planner';
import { FakeCalendar } from './calendar';
import { FakeClock } from './clock';
import { FakeLocation } from './location';
import { linkNotifications, responseTo, type NotificationsLink } from './notifications';
import { NotificationSystem, type Delivered } from './notificationSystem';
import type { Platform } from './permission';
import { AppProcess } from './process';
import { FAKE_ROUTING, FakeServers } from './servers';
import { FakeStorage } from './storage';

interface Running {
  app: AppProcess;
  planner: Planner;
  link: NotificationsLink;
  visible: boolean;
  onVisibility?: (visible: boolean) => void;
}

/** The real store, rules and services, over fakes of the clock, the device libraries and `fetch`. */
export class FakePhone {
  readonly clock: FakeClock;
  readonly notifications: NotificationSystem;
  readonly calendar: FakeCalendar;
  readonly location: FakeLocation;
  readonly storage: FakeStorage;
  readonly servers = new FakeServers();
  readonly felt: Feel[] = [];
  locale: Locale = { languageTag: 'en-GB', uses24h: true, usesMiles: false };
  settingsOpened = 0;
  /** Services to use in place of the real ones at the next launch. */
  overrides: (real: Services) => Partial<Services> = () => ({});
  running: Running | null = null;

  constructor(
    readonly platform: Platform,
    startAt: Instant,
  ) {
    this.clock = new FakeClock(startAt);
    this.notifications = new NotificationSystem(platform, this.clock);
    this.calendar = new FakeCalendar(platform);
    this.location = new FakeLocation(this.clock);
    this.storage = new FakeStorage(platform);
    this.notifications.onDelivery = (delivered) => this.running?.visible && this.running.link.receive(delivered);
  }

  get planner(): Planner {
    if (!this.running) throw new Error('The app is not running');
    return this.running.planner;
  }

  spot(name: string): Spot {
    const point = this.servers.points[name];
    if (!point) throw new Error(`There is no point named "${name}"`);
    return { name, address: name, ...point };
  }

  /** Stores data as an earlier run of the app would have. */
  seed(data: Partial<Data>): this {
    for (const [name, value] of Object.entries(data)) this.storage.items.set(keyOf(name as Collection), encode(value));
    return this;
  }

  /** Onboarding is done and everything is permitted. The phone is at Home, which is the usual start. */
  setUp({ pro = true, expiresAt = null }: { pro?: boolean; expiresAt?: Instant | null } = {}): this {
    for (const { permission } of [this.notifications, this.calendar, this.location]) permission.set(true);
    this.notifications.exact.set(true);
    this.location.position = this.spot('Home');
    return this.seed({
      settings: { ...EMPTY_DATA.settings, onboarded: true, usualStart: this.spot('Home') },
      ...(pro && { entitlement: { pro, productId: 'pro.monthly', expiresAt, checkedAt: this.clock.now() } }),
    });
  }

  /** Starts the app, or brings it forward, without waiting for it. */
  launch(response: NotificationResponse | null = null): Running {
    if (this.running) {
      this.setVisible(true);
      if (response) this.running.link.respond(response);
      return this.running;
    }
    const { clock, platform } = this;
    const app = new AppProcess(() => {
      this.running = null;
      clock.clearTimers();
    });
    const link = linkNotifications(this.notifications, app, response);
    const network = createNetwork(this.servers.linkNetInfo(app));
    const services: Services = {
      billing: createLocalBilling(clock),
      calendar: createCalendar(this.calendar.link(app), platform),
      clock,
      device: this.device(),
      location: createLocation(this.location.link(app), clock),
      network,
      reminders: createReminders(link.library, platform),
      routing: createRouteService(FAKE_ROUTING, { fetch: this.servers.linkFetch(app), clock, network }, 'en'),
      storage: createStorage(this.storage.link(app), clock),
      sampleTown: null,
    };
    const planner = createPlanner({ ...services, ...this.overrides(services) });
    this.running = { app, planner, link, visible: true };
    void planner.actions.start();
    return this.running;
  }

  async open(): Promise<void> {
    this.launch();
    await this.settle();
  }

  /** Taps a notification, or its button. */
  async tap(delivered: Delivered, { button = false } = {}): Promise<void> {
    const response = responseTo(this.notifications, delivered, button);
    if (response) this.launch(response);
    await this.settle();
  }

  setVisible(visible: boolean): void {
    if (!this.running || this.running.visible === visible) return;
    this.running.visible = visible;
    this.running.onVisibility?.(visible);
    if (visible) this.clock.runDueTimers();
  }

  /** Lets the app do all that it can without time passing. */
  async settle(): Promise<void> {
    await nextTurn();
    while (this.servers.underWay.size > 0) {
      await Promise.all(this.servers.underWay);
      await nextTurn();
    }
  }

  /** Time passes. The system delivers on its own, and the app's timers run only while it is visible. */
  async advanceTo(at: Instant): Promise<void> {
    for (;;) {
      const timerAt = this.running?.visible ? this.clock.nextTimerAt() : Infinity;
      const nextAt = Math.min(timerAt, this.notifications.nextDeliveryAt());
      if (nextAt > at) break;
      this.clock.time = Math.max(this.clock.time, nextAt);
      this.notifications.deliverDue();
      if (!this.running?.visible) continue;
      this.clock.runDueTimers();
      await this.settle();
    }
    this.clock.time = at;
  }

  kill(): void {
    this.running?.app.kill();
  }

  forceStop(): void {
    this.kill();
    this.notifications.loseAlarms();
  }

  reboot(): void {
    this.kill();
    this.notifications.reboot();
  }

  /** Revoking the permission kills the app and cancels its alarms. Granting it leaves the inexact ones inexact. */
  setExactAlarms(granted: boolean): void {
    if (this.platform === 'ios' || this.notifications.exact.granted === granted) return;
    this.notifications.exact.status = granted ? 'granted' : 'denied';
    if (!granted) this.forceStop();
  }

  private device(): Device {
    const zoneAtLaunch = process.env.TZ;
    return {
      hasMap: false,
      locale: () => this.locale,
      onVisibility: (listener) => {
        if (this.running) this.running.onVisibility = listener;
        return () => {};
      },
      isZoneStale: () => process.env.TZ !== zoneAtLaunch,
      restart: async () => {
        this.kill();
        this.launch();
      },
      openSettings: async () => void (this.settingsOpened += 1),
      feel: (kind) => void this.felt.push(kind),
    };
  }
}
