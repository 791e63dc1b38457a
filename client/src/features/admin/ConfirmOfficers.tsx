import type {User} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useConfirmOfficersMutation, useUnconfirmedOfficers} from './officersApi';
import {Button} from '../../components/ui/Button';
import {Chip} from '../../components/ui/Chip';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {Notice} from '../../components/ui/Notice';
import {Sheet} from '../../components/ui/Sheet';
import {Body} from '../../components/ui/Text';
import {useResourceList} from '../resources/resourcesApi';

function ConfirmSheet({officers, onClose}: {officers: User[]; onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const {data: districts} = useResourceList('districts');
  const [ticked, setTicked] = useState<string[]>([]);
  const [confirmOfficers, {error, isLoading}] = useConfirmOfficersMutation();
  const ids = officers.map(({id}) => id);
  const chosen = ids.filter(id => ticked.includes(id));
  const isAll = chosen.length === ids.length;
  const labelOf = ({name, mobile, officerDistrictId}: User): string =>
    [name, mobile, districts?.find(({id}) => id === officerDistrictId)?.name]
      .filter(Boolean)
      .join(' · ');
  const confirm = async (): Promise<void> => {
    if (!(await confirmOfficers(chosen)).error) onClose();
  };
  return (
    <Sheet
      title={t('confirmOfficers.title')}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="text"
            label={t(isAll ? 'confirmOfficers.none' : 'confirmOfficers.all')}
            onPress={() => setTicked(isAll ? [] : ids)}
          />
          <Button
            variant="primary"
            label={t('confirmOfficers.confirm', {number: chosen.length})}
            disabled={chosen.length === 0}
            loading={isLoading}
            onPress={confirm}
          />
        </>
      }>
      <ErrorNotice error={error} />
      <Body>{t('confirmOfficers.why')}</Body>
      {officers.map(officer => (
        <Chip
          role="checkbox"
          key={officer.id}
          label={labelOf(officer)}
          checked={chosen.includes(officer.id)}
          onPress={() =>
            setTicked(
              chosen.includes(officer.id)
                ? chosen.filter(id => id !== officer.id)
                : [...chosen, officer.id],
            )
          }
        />
      ))}
    </Sheet>
  );
}

/** For the administrator, while any officer from the trial has no access. */
export function ConfirmOfficers(): ReactElement | null {
  const {t} = useTranslation();
  const officers = useUnconfirmedOfficers();
  const [open, setOpen] = useState(false);
  if (officers.length === 0) return null;
  return (
    <>
      <Notice tone="warning" text={t('confirmOfficers.waiting', {count: officers.length})}>
        <Button label={t('confirmOfficers.title')} onPress={() => setOpen(true)} />
      </Notice>
      {open && <ConfirmSheet officers={officers} onClose={() => setOpen(false)} />}
    </>
  );
}
