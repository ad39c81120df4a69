import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { CONTENT_WIDTH, CONTROL_HEIGHT, SPACING } from '@/styles/tokens/layout';
import { MAX_HEADER_FONT_SCALE } from '@/styles/tokens/typography';
import type { EventTabParamList } from '@/types/navigation';

export function EventTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isDesktop } = useLayout();

  function selectTab(name: string): void {
    Keyboard.dismiss();
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={isDesktop ? styles.desktopBar : styles.bar}>
      {state.routes.map(({ key, name }, index) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={index === state.index}
          feedback="background"
          onPress={() => selectTab(name)}
          style={[
            styles.tab,
            isDesktop && styles.desktopTab,
            index === state.index && styles.selectedTab,
          ]}
        >
          <Text
            variant="bodyStrong"
            color={index === state.index ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {t(`event.tabs.${name as keyof EventTabParamList}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.card,
    },
    desktopBar: {
      flexDirection: 'row',
      alignSelf: 'center',
      width: '100%',
      maxWidth: CONTENT_WIDTH.wide,
      paddingHorizontal: SPACING.xxl,
      paddingTop: SPACING.md,
      // Leaves room for the rule that `desktopTab` draws below itself.
      paddingBottom: 1,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: CONTROL_HEIGHT.regular,
      borderBottomWidth: 3,
      borderBottomColor: 'transparent',
    },
    desktopTab: { maxWidth: 120, boxShadow: `0 1px 0 ${colors.border}` },
    selectedTab: { borderBottomColor: colors.primary },
  });
