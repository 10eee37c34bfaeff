export const watch = { searchOrAddress: 'Search or address' };
