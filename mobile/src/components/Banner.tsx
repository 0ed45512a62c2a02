import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Row } from './Flex';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  message: string;
  children?: ReactNode;
}

interface BannerLayoutProps {
  banners: ReactNode;
  children: ReactNode;
}

export function Banner({ tone, icon: Icon, message, children }: BannerProps): ReactElement {
  const { surface, text } = tones[tone];

  return (
    <Row gap="sm" justify="center" style={[styles.banner, { backgroundColor: surface }]}>
      <Icon size={16} color={colors[text]} />
      <AppText role="status" aria-live="polite" variant="label" style={styles.message}>
        {message}
      </AppText>
      {children}
    </Row>
  );
}

/** Lays `banners` out above `children`, so that a banner never covers a control. */
export function BannerLayout({ banners, children }: BannerLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [hasBanner, setHasBanner] = useState(false);

  return (
    <View style={[styles.layout, hasBanner && { paddingTop: insets.top }]}>
      <View onLayout={({ nativeEvent }) => setHasBanner(nativeEvent.layout.height > 0)}>
        {banners}
      </View>
      {/* A nested provider reports no top inset while a banner is above it. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, backgroundColor: colors.background },
  banner: { paddingHorizontal: spacing.lg },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
});
