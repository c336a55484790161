import { account } from '@/i18n/en/account';
import { catalog } from '@/i18n/en/catalog';
import { collection } from '@/i18n/en/collection';
import { common } from '@/i18n/en/common';
import { csv } from '@/i18n/en/csv';
import { gear } from '@/i18n/en/gear';
import { imports } from '@/i18n/en/imports';
import { listening } from '@/i18n/en/listening';
import { recaps } from '@/i18n/en/recaps';
import { record } from '@/i18n/en/record';
import { scan } from '@/i18n/en/scan';
import { sync } from '@/i18n/en/sync';
import { value } from '@/i18n/en/value';

const features = {
  common,
  account,
  catalog,
  collection,
  csv,
  gear,
  imports,
  listening,
  recaps,
  record,
  scan,
  sync,
  value,
};

/** Each feature's `errors` maps API error codes to user text. */
const errors: Record<string, string> = Object.assign(
  {},
  ...Object.values(features).map((feature) => ('errors' in feature ? feature.errors : {})),
);

export const en = { ...features, errors };
