import type { Platform } from '../phone/permission';
import { FakePhone } from '../phone/phone';
import { about, iso, look } from './observe';
import type { Scenario, Step, UserStep, WorldStep } from './scenario';
import { act, tapHere } from './user';

export interface Run {
  platform: Platform;
  mostPending: number;
  fired: { at: string | null; kind: string; title: string; sound: boolean }[];
  looks: object[];
  /** User steps that the app turned down, with the reason. */
  refused: string[];
}

const WORLD_STEPS = ['kill', 'forceStop', 'reboot', 'lapse', 'traffic', 'zone', 'moveTo', 'notifications', 'calendar'];

export const isWorldStep = (step: UserStep | WorldStep): step is WorldStep => WORLD_STEPS.includes(step.do);

export const happen = (phone: FakePhone, step: WorldStep): void => {
  if (step.do === 'kill' || step.do === 'forceStop' || step.do === 'reboot') phone[step.do]();
  else if (step.do === 'traffic') phone.servers.setTraffic(step.value);
  else if (step.do === 'zone') process.env.TZ = step.value;
  else if (step.do === 'moveTo') phone.location.position = phone.spot(step.value);
  else if (step.do === 'notifications') phone.notifications.permission.set(step.value);
  else if (step.do === 'calendar') phone.calendar.set(step.value);
};

export const phoneFor = (scenario: Scenario, platform: Platform): FakePhone => {
  process.env.TZ = scenario.zone;
  const phone = new FakePhone(platform, Date.parse(scenario.steps[0]?.at ?? ''));
  for (const [name, [lat, lng]] of Object.entries(scenario.points ?? {})) phone.servers.points[name] = { lat, lng };
  phone.servers.addresses = scenario.addresses ?? [];
  phone.servers.setTraffic(scenario.traffic ?? 25);
  // A lapse is an entitlement that was bought to run until then.
  const lapse = scenario.steps.find((step) => step.do === 'lapse');
  return phone.setUp({ pro: scenario.pro, expiresAt: lapse ? Date.parse(lapse.at) : null });
};

export const play = async (
  scenario: Scenario,
  platform: Platform,
  phone = phoneFor(scenario, platform),
): Promise<Run> => {
  const looks: object[] = [];
  const refused: string[] = [];
  const visit = async (step: UserStep & Step): Promise<void> => {
    // A tap on a notification is itself what starts the app.
    if (step.do !== 'tapHere') await phone.open();
    const refusal = await (step.do === 'tapHere' ? tapHere(phone, step.title) : act(phone, step));
    await phone.settle();
    if (refusal) refused.push(`${step.at} ${step.do}: ${refusal}`);
    if (step.do === 'look') looks.push(look(phone));
  };

  for (const step of scenario.steps) {
    const at = Date.parse(step.at);
    if (at !== phone.clock.now() || isWorldStep(step)) phone.setVisible(false);
    await phone.advanceTo(at);
    if (isWorldStep(step)) happen(phone, step);
    else await visit(step);
  }
  phone.setVisible(false);
  if (scenario.until) await phone.advanceTo(Date.parse(scenario.until));

  const { delivered, mostPending } = phone.notifications;
  const fired = delivered.map((one) => ({
    at: iso(one.deliverAt),
    kind: about(one).kind,
    title: about(one).title,
    sound: one.sound,
  }));
  return { platform, mostPending, fired, looks, refused };
};
