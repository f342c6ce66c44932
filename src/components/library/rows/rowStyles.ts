import { StyleSheet } from 'react-native';

export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2, marginLeft: 12 },
  button: { minWidth: 62, marginLeft: 6 },
  // A right-to-left title would otherwise leave the column of the other titles.
  title: { textAlign: 'left' },
});
