import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Restricted } from '@/components/account/Restricted';
import { Screen } from '@/components/frame';
import { IncidentForm } from '@/components/incidents/IncidentForm';
import { RecordMissing } from '@/components/wells/RecordMissing';
import { useOpened } from '@/hooks/costs';
import { useLocalQuery } from '@/hooks/records';

/** The id that opens an empty form. */
const NEW = 'new';

export default function IncidentScreen(): ReactElement {
  const { wellId, incidentId } = useLocalSearchParams<{ wellId: string; incidentId: string }>();
  const query = useLocalQuery(
    ['incidentForm', wellId, incidentId],
    ['well', 'incident'],
    async ({ records }) => {
      const well = await records.get('well', wellId);
      const incident = await records.get('incident', incidentId);
      return well && (incident || incidentId === NEW) ? { well, incident } : null;
    },
  );
  const opened = useOpened(query);

  return (
    <Restricted permission="reportIncidents">
      {opened ? (
        <IncidentForm {...opened} />
      ) : (
        <Screen title="Incident">
          <RecordMissing query={query} noun="incident" />
        </Screen>
      )}
    </Restricted>
  );
}
