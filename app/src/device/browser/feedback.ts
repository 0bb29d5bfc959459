import type { Feedback, Unsubscribe } from '../types';

const SIREN_CENTER_HZ = 820;
const SIREN_DEVIATION_HZ = 160;
const SIREN_RATE_HZ = 1.5;

function playSiren(): Unsubscribe {
  const audio = new AudioContext();
  const tone = new OscillatorNode(audio, { type: 'triangle', frequency: SIREN_CENTER_HZ });
  const modulator = new OscillatorNode(audio, { type: 'square', frequency: SIREN_RATE_HZ });
  modulator.connect(new GainNode(audio, { gain: SIREN_DEVIATION_HZ })).connect(tone.frequency);
  tone.connect(new GainNode(audio, { gain: 0.4 })).connect(audio.destination);
  tone.start();
  modulator.start();
  return () => void audio.close();
}

// Browsers allow sound and vibration only after the user has interacted with the page.
export const feedback: Feedback = {
  vibrate() {
    if (navigator.userActivation.hasBeenActive) navigator.vibrate?.(200);
  },
  startAlarm() {
    if (navigator.userActivation.hasBeenActive) return playSiren();
    let stopSiren: Unsubscribe | undefined;
    const handleClick = (): void => void (stopSiren = playSiren());
    addEventListener('click', handleClick, { once: true, capture: true });
    return () => {
      removeEventListener('click', handleClick, { capture: true });
      stopSiren?.();
    };
  },
};
