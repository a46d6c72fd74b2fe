import { screen } from '@testing-library/react-native';

import versionOneRecords from './stored-format-version-1.json';
import { storedValues } from './support/fake-async-storage';
import { launchApp } from './support/launch-app';

// The fixture is what a release wrote. A format change adds a fixture and never edits this one.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-05T17:00:00Z') });
  for (const [key, data] of Object.entries(versionOneRecords)) {
    storedValues.set(key, JSON.stringify({ version: 1, data }));
  }
});

test('every record of version 1 passes validation', async () => {
  await launchApp({ isOnline: false });
  expect([...storedValues.keys()].filter((key) => key.startsWith('invalid/'))).toEqual([]);
});

test('a row shows the story, watch, star and reaction of version 1', async () => {
  await launchApp({ isOnline: false });
  expect(screen.getByRole('link')).toHaveAccessibleName(
    /^Acme pays .* Watching Acme\. Starred\. Your reaction: Surprised$/,
  );
});
