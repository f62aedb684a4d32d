import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatInstant } from '@domain/dates';
import { type Body, listParticulars, tabulateHazards } from '@domain/safety/body';
import { Column, Row, Text, useLayout } from '@/components/ui';
import { makeStyles, space } from '@/theme';

/** Every word that a signature covers, after the topic. */
export function DocumentText({ body }: { body: Body }): ReactElement {
  const { compact } = useLayout();
  const { headings, rows } = tabulateHazards(body);
  const styles = useStyles();

  return (
    <Column gap="sm">
      <Particulars body={body} />
      {body.notes !== '' && <Text>{body.notes}</Text>}
      {rows.length > 0 && !compact && (
        <Row>
          {headings.map((heading) => (
            <Text key={heading} variant="label" style={styles.cell}>
              {heading}
            </Text>
          ))}
        </Row>
      )}
      <Column gap="none">
        {rows.map((cells, index) => (
          <View key={index} style={styles.row}>
            {compact ? <StackedRow cells={cells} /> : <WideRow cells={cells} />}
          </View>
        ))}
      </Column>
    </Column>
  );
}

/** A meeting's are one quiet line. A permit's are what it authorizes, so each stands out. */
function Particulars({ body }: { body: Body }): ReactElement {
  const styles = useStyles();
  const particulars = listParticulars(body, formatInstant);
  if (body.kind !== 'permit') {
    const words = particulars.map(([label, value]) =>
      label === 'Time' || label === 'Place' ? value : `${label}: ${value}`,
    );
    return <Text variant="caption">{words.join(' · ')}</Text>;
  }
  return (
    <Row wrap gap="sm" align="flex-start">
      {particulars.map(([label, value]) => (
        <Column key={label} gap="none" style={styles.particular}>
          <Text variant="label">{label}</Text>
          <Text variant="strong">{value}</Text>
        </Column>
      ))}
    </Row>
  );
}

function WideRow({ cells }: { cells: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row align="flex-start">
      {cells.map((cell, index) => (
        <Text key={index} style={styles.cell}>
          {cell}
        </Text>
      ))}
    </Row>
  );
}

function StackedRow({ cells }: { cells: string[] }): ReactElement {
  const labels = ['', 'Hazard: ', 'Control: '].slice(-cells.length);
  return (
    <Column gap="none">
      {cells.map((cell, index) => (
        <Text key={index} variant={index === 0 ? 'strong' : 'body'}>
          {labels[index]}
          {cell}
        </Text>
      ))}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  cell: { flex: 1 },
  row: { paddingVertical: space.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  particular: { flexGrow: 1, flexBasis: '30%', minWidth: 150 },
}));
