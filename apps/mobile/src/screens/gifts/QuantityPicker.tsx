import { MAX_GIFT_QUANTITY } from '@lcs/contracts/rules/gifts';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/common/Button';
import { radioChips } from '../../components/common/Chips';
import { Text } from '../../components/common/Text';
import { Row } from '../../components/layout/Stack';

const USUAL = [1, 5, 10].map((value) => ({ value, label: String(value) }));

interface Props {
  value: number;
  onChange: (quantity: number) => void;
}

export function QuantityPicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row spread wrap gap="xs">
      <Row gap="xs" role="radiogroup" aria-label={t('gifts.quantity')}>
        {radioChips({ options: USUAL, value, onChange })}
      </Row>
      <Row gap="none">
        <IconButton
          glyph={Minus}
          label={t('gifts.fewer')}
          disabled={value === 1}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="amount" centered accessibilityLiveRegion="polite" style={styles.count}>
          {`×${value}`}
        </Text>
        <IconButton
          glyph={Plus}
          label={t('gifts.more')}
          disabled={value === MAX_GIFT_QUANTITY}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ count: { minWidth: 48 } });
