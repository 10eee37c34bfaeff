export const shadows = {
  card: '0 3px 8px rgba(0, 0, 0, 0.12)',
  control: '0 1px 3px rgba(0, 0, 0, 0.08)',
};
