import { type ReactElement, useState } from 'react';
import { countSignatures, findEvent, type SafetyDocument } from '@domain/safety/document';
import type { Stage } from '@domain/safety/summary';
import { Badge, Button, Card, Notice, Row } from '@/components/ui';
import { DocumentText } from './DocumentText';
import { RevisionsDialog } from './RevisionsDialog';
import { STAGE_LOOKS, StageBadge } from './StageBadge';

interface TextCardProps {
  document: SafetyDocument;
  stage: Stage;
  showsRevisions: boolean;
}

export function TextCard({ document, stage, showsRevisions }: TextCardProps): ReactElement {
  const [isLookingBack, setLookingBack] = useState(false);
  const { current, revisions, signatures } = document;
  const ending = findEvent(document, 'voided') ?? findEvent(document, 'closedOut');
  const earlierCount = signatures.filter(({ revisionId }) => revisionId !== current.id).length;

  const badges = (
    <Row gap="sm">
      {countSignatures(document, current) > 0 && <Badge label="Text locked" icon="lock-outline" />}
      <StageBadge stage={stage} />
    </Row>
  );
  return (
    <Card
      hero
      stripe={stage === 'draft' ? 'info' : STAGE_LOOKS[stage].tone}
      title={current.body.topic}
      aside={badges}
    >
      {ending && (
        <Notice title={`${ending.action === 'voided' ? 'Voided' : 'Closed out'} by ${ending.byName}`}>
          {ending.reason}
        </Notice>
      )}
      {stage === 'expired' && (
        <Notice tone="critical">
          This permit has expired. Stop the work, then extend it or close it out.
        </Notice>
      )}
      <DocumentText body={current.body} />
      {showsRevisions && revisions.length > 1 && (
        <Row>
          <Button
            kind="tint"
            icon="history"
            label={labelRevisions(earlierCount)}
            onPress={() => setLookingBack(true)}
          />
        </Row>
      )}
      {isLookingBack && <RevisionsDialog document={document} onClose={() => setLookingBack(false)} />}
    </Card>
  );
}

function labelRevisions(signatureCount: number): string {
  if (signatureCount === 0) return 'Earlier revisions';
  return `Earlier revisions, with ${signatureCount} ${signatureCount === 1 ? 'signature' : 'signatures'}`;
}
