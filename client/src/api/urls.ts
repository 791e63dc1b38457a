import {requestPaths, type RequestKind} from '@covid-health/domain';

const request = (kind: RequestKind, id: string): string =>
  `${requestPaths[kind]}/${encodeURIComponent(id)}`;

/** Every path that the app calls, relative to the server's address. */
export const urls = {
  health: '/health',
  operator: '/operator',
  sendCode: '/auth/code',
  verifyCode: '/auth/verify',
  signOut: '/auth/sign-out',
  account: '/me',
  send: (key: string): string => `/sends/${encodeURIComponent(key)}`,
  dashboard: '/dashboard',
  testTasks: '/dashboard/tests',

  myRequests: '/requests/mine',
  olderRequests: '/requests/mine/older',
  requests: (kind: RequestKind): string => requestPaths[kind],
  queueCounts: (kind: RequestKind): string => `${requestPaths[kind]}/counts`,
  request,
  replies: (kind: RequestKind, id: string): string => `${request(kind, id)}/replies`,
  ticketPhoto: (id: string): string => `${request('ticket', id)}/photo`,
  changeRequest: (id: string): string => `${request('test', id)}/change-request`,
  testSelection: `${requestPaths.test}/selection`,
  displacedTests: `${requestPaths.test}/displaced`,
  told: (id: string): string => `${request('test', id)}/told`,
  dayList: `${requestPaths.test}/day-list.csv`,

  undoSampling: (id: string): string => `${request('test', id)}/undo`,
  walkIns: `${requestPaths.test}/walk-ins`,
  report: '/reports/tests',
  reportCsv: '/reports/tests.csv',

  resourceList: (resource: string): string => `/${resource}`,
  resource: (resource: string, id: string): string => `/${resource}/${id}`,
  articleImage: (id: string): string => `/articles/${id}/image`,
  districtFacilities: (districtId: string): string => `/facilities?districtId=${districtId}`,
  centreDays: (id: string): string => `/facilities/${id}/days`,
  districtDays: '/facilities/days',
  facilityRevisions: '/facilities/revisions',
  beds: (facilityId: string): string => `/facilities/${facilityId}/beds`,
};
