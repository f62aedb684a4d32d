import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { renderReport, type ReportDocument, type ReportFormat } from '@domain/reports/document';
import { Button, Card, Chips, describeError, Notice, Row } from '@/components/ui';
import { shareFile } from '@/services/sharing';
import { ReportPreview } from './ReportPreview';

const FORMATS = [
  { value: 'csv', label: 'CSV', icon: 'table' },
  { value: 'text', label: 'Text', icon: 'text' },
] as const;

interface ReportExportProps {
  title: string;
  /** Called only while the preview is open. Null while an option needs correcting. */
  build: (() => ReportDocument) | null;
  /** What the report holds, and its own options. */
  children: ReactNode;
}

/** Choose a format, preview, then share. */
export function ReportExport({ title, build, children }: ReportExportProps): ReactElement {
  const [format, setFormat] = useState<ReportFormat>('csv');
  const [isPreviewing, setPreviewing] = useState(false);
  const share = useMutation({
    networkMode: 'always',
    mutationFn: (document: ReportDocument) => shareFile(renderReport(document, format)),
  });
  const document = isPreviewing && build ? build() : null;

  return (
    <>
      <Card title={title}>
        {children}
        <Row wrap justify="space-between">
          <Chips label="Format" options={FORMATS} value={format} onChange={setFormat} />
          {document ? (
            <Button
              icon="share-variant"
              label="Share"
              busy={share.isPending}
              onPress={() => share.mutate(document)}
            />
          ) : (
            <Button
              icon="eye-outline"
              label="Preview"
              disabled={!build}
              onPress={() => setPreviewing(true)}
            />
          )}
        </Row>
        {share.error && (
          <Notice tone="critical" title="The file was not shared">
            {describeError(share.error)}
          </Notice>
        )}
      </Card>
      {document && <ReportPreview document={document} format={format} />}
    </>
  );
}
