import { addDays } from 'date-fns/addDays';
import { createWidget } from 'expo-widgets';

import { createNativeWidgetPublisher } from '../../../apps/mobile/src/features/widget/native-widget-publisher.ios';
import { DARK_COLORS, LIGHT_COLORS } from '../../../apps/mobile/src/ui/theme/colors';
import { createStory } from '../../support/story-factory';
import { createLayoutEvaluator } from './ios-widget-runtime';
import { EXPECTED_LINKS, SNAPSHOT, UPDATE_TIME } from './widget-fixtures';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

const DEFAULT_ENVIRONMENT = {
  widgetFamily: 'systemMedium',
  colorScheme: 'light',
  widgetRenderingMode: 'fullColor',
};

let evaluateLayout;
let publisher;
let timeline;

beforeAll(() => {
  evaluateLayout = createLayoutEvaluator();
});

beforeEach(() => {
  jest.useFakeTimers({ now: UPDATE_TIME });
  timeline = [];
  createWidget.mockReturnValue({ updateTimeline: (entries) => (timeline = entries) });
  publisher = createNativeWidgetPublisher();
});

function flattenViews(view) {
  return view ? [view, ...[view.props.children].flat().flatMap(flattenViews)] : [];
}

/** Returns the views of the timeline entry that WidgetKit shows at the current time. */
function renderViews(environment = {}) {
  const [, layoutSource] = createWidget.mock.lastCall;
  const props = timeline.findLast((entry) => entry.date <= new Date())?.props ?? {};
  return flattenViews(
    evaluateLayout(layoutSource, props, { ...DEFAULT_ENVIRONMENT, ...environment }),
  );
}

function listTexts(views) {
  return views.filter((view) => view.type === 'TextView').map((view) => view.props.text);
}

function listModifiers(views, modifierType) {
  return views
    .flatMap((view) => view.props.modifiers ?? [])
    .filter((modifier) => modifier.$type === modifierType);
}

test('registers the layout under the name of the generated widget', () => {
  expect(createWidget).toHaveBeenLastCalledWith('TopStories', expect.any(String));
});

test('shows the update time and three ranked headlines, with the amount emphasized', async () => {
  await publisher.publishSnapshot(SNAPSHOT);

  expect(listTexts(renderViews())).toEqual([
    'Dollar Docket',
    'Updated 9:12 AM',
    '1',
    'Lab owner took [**\\$412\u00a0million**](<dollardocket://story/a1>) from Medicare',
    '2',
    'Acme to buy Northwind Freight',
    '3',
    'FBI warns of toll text scam',
  ]);
});

test.each(['systemMedium', 'systemLarge'])(
  '%s links each row to its story',
  async (widgetFamily) => {
    await publisher.publishSnapshot(SNAPSHOT);

    const links = renderViews({ widgetFamily }).filter((view) => view.type === 'LinkView');

    expect(links.map((link) => link.props.destination)).toEqual(EXPECTED_LINKS);
  },
);

test('systemLarge adds the category and the source', async () => {
  await publisher.publishSnapshot(SNAPSHOT);

  expect(listTexts(renderViews({ widgetFamily: 'systemLarge' }))).toContain(
    'Healthcare fraud · Harbor Ledger',
  );
});

test('gives each row an accessibility label without Markdown', async () => {
  await publisher.publishSnapshot(SNAPSHOT);

  const labels = listModifiers(renderViews(), 'accessibilityLabel').map(({ label }) => label);

  expect(labels).toHaveLength(3);
  expect(labels[0]).toBe(
    'Lab owner took $412 million from Medicare. Healthcare fraud. Harbor Ledger',
  );
});

test('escapes Markdown syntax in a headline', async () => {
  const story = createStory({ headline: 'E*Fund_1 [sued](https://a.example) `x` \\ ~y~' });
  await publisher.publishSnapshot({ ...SNAPSHOT, stories: [story] });

  expect(listTexts(renderViews())).toContain(
    'E\\*Fund\\_1 \\[sued\\]\\(https\\:\\/\\/a\\.example\\) \\`x\\` \\\\ \\~y\\~',
  );
});

test('shows the update date after two days without a sync', async () => {
  await publisher.publishSnapshot(SNAPSHOT);

  jest.setSystemTime(addDays(UPDATE_TIME, 2));

  expect(listTexts(renderViews())).toContain('Updated Mar 4');
});

test('shows an empty state that opens the app before the first sync', () => {
  const views = renderViews();

  expect(listTexts(views)).toContain('No stories yet');
  expect(listModifiers(views, 'widgetURL')).toMatchObject([{ url: 'dollardocket:///' }]);
});

test('stores no null for an empty snapshot, because UserDefaults rejects it', async () => {
  await publisher.publishSnapshot({ stories: [], updatedAt: null });

  expect(timeline[0].props).toStrictEqual({ updateLabel: '', rows: [] });
});

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])("uses the %s theme's color tokens", async (colorScheme, colors) => {
  await publisher.publishSnapshot(SNAPSHOT);

  const [rootView] = renderViews({ colorScheme, widgetFamily: 'systemLarge' });

  expect(new Set(JSON.stringify(rootView).match(/#\w+/g))).toEqual(
    new Set([
      colors.cardBackground,
      colors.brandBackground,
      colors.textOnBrand,
      colors.textPrimary,
      colors.textSecondary,
      colors.amountText,
    ]),
  );
});

test('makes the header translucent on a tinted home screen', () => {
  const views = renderViews({ widgetRenderingMode: 'accented' });

  expect(listModifiers(views, 'background')).toMatchObject([{ style: { color: '#FFFFFF26' } }]);
});
