import { PHOTO_EDGE } from '@home-safety/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import { photoFolderOf } from '../../src/device/photoFiles';
import { changeSession, currentStore } from '../../src/store/appStore';
import { keepPhoto, removePhoto, uploadPhoto } from '../../src/store/photos';
import { photosFeature } from '../../src/store/photos/feature';
import { serverRestored } from '../../src/store/records';
import { saveNewFix } from '../../src/store/safety';
import { sendNow } from '../../src/store/sync';
import { launchApp, MEMBER, press, resetApp, restartApp } from '../support/launchApp';
import { files, fileSystem } from './fakePhone';

jest.mock('expo-file-system', () => jest.requireActual('./fakePhone').fileSystem);
jest.mock('expo-image-manipulator', () => jest.requireActual('./fakePhone').imageManipulator);
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

const picker = jest.mocked(ImagePicker);
const FOLDER = 'file:///documents/photos/member-1/';
const SHOT = { uri: 'file:///cache/shot.heic', width: 3024, height: 4032, fileSize: 3_000_000 };
const kept = () => [...files.keys()].filter((uri) => uri.startsWith(FOLDER));

/** `/media` answers with this status. Nothing else has a signal. */
const media = { status: 0, calls: [] };
const noSignal = axios.defaults.adapter;
axios.defaults.adapter = async (request) => {
  if (!request.url.startsWith('/media') || !media.status) return noSignal(request);
  media.calls.push(request.method);
  if (media.status === 200) return { status: 200, data: request.params };
  const data = { error: { code: 'not_a_photo', message: 'That is not a photo.' } };
  throw new AxiosError('Refused', 'ERR_BAD_REQUEST', request, null, { status: media.status, data });
};

// Node's own FormData takes only real blobs.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(media, { status: 0, calls: [] });
  picker.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [SHOT] });
});

afterEach(async () => {
  await resetApp();
  files.clear();
});

const run = async (action) => {
  const store = await currentStore();
  return act(async () => store.dispatch(action));
};
const unsent = async () => photosFeature.countUnsent((await currentStore()).getState());

async function openFix() {
  await launchApp(MEMBER);
  await run(saveNewFix({ id: 'own:gate:2027-01', title: 'Oil the gate', roomId: null }));
  await press(/^Action plan/);
  await press(/^Oil the gate/);
}

async function keepOne() {
  files.set('file:///cache/resized.jpg', {});
  return run(keepPhoto('file:///cache/resized.jpg'));
}

test("says why before the system asks, then keeps a resized JPEG in the account's folder", async () => {
  await openFix();
  await press('Take a photo');
  expect(await screen.findByText('Use the camera?')).toBeOnTheScreen();
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  await press('Continue to camera');
  const photo = await screen.findByLabelText('The fix');
  expect([...files.values()]).toEqual([{ from: SHOT.uri, height: PHOTO_EDGE, format: 'jpeg' }]);
  expect(photo.props.source).toMatchObject([{ uri: kept()[0] }]);

  await press('Remove photo');
  await press('Keep it');
  expect(kept()).toHaveLength(1);
});

describe('Android ends the app while the camera is open', () => {
  async function retakeAndBeEnded(pendingResult) {
    picker.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
    await openFix();
    await press('Take a photo');
    picker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
    await press('Take a new photo');
    await press('Replace it');
    await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalledTimes(2));
    picker.getPendingResultAsync.mockResolvedValueOnce(pendingResult);
    await restartApp();
  }

  test('the photo takes the place of the old one, and is shown', async () => {
    await retakeAndBeEnded({ canceled: false, assets: [{ ...SHOT, uri: 'file:///cache/second.jpg' }] });
    const photo = await screen.findByLabelText('The fix');
    expect([...files.values()]).toEqual([expect.objectContaining({ from: 'file:///cache/second.jpg' })]);
    expect(photo.props.source).toMatchObject([{ uri: kept()[0] }]);
  });

  test('the old photo stays if the member took none', async () => {
    await retakeAndBeEnded(null);
    await press(/^Action plan/);
    await press(/^Oil the gate/);
    expect(await screen.findByLabelText('The fix')).toBeOnTheScreen();
    expect([...files.values()]).toEqual([expect.objectContaining({ from: SHOT.uri })]);
  });
});

test('a refused camera blocks nothing, and a file that is too large is named as such', async () => {
  picker.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ ...SHOT, fileSize: 51_000_000 }] });
  await openFix();
  await press('Take a photo');
  await press('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  await press('Choose a photo');
  expect(await screen.findByText(/too large. Choose a photo under 50 MB/)).toBeOnTheScreen();
  await press(/^Mark done/);
  expect(await screen.findByText('Done today')).toBeOnTheScreen();
});

test('a full phone is reported, and leaves nothing waiting', async () => {
  jest.spyOn(fileSystem.File.prototype, 'move').mockRejectedValueOnce(new Error('No space left'));
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [SHOT] });
  await openFix();
  await press('Choose a photo');
  expect(await screen.findByText(/The photo could not be saved/)).toBeOnTheScreen();
  expect(await unsent()).toBe(0);
});

test('a photo uploads once, again after a server restore, and its removal is sent', async () => {
  await launchApp(MEMBER);
  const key = await keepOne();
  await run(sendNow());
  expect(await unsent()).toBe(1);
  expect(photoFolderOf('member-1').formPartOf(key)).toEqual({
    uri: kept()[0],
    name: `${key}.jpg`,
    type: 'image/jpeg',
  });

  media.status = 200;
  await run((dispatch) => Promise.all([dispatch(uploadPhoto(key)), dispatch(sendNow())]));
  await run(sendNow());
  expect([media.calls, await unsent()]).toEqual([['post'], 0]);
  await run(serverRestored());
  await run(sendNow());
  await run(removePhoto(key));
  await waitFor(() => expect(media.calls).toEqual(['post', 'post', 'delete']));
  expect(kept()).toEqual([]);
});

test('a refused photo stays on the phone and is not sent again', async () => {
  await launchApp(MEMBER);
  media.status = 415;
  await keepOne();
  await run(sendNow());
  await run(sendNow());
  expect([media.calls, await unsent(), kept().length]).toEqual([['post'], 0, 1]);
});

test("the folder is erased with the account's copy", async () => {
  await launchApp(MEMBER);
  media.status = 200;
  await keepOne();
  await run(sendNow());
  expect(kept()).toHaveLength(1);
  await act(() =>
    changeSession({ standing: { ...MEMBER, user: { ...MEMBER.user, id: 'member-2' } }, ended: null }),
  );
  expect(kept()).toEqual([]);
});
