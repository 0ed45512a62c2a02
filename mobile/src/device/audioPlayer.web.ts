import { Asset } from 'expo-asset';

/** Returns a function that stops the sound. */
export function playAudio(assetId: number, { loop }: { loop: boolean }): () => void {
  const audio = new Audio(Asset.fromModule(assetId).uri);
  const stopController = new AbortController();
  audio.loop = loop;

  // A browser refuses to play before the user has interacted with the page, as after a reload.
  const startPlayback = (): void => {
    audio.play().catch(() => {
      if (!loop) return;
      const options = { once: true, capture: true, signal: stopController.signal };
      document.addEventListener('pointerup', startPlayback, options);
      document.addEventListener('keydown', startPlayback, options);
    });
  };
  startPlayback();

  return () => {
    stopController.abort();
    audio.pause();
  };
}
