import { WaveFile } from 'wavefile';
import type { AlarmSound } from '@/rules/model';

/** iOS plays its default sound in place of one that lasts 30 seconds or more. */
const SECONDS = 29;
/** Every tone is below 3 kHz, so this rate loses nothing and keeps the app small. */
const RATE = 8000;

interface Tune {
  /** Hertz for each beat, with 0 for a rest. */
  notes: number[];
  beatSeconds: number;
  /** How quickly a note dies away. */
  decay: number;
  overtone: number;
}

const TUNES: Record<AlarmSound, Tune> = {
  sunrise: { notes: [523, 659, 784, 1047, 784, 1047, 1319, 0], beatSeconds: 0.3, decay: 4, overtone: 2 },
  bells: { notes: [988, 784, 880, 587, 587, 880, 988, 784], beatSeconds: 0.55, decay: 3, overtone: 2.76 },
  pulse: { notes: [960, 960, 960, 960, 0, 0], beatSeconds: 0.16, decay: 0, overtone: 3 },
};

const sampleAt = ({ notes, beatSeconds, decay, overtone }: Tune, time: number): number => {
  const turn = 2 * Math.PI * (notes[Math.floor(time / beatSeconds) % notes.length] ?? 0) * (time % beatSeconds);
  const sinceBeat = time % beatSeconds;
  // Each note fades in and out over a few milliseconds, or it would click.
  const edges = Math.max(0, Math.min(1, sinceBeat / 0.005, (beatSeconds * 0.85 - sinceBeat) / 0.02));
  const swell = Math.min(1, 0.5 + time / 12, (SECONDS - time) * 4);
  return swell * edges * Math.exp(-decay * sinceBeat) * (0.78 * Math.sin(turn) + 0.22 * Math.sin(turn * overtone));
};

export const alarmWav = (sound: AlarmSound): Uint8Array => {
  const wave = Array.from({ length: SECONDS * RATE }, (_, index) => sampleAt(TUNES[sound], index / RATE));
  const peak = wave.reduce((loudest, value) => Math.max(loudest, Math.abs(value)), 0);
  const samples = Uint8Array.from(wave, (value) => Math.round(128 + (127 * value) / peak));
  const wav = new WaveFile();
  wav.fromScratch(1, RATE, '8', samples);
  return wav.toBuffer();
};
