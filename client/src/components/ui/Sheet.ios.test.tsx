import {render, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';

import {SheetModal} from './Sheet';

test('a sheet does not turn a sideways iPhone upright', () => {
  render(<SheetModal title="Schedule">{null}</SheetModal>);
  const {supportedOrientations = ['portrait']} = screen.UNSAFE_getByType(Modal).props;
  expect(supportedOrientations).toEqual(expect.arrayContaining(['portrait', 'landscape']));
});
