import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { clamp, sum } from '@domain/numbers';
import {
  formatCell,
  isNumericColumn,
  renderReport,
  shortenReport,
  type Cell,
  type ReportDocument,
  type ReportFormat,
  type ReportSection,
} from '@domain/reports/document';
import { Card, Column, Table, type TableColumn, Text } from '@/components/ui';

/** A preview is drawn whole, so each section is cut to this many rows. The file has them all. */
const PREVIEW_ROWS: Record<ReportFormat, number> = { csv: 20, text: 100 };
const CHARACTER_WIDTH = 9;
const COLUMN_WIDTH = { least: 72, most: 380, padding: 20 };
const LEAST_SECTION_WIDTH = 560;
/** A narrow table stretched across a tablet would part its names from its figures. */
const MOST_STRETCH = 1.3;
const LONGEST_LINE = 200;

interface ReportPreviewProps {
  document: ReportDocument;
  format: ReportFormat;
}

export function ReportPreview({ document, format }: ReportPreviewProps): ReactElement {
  const shortened = shortenReport(document, PREVIEW_ROWS[format]);
  return (
    <Card testID="report-preview">
      {format === 'csv' ? (
        <Sheet document={shortened} />
      ) : (
        <Page text={renderReport(shortened, format).content} />
      )}
    </Card>
  );
}

/** The CSV as a spreadsheet lays it out. */
function Sheet({ document: { title, notes, sections } }: { document: ReportDocument }): ReactElement {
  return (
    <Column gap="xl">
      <Column gap="xs">
        <Text variant="title">{title}</Text>
        <Text variant="caption">{notes.join(' ')}</Text>
      </Column>
      {sections.map((section) => (
        <SheetSection key={section.title} section={section} />
      ))}
    </Column>
  );
}

function SheetSection({ section }: { section: ReportSection }): ReactElement {
  const columns = toColumns(section);
  const maxWidth = Math.max(LEAST_SECTION_WIDTH, sum(columns.map(({ width = 0 }) => width)) * MOST_STRETCH);
  return (
    <Column gap="xs" style={{ maxWidth }}>
      <Text variant="heading" role="heading">
        {section.title}
      </Text>
      <Table label={section.title} rows={section.rows} rowKey={(_, index) => index} columns={columns} />
      {section.note !== undefined && <Text variant="caption">{section.note}</Text>}
    </Column>
  );
}

function toColumns(section: ReportSection): TableColumn<Cell[]>[] {
  return section.columns.map((title, index) => {
    const cell = (row: Cell[]): string => formatCell(row[index] ?? null);
    const characters = Math.max(
      ...[...title.split(' '), ...section.rows.map(cell)].map((text) => text.length),
    );
    const { least, most, padding } = COLUMN_WIDTH;
    const width = clamp(characters * CHARACTER_WIDTH + padding, least, most);
    return { title, cell, width, numeric: isNumericColumn(section, index) };
  });
}

function Page({ text }: { text: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollView horizontal tabIndex={0}>
      <Text selectable style={[styles.page, { maxWidth: LONGEST_LINE * CHARACTER_WIDTH * fontScale }]}>
        {text}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace', fontSize: 13, lineHeight: 19 },
});
