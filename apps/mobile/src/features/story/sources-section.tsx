import type { Story } from '@dollar-docket/domain/stories/story';
import { useState, type ReactElement } from 'react';

import { formatCount } from '../../format/format-number';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { CONTROL_MAX_FONT_SCALE } from '../../ui/theme/tokens';
import { Tile } from '../../ui/tile';
import { getDisplayedArticle, type DisplayedArticle } from './displayed-article';
import { formatPlainHeadline } from './split-headline';
import { useArticleOpener } from './use-article-opener';

const COLLAPSED_SOURCE_COUNT = 10;

function SourceRow({ article }: { article: DisplayedArticle }): ReactElement {
  const { openUrl } = useArticleOpener(article.url);
  const [initial] = article.sourceName.replace(/^the /i, '').toUpperCase();
  return (
    <ListRow
      role="link"
      title={article.sourceName}
      subtitle={formatPlainHeadline(article)}
      onPress={openUrl}
      leading={
        <Tile>
          <AppText
            weight="600"
            color="textSecondary"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          >
            {initial}
          </AppText>
        </Tile>
      }
      trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
    />
  );
}

export function SourcesSection({ story }: { story: Story }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const sources = isExpanded ? story.sources : story.sources.slice(0, COLLAPSED_SOURCE_COUNT);
  return (
    <Section title={formatCount(story.sources.length, 'source')}>
      <RowGroup>
        {sources.map((source) => (
          <SourceRow key={source.url} article={getDisplayedArticle(story, source)} />
        ))}
        {sources.length < story.sources.length && (
          <ListRow
            title={`Show all ${story.sources.length}`}
            onPress={() => setIsExpanded(true)}
            trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
          />
        )}
      </RowGroup>
    </Section>
  );
}
