import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../../src/localization/strings';
import { spacing } from '../../../../src/styles/sizes';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { IconMessage } from '../components/IconMessage';
import { IconTile } from '../components/IconTile';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';

const TOPICS = [
  { name: 'device', icon: 'cellphone', color: 'accent' },
  { name: 'account', icon: 'cloud-outline', color: 'teal' },
  { name: 'access', icon: 'eye-outline', color: 'star' },
  { name: 'requests', icon: 'web', color: 'violet' },
  { name: 'deletion', icon: 'trash-can-outline', color: 'danger' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { title, summaryTitle, summary, topics } = strings.phone.privacy;
  return (
    <Screen title={title}>
      <ScrollContent>
        <IconMessage
          icon="shield-lock"
          color="success"
          title={summaryTitle}
          message={summary}
        />
        {TOPICS.map(({ name, icon, color }) => (
          <Card key={name}>
            <View style={styles.topic}>
              <View style={styles.heading}>
                <IconTile icon={icon} color={color} />
                <AppText role="heading" variant="button" style={styles.title}>
                  {topics[name].title}
                </AppText>
              </View>
              <AppText color="secondaryText">{topics[name].text}</AppText>
            </View>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
