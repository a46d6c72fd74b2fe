import { Alert, Platform, Share } from 'react-native';

import { nativeSystemUi } from './system-ui';

test('shareLink passes the link once, in a field that the platform shares', async () => {
  const url = 'https://news.example/a';
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await nativeSystemUi.shareLink('Acme settles', url);
  expect(share).toHaveBeenCalledWith(
    Platform.select({
      ios: { message: 'Acme settles', url },
      android: { message: `Acme settles\n${url}` },
    }),
  );
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('confirmAction resolves the %s button to %s', async (buttonText, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find((button) => button.text === buttonText).onPress(),
    );
  expect(
    await nativeSystemUi.confirmAction({ title: 'Delete?', message: '', confirmLabel: 'Delete' }),
  ).toBe(expected);
});
