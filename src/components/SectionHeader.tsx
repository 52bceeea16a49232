import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from 'src/theme/tokens';

import { ColorDot } from './ColorDot';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  dotColor?: string;
}

/** The heading of a group of rows in a virtualised list. */
export function SectionHeader(props: SectionHeaderProps): ReactNode {
  return (
    <Column style={styles.listSpacing}>
      <Heading {...props} />
    </Column>
  );
}

/** A heading with its content, inside `ScrollContent`. */
export function Section({
  children,
  ...headingProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={styles.sectionSpacing}>
      <Heading {...headingProps} />
      {children}
    </Column>
  );
}

function Heading({ title, detail, dotColor }: SectionHeaderProps): ReactNode {
  return (
    <Row wrap justify="space-between" style={styles.heading}>
      <Row gap="sm" style={styles.shrinkable}>
        {dotColor ? <ColorDot color={dotColor} size={9} /> : null}
        <Text role="heading" variant="bodyStrong" style={[styles.title, styles.shrinkable]}>
          {title}
        </Text>
      </Row>
      {detail ? (
        <Text variant="caption" color="textMuted" isTabular style={styles.shrinkable}>
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  listSpacing: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  sectionSpacing: { paddingTop: spacing.xs },
  heading: { columnGap: spacing.sm, paddingHorizontal: 2 },
  title: { fontWeight: '700' },
  shrinkable: { flexShrink: 1 },
});
