import { isWorkletFunction } from 'react-native-worklets';

import { formatPreciseTime } from '../../../../utils/format';
import { buildBarPaths } from '../barPaths';
import { buildMarkerPath, buildRangePath, layOutNumberLabels } from '../markerLayout';
import * as projection from '../projection';

function listPlainFunctions(value) {
  if (value === undefined) return ['a value that is declared after its use'];
  if (typeof value !== 'function') return [];
  if (!isWorkletFunction(value)) return [value.name];
  return Object.values(value.__closure).flatMap(listPlainFunctions);
}

// A browser runs any function in an animation, but a phone's UI thread throws on a plain one.
test('the functions that draw a frame call only worklets', () => {
  const frameFunctions = [
    ...[buildBarPaths, buildMarkerPath, buildRangePath, layOutNumberLabels, formatPreciseTime],
    ...Object.values(projection),
  ];

  expect(frameFunctions.flatMap(listPlainFunctions)).toEqual([]);
});
