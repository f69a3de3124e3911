import { SIZE, SPACE } from '@lcs/client/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { Button, IconButton } from '../common/Button';
import { Text } from '../common/Text';
import { Row, Stack } from './Stack';

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return <IconButton glyph={ChevronLeft} directional label={t('common.back')} onPress={goBack} />;
}

/** A square back button and a centred title, with room at the end for icon buttons. */
export function TopBar({ title, actions }: { title: string; actions?: ReactNode }): ReactNode {
  return (
    <Row style={styles.bar}>
      <BackButton />
      <Text variant="heading" centered numberOfLines={2} style={styles.fill}>
        {title}
      </Text>
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

/** The big title of a tab, over a muted line. */
export function PageTitle({
  title,
  caption,
  actions,
}: {
  title: string;
  caption?: string;
  actions?: ReactNode;
}): ReactNode {
  return (
    <Row>
      <Stack gap="none" fill>
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </Stack>
      {actions}
    </Row>
  );
}

export function SectionTitle({
  title,
  action,
}: {
  title: string;
  action?: { label: string; onPress: () => void };
}): ReactNode {
  return (
    <View style={styles.section}>
      <Text variant="heading" style={styles.fill}>
        {title}
      </Text>
      {action && <Button kind="quiet" compact style={styles.link} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  fill: { flex: 1 },
  actions: { minWidth: SIZE.target, justifyContent: 'flex-end' },
  section: { flexDirection: 'row', alignItems: 'center', marginTop: SPACE.section - SPACE.md },
  link: { marginVertical: -SPACE.sm, marginEnd: -SPACE.md },
});
