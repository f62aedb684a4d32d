import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { removeSigner } from '@domain/safety/actions';
import { KINDS } from '@domain/safety/body';
import { findNextSigner, listWaiting, type SafetyDocument, type Signer } from '@domain/safety/document';
import { acceptsSignatures, stageAt, summarizeDocument } from '@domain/safety/summary';
import { Button, Column, IconButton, Row, SectionLabel, Text, useLayout } from '@/components/ui';
import { useMayChange, useSafetyClock, useSafetyWriter } from '@/hooks/safety';
import { useReadOnly, useSession } from '@/hooks/session';
import { space } from '@/theme';
import { AddPeopleDialog } from './AddPeopleDialog';
import { ConcludeBar } from './ConcludeBar';
import { LostEdits } from './LostEdits';
import { ReasonDialog } from './ReasonDialog';
import { SignerCard } from './SignerCard';
import { SHADOW_ROOM, SignerList } from './SignerList';
import { SigningCard } from './SigningCard';
import { TextCard } from './TextCard';

const LIST_WIDTH = 400;
/** What a landscape tablet keeps for the pad, however long the text is. */
const MIN_PAD_CARD_HEIGHT = 400;

interface SigningDeskProps {
  document: SafetyDocument;
  /** The tablet is being passed round: reading, signing and adding a guest are all that it offers. */
  isPassedRound?: boolean;
  /** Shown under the text when nobody is signing. */
  children: ReactNode;
  /** Shown under the list while somebody here can still sign. */
  passButton?: ReactNode;
}

/** One tree for every screen size, so that turning the tablet keeps the ink on the pad. */
export function SigningDesk({
  document,
  isPassedRound = false,
  children,
  passButton,
}: SigningDeskProps): ReactElement {
  const { twoPane } = useLayout();
  const { actor } = useSession();
  const isReadOnly = useReadOnly();
  const now = useSafetyClock();
  const write = useSafetyWriter();
  const { doc, current, signers, removed } = document;
  const terms = KINDS[doc.kind];
  const mayManage = useMayChange(document);
  const page = useRef<ScrollView>(null);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isAdding, setAdding] = useState(mayManage && document.attendees.length + signers.length === 0);
  const [leaving, setLeaving] = useState<Signer | null>(null);

  const summary = summarizeDocument(document);
  const isOpen = acceptsSignatures(summary, now) && !isReadOnly;
  const waiting = listWaiting(isOpen ? signers : [], actor, isPassedRound);
  const unsignedHolder =
    isOpen &&
    isPassedRound &&
    signers.find(({ personId, signature }) => personId === actor.memberId && !signature);
  const everyone = [...signers, ...removed];
  const own = waiting.find(({ personId }) => personId === actor.memberId);
  const selected = everyone.find(({ personId }) => personId === chosenId) ?? own ?? waiting[0] ?? null;
  const signing = selected && waiting.includes(selected) ? selected : null;

  // Where the list is under the pad, choosing someone goes back up to the text that they are to read.
  function choose(personId: string): void {
    setChosenId(personId);
    page.current?.scrollTo({ y: 0 });
  }

  const removeButton = mayManage &&
    !isPassedRound &&
    selected &&
    !selected.isApprover &&
    !selected.removal && (
      <IconButton
        icon="account-remove-outline"
        label={`Remove ${selected.name}`}
        onPress={() => setLeaving(selected)}
      />
    );

  return (
    <ScrollView
      ref={page}
      keyboardShouldPersistTaps="handled"
      scrollEnabled={!twoPane}
      contentContainerStyle={[styles.desk, twoPane && styles.twoPanes]}
    >
      <Column grow={twoPane}>
        <ScrollView
          // Each signer starts at the top of a long text.
          key={signing?.personId}
          tabIndex={0}
          scrollEnabled={twoPane}
          persistentScrollbar
          style={styles.reading}
          contentContainerStyle={styles.stack}
        >
          {!isPassedRound && <LostEdits docId={doc.id} />}
          <TextCard document={document} stage={stageAt(summary, now)} showsRevisions={!isPassedRound} />
          {selected && !signing && (
            <SignerCard
              signer={selected}
              isOpen={isOpen}
              isHolder={selected === unsignedHolder}
              aside={removeButton}
            />
          )}
          {!signing && children}
        </ScrollView>
        {signing && (
          <Column style={twoPane && styles.padRoom}>
            <SigningCard
              key={`${current.id} ${signing.personId}`}
              revision={current}
              signer={signing}
              isSigningAgain={document.signatures.some(({ personId }) => personId === signing.personId)}
              isLast={waiting.length === 1}
              aside={removeButton}
              onBegin={setChosenId}
              onSigned={() =>
                setChosenId(findNextSigner(waiting, signers, signing.personId)?.personId ?? null)
              }
            />
          </Column>
        )}
      </Column>

      <Column gap="sm" style={twoPane && styles.list}>
        <SectionLabel
          aside={<Text variant="strong">{`${summary.signedCount} of ${signers.length} signed`}</Text>}
        >
          {terms.people}
        </SectionLabel>
        {unsignedHolder && (
          <Text variant="caption">
            {`${unsignedHolder.name} passed the tablet round, and signs after unlocking it.`}
          </Text>
        )}
        <SignerList signers={everyone} selected={selected} signing={signing} onChoose={choose} />
        <Row gap="sm" wrap>
          {mayManage && (
            <Button
              large
              kind="tint"
              icon="account-plus-outline"
              label={isPassedRound ? 'Add a guest' : doc.kind === 'meeting' ? 'Add attendee' : 'Add people'}
              onPress={() => setAdding(true)}
              style={styles.wide}
            />
          )}
          {waiting.some(({ personId }) => personId !== actor.memberId) && passButton}
        </Row>
        {twoPane && <Column grow />}
        {mayManage && !isPassedRound && <ConcludeBar document={document} />}
      </Column>

      {isAdding && (
        <AddPeopleDialog document={document} guestsOnly={isPassedRound} onClose={() => setAdding(false)} />
      )}
      {leaving && (
        <ReasonDialog
          title={`Remove ${leaving.name}?`}
          confirmLabel="Remove"
          onConfirm={async (reason) => {
            await write((moment) => removeSigner(document, leaving, reason, moment));
            setChosenId(null);
          }}
          onClose={() => setLeaving(null)}
        >
          The record keeps their name, your reason and any signature that they gave.
        </ReasonDialog>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  desk: { padding: space.md, gap: space.md },
  twoPanes: { flex: 1, flexDirection: 'row-reverse' },
  reading: { flexGrow: 0, margin: -SHADOW_ROOM },
  stack: { gap: space.md, padding: SHADOW_ROOM },
  padRoom: { flexGrow: 1, minHeight: MIN_PAD_CARD_HEIGHT },
  list: { width: LIST_WIDTH },
  wide: { flexGrow: 1 },
});
