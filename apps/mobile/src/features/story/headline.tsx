import type { Story } from '@dollar-docket/domain/stories/story';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText, type AppTextProps } from '../../ui/app-text';
import { createThemedStyles } from '../../ui/theme/theme';
import { splitHeadline } from './split-headline';

interface HeadlineProps extends AppTextProps {
  article: Pick<Story, 'headline' | 'amountText'>;
  /** How the amount stands out. `bold` is for the brand background. */
  emphasis?: 'highlight' | 'bold';
}

export function Headline({
  article,
  emphasis = 'highlight',
  ...textProps
}: HeadlineProps): ReactElement {
  const styles = useStyles();
  const { prefix, amount, suffix } = splitHeadline(article);
  return (
    <AppText {...textProps}>
      {prefix}
      {amount !== '' && <Text style={styles[emphasis]}>{amount}</Text>}
      {suffix}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bold: { fontWeight: '700' },
  highlight: {
    fontWeight: '700',
    color: colors.amountText,
    backgroundColor: colors.amountBackground,
  },
}));
