import { CATEGORIES } from '@dollar-docket/domain/categories/category';
import type { Story } from '@dollar-docket/domain/stories/story';
import type { ReactElement } from 'react';

import { CATEGORY_ICONS, getCategoryColor } from '../../ui/category-appearance';
import { ListRow } from '../../ui/list-row';
import { Note } from '../../ui/note';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { CATEGORY_DISCLAIMER } from './category-disclaimer';

export function CategorySection({
  story: { category, matchedKeywords = [] },
}: {
  story: Story;
}): ReactElement {
  const keywordList = matchedKeywords.map((keyword) => `“${keyword}”`).join(', ');
  return (
    <Section title="Why this category">
      <RowGroup>
        <ListRow
          icon={CATEGORY_ICONS[category]}
          iconColor={getCategoryColor(category)}
          title={CATEGORIES[category].label}
          subtitle={keywordList === '' ? undefined : `The headline says ${keywordList}`}
        />
      </RowGroup>
      <Note text={CATEGORY_DISCLAIMER} />
    </Section>
  );
}
