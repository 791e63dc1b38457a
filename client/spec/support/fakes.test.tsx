import {createMaterialTopTabNavigator} from '@react-navigation/material-top-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {configureStore} from '@reduxjs/toolkit';
import {createApi, fetchBaseQuery} from '@reduxjs/toolkit/query/react';
import {FlashList} from '@shopify/flash-list';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {List, PaperProvider} from 'react-native-paper';
import {Provider} from 'react-redux';

import {device} from './device';
import {GestureRoot} from '../../src/device/GestureRoot';
import {paperIcon} from '../../src/device/Icon';
import {photoPart, pickPhoto} from '../../src/device/photoPicker';

const server = createServer((request, response) => {
  if (request.url === '/centres') response.end('["District Hospital"]');
  if (request.url === '/echo') request.pipe(response);
});
let address;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  address = `http://127.0.0.1:${server.address().port}`;
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test('a list in a tab in a stack shows what came over HTTP', async () => {
  const api = createApi({
    baseQuery: fetchBaseQuery({baseUrl: address}),
    keepUnusedDataFor: 0,
    endpoints: build => ({centres: build.query({query: () => '/centres'})}),
  });
  const store = configureStore({
    reducer: {api: api.reducer},
    middleware: defaults => defaults().concat(api.middleware),
  });
  const Stack = createNativeStackNavigator();
  const Tabs = createMaterialTopTabNavigator();
  const Empty = () => null;
  const Centres = () => (
    <FlashList
      data={api.useCentresQuery().data}
      renderItem={({item}) => <List.Item title={item} left={() => <List.Icon icon="bed" />} />}
    />
  );
  const Home = () => (
    <Tabs.Navigator screenOptions={{lazy: true}}>
      <Tabs.Screen name="First" component={Empty} />
      <Tabs.Screen name="Centres" component={Centres} />
    </Tabs.Navigator>
  );
  render(
    <GestureRoot>
      <Provider store={store}>
        <PaperProvider settings={{icon: paperIcon}}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Home" component={Home} />
            </Stack.Navigator>
          </NavigationContainer>
        </PaperProvider>
      </Provider>
    </GestureRoot>,
  );
  fireEvent.press(await screen.findByRole('tab', {name: 'Centres'}));
  expect(await screen.findByText('District Hospital')).toBeOnTheScreen();
});

test('a picked photo uploads as a form part', async () => {
  device.setPhotoToPick(Buffer.from('photo bytes'));
  const body = new FormData();
  body.append('photo', await photoPart(await pickPhoto()));
  const response = await fetch(`${address}/echo`, {method: 'POST', body});
  expect(await response.text()).toMatch(/filename=".+\.jpg"[^]*photo bytes/);
});

test('going offline fails calls under way and new ones', async () => {
  const held = fetch(`${address}/held`);
  device.setOnline(false);
  await expect(held).rejects.toThrow('Network request failed');
  await expect(fetch(`${address}/centres`)).rejects.toThrow('Network request failed');
});
