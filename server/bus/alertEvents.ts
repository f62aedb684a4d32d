import type { DetectionStatus } from '@domain/alerts/status';
import type { Alert } from '@domain/records/alerts';

export interface AlertEvents {
  /** Published before it is stored. */
  alert: { orgId: string; alert: Alert };
  detection: { wellId: string; status: DetectionStatus };
}
