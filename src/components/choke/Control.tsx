import { useState, type ReactElement } from 'react';
import { findOperatorProblem } from '@domain/choke/checks';
import type { ChokeStatus, Person } from '@domain/choke/status';
import { Badge, Button, ConfirmDialog, Notice } from '@/components/ui';
import type { Choke } from '@/hooks/choke';
import { useRecord } from '@/hooks/records';
import { useSession } from '@/hooks/session';
import { useAppDispatch, useAppSelector } from '@/store';
import { chokeActions } from '@/store/choke';

export function ControlBadge({
  status,
  memberId,
}: {
  status: ChokeStatus | null;
  memberId: string;
}): ReactElement | null {
  if (!status) return null;
  if (!status.isArmed) return <Badge label="Not armed" />;
  if (status.plc?.isRemote === false)
    return <Badge tone="warning" icon="hand-back-right" label="Local mode" />;
  if (!status.control) return <Badge label="Control is free" />;
  return status.control.memberId === memberId ? (
    <Badge tone="info" label="You have control" />
  ) : (
    <Badge label={`${status.control.name} has control`} />
  );
}

export function ControlButton({ choke }: { choke: Choke }): ReactElement | null {
  const { actor } = useSession();
  const [holder, setHolder] = useState<Person | null>(null);
  const { status, requestControl } = choke;
  if (holder && holder.memberId !== status?.control?.memberId) setHolder(null);
  if (!status || findOperatorProblem(status, actor)) return null;

  const { control } = status;
  if (!control)
    return <Button large kind="tint" label="Take control" onPress={() => requestControl('take')} />;
  if (control.memberId === actor.memberId) {
    return <Button large kind="tint" label="Release control" onPress={() => requestControl('release')} />;
  }
  return (
    <>
      <Button large kind="tint" label="Take over" onPress={() => setHolder(control)} />
      <ConfirmDialog
        visible={holder !== null}
        title={`Take over the choke of ${choke.wellName}?`}
        confirmLabel="Take over control"
        kind="slate"
        onDismiss={() => setHolder(null)}
        onConfirm={() => {
          requestControl('takeOver', holder?.memberId);
          setHolder(null);
        }}
      >
        {`${control.name} has control now, and will be told. The setpoint does not change.`}
      </ConfirmDialog>
    </>
  );
}

/** Tells an operator, on whichever screen, that someone has taken over a choke that they held. */
export function TakeoverNotice(): ReactElement | null {
  const wellId = useAppSelector(({ choke }) => Object.keys(choke).find((id) => choke[id]?.takenBy));
  return wellId === undefined ? null : <WellTakeoverNotice wellId={wellId} />;
}

function WellTakeoverNotice({ wellId }: { wellId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const name = useAppSelector(({ choke }) => choke[wellId]?.takenBy?.name);
  const { data: well } = useRecord('well', wellId);
  const dismiss = (): unknown => dispatch(chokeActions.takeoverNoted({ wellId, by: null }));
  return (
    <Notice tone="warning" action={{ label: 'Understood', onPress: dismiss }}>
      {`${name} has taken over the choke of ${well?.name ?? 'your well'} from you.`}
    </Notice>
  );
}
