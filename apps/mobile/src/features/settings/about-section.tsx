import type { ReactElement } from 'react';

import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { CATEGORY_DISCLAIMER } from '../story/category-disclaimer';
import { useArticleOpener } from '../story/use-article-opener';

/** The aggregator's terms require a credit and this link. */
const GDELT_URL = 'https://www.gdeltproject.org/';

export function AboutSection(): ReactElement {
  const { openUrl } = useArticleOpener(GDELT_URL);
  return (
    <Section title="About sources">
      <RowGroup>
        <ListRow icon="pricetag" title="Automatic categories" subtitle={CATEGORY_DISCLAIMER} />
        <ListRow
          icon="newspaper"
          title="Public sources only"
          subtitle="Headlines and links belong to their publishers. Full articles open on the publisher's site."
        />
        <ListRow
          icon="flag"
          title="Independent"
          subtitle="Dollar Docket is an independent project, not an official government service."
        />
        <ListRow icon="lock-closed" title="Private" subtitle="No sign-up, no ads, no tracking." />
        <ListRow
          role="link"
          icon="globe"
          title="The GDELT Project"
          subtitle="Headlines are found through the GDELT Project, gdeltproject.org."
          trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
          onPress={openUrl}
        />
      </RowGroup>
    </Section>
  );
}
