import fastCheck from 'fast-check';
import { expect, test } from 'vitest';

import { selectTopKeys } from './select-top-keys';

test('equals the first keys of a stable descending sort', () => {
  const property = fastCheck.property(
    fastCheck.array(fastCheck.nat(5)),
    fastCheck.nat(6),
    (values, count) => {
      const expected = [...values.keys()].sort((left, right) => values[right] - values[left]);

      expect(selectTopKeys(new Map(values.entries()), count)).toEqual(expected.slice(0, count));
    },
  );

  fastCheck.assert(property, { seed: 20260303 });
});
