import type {ReactElement} from 'react';
import {useSelector} from 'react-redux';

import {ProfileFields, profileOf, useProfileSchema} from './ProfileFields';
import {EditForm} from '../../components/EditForm';
import {changeAccount} from '../../utils/accountApi';
import {selectUser} from '../../utils/sessionSlice';
import {useAppDispatch} from '../../utils/thunks';

export function ProfileScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const user = useSelector(selectUser);
  return (
    <EditForm
      schema={useProfileSchema()}
      startValues={profileOf(user)}
      save={body => dispatch(changeAccount(body))}>
      <ProfileFields />
    </EditForm>
  );
}
