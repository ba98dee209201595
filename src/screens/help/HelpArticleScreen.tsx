import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { MissingContentScreen } from '../../components/MissingContentScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { CallOfficeButton } from '../more/CallOfficeButton';
import { getTopicIcon } from './topicIcons';

function Paragraph({ text }: { text: string }) {
  const [, stepNumber, instruction] = /^(\d+)\. (.*)/.exec(text) ?? [];
  if (useIsNarrow() || !stepNumber) {
    return <Text>{text}</Text>;
  }
  return (
    <View accessible style={styles.step}>
      <Badge tone="primary" label={stepNumber} />
      <Text style={styles.instruction}>{instruction}</Text>
    </View>
  );
}

export function HelpArticleScreen({ route }: ScreenProps<'HelpArticle'>) {
  const { t } = useTranslation();
  const article = useAppSelector(state =>
    state.help.data?.find(({ id }) => id === route.params.articleId),
  );
  if (!article) {
    return <MissingContentScreen />;
  }
  return (
    <Screen title={t('help.title')} exit="back">
      <ScrollContent>
        <Card isPadded>
          <IconTile icon={getTopicIcon(article)} />
          <Text role="heading" variant="heading">
            {article.title}
          </Text>
          {article.body.split(/[\r\n]+/).map((paragraph, index) => (
            <Paragraph key={index} text={paragraph} />
          ))}
        </Card>
        <CallOfficeButton />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  instruction: { flex: 1 },
});
