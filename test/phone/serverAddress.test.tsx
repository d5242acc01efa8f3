import { setTimeout } from 'node:timers/promises';
import { App } from '@drawerful/app/src/App';
import { readServerUrl } from '@drawerful/app/src/services/serverAddress';
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';
import { startFakeApi, type FakeApi } from '../fakeApi';
import { createFakeDevice } from '../fakeDevice';
import { launchApp, launchSignedOutApp, pressButton } from './appDriver';

let defaultApi: FakeApi;
let otherApi: FakeApi;

beforeEach(async () => {
  [defaultApi, otherApi] = await Promise.all([startFakeApi(), startFakeApi()]);
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));
});
afterEach(() => Promise.all([defaultApi.close(), otherApi.close()]));

async function submitServerAddress(address: string) {
  await pressButton(/^Server:/);
  fireEvent.changeText(await screen.findByLabelText('Server address'), address);
  await pressButton('Connect');
}

function openLink(url: string) {
  return act(async () => DeviceEventEmitter.emit('url', { url }));
}

describe('the server address on Sign in', () => {
  test('is used for the next sign-in, also after a restart', async () => {
    const member = otherApi.addMember();
    const device = await launchSignedOutApp(defaultApi.url);
    await submitServerAddress(otherApi.url);
    await screen.findByText(`Server: ${otherApi.url}`);
    screen.unmount();

    render(<App device={device} />);
    fireEvent.changeText(await screen.findByLabelText('E-mail address'), member.email);
    fireEvent.changeText(screen.getByLabelText('Password'), member.password);
    await pressButton('Sign in');

    expect(await screen.findByText('Drawers')).toBeOnTheScreen();
  });

  test('is refused when the health check fails', async () => {
    const device = await launchSignedOutApp(defaultApi.url);
    otherApi.switches.isOffline = true;

    await submitServerAddress(otherApi.url);

    expect(await screen.findByText(/Can't reach Drawerful at/)).toBeOnTheScreen();
    expect(await readServerUrl(device)).toBe(defaultApi.url);
  });

  test('must be HTTPS in a release build', async () => {
    const device = { ...createFakeDevice(defaultApi.url), serverPolicy: { allowsHttp: false } };
    render(<App device={device} />);

    await submitServerAddress(otherApi.url);

    expect(await screen.findByText(/must start with https/)).toBeOnTheScreen();
  });
});

describe('an invite link', () => {
  test('for the current server opens Join', async () => {
    await launchSignedOutApp(defaultApi.url);

    await openLink(`${defaultApi.url}/app/join?code=ABCD2345`);

    expect(await screen.findByDisplayValue(/ABCD.?2345/)).toBeOnTheScreen();
  });

  test('for another server changes nothing when it is declined', async () => {
    const device = await launchApp(defaultApi.addMember());
    await openLink(`drawerful://app/join?code=ABCD2345&server=${otherApi.url}`);

    await pressButton('Cancel');

    expect(screen.getByText('Drawers')).toBeOnTheScreen();
    expect(await readServerUrl(device)).toBe(defaultApi.url);
  });

  test('for another server opens Join there when it is accepted', async () => {
    const device = await launchApp(defaultApi.addMember());
    await openLink(`drawerful://app/join?code=ABCD2345&server=${otherApi.url}`);

    await pressButton('Switch');

    expect(await screen.findByDisplayValue(/ABCD.?2345/)).toBeOnTheScreen();
    expect(await readServerUrl(device)).toBe(otherApi.url);
    expect(await device.tokenStore.readToken()).toBeNull();
  });
});

describe('the link that launched the app', () => {
  afterEach(() => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  });

  test('opens even if the system is slow to report it', async () => {
    const url = `${defaultApi.url}/app/join?code=ABCD2345`;
    jest.mocked(Linking.getInitialURL).mockImplementation(() => setTimeout(300, url));

    render(<App device={createFakeDevice(defaultApi.url)} />);

    expect(await screen.findByDisplayValue(/ABCD.?2345/)).toBeOnTheScreen();
  });

  test('does not open again after the next sign-in', async () => {
    const member = defaultApi.addMember();
    const device = createFakeDevice(defaultApi.url);
    await device.tokenStore.writeToken(member.token);
    jest.mocked(Linking.getInitialURL).mockResolvedValue(`${defaultApi.url}/app/account`);
    render(<App device={device} />);
    await pressButton('Sign out');

    fireEvent.changeText(await screen.findByLabelText('E-mail address'), member.email);
    fireEvent.changeText(screen.getByLabelText('Password'), member.password);
    await pressButton('Sign in');

    expect(await screen.findByText('Drawers')).toBeOnTheScreen();
  });
});
