import { fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { launchApp, MEMBER, press, resetApp } from '../support/launchApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

afterEach(resetApp);

it('hands the number to the dialer, and shows it when this device has none', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity found'));
  await launchApp(MEMBER);
  await press('Add your pharmacy');
  fireEvent.changeText(await screen.findByLabelText('Pharmacy name'), 'Oak');
  fireEvent.changeText(screen.getByLabelText('Phone number'), '212 555 0142 #3');
  await press('Save');
  await press('Call pharmacy: Oak');

  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['tel:+12125550142,3']]);
  expect(await screen.findByText(/dial this number on any phone/)).toBeTruthy();
  expect(screen.getByText('(212) 555-0142')).toBeTruthy();
}, 120_000);
