import { expect, test } from 'vitest';

import { formatMessageBody } from './message-body';

test.each([
  [['One'], 'One'],
  [['One', 'Two'], '• One\n• Two'],
  [['One', 'Two', 'Three'], '• One\n• Two\n• Three'],
  [['One', 'Two', 'Three', 'Four', 'Five'], '• One\n• Two\n• Three\nand 2 more'],
])('formats %j as %j', (headlines, expectedBody) => {
  expect(formatMessageBody(headlines)).toBe(expectedBody);
});
