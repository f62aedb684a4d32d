import type { ReactElement, ReactNode } from 'react';
import type { Signer } from '@domain/safety/document';
import { Card, Column, Row, Text } from '@/components/ui';
import { useReadOnly } from '@/hooks/session';
import { SignatureDetails } from './SignatureDetails';

interface SignerCardProps {
  signer: Signer;
  /** The document still takes signatures. */
  isOpen: boolean;
  /** This is the member who is passing the tablet round. */
  isHolder: boolean;
  aside: ReactNode;
}

/** The chosen person, when they have signed or cannot sign here. */
export function SignerCard({ signer, isOpen, isHolder, aside }: SignerCardProps): ReactElement {
  const isReadOnly = useReadOnly();
  const { name, signature, removal } = signer;
  return (
    <Card>
      <Row>
        <Column grow>
          <Text variant="heading" role="heading">
            {name}
          </Text>
        </Column>
        {aside}
      </Row>
      {removal && (
        <Text>
          Removed by {removal.byName}: {removal.reason}
        </Text>
      )}
      {signature && <SignatureDetails signature={signature} />}
      {!signature && !removal && (
        <Text color="secondary">
          {isOpen && isReadOnly
            ? 'Can sign once the subscription is renewed.'
            : explainUnsigned(signer, isOpen, isHolder)}
        </Text>
      )}
    </Card>
  );
}

function explainUnsigned({ isApprover }: Signer, isOpen: boolean, isHolder: boolean): string {
  if (!isOpen) return 'Did not sign.';
  if (isHolder) return 'Signs after unlocking the tablet, so that nobody else can sign in their name.';
  return isApprover
    ? 'The approver signs off from their own session. Nobody can witness a sign-off.'
    : 'Has yet to sign. You can sign only for yourself.';
}
