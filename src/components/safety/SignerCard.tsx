import type { ReactElement, ReactNode } from 'react';
import type { Signer } from '@domain/safety/document';
import { Card, Text } from '@/components/ui';
import { SignatureDetails } from './SignatureDetails';

interface SignerCardProps {
  signer: Signer;
  /** The document still takes signatures. */
  isOpen: boolean;
  aside: ReactNode;
}

/** The chosen person, when they have signed or cannot sign here. */
export function SignerCard({ signer, isOpen, aside }: SignerCardProps): ReactElement {
  const { name, signature, removal } = signer;
  return (
    <Card title={name} aside={aside}>
      {removal && (
        <Text>
          Removed by {removal.byName}: {removal.reason}
        </Text>
      )}
      {signature && <SignatureDetails signature={signature} />}
      {!signature && !removal && <Text color="secondary">{explainUnsigned(signer, isOpen)}</Text>}
    </Card>
  );
}

function explainUnsigned({ isApprover }: Signer, isOpen: boolean): string {
  if (!isOpen) return 'Did not sign.';
  return isApprover
    ? 'The approver signs off from their own session. Nobody can witness a sign-off.'
    : 'Has yet to sign. You can sign only for yourself.';
}
