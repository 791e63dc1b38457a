import {
  aMobile,
  device,
  districtForm,
  everythingStored,
  facilityForm,
  network,
  openApp,
  restartApp,
  server,
  settle,
  times,
  until,
  withProfile,
} from '../../../spec/support/app';
import {storageMegabytes} from '../../../tools/storageLimit';

const megabyte = 1024 * 1024;
const beds = ['general', 'oxygen', 'icu'].map(bedType => ({bedType, total: 120, occupied: 45}));
const listsFetched = () =>
  network
    .calls(/^GET \/(facilities|districts|contacts|faqs|articles)/)
    .filter(({status}) => status !== 304)
    .map(({line}) => line);

test("75 districts and 5,000 facilities fit Android's storage, and only what changed is fetched", async () => {
  const admin = await server.admin();
  const districts = await Promise.all(times(75, () => admin.create('/districts', districtForm())));
  const aHospital = index =>
    admin.create(
      '/facilities',
      facilityForm(districts[index % 75].id, {
        type: 'dchc',
        beds,
        name: `राजकीय सामुदायिक स्वास्थ्य केंद्र एवं कोविड अस्पताल ${index}`,
        addressText: 'पुराने बस स्टैंड के पास, स्टेशन रोड, वार्ड संख्या 14, तहसील कार्यालय के सामने',
      }),
    );
  let hospital;
  for (let made = 0; made < 5000; made += 20) {
    [hospital] = await Promise.all(times(20, index => aHospital(made + index)));
  }
  await openApp(await withProfile(await server.signIn(aMobile()), hospital.districtId));
  await until(() => expect(everythingStored().match(/"addressText"/g)).toHaveLength(5000));
  const sizes = [...device.storage().values()].map(value => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(2 * megabyte);
  expect(Buffer.byteLength(everythingStored())).toBeLessThan(storageMegabytes * megabyte);

  await settle();
  network.forgetCalls();
  await restartApp();
  expect(network.calls(/facilities/)).not.toEqual([]);
  expect(listsFetched()).toEqual([]);

  await admin.put(`/facilities/${hospital.id}/beds`, {beds: [{...beds[0], occupied: 46}]});
  device.toForeground();
  await until(() => expect(everythingStored().includes('"occupied":46')).toBe(true));
  expect(listsFetched()).toEqual([
    'GET /facilities/revisions',
    `GET /facilities?districtId=${hospital.districtId}`,
  ]);
}, 300_000);
