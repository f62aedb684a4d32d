import { useState, type ReactElement } from 'react';
import type { Subscription, Team } from '@domain/protocol/team';
import type { Organization } from '@domain/records/team';
import {
  Badge,
  Button,
  Card,
  Chips,
  ConfirmDialog,
  Divider,
  Notice,
  ProgressBar,
  Text,
} from '@/components/ui';
import { useTeamChange } from '@/hooks/team';
import { describeFailure } from '@/services/api';
import { createLocalBilling, type BillingOutcome } from '@/services/billing';
import { reportSubscription } from '@/services/team';
import type { Tone } from '@/theme';

const OUTCOMES = [
  { value: 'success', label: 'Success' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'failure', label: 'Failure' },
] as const;

interface Result {
  tone: Tone;
  text: string;
}

function describePurchase(before: Organization, after: Organization | null): Result {
  if (!after) return { tone: 'info', text: 'Cancelled. The plan is unchanged.' };
  const isSame =
    before.lapsedAt === null && after.planTier === before.planTier && after.seatLimit === before.seatLimit;
  return isSame && after.planTier === 'team'
    ? {
        tone: 'info',
        text: 'You already have every seat that this server offers. Ask whoever runs it for more.',
      }
    : { tone: 'good', text: `The ${after.planTier} plan is active.` };
}

export function PlanCard({ team: { organization, seatsUsed } }: { team: Team }): ReactElement {
  const { planTier: tier, seatLimit, lapsedAt } = organization;
  const apply = useTeamChange();
  const [outcome, setOutcome] = useState<BillingOutcome>('success');
  const [result, setResult] = useState<Result | null>(null);
  const [isBusy, setBusy] = useState(false);
  const [isAskingLapse, setAskingLapse] = useState(false);

  const isLapsed = lapsedAt !== null;
  // The server's plan is the true one, so the local service starts from it each time.
  const billing = createLocalBilling({ tier, isLapsed });

  async function buy(ask: () => Promise<Subscription | null>): Promise<void> {
    setBusy(true);
    billing.simulate(outcome);
    try {
      const plan = await ask();
      setResult(describePurchase(organization, plan && (await apply(reportSubscription(plan)))));
    } catch (error) {
      setResult({ tone: 'critical', text: describeFailure(error) });
    }
    setBusy(false);
  }

  async function lapse(): Promise<void> {
    billing.simulate('lapse');
    await apply(reportSubscription(await billing.getPlan()));
    setResult(null);
    setAskingLapse(false);
  }

  const mainLabel = tier === 'solo' ? 'Upgrade to Team' : isLapsed ? 'Renew' : 'Upgrade seats';
  return (
    <Card
      hero
      stripe={isLapsed ? 'warning' : 'good'}
      title={tier === 'solo' ? 'Solo plan' : 'Team plan'}
      aside={<Badge label={isLapsed ? 'Lapsed' : 'Active'} tone={isLapsed ? 'warning' : 'good'} />}
    >
      <Text variant="value">{`${seatsUsed} of ${seatLimit} ${seatLimit === 1 ? 'seat' : 'seats'}`}</Text>
      <ProgressBar
        label="Seats in use"
        fraction={seatsUsed / seatLimit}
        tone={seatsUsed < seatLimit ? 'info' : 'warning'}
      />
      <Text variant="caption">Active members and pending invites hold a seat.</Text>
      {result && <Notice tone={result.tone}>{result.text}</Notice>}
      <Button
        kind="slate"
        label={mainLabel}
        busy={isBusy}
        onPress={() => buy(() => billing.purchase('team'))}
      />
      <Button kind="tint" label="Restore purchase" disabled={isBusy} onPress={() => buy(billing.restore)} />
      {tier === 'team' && (
        <Button
          kind="plain"
          label="Change to Solo"
          disabled={isBusy}
          onPress={() => buy(() => billing.purchase('solo'))}
        />
      )}
      <Divider />
      <Text variant="label">Simulated billing</Text>
      <Text variant="caption">No payment is taken. Choose how a purchase ends.</Text>
      <Chips label="How a purchase ends" options={OUTCOMES} value={outcome} onChange={setOutcome} />
      {!isLapsed && <Button kind="plain" label="Simulate a lapse" onPress={() => setAskingLapse(true)} />}
      <ConfirmDialog
        visible={isAskingLapse}
        title="Let the subscription lapse?"
        kind="danger"
        confirmLabel="Lapse now"
        onConfirm={lapse}
        onDismiss={() => setAskingLapse(false)}
      >
        Every member becomes read-only until you renew, and operators cannot send choke setpoints from the
        app. Viewing, export, live data and alerts go on.
      </ConfirmDialog>
    </Card>
  );
}
