import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { countSignatures, findEvent, type SafetyDocument } from '@domain/safety/document';
import { explainPermitState } from '@domain/safety/permitState';
import { stageAt, summarizeDocument } from '@domain/safety/summary';
import { Badge, Button, Card, Notice, Row } from '@/components/ui';
import { useMayChange } from '@/hooks/safety';
import { DocumentText } from './DocumentText';
import { RevisionsDialog } from './RevisionsDialog';
import { STAGE_LOOKS, StageBadge } from './StageBadge';

interface TextCardProps {
  document: SafetyDocument;
  now: number;
  isPassedRound: boolean;
}

export function TextCard({ document, now, isPassedRound }: TextCardProps): ReactElement {
  const [isLookingBack, setLookingBack] = useState(false);
  const { current, revisions, signatures } = document;
  const stage = stageAt(summarizeDocument(document), now);
  const permitState = explainPermitState(document, now);
  const mayExtend = useMayChange(document) && !isPassedRound && stage === 'expired';
  const extend = (): void => router.push(`/wells/${current.wellId}/safety/edit?docId=${current.docId}`);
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
      {permitState !== null && (
        <Notice {...STAGE_LOOKS[stage]} action={mayExtend ? { label: 'Extend', onPress: extend } : undefined}>
          {permitState}
        </Notice>
      )}
      <DocumentText body={current.body} />
      {!isPassedRound && revisions.length > 1 && (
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
