import Ionicons from '@expo/vector-icons/Ionicons';

import { ICON_CODE_POINTS } from '../../constants/icons';

test('the subset has the code points of Ionicons', () => {
  expect(Ionicons.glyphMap).toMatchObject(ICON_CODE_POINTS);
});
