import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { formatLabelPayload } from '@/domain/labelCodes';
import { RADIUS } from '@/styles/tokens/layout';

/** A label's payload fits QR version 1, and the standard asks for a margin of four modules. */
const MODULE_COUNT = 21;
const QUIET_ZONE_MODULE_COUNT = 4;

interface LabelQrCodeProps {
  labelCode: string;
  moduleSize: number;
}

/** Black on white in both themes, so that another device can scan it from the screen. */
export const LabelQrCode = memo(function LabelQrCode({
  labelCode,
  moduleSize,
}: LabelQrCodeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('item.qrCode', { labelCode })}
      style={[styles.quietZone, { padding: QUIET_ZONE_MODULE_COUNT * moduleSize }]}
    >
      <QRCode value={formatLabelPayload(labelCode)} ecl="Q" size={MODULE_COUNT * moduleSize} />
    </View>
  );
});

const styles = StyleSheet.create({
  quietZone: { borderRadius: RADIUS.input, backgroundColor: 'white' },
});
