import type { Tables } from '@/db/CollectionCache';
import type { Operation } from '@/db/outbox';
import { i18n } from '@/i18n';
import { sync } from '@/i18n/en/sync';
import type { CoverSource } from '@/ui/components/Cover';
import { getGearName } from '@/ui/gear/gearDetails';

type FieldName = keyof typeof sync.fields;

export interface OperationDescription {
  subject: string;
  cover?: CoverSource;
  /** What the user typed, so that a refused edit can be copied before it is discarded. */
  enteredValues: { label: string; value: string }[];
}

function describeValues(fields: object): OperationDescription['enteredValues'] {
  return Object.entries(fields)
    .map(([name, value]) => ({ name, value: [value].flat().join(', ') }))
    .filter(({ name, value }) => name in sync.fields && value !== '')
    .map(({ name, value }) => ({ label: i18n.t(`sync.fields.${name as FieldName}`), value }));
}

function describeRecord(record: CoverSource | undefined) {
  return { subject: record?.title ?? i18n.t('sync.unknownRecord'), cover: record };
}

function describeSubject(
  operation: Operation,
  { records, gear }: Pick<Tables, 'records' | 'gear'>,
): Omit<OperationDescription, 'enteredValues'> {
  if (operation.type === 'createRecord') {
    return {
      subject: operation.fields.title,
      cover: { ...operation.fields, ...operation.preview },
    };
  }
  if ('recordIds' in operation) {
    const [firstId = '', ...otherIds] = operation.recordIds;
    if (otherIds.length === 0) return describeRecord(records.get(firstId));
    return { subject: i18n.t('common.recordCount', { count: operation.recordIds.length }) };
  }
  if ('recordId' in operation) return describeRecord(records.get(operation.recordId));
  if ('gearId' in operation) {
    const item = 'fields' in operation ? operation.fields : gear.get(operation.gearId);
    return { subject: item ? getGearName(item) : i18n.t('sync.unknownGear') };
  }
  return { subject: i18n.t('sync.unknownSpin') };
}

export function describeOperation(
  operation: Operation,
  tables: Pick<Tables, 'records' | 'gear'>,
): OperationDescription {
  const createdFields = 'fields' in operation ? operation.fields : {};
  return {
    ...describeSubject(operation, tables),
    enteredValues: describeValues('changes' in operation ? operation.changes : createdFields),
  };
}
