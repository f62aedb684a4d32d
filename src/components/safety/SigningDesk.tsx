import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { removeSigner } from '@domain/safety/actions';
import { findNextSigner, listWaiting, type SafetyDocument, type Signer } from '@domain/safety/document';
import { acceptsSignatures, summarizeDocument } from '@domain/safety/summary';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { Card, Column, IconButton, Text, useLayout } from '@/components/ui';
import { useMayChange, useSafetyClock, useSafetyWriter } from '@/hooks/safety';
import { useReadOnly, useSession } from '@/hooks/session';
import { space } from '@/theme';
import { LostEdits } from './LostEdits';
import { PassButton } from './PassButton';
import { PeoplePane } from './PeoplePane';
import { ReadingPane } from './ReadingPane';
import { ReasonDialog } from './ReasonDialog';
import { RecordDetails } from './RecordDetails';
import { SignerCard } from './SignerCard';
import { SignerList } from './SignerList';
import { SigningCard } from './SigningCard';
import { TextCard } from './TextCard';

/** What a landscape tablet keeps for the pad, however long the text is. */
const MIN_PAD_CARD_HEIGHT = 400;

interface SigningDeskProps {
  document: SafetyDocument;
  /**
   * Given while the tablet is passed round, when reading, signing and adding a guest are all that it offers.
   * It takes the pad's place once nobody is left to sign.
   */
  handBack?: ReactElement;
}

/** One tree for every screen size, so that turning the tablet keeps the ink on the pad. */
export function SigningDesk({ document, handBack }: SigningDeskProps): ReactElement {
  const { twoPane } = useLayout();
  const { actor } = useSession();
  const isReadOnly = useReadOnly();
  const mayChange = useMayChange(document);
  const now = useSafetyClock();
  const write = useSafetyWriter();
  const page = useRef<ScrollView>(null);
  const textHeight = useRef(0);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [leaving, setLeaving] = useState<Signer | null>(null);

  const { doc, current, signers, removed } = document;
  const isPassedRound = handBack !== undefined;
  const isOpen = acceptsSignatures(summarizeDocument(document), now);
  const waiting = listWaiting(isOpen && !isReadOnly ? signers : [], actor, isPassedRound);
  const isSelf = ({ personId }: Signer): boolean => personId === actor.memberId;
  const unsignedHolder =
    isOpen && isPassedRound && signers.find((signer) => isSelf(signer) && !signer.signature);
  const everyone = [...signers, ...removed];
  const selected =
    everyone.find(({ personId }) => personId === chosenId) ?? waiting.find(isSelf) ?? waiting[0] ?? null;
  const signing = selected && waiting.includes(selected) ? selected : null;

  // Where the list is under the text, a signer is taken up to what they are to read, and anyone else to their card.
  function choose(signer: Signer): void {
    setChosenId(signer.personId);
    if (!twoPane) page.current?.scrollTo({ y: waiting.includes(signer) ? 0 : textHeight.current });
  }

  // Someone who came only to sign is left looking at their signature.
  function passOn(signer: Signer): void {
    const isDone = isSelf(signer) && !mayChange;
    const next = findNextSigner(waiting, signers, signer.personId) ?? (isDone ? signer : null);
    if (next) choose(next);
    else setChosenId(null);
  }

  const isRemovable = mayChange && !isPassedRound && selected && !selected.isApprover && !selected.removal;
  const removeButton = isRemovable && (
    <IconButton
      icon="account-remove-outline"
      label={`Remove ${selected.name}`}
      onPress={() => setLeaving(selected)}
    />
  );
  const record = !isPassedRound && (
    <Card title="Record">
      <RecordDetails document={document} />
    </Card>
  );

  return (
    <ScrollView
      ref={page}
      keyboardShouldPersistTaps="handled"
      scrollEnabled={!twoPane}
      contentContainerStyle={[styles.desk, twoPane && styles.twoPanes]}
    >
      <Column grow={twoPane}>
        <ReadingPane
          // Each signer starts at the top of a long text.
          key={signing?.personId}
          isBeingSigned={signing !== null}
          onHeight={(height) => (textHeight.current = height)}
        >
          {!isPassedRound && <ReadOnlyNotice />}
          {!isPassedRound && <LostEdits docId={doc.id} />}
          <TextCard document={document} now={now} isPassedRound={isPassedRound} />
          {twoPane && !selected && record}
        </ReadingPane>
        {selected && !signing && (
          <SignerCard
            signer={selected}
            isOpen={isOpen}
            isHolder={selected === unsignedHolder}
            aside={removeButton}
          />
        )}
        {waiting.length === 0 && handBack}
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
              onSigned={() => passOn(signing)}
            />
          </Column>
        )}
      </Column>

      <PeoplePane
        document={document}
        isOpen={isOpen}
        isPassedRound={isPassedRound}
        passButton={!isPassedRound && !waiting.every(isSelf) && <PassButton docId={doc.id} />}
      >
        {unsignedHolder && (
          <Text variant="caption">
            {`${unsignedHolder.name} passed the tablet round, and signs after unlocking it.`}
          </Text>
        )}
        <SignerList
          signers={everyone}
          isOpen={isOpen}
          selected={selected}
          signing={signing}
          onChoose={choose}
        />
      </PeoplePane>
      {!twoPane && record}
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
  padRoom: { flexGrow: 1, minHeight: MIN_PAD_CARD_HEIGHT },
});
