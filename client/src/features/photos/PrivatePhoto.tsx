import type {ReactElement} from 'react';

import {usePrivateImageQuery} from './imagesApi';
import {Photo} from '../../components/ui/Photo';
import {QueryFallback} from '../../components/ui/States';

export function PrivatePhoto({
  label,
  ...image
}: {
  path: string;
  imageKey: string;
  label: string;
}): ReactElement {
  const {currentData, error, refetch} = usePrivateImageQuery(image, {
    refetchOnMountOrArgChange: false,
  });
  return currentData ? (
    <Photo uri={currentData} label={label} />
  ) : (
    <QueryFallback error={error} refetch={refetch} />
  );
}
