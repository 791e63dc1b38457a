import {useState, type ReactElement} from 'react';

import {useResourceList, type ResourceRecords, type Resource} from './resourcesApi';
import {NotFound, QueryFallback} from '../../components/ui/States';

interface Props<Name extends Resource> {
  resource: Name;
  id: string;
  children: (record: ResourceRecords[Name]) => ReactElement;
}

/** Holds on to the record as first loaded, so that a refresh of the list disturbs no form. */
export function ResourceLoader<Name extends Resource>({
  resource,
  id,
  children,
}: Props<Name>): ReactElement {
  const list = useResourceList(resource);
  const [record, setRecord] = useState<ResourceRecords[Name]>();
  const listed = list.fetching ? undefined : list.data?.find(each => each.id === id);
  if (listed && !record) setRecord(listed);
  if (record) return children(record);
  return list.data && !list.fetching ? <NotFound /> : <QueryFallback {...list} />;
}
