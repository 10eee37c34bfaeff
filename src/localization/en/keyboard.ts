export const keyboard = {
  addressLabel: 'Search or address',
};
