import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KINDS } from '@domain/safety/body';
import { listUnsigned, type SafetyDocument } from '@domain/safety/document';
import { Button, Column, Row, SectionLabel, Text, useLayout } from '@/components/ui';
import { useMayChange } from '@/hooks/safety';
import { AddPeopleDialog } from './AddPeopleDialog';
import { ConcludeBar } from './ConcludeBar';

const PANE_WIDTH = 400;

interface PeoplePaneProps {
  document: SafetyDocument;
  /** The document still takes signatures. */
  isOpen: boolean;
  isPassedRound: boolean;
  passButton: ReactNode;
  /** The list of signers. */
  children: ReactNode;
}

/** Who signs, and what the person running the document does next. */
export function PeoplePane(props: PeoplePaneProps): ReactElement {
  const { document, isOpen, isPassedRound, children } = props;
  const { doc, signers, attendees } = document;
  const { twoPane } = useLayout();
  const mayChange = useMayChange(document);
  const [isAdding, setAdding] = useState(mayChange && attendees.length + signers.length === 0);
  const signedCount = signers.length - listUnsigned(signers).length;
  const list = (
    <>
      <SectionLabel aside={<Text variant="strong">{`${signedCount} of ${signers.length} signed`}</Text>}>
        {KINDS[doc.kind].people}
      </SectionLabel>
      {children}
    </>
  );

  // Stacked, the buttons come before the list, which a whole crew makes several screens long.
  return (
    <Column gap="sm" style={twoPane && styles.pane}>
      {twoPane && list}
      <Row gap="sm" wrap>
        {mayChange && isOpen && (
          <Button
            large
            kind="tint"
            icon="account-plus-outline"
            label={isPassedRound ? 'Add a guest' : doc.kind === 'meeting' ? 'Add attendee' : 'Add people'}
            onPress={() => setAdding(true)}
            style={styles.wide}
          />
        )}
        {props.passButton}
      </Row>
      {twoPane && <Column grow />}
      {mayChange && !isPassedRound && <ConcludeBar document={document} />}
      {!twoPane && list}
      {isAdding && (
        <AddPeopleDialog document={document} guestsOnly={isPassedRound} onClose={() => setAdding(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ pane: { width: PANE_WIDTH }, wide: { flexGrow: 1 } });
