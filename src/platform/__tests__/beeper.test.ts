import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { createPhoneBeeper } from '../beeper';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('../../../assets/tones/up.wav', () => 'up');
jest.mock('../../../assets/tones/down.wav', () => 'down');

const TONE_MS = 250;
const SPEED_UP = { measure: 'speed', direction: 'up' } as const;

let heard: { tone: unknown; pitch: number }[];
let listeners: Set<(status: { didJustFinish: boolean }) => void>;
let fault: 'throws' | 'interrupted' | null;

/** Like the native players, it keeps its pitch unless told not to, and stays at its end. */
function fakePlayer(tone: unknown) {
  let rate = 1;
  let pitch = 1;
  let isAtEnd = false;
  const report = (didJustFinish: boolean) => listeners.forEach((tell) => tell({ didJustFinish }));
  return {
    shouldCorrectPitch: true,
    setPlaybackRate(next: number) {
      rate = next;
      pitch = this.shouldCorrectPitch ? 1 : next;
    },
    seekTo: async (seconds: number) => void (isAtEnd = seconds !== 0),
    play() {
      if (fault === 'throws') throw new Error('Session activation failed');
      if (isAtEnd || fault === 'interrupted') return;
      heard.push({ tone, pitch });
      isAtEnd = true;
      setTimeout(() => report(false), 1);
      setTimeout(() => report(true), TONE_MS / rate);
    },
    addListener(_event: string, listener: () => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

async function finish(playing: Promise<void>) {
  await Promise.all([playing, jest.runAllTimersAsync()]);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest
    .mocked(createAudioPlayer)
    .mockImplementation((tone) => fakePlayer(tone) as unknown as AudioPlayer);
  heard = [];
  listeners = new Set();
  fault = null;
});

it('leaves audio alone until the first beep, then mixes with music and plays while locked', async () => {
  const beeper = createPhoneBeeper();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
  await finish(beeper.play(SPEED_UP));
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
});

it('makes four sounds from two players, with elevation an octave below speed', async () => {
  const beeper = createPhoneBeeper();
  for (const measure of ['elevation', 'speed'] as const) {
    await finish(beeper.play({ measure, direction: 'up' }));
    await finish(beeper.play({ measure, direction: 'down' }));
  }
  expect(heard).toEqual([
    { tone: 'up', pitch: 0.5 },
    { tone: 'down', pitch: 0.5 },
    { tone: 'up', pitch: 1 },
    { tone: 'down', pitch: 1 },
  ]);
  expect(createAudioPlayer).toHaveBeenCalledTimes(2);
});

it('resolves when the tone ends, and leaves no listener or timer behind', async () => {
  const ended = jest.fn();
  createPhoneBeeper().play(SPEED_UP).then(ended);
  await jest.advanceTimersByTimeAsync(TONE_MS - 1);
  expect(ended).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(ended).toHaveBeenCalled();
  expect([listeners.size, jest.getTimerCount()]).toEqual([0, 0]);
});

it('plays on after a tone that threw and one that never ended', async () => {
  const beeper = createPhoneBeeper();
  fault = 'throws';
  await expect(beeper.play(SPEED_UP)).rejects.toThrow('Session activation failed');
  fault = 'interrupted';
  await finish(beeper.play(SPEED_UP));
  fault = null;
  await finish(beeper.play(SPEED_UP));
  expect(heard).toHaveLength(1);
});

it('stays silent rather than stop the music when the audio mode cannot be set', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('In a call'));
  const beeper = createPhoneBeeper();
  await expect(beeper.play(SPEED_UP)).rejects.toThrow('In a call');
  expect(heard).toEqual([]);
  await finish(beeper.play(SPEED_UP));
  expect(heard).toHaveLength(1);
});
