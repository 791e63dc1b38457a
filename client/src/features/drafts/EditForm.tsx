import type {NavigationAction} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState, type ReactElement, type ReactNode} from 'react';
import {useWatch, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import type {z} from 'zod';

import {Differences, useDifferences, type Difference} from './Differences';
import {SaveForm, useSaveForm} from './SaveForm';
import {selectDraftSend, type DraftName, type Send} from './draftsSlice';
import {hasUnseenChange, isTyped, mergeFields, type Merge} from './merge';
import {toApiError} from '../../api/ApiError';
import type {Arrival} from '../../api/findArrival';
import {Notice} from '../../components/ui/Notice';
import {Reveal} from '../../components/ui/Screen';
import type {RootState} from '../../utils/redux';

/** Among the form's values, so that it is stored with them. The schema leaves it out of the body. */
interface Seen {
  version?: number;
  values: FieldValues[];
}

interface Props<Item> {
  name: DraftName;
  schema: z.ZodType<FieldValues, FieldValues>;
  record: Item;
  valuesOf: (record: Item) => FieldValues;
  save: (body: FieldValues, key: string) => Promise<Arrival | void>;
  /** Fetches the record as it now stands. Without it, a save sends only the changed fields. */
  reload?: () => Promise<Item>;
  merge?: Merge<FieldValues>;
  /** A write that must succeed for the save to go ahead, and the record's fields that it sets. */
  prepare?: {
    write: (values: FieldValues, ifVersion?: number) => Promise<void>;
    fieldsOf: (values: FieldValues) => FieldValues | undefined;
  };
  deleted?: boolean;
  /** Where a save that changed these values leads, if not back. */
  leadsTo?: (before: FieldValues, after: FieldValues) => NavigationAction | undefined;
  children: ReactNode;
}

const versionOf = (record: object): number | undefined => (record as {version?: number}).version;

/** Edits a record, and never overwrites what its author has not seen. */
export function EditForm<Item extends object>(props: Props<Item>): ReactElement {
  const {name, record, valuesOf, save, reload, prepare, merge = mergeFields} = props;
  const {t} = useTranslation();
  const store = useStore<RootState>();
  const differencesOf = useDifferences();
  const [clash, setClash] = useState<Difference[] | null>(null);
  const seenOf = (item: Item): Seen => ({version: versionOf(item), values: [valuesOf(item)]});

  /** What the author's tries may have written, whatever came of their replies, if this one replaces it. */
  function preparedBy(values: FieldValues): FieldValues[] {
    if (!prepare?.fieldsOf(values)) return [];
    const tries = selectDraftSend(store.getState(), name)?.tries ?? [];
    return [...values.seen.values, ...tries].flatMap(tried => prepare.fieldsOf(tried) ?? []);
  }

  /** Writes over the version seen, or over a later one that holds nothing new to the author. */
  async function writeOver<Result>(
    values: FieldValues,
    write: (ifVersion?: number) => Promise<Result>,
  ): Promise<Result> {
    const seen: Seen = values.seen;
    try {
      return await write(seen.version);
    } catch (thrown) {
      if (!reload || toApiError(thrown).code !== 'wrong_state') throw thrown;
      const latest = await reload();
      const theirs = valuesOf(latest);
      const prepared = preparedBy(values);
      // The version also rises with what this form does not hold, such as a facility's beds.
      if (!hasUnseenChange([...seen.values, ...prepared], theirs)) return write(versionOf(latest));
      const {seen: _seen, ...mine} = draft.form.getValues();
      draft.form.reset({...merge(seen.values, mine, theirs), seen: seenOf(latest)});
      const own = prepared.find(fields => !hasUnseenChange([theirs], fields));
      setClash(differencesOf({...seen.values[0], ...own}, theirs));
      throw thrown;
    }
  }

  async function deliver(
    body: FieldValues,
    key: string,
    values: FieldValues,
  ): Promise<Arrival | void> {
    const seen: Seen = values.seen;
    setClash(null);
    if (prepare) await writeOver(values, ifVersion => prepare.write(values, ifVersion));
    if (reload) return writeOver(values, ifVersion => save({...body, ifVersion}, key));
    const typed = Object.entries(body).filter(([field]) => isTyped(field, seen.values, values));
    return save(Object.fromEntries(typed), key);
  }

  const draft = useSaveForm<FieldValues, FieldValues>({
    ...props,
    emptyValues: {...valuesOf(record), seen: seenOf(record)},
    deliver,
    leadsTo: saved => props.leadsTo?.(saved.seen.values[0], saved),
  });

  // The author's own earlier save is no clash, and their later edits are a new save.
  const buildOn = useEffectEvent(({tries}: Send) => {
    const seen: Seen = draft.form.getValues('seen');
    const saved = tries.map(({seen: _seen, ...values}: FieldValues) => values);
    draft.form.setValue('seen', {...seen, values: [...seen.values, ...saved]});
    draft.takeNewKey();
  });
  useEffect(() => {
    if (draft.earlier) buildOn(draft.earlier);
  }, [draft.earlier]);
  const seen: Seen = useWatch({control: draft.form.control, name: 'seen'});
  const savedEarlier = seen.values.length > 1;

  const startOver = (): void => {
    setClash(null);
    draft.startOver();
  };
  return (
    <SaveForm
      draft={{...draft, startOver, error: clash ? null : draft.error}}
      outcome={
        (clash || savedEarlier) && (
          <Reveal>
            <Notice tone="warning" live text={t(clash ? 'form.clash' : 'form.savedEarlier')}>
              <Differences wording="changed" differences={clash ?? []} />
            </Notice>
          </Reveal>
        )
      }>
      {props.children}
    </SaveForm>
  );
}
