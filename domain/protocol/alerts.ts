import type * as yup from 'yup';
import type { DetectionStatus } from '../alerts/status';
import { flowAdjustmentFields, type Alert } from '../records/alerts';
import * as field from '../records/fields';

export type AlertMessage =
  /** A new or changed alert, sent before it is stored so that a failing database cannot hold it back. */
  | { type: 'alert'; alert: Alert }
  /** To a well's followers, with each batch of live rows. */
  | { type: 'detection'; wellId: string; status: DetectionStatus };

export const flowAdjustmentRequestSchema = field.shape(flowAdjustmentFields);
export type FlowAdjustmentRequest = yup.InferType<typeof flowAdjustmentRequestSchema>;

export interface LikelyCause {
  title: string;
  /** The share of this cause's symptoms that the readings show, from 0 to 1. */
  match: number;
  check: string;
}

export interface Explanation {
  /** What moved and by how much, a sentence each. */
  observations: string[];
  /** Most likely first. */
  causes: LikelyCause[];
  /** What it is based on. */
  basis: string;
}
