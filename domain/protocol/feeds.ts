import * as yup from 'yup';
import type { Curve, Mapping } from '../channels';
import { DAY_MS, SECOND_MS } from '../dates';
import { CHANNELS } from '../readings';
import * as field from '../records/fields';

export const DEFAULT_POLL_SECONDS = 5;
export const MAX_POLL_SECONDS = 5;
export const MAX_CLOCK_OFFSET_SECONDS = DAY_MS / SECOND_MS;

export interface StoreLogin {
  url: string;
  username: string;
  /** Left out to use the well's saved one, which works only for the same address and user. */
  password?: string;
}

export interface LogAddress {
  wellUid: string;
  wellboreUid: string;
  logUid: string;
}

export interface FeedSettings extends StoreLogin, LogAddress {
  mapping: Mapping;
  pollSeconds?: number;
  /** Added to the store's times to put them on the server's clock. */
  clockOffsetSeconds?: number;
}

/** What a tablet may know of a saved feed. The password never leaves the server. */
export interface FeedView extends Required<Omit<FeedSettings, 'password'>> {
  logName: string;
  savedAt: number;
}

export interface StoreItem {
  uid: string;
  name: string;
}

export interface StoreLog extends StoreItem {
  isTimeLog: boolean;
  endTime: number | null;
}

export interface StoreSummary {
  version: string;
  /** The product, as the store names itself. */
  name: string | null;
  wells: StoreItem[];
}

export interface CurvePreview extends Curve {
  /** In the curve's own unit. */
  latest: number | null;
  /** It held one value throughout the sample. */
  isFlat: boolean;
}

export interface LogPreview {
  name: string;
  curves: CurvePreview[];
  suggested: Mapping;
  /** Why curves that are named like a channel were not suggested for it. */
  refusals: string[];
  /** The usual time between rows. */
  rowIntervalMs: number | null;
  /** How far the newest row is behind the server's clock; negative when it is ahead. */
  lagMs: number | null;
}

function isStoreUrl(text: string | undefined): boolean {
  return /^https?:\/\/[^\s/?#@]+([/?]\S*)?$/i.test(text ?? '');
}

const login = {
  url: field
    .name('Address', 2000)
    .test(
      'url',
      'Give the whole address, such as https://store.example/witsml/store, with no user or password in it.',
      (text) => !text?.trim() || isStoreUrl(text),
    ),
  username: field
    .text('User')
    .max(200)
    .matches(/^[^:]*$/, 'A user name cannot contain a colon.'),
  password: field.text('Password', 500).optional(),
};
const address = {
  wellUid: field.name('Well'),
  wellboreUid: field.name('Wellbore'),
  logUid: field.name('Log'),
};
const source = field.shape({ mnemonic: field.name('Curve'), unit: field.name('Unit').optional() });
const mapping = field
  .shape(Object.fromEntries(CHANNELS.map((channel) => [channel, source.optional().default(undefined)])))
  .test('mapped', 'Choose a curve for at least one channel.', (value) => Object.keys(value ?? {}).length > 0);

export const feedSchemas = {
  login: field.shape(login),
  /** A form hands over an empty field as undefined, and text as it was pasted. */
  loginForm: yup.object({
    url: login.url.trim().required('Address is required.'),
    username: login.username.optional(),
  }),
  well: field.shape({ ...login, wellUid: address.wellUid }),
  wellbore: field.shape({ ...login, wellUid: address.wellUid, wellboreUid: address.wellboreUid }),
  log: field.shape({ ...login, ...address }),
  settings: field.shape({
    ...login,
    ...address,
    mapping,
    pollSeconds: field.number('The poll interval', 1, MAX_POLL_SECONDS).integer().optional(),
    clockOffsetSeconds: field
      .number('The clock offset', -MAX_CLOCK_OFFSET_SECONDS, MAX_CLOCK_OFFSET_SECONDS)
      .integer('Give the clock offset in whole seconds.')
      .optional(),
  }),
  exportRange: yup.object({ from: field.instant('The start'), to: field.instant('The end') }),
};
