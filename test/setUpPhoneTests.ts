import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// Measured on the fake clock, where it outlasts the throttling of background changes.
configure({ asyncUtilTimeout: 4000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
