import type { Push } from '@mendalong/shared/contracts/pushes';
import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import type { StandInNotifications } from './notifications';

const SHOWN_FOR_MS = 6000;

interface Props {
  notifications: StandInNotifications;
}

/** Draws the newest notification over the preview, as a phone would over the app. */
export function NotificationBanner({ notifications }: Props): ReactElement | null {
  const [push, setPush] = useState<Push | null>(null);

  useEffect(() => notifications.showings.add(setPush), [notifications]);
  useEffect(() => notifications.clearings.add(() => setPush(null)), [notifications]);
  useEffect(() => {
    const timer = setTimeout(() => setPush(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [push]);

  if (!push) return null;
  const tap = (): void => {
    setPush(null);
    notifications.taps.tell({ push });
  };
  return (
    <Pressable role="button" style={styles.banner} onPress={tap}>
      <Text style={styles.title}>{push.title}</Text>
      <Text style={styles.body}>{push.body}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    gap: 2,
    padding: 14,
    borderRadius: 20,
    backgroundColor: '#2C2C2E',
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)',
  },
  title: { color: '#FFFFFF', fontSize: 15, fontWeight: '600' },
  body: { color: '#FFFFFF', fontSize: 15 },
});
