import { speechPieces } from '@home-safety/domain';
import * as Speech from 'expo-speech';

export type SpeechEnd = 'done' | 'stopped' | 'failed';

/** Far below any phone's limit, because browsers cut long pieces short without saying so. */
const PIECE_LENGTH = 400;
const RATE = 0.9;

let stopCurrent: (() => void) | null = null;

/** Reads `text` piece by piece, in place of anything being read. Returns the way to stop. */
export function speak(text: string, onEnd: (end: SpeechEnd) => void): () => void {
  stopCurrent?.();
  const pieces = speechPieces(text, Math.min(PIECE_LENGTH, Speech.maxSpeechInputLength - 1));

  function end(how: SpeechEnd): void {
    if (stopCurrent !== stop) return;
    stopCurrent = null;
    if (how === 'stopped') void Speech.stop();
    onEnd(how);
  }

  function stop(): void {
    end('stopped');
  }

  function sayNext(): void {
    if (stopCurrent !== stop) return;
    const piece = pieces.shift();
    if (piece === undefined) return end('done');
    Speech.speak(piece, {
      language: 'en-US',
      rate: RATE,
      onDone: sayNext,
      onStopped: stop,
      onError: () => end('failed'),
    });
  }

  stopCurrent = stop;
  sayNext();
  return stop;
}
