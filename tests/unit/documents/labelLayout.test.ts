import { computeLabelLayout } from '@/documents/labels/labelLayout';
import { LABEL_STOCKS } from '@/documents/labels/labelStocks';
import { buildItem } from '@tests/support/factories';

function getLineTexts(itemFields) {
  const item = buildItem({ name: 'Body A', labelCode: '7KQ2M9XD', ...itemFields });
  return computeLabelLayout(item, LABEL_STOCKS.a4.small).lines.map((line) => line.text);
}

describe('computeLabelLayout', () => {
  it('shows only the name and code of an item without a serial number', () => {
    expect(getLineTexts({})).toEqual(['Body A', '7KQ2M9XD']);
  });

  it('shows the end of a long serial number', () => {
    expect(getLineTexts({ serial: '048021003341' })).toContain('S/N …003341');
  });

  it('shows the whole of a short serial number', () => {
    expect(getLineTexts({ serial: '0042' })).toContain('S/N 0042');
  });

  it('shrinks a long word instead of breaking it', () => {
    expect(getLineTexts({ name: 'Weitwinkelobjektiv' })).toContain('Weitwinkelobjektiv');
  });
});
