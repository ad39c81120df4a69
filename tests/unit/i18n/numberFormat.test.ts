import { i18n } from '@/i18n/i18n';

it('groups thousands', () => {
  expect(i18n.t('common.itemCount', { count: 2000 })).toBe('2,000 items');
});

it('applies maximumFractionDigits', () => {
  const text = i18n.t('labels.paper.labelDimensions', { width: 99.06, height: 67.73 });

  expect(text).toContain('99.1 × 67.7');
});

it('creates no further Intl.NumberFormat for another value', () => {
  i18n.t('common.itemCount', { count: 2 });
  const constructorSpy = jest.spyOn(Intl, 'NumberFormat');

  i18n.t('common.itemCount', { count: 3 });

  expect(constructorSpy).not.toHaveBeenCalled();
});
