import { CATEGORY_GROUP_KEYS, CATEGORY_KEYS } from '@dollar-docket/domain/categories/category';
import type { NotifyMode } from '@dollar-docket/domain/devices/device-api';
import { MAIN_STORY_MIN_IMPORTANCE } from '@dollar-docket/domain/stories/importance';
import type { ReactElement } from 'react';

import { useServices } from '../../services/app-services';
import { Banner } from '../../ui/banner';
import { ChoiceRow } from '../../ui/choice-row';
import { Note } from '../../ui/note';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { showSaveFailure } from '../../ui/toast-store';
import { watches } from '../watches/watch-store';
import { DigestCategoryGroup } from './digest-category-group';
import { digestSettings, setNotifyMode } from './digest-settings';
import { PermissionBanner } from './permission-banner';
import { requestNotificationPermission } from './permission-store';
import { listNotifyingWatches } from './subscription';
import { useRegistrationStatusStore } from './sync-notifications';
import { TimingNote } from './timing-note';

export function NotificationSettings(): ReactElement {
  const services = useServices();
  const { notifyMode, notifyCategories } = digestSettings.useValue();
  const hasNotifyingWatch = watches.useRecords(
    (records) => listNotifyingWatches(records).length > 0,
  );
  const hasRegistrationFailed = useRegistrationStatusStore((state) => state.hasFailed);

  const categorySummary =
    notifyCategories.length === 0
      ? 'Choose at least one'
      : `${notifyCategories.length} of ${CATEGORY_KEYS.length} selected`;
  const modeOptions = [
    { mode: 'off', icon: 'notifications-off', title: 'Off', subtitle: 'No digests' },
    { mode: 'all', icon: 'newspaper', title: 'All stories', subtitle: 'From every category' },
    {
      mode: 'main',
      icon: 'flame',
      title: 'Main stories',
      subtitle: `Importance of ${MAIN_STORY_MIN_IMPORTANCE} or more`,
    },
    { mode: 'categories', icon: 'options', title: 'Categories', subtitle: categorySummary },
  ] as const;

  function selectMode(mode: NotifyMode): void {
    if (mode !== 'off') void requestNotificationPermission(services);
    setNotifyMode(mode).catch(showSaveFailure);
  }

  return (
    <Section title="Notifications">
      <PermissionBanner
        buttonVariant="primary"
        isPermissionNeeded={notifyMode !== 'off' || hasNotifyingWatch}
      />
      <RowGroup>
        {modeOptions.map(({ mode, ...rowProps }) => (
          <ChoiceRow
            key={mode}
            role="radio"
            {...rowProps}
            isChecked={mode === notifyMode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </RowGroup>
      {hasRegistrationFailed && (
        <Banner
          icon="cloud-offline-outline"
          message="Your choices are saved, and will apply after the next sync."
        />
      )}
      {notifyMode === 'categories' &&
        CATEGORY_GROUP_KEYS.map((group) => <DigestCategoryGroup key={group} group={group} />)}
      <Note text="A silent digest of up to 3 top headlines goes out at 8&nbsp;AM, 1&nbsp;PM and 7&nbsp;PM Eastern. Each watch has its own switch for alerts." />
      <TimingNote />
    </Section>
  );
}
