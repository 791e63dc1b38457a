import type {ReactElement} from 'react';

import {ProfileFields, profileOf, useProfileSchema} from './ProfileFields';
import {updateAccount} from './accountApi';
import {EditForm} from '../../components/form/EditForm';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {selectUser} from '../session/sessionSlice';

export function ProfileScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  return (
    <EditForm
      schema={useProfileSchema()}
      defaultValues={profileOf(user)}
      save={body => dispatch(updateAccount(body))}>
      <ProfileFields />
    </EditForm>
  );
}
