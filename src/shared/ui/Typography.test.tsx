import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Typography } from './Typography';

function renderAtFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(
    <Typography variant="detail" maxFontScale={1.5}>
      PEEP
    </Typography>,
  );
  return screen.getByText('PEEP');
}

it('leaves scaling to the system up to maxFontScale', () => {
  const text = renderAtFontScale(1.5);

  expect(text).toHaveProp('allowFontScaling', true);
  expect(text).toHaveStyle({ fontSize: 14, lineHeight: 20 });
});

it('limits both fontSize and lineHeight above maxFontScale', () => {
  const text = renderAtFontScale(2);

  expect(text).toHaveProp('allowFontScaling', false);
  expect(text).toHaveStyle({ fontSize: 21, lineHeight: 30 });
});
