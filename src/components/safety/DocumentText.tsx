import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatInstant } from '@domain/dates';
import { type Body, listParticulars, tabulateHazards } from '@domain/safety/body';
import { Column, Row, Text, useLayout } from '@/components/ui';

/** Every word that a signature covers, after the topic. */
export function DocumentText({ body }: { body: Body }): ReactElement {
  const { compact } = useLayout();
  const { headings, rows } = tabulateHazards(body);
  const particulars = listParticulars(body, formatInstant).map(([label, value]) =>
    label === 'Time' || label === 'Place' ? value : `${label}: ${value}`,
  );

  return (
    <Column gap="sm">
      <Text variant="caption">{particulars.join(' · ')}</Text>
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
      {rows.map((cells, index) =>
        compact ? <StackedRow key={index} cells={cells} /> : <WideRow key={index} cells={cells} />,
      )}
    </Column>
  );
}

function WideRow({ cells }: { cells: string[] }): ReactElement {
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

const styles = StyleSheet.create({ cell: { flex: 1 } });
