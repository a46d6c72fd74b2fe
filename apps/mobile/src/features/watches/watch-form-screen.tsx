import { WATCH_MATCH_TYPES } from '@dollar-docket/domain/watches/watch';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { StackHeader } from '../../navigation/stack-header';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Note } from '../../ui/note';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { SegmentedControl } from '../../ui/segmented-control';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme/tokens';
import { MatchCountNote } from './match-count-note';
import { NotifyField } from './notify-field';
import type { WatchFormParams } from './open-watch-form';
import { useWatchForm } from './use-watch-form';
import { getWatchType, WATCH_TYPES } from './watch-labels';

const MATCH_TYPE_OPTIONS = WATCH_MATCH_TYPES.map((value) => ({
  value,
  label: WATCH_TYPES[value].label,
}));

const MATCH_FIELD_TEXTS = {
  headline: {
    label: 'Word, name or company',
    scope: 'Watches match whole words, and check only the headlines in this feed.',
  },
  source: {
    label: 'Source',
    scope: "This watch matches the source's full name, and checks only the stories in this feed.",
  },
};

export function WatchFormScreen(): ReactElement {
  const params = useLocalSearchParams<WatchFormParams>();
  const { draft, errorMessage, isSaving, updateDraft, submitDraft } = useWatchForm(params);
  const isNewWatch = params.id !== draft.id;
  const texts = MATCH_FIELD_TEXTS[draft.matchField];
  useAnnouncement(errorMessage);

  return (
    <Screen>
      <StackHeader presentation="modal" title={isNewWatch ? 'New watch' : 'Edit watch'} />
      <ScrollContent avoidsKeyboard>
        <View style={styles.field}>
          <AppText
            variant="footnote"
            weight="500"
            color="textSecondary"
            aria-hidden
            style={styles.label}
          >
            {texts.label}
          </AppText>
          <TextField
            label={texts.label}
            icon={getWatchType(draft).icon}
            placeholder="For example, tariff"
            value={draft.term}
            onChangeText={(term) => updateDraft({ term })}
            hasError={errorMessage !== undefined}
            autoFocus={isNewWatch}
            autoCapitalize={draft.matchType === 'word' ? 'none' : 'words'}
            enterKeyHint="done"
            onSubmitEditing={() => void submitDraft()}
          />
          {errorMessage === undefined ? (
            <MatchCountNote criteria={draft} />
          ) : (
            <Note variant="error" text={errorMessage} />
          )}
        </View>
        {draft.matchField === 'headline' && (
          <SegmentedControl
            label="Label"
            width="fill"
            options={MATCH_TYPE_OPTIONS}
            value={draft.matchType}
            onChange={(matchType) => updateDraft({ matchType })}
          />
        )}
        <NotifyField value={draft.notify} onValueChange={(notify) => updateDraft({ notify })} />
        <Button label="Save watch" isBusy={isSaving} onPress={() => void submitDraft()} />
        <Note text={texts.scope} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  label: { paddingHorizontal: SPACING.xs },
});
