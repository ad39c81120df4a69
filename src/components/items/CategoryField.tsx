import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ITEM_CATEGORIES } from '@/domain/schemas/itemSchema';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/styles/tokens/layout';
import { MAX_HEADER_FONT_SCALE } from '@/styles/tokens/typography';
import type { ItemCategory } from '@/types/models';

import { CATEGORY_ICONS } from './categoryIcons';

interface CategoryFieldProps {
  value: ItemCategory;
  onChange: (category: ItemCategory) => void;
}

export function CategoryField({ value, onChange }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  // The options wrap onto a second row when the text is enlarged.
  const flexBasis = CONTROL_HEIGHT.regular * useWindowDimensions().fontScale;
  const label = t('item.fields.category');

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {ITEM_CATEGORIES.map((category) => (
          <Touchable
            key={category}
            role="radio"
            aria-label={t(`common.category.${category}`)}
            aria-checked={category === value}
            onPress={() => onChange(category)}
            style={[styles.option, { flexBasis }, category === value && styles.selectedOption]}
          >
            <View style={styles.icon}>
              <Icon name={CATEGORY_ICONS[category]} size={22} />
            </View>
            <Text
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              variant={category === value ? 'captionStrong' : 'caption'}
            >
              {t(`common.category.${category}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    option: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      minHeight: 66,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
    },
    icon: { height: 24, justifyContent: 'center' },
    selectedOption: { borderWidth: 2, borderColor: colors.gold, backgroundColor: colors.highlight },
  });
