import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

/** Returns a function that stops the sound. */
export function playAudio(assetId: number, { loop }: { loop: boolean }): () => void {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = createAudioPlayer(assetId);
  player.loop = loop;
  player.play();
  return () => {
    player.pause();
    player.remove();
  };
}
