import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { readDesignDraft, type DesignDraft } from '@domain/drafts/plans';
import { formatNumber } from '@domain/numbers';
import { listShoeLimits } from '@domain/plans/design';
import type { Design } from '@domain/records/plans';
import { Card, Column, Fact, FieldRow, Notice, NumberField, Text } from '@/components/ui';

/** The maximum surface pressure, with the MAASP that follows from what has been typed. */
export function MaximumCard(): ReactElement {
  const { value, problems } = readDesignDraft(useFormikContext<DesignDraft>().values);
  const areTablesSound = problems.every(({ field }) => field === 'maxSurfacePsi');

  return (
    <Card title="Surface pressure">
      <FieldRow>
        <NumberField name="maxSurfacePsi" label="Maximum surface pressure" unit="psi" />
      </FieldRow>
      <Text variant="caption">
        Once approved, this is the back-pressure alert limit and the top of the choke range.
      </Text>
      {areTablesSound && <ShoeLimits design={value} />}
    </Card>
  );
}

export function ShoeLimits({ design }: { design: Design }): ReactElement {
  const limits = listShoeLimits(design);
  const exceeded = limits.filter(
    ({ maaspPsi }) => design.maxSurfacePsi !== null && design.maxSurfacePsi > maaspPsi,
  );

  return (
    <Column gap="xs">
      {limits.length === 0 && (
        <Text color="secondary">MAASP needs a casing shoe within a formation, and mud below it.</Text>
      )}
      {limits.map(({ string, shoeFt, mudWeightPpg, maaspPsi }) => (
        <Fact
          key={shoeFt}
          label={`MAASP at the ${string} shoe\n${formatNumber(shoeFt)} ft, with ${formatNumber(mudWeightPpg, 1)} ppg mud`}
          value={`${formatNumber(maaspPsi)}\u00a0psi`}
        />
      ))}
      {exceeded.length > 0 && (
        <Notice tone="warning">{`The maximum is above MAASP at the ${exceeded.map(({ string }) => string).join(' and ')} shoe.`}</Notice>
      )}
    </Column>
  );
}
