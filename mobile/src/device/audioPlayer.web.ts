import { Asset } from 'expo-asset';

/** Returns a function that stops the sound. */
export function playAudio(assetId: number, { loop }: { loop: boolean }): () => void {
  const audio = new Audio(Asset.fromModule(assetId).uri);
  const stopController = new AbortController();
  audio.loop = loop;

  // A browser refuses to play before the user has interacted with the page, as after a reload.
  const startPlayback = (): void => {
    audio.play().catch(() => {
      const options = { once: true, signal: stopController.signal };
      if (loop) document.addEventListener('pointerup', startPlayback, options);
    });
  };
  startPlayback();

  return () => {
    stopController.abort();
    audio.pause();
  };
}
