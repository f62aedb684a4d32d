import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text, useLayout } from '@/components/ui';
import type { ColorName } from '@/theme';

const LONG_NUMBERED_NAME = /^(.{12,}) (?=\S*\d)(\S{1,12})$/;

/** A header's title, on one line. The wells of a pad differ only in their last word, so that is never cut. */
export function Title({ text, color }: { text: string; color: ColorName }): ReactElement {
  const { compact } = useLayout();
  const look = { variant: compact ? 'heading' : 'title', color, numberOfLines: 1 } as const;
  const [, name, number] = LONG_NUMBERED_NAME.exec(text) ?? [];

  return number === undefined ? (
    <Text {...look} role="heading">
      {text}
    </Text>
  ) : (
    <Row accessible role="heading" aria-label={text} gap="xs" style={styles.line}>
      <Text {...look}>{name}</Text>
      <Text {...look} style={styles.number}>
        {number}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
  number: { flexShrink: 0 },
});
