import type { Story } from '@dollar-docket/domain/stories/story';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';

import { advanceTime } from './launch-app';

export async function pressElement(element: ReactTestInstance) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressElement(screen.getByRole('button', { name }));
}

export function selectOption(name: string | RegExp) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function getTab(title: 'Feed' | 'Watches' | 'Saved' | 'Insights') {
  return screen.getByLabelText(new RegExp(`^${title}(,|$)`));
}

export function openTab(title: Parameters<typeof getTab>[0]) {
  return pressElement(getTab(title));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pullToRefresh() {
  act(() => screen.getByTestId('feed-list').props.refreshControl.props.onRefresh());
  await advanceTime();
}

export async function scrollList(testId: string, scrollOffset: number) {
  fireEvent.scroll(screen.getByTestId(testId), {
    nativeEvent: {
      contentOffset: { x: 0, y: scrollOffset },
      contentSize: { width: 393, height: 200_000 },
      layoutMeasurement: { width: 393, height: 852 },
    },
  });
  await advanceTime(500);
}

export async function longPressStory(story: Story) {
  const detector = screen
    .UNSAFE_getAllByType(GestureDetector)
    .find((candidate) => within(candidate).queryByText(story.headline));
  act(() => fireGestureHandler(detector.props.gesture));
  await advanceTime();
}

/** Adds a headline watch through the form, and stays on the Watches tab. */
export async function addWatch(term: string) {
  await openTab('Watches');
  await pressButton('Add watch');
  await enterText('Word, name or company', term);
  await pressButton('Save watch');
}

function getTextContent(node: ReactTestInstance | string): string {
  return typeof node === 'string'
    ? node.replaceAll('\u00a0', ' ')
    : node.children.map(getTextContent).join('');
}

/** Returns the headlines of the mounted rows on the visible screen, from top to bottom. */
export function listVisibleHeadlines() {
  return screen
    .queryAllByTestId('story-headline')
    .sort((left, right) => getListIndex(left) - getListIndex(right))
    .map(getTextContent);
}

/** The list recycles its cells, so their order in the tree differs from their order on screen. */
function getListIndex(node: ReactTestInstance): number {
  return node.props.index ?? (node.parent ? getListIndex(node.parent) : 0);
}

/** Returns queries that are limited to the row with `headline`. */
export function getStoryRow(headline: string) {
  const row = screen
    .getAllByTestId('story-row')
    .find((candidate) => within(candidate).queryByText(headline));
  if (!row) throw new Error(`no row is mounted for headline="${headline}"`);
  return within(row);
}

export function toggleStar(story: Story) {
  return pressElement(getStoryRow(story.headline).getByLabelText(/^(Star|Unstar)$/));
}

export function pressStory(story: Story) {
  return pressElement(getStoryRow(story.headline).getByRole('link'));
}

/** Clears the cache through Settings, starting and ending on the Feed tab. */
export async function clearCacheInSettings() {
  await pressButton('Settings');
  await pressButton(/^Clear cache/);
  await pressButton('Back');
}
