import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';

interface SectionHeadingProps {
  title: string;
}

export function SectionHeading({ title }: SectionHeadingProps): ReactElement {
  return (
    <AppText role="heading" aria-level={2} variant="button" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1 },
});
