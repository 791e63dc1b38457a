import {fetchFromServer} from './fetchFromServer';
import {urls} from './urls';
import {aTown, network} from '../../spec/support/app';

test('a reply that is cut off is a failure, however it is read', async () => {
  const {admin, officer, submit} = await aTown();
  const registration = await submit('test');
  const {id} = await admin.create('/articles', {
    title: 'Masks',
    body: 'Wear one.',
    published: true,
  });
  const picture = hostNode.sharp()(`${__dirname}/../../assets/favicon.png`);
  await admin.upload(urls.articleImage(id), 'image', await picture.toBuffer());
  const query = {facilityId: registration.facilityId, slotDate: '2021-05-10'};

  for (const [options, {token}] of [
    [{path: urls.dayList, query, read: reply => reply.arrayBuffer()}, officer],
    [{path: urls.articleImage(id), read: reply => reply.blob()}, admin],
    [{path: urls.account}, admin],
  ]) {
    expect(await fetchFromServer(options, token)).toEqual({data: expect.anything()});
    network.cutOffReply(/./);
    expect(await fetchFromServer(options, token)).toEqual({error: {code: 'unreachable'}});
  }
});
