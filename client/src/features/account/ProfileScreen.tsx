import type {ReactElement} from 'react';

import {ProfileFields, profileOf, useProfileSchema} from './ProfileFields';
import {updateAccount} from './accountApi';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {EditForm} from '../drafts/EditForm';
import {selectUser} from '../session/sessionSlice';

export function ProfileScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const schema = useProfileSchema();
  return (
    user && (
      <EditForm
        name="profile"
        schema={schema}
        record={user}
        valuesOf={profileOf}
        save={body => dispatch(updateAccount(body))}>
        <ProfileFields />
      </EditForm>
    )
  );
}
