export type WitsmlVersion = '1.3.1.1' | '1.4.1.1';

/** The ways in which real stores are awkward. The stand-in imitates those that are set. */
export interface StoreQuirks {
  /** Both by default. */
  versions?: WitsmlVersion[];
  /** Rows in one reply. WITSML 1.4.1.1 signals the cut with result 2; 1.3.1.1 does not. */
  maxRows?: number;
  /** Answers -205 instead of cutting a reply short. */
  refusesLargeReplies?: boolean;
  /** Returns the whole log whatever range is asked for. */
  ignoresRange?: boolean;
  newestFirst?: boolean;
  /** Lists the curves in one order and fills the rows in another. */
  shufflesColumns?: boolean;
  /** Sends each half of the curves in a `logData` block of its own. */
  splitsLogData?: boolean;
  /** Adds elements of its own inside the log. */
  vendorElements?: boolean;
  /** Writes every other reply's times at +01:00. */
  alternatesZones?: boolean;
  /** Calls the index `Time` in the header and `time` in the rows. */
  changesIndexCase?: boolean;
  delimiter?: string;
  /** Written for a missing value instead of a blank cell. */
  nullText?: string;
  /** Wraps results in CDATA, and says `return` for `Result`. */
  unusualEnvelope?: boolean;
  /** Cuts the inner document of every log reply short. */
  malformedReplies?: boolean;
  /** Answers every `WMLS_GetFromStore` with this. */
  failure?: { code: number; message: string };
  /** Has lost the log, and answers as if nothing matched. */
  logDeleted?: boolean;
}

export const NAMESPACES: Record<WitsmlVersion, { data: string; api: string }> = {
  '1.4.1.1': { data: 'http://www.witsml.org/schemas/1series', api: 'http://www.witsml.org/api/141' },
  '1.3.1.1': { data: 'http://www.witsml.org/schemas/131', api: 'http://www.witsml.org/api/131' },
};

export const DEFAULT_MAX_ROWS = 10_000;

export function listVersions(quirks: StoreQuirks): WitsmlVersion[] {
  return quirks.versions ?? ['1.3.1.1', '1.4.1.1'];
}
