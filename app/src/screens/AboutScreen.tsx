import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { BelfryMark } from '../components/BelfryMark';
import { Card, SectionTitle } from '../components/Card';
import { layout } from '../components/layout';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useWords } from '../state/services';
import { LICENCE } from './licence';

export function AboutScreen(): ReactElement {
  const { t } = useWords();
  const sections = [
    { title: t('about.data'), body: t('about.dataBody') },
    { title: t('about.fonts'), body: t('about.fontsBody') },
    { title: t('about.licence'), body: LICENCE.replace(/(.)\n(.)/g, '$1 $2') },
  ];
  return (
    <Screen title={t('nav.about')}>
      <ScrollView tabIndex={0} contentContainerStyle={layout.page}>
        <View style={[layout.centered, layout.page]}>
          <BelfryMark size={72} />
          <View>
            <Text variant="display" align="center">
              {t('app.name')}
            </Text>
            <Text variant="caption" color="muted" align="center">
              {t('about.version', { version: Constants.expoConfig?.version })}
            </Text>
          </View>
          <Text align="center">{t('about.tagline')}</Text>
        </View>
        {sections.map(({ title, body }) => (
          <View key={title} style={layout.stack}>
            <SectionTitle>{title}</SectionTitle>
            <Card>
              <Text color="muted">{body}</Text>
            </Card>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
