import { screen } from '@testing-library/react-native';

import { fillField, pressButton, renderApp } from '../support/render-app';

test('check 2: a 3rd gear of 1.36, a final drive of 4.3 and 1900 mm give 51.3 rpm per km/h', async () => {
  await renderApp({ url: '/vehicles' });
  await pressButton('Add your first vehicle');
  await fillField('3rd gear ratio', '1.36');
  await fillField('Final drive', '4.3');
  await fillField('Tyre circumference', '1900');

  await pressButton('Save');
  await pressButton('Edit My car');

  expect(screen.getByText('3rd · 51.3 rpm per km/h · 3,080 rpm at 60 km/h')).toBeVisible();
});
