import type {ReactElement, ReactNode} from 'react';
import {useWatch, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Differences, useDifferences} from './Differences';
import {StartOverButton} from './StartOver';
import type {DraftForm} from './useDraftForm';
import {Button} from '../../components/ui/Button';
import {Notice} from '../../components/ui/Notice';
import {Reveal} from '../../components/ui/Screen';

interface Props<Values extends FieldValues, Body> {
  draft: DraftForm<Values, Body>;
  text: string;
  /** What the server holds, once that is known. */
  record: FieldValues | undefined;
  /** More that can be done about the record, such as opening or correcting it. */
  children?: ReactNode;
}

/** An earlier send arrived, and the form has been edited since. */
export function EarlierSend<Values extends FieldValues, Body>({
  draft,
  text,
  record,
  children,
}: Props<Values, Body>): ReactElement {
  const {t} = useTranslation();
  const values = useWatch({control: draft.form.control});
  const differencesOf = useDifferences();
  const differences = record && differencesOf(record, values);
  const sendAsWell = (): Promise<void> => {
    draft.takeNewKey();
    return draft.submit();
  };
  return (
    <Reveal>
      <Notice tone="warning" live text={text}>
        <Differences wording="sent" differences={differences ?? []} />
        {children}
        {differences?.length !== 0 && <Button label={t('form.sendAsWell')} onPress={sendAsWell} />}
        <StartOverButton variant="outlined" onConfirm={draft.startOver} />
      </Notice>
    </Reveal>
  );
}
