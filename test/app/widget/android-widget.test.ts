import { addDays } from 'date-fns/addDays';
import { AppRegistry, PixelRatio } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { syncFeed } from '../../../apps/mobile/src/features/feed/sync-feed';
import { createNativeWidgetPublisher } from '../../../apps/mobile/src/features/widget/native-widget-publisher.android';
import { DARK_COLORS, LIGHT_COLORS } from '../../../apps/mobile/src/ui/theme/colors';
import { setStorageFailure } from '../support/fake-async-storage';
import { createFakeServices } from '../support/fake-services';
import { resetStores } from '../support/store-registry';
import { EXPECTED_LINKS, SNAPSHOT, UPDATE_TIME } from './widget-fixtures';

// Replaces only the native module, so that the library itself converts and validates the layout.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() },
}));

const WIDGET_INFO = { widgetName: 'TopStories', widgetId: 7, width: 360, height: 170 };

let publisher;

beforeEach(() => {
  jest.useFakeTimers({ now: UPDATE_TIME });
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  AndroidWidget.drawWidgetById.mockClear();
  AndroidWidget.getWidgetInfo.mockImplementation(async (widgetName) =>
    widgetName === WIDGET_INFO.widgetName ? [WIDGET_INFO] : [],
  );
  publisher = createNativeWidgetPublisher();
});

function flattenViews(view) {
  return [view, ...view.children.flatMap(flattenViews)];
}

function listDrawnProps(colorScheme = 'light') {
  const [viewTrees] = AndroidWidget.drawWidgetById.mock.lastCall;
  return flattenViews(viewTrees[colorScheme]).map((view) => view.props);
}

function listDrawnValues(propName) {
  return listDrawnProps()
    .map((props) => props[propName])
    .filter(Boolean);
}

/** Runs the widget's task as Android does: in a new process, without an activity. */
async function runHeadlessTask(widgetAction, widgetInfo = WIDGET_INFO) {
  resetStores();
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  await getTask()({ ...widgetInfo, widgetAction });
}

function storeFeed() {
  return syncFeed(createFakeServices({ stories: SNAPSHOT.stories }));
}

describe('after a sync', () => {
  beforeEach(() => publisher.publishSnapshot(SNAPSHOT));

  test('shows the update time and three ranked headlines', () => {
    expect(listDrawnValues('text')).toEqual([
      'Dollar Docket',
      'Updated 9:12 AM',
      '1',
      'Lab owner took ',
      '$412\u00a0million',
      ' from Medicare',
      '2',
      'Acme to buy Northwind Freight',
      '3',
      'FBI warns of toll text scam',
    ]);
  });

  test('links each row to its story', () => {
    const rows = listDrawnProps().filter((props) => props.clickAction === 'OPEN_URI');

    expect(rows.map((row) => row.clickActionData.uri)).toEqual(EXPECTED_LINKS);
  });

  test('gives the header and each row an accessibility label', () => {
    expect(listDrawnValues('accessibilityLabel')).toEqual([
      'Dollar Docket. Updated 9:12 AM',
      'Lab owner took $412 million from Medicare. Healthcare fraud. Harbor Ledger',
      expect.stringContaining('Acme to buy Northwind Freight'),
      expect.stringContaining('FBI warns of toll text scam'),
    ]);
  });

  test.each([
    ['light', LIGHT_COLORS],
    ['dark', DARK_COLORS],
  ])('highlights the amount in the %s color scheme', (colorScheme, colors) => {
    const amount = listDrawnProps(colorScheme).find((props) => props.text === '$412\u00a0million');

    expect(amount).toMatchObject({ color: colors.amountText, fontWeight: '700' });
  });
});

describe('without the app running', () => {
  test('a widget added after a sync shows the stored stories', async () => {
    await storeFeed();

    await runHeadlessTask('WIDGET_ADDED');

    expect(listDrawnValues('text')).toContain('Acme to buy Northwind Freight');
  });

  test('a widget added before the first sync shows the empty state', async () => {
    await runHeadlessTask('WIDGET_ADDED');

    expect(listDrawnValues('text')).toEqual([
      'Dollar Docket',
      'No stories yet',
      'Open the app to load the feed.',
    ]);
  });

  test('a storage failure leaves the widget unchanged', async () => {
    await storeFeed();
    setStorageFailure((operation) => operation === 'read');

    await runHeadlessTask('WIDGET_UPDATE');

    expect(AndroidWidget.drawWidgetById).not.toHaveBeenCalled();
  });

  test('a taller widget adds the category and the source', async () => {
    await storeFeed();

    await runHeadlessTask('WIDGET_RESIZED', { ...WIDGET_INFO, height: 340 });

    expect(listDrawnValues('text')).toContain('Healthcare fraud · Harbor Ledger');
  });

  test('the periodic update shows the update date after two days without a sync', async () => {
    await storeFeed();
    jest.setSystemTime(addDays(UPDATE_TIME, 2));

    await runHeadlessTask('WIDGET_UPDATE');

    expect(listDrawnValues('text')).toContain('Updated Mar 4');
  });
});
