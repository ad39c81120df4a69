import { Linking } from 'react-native';

/** Launches the app as if the user had opened a link to `path`. */
export function launchAtPath(phone, path) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`kitroll://${path}`);
  return phone.launchApp();
}
