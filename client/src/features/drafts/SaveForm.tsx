import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {FormProvider, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DiscardDialog, StartOver} from './StartOver';
import {draftDiscarded, selectDraft} from './draftsSlice';
import {useDraftForm, type DraftForm, type DraftFormOptions} from './useDraftForm';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {Notice} from '../../components/ui/Notice';
import {Screen} from '../../components/ui/Screen';
import {useToast} from '../../components/ui/Toast';
import {isSame} from '../../utils/isSame';
import {useAppDispatch, useAppSelector} from '../../utils/redux';

interface SaveDraft<Values extends FieldValues, Body> extends DraftForm<Values, Body> {
  leaving: NavigationAction | null;
  stay: () => void;
}

interface SaveOptions {
  deleted?: boolean;
  /** Where these saved values lead, if not back. */
  leadsTo?: (saved: FieldValues) => NavigationAction | undefined;
}

/** A draft that outlives a restart but not going back, which asks first. It goes back once saved. */
export function useSaveForm<Values extends FieldValues, Body extends FieldValues>(
  options: DraftFormOptions<Values, Body> & SaveOptions,
): SaveDraft<Values, Body> {
  const {name, emptyValues, deleted} = options;
  const {t} = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [saved, setSaved] = useState<{next?: NavigationAction} | null>(null);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const draft = useDraftForm({
    ...options,
    onSent: (_arrival, values) => {
      toast.show(t('common.saved'));
      setSaved({next: options.leadsTo?.(values)});
    },
  });
  const edited = useAppSelector(
    state => !isSame(selectDraft(state, name) ?? emptyValues, emptyValues),
  );
  const done = saved !== null || deleted;
  usePreventRemove(edited && !done, ({data}) => setLeaving(data.action));
  useEffect(() => {
    if (saved?.next) navigation.dispatch(saved.next);
    else if (done && navigation.canGoBack()) navigation.goBack();
  }, [saved, done, navigation]);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!edited || done) dispatch(draftDiscarded(name));
      }),
    [navigation, dispatch, name, edited, done],
  );
  return {...draft, leaving, stay: () => setLeaving(null)};
}

interface Props<Values extends FieldValues, Body> {
  draft: SaveDraft<Values, Body>;
  /** What became of the last save, where an error's sentence would not say enough. */
  outcome?: ReactNode;
  children: ReactNode;
}

export function SaveForm<Values extends FieldValues, Body>({
  draft,
  outcome,
  children,
}: Props<Values, Body>): ReactElement {
  const {form, leaving, loading, error} = draft;
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <FormProvider {...form}>
      <Screen
        footer={
          <>
            <ErrorNotice error={error} />
            <Button
              variant="primary"
              label={t('common.save')}
              loading={loading}
              onPress={draft.submit}
            />
          </>
        }>
        <StartOver
          resumed={draft.resumed}
          hint={t('form.notSavedYet')}
          onConfirm={draft.startOver}
        />
        {draft.unsettled && !loading && <Notice tone="warning" text={t('form.unsettled')} />}
        {outcome}
        {children}
      </Screen>
      {leaving && (
        <DiscardDialog
          onConfirm={() => {
            draft.startOver();
            navigation.dispatch(leaving);
          }}
          onClose={draft.stay}
        />
      )}
    </FormProvider>
  );
}
