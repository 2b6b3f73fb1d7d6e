import { screen } from '@testing-library/react-native';

import { pressButton, renderElement } from '../../jest/render';
import { CrashBoundary } from './CrashBoundary';
import { Text } from './Text';

const renderError = new Error('Render failed');

function renderCrashingChild() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const child = { isBroken: true };
  function Child() {
    if (child.isBroken) {
      throw renderError;
    }
    return <Text>Recovered</Text>;
  }
  return {
    child,
    ...renderElement(
      <CrashBoundary>
        <Child />
      </CrashBoundary>,
    ),
  };
}

test('reports a render error', async () => {
  const { services } = renderCrashingChild();

  await screen.findByText('Something went wrong');

  expect(services.crashReports.reportError).toHaveBeenCalledWith(renderError);
});

test('offers a way back', async () => {
  const { child } = renderCrashingChild();
  child.isBroken = false;

  await pressButton('Back to my album');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
