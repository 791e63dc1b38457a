// On the web, a download that residents do not wait for.
export {AdminFormScreen} from '../features/admin/AdminFormScreen';
export {AdminListScreen} from '../features/admin/AdminListScreen';
export {DashboardScreen} from '../features/dashboard/DashboardScreen';
export {BedsScreen} from '../features/facilities/BedsScreen';
export {FacilitiesScreen} from '../features/facilities/FacilitiesScreen';
export {FacilityFormScreen} from '../features/facilities/FacilityFormScreen';
export {GateScreen} from '../features/gate/GateScreen';
export {WalkInScreen} from '../features/gate/WalkInScreen';
export {QueueItemScreen} from '../features/queues/QueueItemScreen';
export {QueueScreen} from '../features/queues/QueueScreen';
export {DisplacedScreen} from '../features/scheduling/DisplacedScreen';
export {WeekScreen} from '../features/scheduling/WeekScreen';
