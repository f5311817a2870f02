import Constants from 'expo-constants';
import { serverUrl } from './server-url';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const METRO = '192.168.1.20:8081';

test.each([
  [{}, 'http://192.168.1.20:4100'],
  [{ serverPort: '5000' }, 'http://192.168.1.20:5000'],
  [{ serverUrl: '', serverPort: '' }, 'http://192.168.1.20:4100'],
  [{ serverUrl: 'https://wallet.example', serverPort: '5000' }, 'https://wallet.example'],
])('with the settings %j a phone calls %s', (extra, url) => {
  Object.assign(Constants.expoConfig, { hostUri: METRO, extra });
  expect(serverUrl()).toBe(url);
});
