import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import type { Beep, Measure } from '../domain/ride/types';
import type { Beeper } from '../services/ports/device';

type Players = Record<Beep['direction'], AudioPlayer>;

/** Elevation is the same two tones at half speed: an octave lower and twice as long. */
const PLAYBACK_RATE: Record<Measure, number> = { speed: 1, elevation: 0.5 };

/** A phone call can stop a tone short of its end, which must not hold up the tones after it. */
const LONGEST_WAIT_MS = 1500;

export function createPhoneBeeper(): Beeper {
  // Beeps are off by default, so the audio system is left alone until the first one.
  let players: Players | null = null;

  return {
    async play({ measure, direction }) {
      players ??= await createPlayers();
      const player = players[direction];
      player.shouldCorrectPitch = false;
      player.setPlaybackRate(PLAYBACK_RATE[measure]);
      // A finished player stays at its end.
      await player.seekTo(0);
      player.play();
      await untilFinished(player);
    },
  };
}

async function createPlayers(): Promise<Players> {
  // Each call resets what it leaves out, so all three go together.
  await setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
  return {
    up: createAudioPlayer(require('../../assets/tones/up.wav')),
    down: createAudioPlayer(require('../../assets/tones/down.wav')),
  };
}

function untilFinished(player: AudioPlayer): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, LONGEST_WAIT_MS);
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.didJustFinish) finish();
    });

    function finish(): void {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
  });
}
