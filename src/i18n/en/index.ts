import { about } from '@/i18n/en/about';
import { account } from '@/i18n/en/account';
import { catalog } from '@/i18n/en/catalog';
import { chat } from '@/i18n/en/chat';
import { collection } from '@/i18n/en/collection';
import { common } from '@/i18n/en/common';
import { csv } from '@/i18n/en/csv';
import { discover } from '@/i18n/en/discover';
import { feed } from '@/i18n/en/feed';
import { gear } from '@/i18n/en/gear';
import { imports } from '@/i18n/en/imports';
import { inbox } from '@/i18n/en/inbox';
import { listening } from '@/i18n/en/listening';
import { market } from '@/i18n/en/market';
import { moderation } from '@/i18n/en/moderation';
import { orders } from '@/i18n/en/orders';
import { profiles } from '@/i18n/en/profiles';
import { recaps } from '@/i18n/en/recaps';
import { record } from '@/i18n/en/record';
import { scan } from '@/i18n/en/scan';
import { sync } from '@/i18n/en/sync';
import { trades } from '@/i18n/en/trades';
import { value } from '@/i18n/en/value';

const features = {
  about,
  account,
  catalog,
  chat,
  collection,
  common,
  csv,
  discover,
  feed,
  gear,
  imports,
  inbox,
  listening,
  market,
  moderation,
  orders,
  profiles,
  recaps,
  record,
  scan,
  sync,
  trades,
  value,
};

/** Each feature's `errors` maps API error codes to user text. */
const errors: Record<string, string> = Object.assign(
  {},
  ...Object.values(features).map((feature) => ('errors' in feature ? feature.errors : {})),
);

export const en = { ...features, errors };
