import { createStory } from '../../support/story-factory';

export const UPDATE_TIME = new Date(2027, 2, 4, 9, 12);

export const SNAPSHOT = {
  updatedAt: UPDATE_TIME.toISOString(),
  stories: [
    createStory({
      id: 'a1',
      headline: 'Lab owner took $412 million from Medicare',
      amountText: '$412 million',
      category: 'healthcare',
    }),
    createStory({ id: 'b2', headline: 'Acme to buy Northwind Freight' }),
    createStory({ id: 'c3', headline: 'FBI warns of toll text scam' }),
  ],
};

export const EXPECTED_LINKS = ['a1', 'b2', 'c3'].map((id) => `dollardocket://story/${id}`);
