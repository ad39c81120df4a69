import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { QR_MODULE_COUNT, QUIET_ZONE_MODULE_COUNT } from '@/documents/labels/qrPath';
import { formatLabelPayload } from '@/domain/labelCodes';
import { PAPER_COLOR } from '@/styles/tokens/colors';
import { RADIUS } from '@/styles/tokens/layout';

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
      <QRCode value={formatLabelPayload(labelCode)} ecl="Q" size={QR_MODULE_COUNT * moduleSize} />
    </View>
  );
});

const styles = StyleSheet.create({
  quietZone: { borderRadius: RADIUS.input, backgroundColor: PAPER_COLOR },
});
