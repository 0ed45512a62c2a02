import { SECOND_MS, type TripStatus } from '@adey/core';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Banner } from '../src/components/Banner';
import { useServerEvent } from '../src/hooks/useServerEvent';
import { useIsDemoEnabled } from './demoApi';
import { useDevStrings } from './strings';

const BANNER_DURATION_MS = 4 * SECOND_MS;

/** The local version of `notify`: a banner for each offer and status change on the socket. */
export function NotifyBanner(): ReactElement | null {
  const strings = useDevStrings();
  const isDemoEnabled = useIsDemoEnabled();
  const [notification, setNotification] = useState<{ message: string } | null>(null);
  const statusByTripId = useRef(new Map<string, TripStatus>());

  useServerEvent('offer', () => setNotification({ message: strings.offer }));
  useServerEvent('trip', ({ id, status }) => {
    if (statusByTripId.current.get(id) === status) return;
    statusByTripId.current.set(id, status);
    setNotification({ message: strings.statuses[status] });
  });

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => setNotification(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!isDemoEnabled || !notification) return null;
  return <Banner tone="info" icon={Bell} message={notification.message} />;
}
