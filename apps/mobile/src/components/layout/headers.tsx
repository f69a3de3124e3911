import { SIZE, SPACE } from '@lcs/client/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { Button, IconButton } from '../common/Button';
import { Text } from '../common/Text';
import { MAX_TITLE_SCALE } from '../common/text.model';
import { Row, SplitRow } from './Stack';

const LEAST_TITLE_WIDTH = 120;

function BackButton(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return <IconButton glyph={ChevronLeft} directional label={t('common.back')} onPress={goBack} />;
}

/** A square back button and a centred title, with room at the end for icon buttons. */
export function TopBar({ title, actions }: { title: string; actions?: ReactNode }): ReactNode {
  return (
    <Row style={styles.bar}>
      <BackButton />
      <Text
        variant="heading"
        centered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.fill}
      >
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
    <SplitRow leastWidth={LEAST_TITLE_WIDTH} end={actions && <Row>{actions}</Row>}>
      <Text variant="title" numberOfLines={2}>
        {title}
      </Text>
      {caption !== undefined && <Text variant="caption">{caption}</Text>}
    </SplitRow>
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
    <SplitRow
      style={styles.section}
      leastWidth={LEAST_TITLE_WIDTH}
      end={action && <Button kind="quiet" compact style={styles.link} {...action} />}
    >
      <Text variant="heading">{title}</Text>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  fill: { flex: 1 },
  actions: { minWidth: SIZE.target, justifyContent: 'flex-end' },
  section: { marginTop: SPACE.section - SPACE.md },
  link: { marginVertical: -SPACE.sm, marginEnd: -SPACE.md },
});
