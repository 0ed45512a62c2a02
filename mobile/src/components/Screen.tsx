import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { IconButton } from './IconButton';

interface ScreenProps {
  title?: string;
  /** Shows the back button. */
  onBack?: () => void;
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content scrolls itself, as a `PagedList` does. */
  scrollable?: boolean;
  /** Removes the maximum content width. */
  fullWidth?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  headerLeft,
  headerRight,
  footer,
  scrollable = true,
  fullWidth,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const columnStyle = [styles.column, !fullWidth && styles.narrow];

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frame.y} style={styles.screen}>
      <SafeAreaView style={styles.fill}>
        {title !== undefined && (
          <Row style={[columnStyle, styles.header]}>
            {onBack && (
              <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => onBack()} />
            )}
            {headerLeft}
            <AppText role="heading" variant="title" style={styles.fill}>
              {title}
            </AppText>
            {headerRight}
          </Row>
        )}
        {scrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[columnStyle, styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={[columnStyle, styles.footer]}>{footer}</View> : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  narrow: { maxWidth: sizes.contentMaxWidth },
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xl },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
