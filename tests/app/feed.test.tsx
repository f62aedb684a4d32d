import { loadInNode, openApp, press, startTestServer, type, wellFields } from '../support/app';
import { screen } from '@testing-library/react-native';

test('an engineer connects a feed with the suggested mapping', async () => {
  const server = await startTestServer();
  const engineer = await server.as('engineer');
  const well = await engineer.save('well', wellFields());
  const { startWitsmlStore } = await loadInNode('rig/store/index.ts');
  const store = await startWitsmlStore();
  try {
    store.append({ time: Date.now(), sbpPsi: 412.3 });
    await openApp(server, 'engineer', `/wells/${well.id}/feed`);
    await type('Store address', store.url);
    await type('User', store.feed.username);
    await type('Password', store.feed.password);
    await press('Test connection');
    expect(await screen.findByText('412.3 psi')).toBeOnTheScreen();
    await press('Save feed');

    expect(await screen.findByText('Back pressure · CHKP')).toBeOnTheScreen();
    const { data } = await engineer.http.get(`/api/wells/${well.id}/feed`);
    expect(data.feed).toMatchObject({ mapping: store.feed.mapping, pollSeconds: 5 });
  } finally {
    await store.close();
  }
});
