export const labels = {
  title: 'Print labels',
  fileName: 'labels',
  serial: 'S/N {{serial}}',
};
