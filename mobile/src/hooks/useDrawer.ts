import { createContext, useContext } from 'react';

interface DrawerControls {
  openDrawer: () => void;
}

export const DrawerContext = createContext<DrawerControls | null>(null);

export function useDrawer(): DrawerControls {
  const controls = useContext(DrawerContext);
  if (!controls) throw new Error('useDrawer must be called inside a SideDrawer.');
  return controls;
}
