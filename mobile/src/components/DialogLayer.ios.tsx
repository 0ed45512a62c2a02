// iOS refuses to present a Modal while another one or a system picker is presented, and React
// Native does not retry. So dialogs are plain views here, rendered by a host at the app's root.
import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

interface DialogLayerProps {
  onClose: () => void;
  children: ReactNode;
}

/** In order of opening, so the newest layer is on top. */
const useLayerStore = create(() => ({ layers: new Map<string, DialogLayerProps>() }));

function setLayer(id: string, layer: DialogLayerProps): void {
  useLayerStore.setState(({ layers }) => ({ layers: new Map(layers).set(id, layer) }));
}

function removeLayer(id: string): void {
  const layers = new Map(useLayerStore.getState().layers);
  layers.delete(id);
  useLayerStore.setState({ layers });
}

/** `children` get the root's React context, which has no navigation object. */
export function DialogLayer(props: DialogLayerProps): null {
  const id = useId();

  useLayoutEffect(() => {
    // The keyboard of a field below would cover the dialog's buttons.
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id]);
  useLayoutEffect(() => setLayer(id, props), [id, props]);

  return null;
}

export function DialogLayerHost(): ReactElement[] {
  const layers = useLayerStore((state) => state.layers);

  return [...layers].map(([id, { onClose, children }], index) => (
    <View
      key={id}
      accessibilityViewIsModal={index === layers.size - 1}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  ));
}
